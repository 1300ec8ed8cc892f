import { useMemo, type ReactNode } from 'react';
import { Modal, ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN, Outlet, palettes, Row, Text, ThemeContext, useTheme } from '../../ui';

interface Props {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Covers the app for as long as it is rendered. Dark in both themes, so that the photo is the brightest thing. */
export function FullScreen({ label, onClose, children }: Props) {
  const theme = useTheme();
  const dark = useMemo(() => ({ ...theme, scheme: 'dark' as const, colors: palettes.dark }), [theme]);
  const { top, bottom, left, right } = useSafeAreaInsets();
  const insets = {
    paddingTop: top,
    paddingBottom: Math.max(bottom, 16),
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      <ThemeContext value={dark}>
        <View onAccessibilityEscape={onClose} style={[styles.screen, insets]}>
          {children}
        </View>
        <Outlet layer="dialog" />
      </ThemeContext>
    </Modal>
  );
}

interface PageProps {
  title: string;
  /** The way out, beside the title. */
  exit: ReactNode;
  /** The photo, which takes the room that the rest leaves. */
  children: ReactNode;
  tools?: ReactNode;
  actions?: ReactNode;
}

/** What a `FullScreen` shows. */
export function Page({ title, exit, children, tools, actions }: PageProps) {
  return (
    <>
      <Row spread style={[styles.column, styles.head]}>
        <Text variant="heading" level={2}>
          {title}
        </Text>
        {exit}
      </Row>
      <View style={styles.photo}>{children}</View>
      <ScrollView style={styles.tools} contentContainerStyle={styles.column}>
        {tools}
      </ScrollView>
      <View style={[styles.column, styles.actions]}>
        <Outlet layer="toast" />
        <Row wrap gap={8}>
          {actions}
        </Row>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palettes.dark.background },
  column: { width: '100%', maxWidth: COLUMN.normal, alignSelf: 'center', paddingHorizontal: 16 },
  head: { paddingTop: 8 },
  photo: { flex: 1, minHeight: '35%' },
  tools: { flexGrow: 0 },
  actions: { paddingTop: 8 },
});
