import { useIsFocused } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, Icon, Outlet, Press, Row, Stack, TARGET, Text, useGoBack } from '../../../ui';

/** As `Screen`, for content that scrolls itself: a draggable list cannot sit inside another scroll view. */
export function EditorFrame({ footer, children }: { footer: ReactNode; children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const focused = useIsFocused();
  return (
    <Stack role="main" grow gap={0}>
      <Row style={[styles.column, { paddingTop: insets.top + 8 }]}>
        <Press onPress={goBack} style={styles.back}>
          <Icon shape={ChevronLeft} />
          <Text variant="strong">Back</Text>
        </Press>
      </Row>
      {children}
      <Stack gap={8} style={[styles.column, { paddingTop: 8, marginBottom: Math.max(insets.bottom, 16) }]}>
        {focused && <Outlet layer="toast" />}
        {footer}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: COLUMN.normal, alignSelf: 'center', paddingHorizontal: 16 },
  back: { flexDirection: 'row', alignItems: 'center', minHeight: TARGET, marginLeft: -4, paddingRight: 16 },
});
