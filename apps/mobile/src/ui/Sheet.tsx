import X from '@lucide/icons/icons/x';
import { NavigationContext, useIsFocused } from '@react-navigation/native';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './Button';
import { Outlet } from './layers';
import { Row } from './layout';
import { SCROLLING } from './scrolling';
import { Text } from './Text';
import { themed, useTheme } from './theme';
import { COLUMN, radius } from './tokens';

interface Props {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  children?: ReactNode;
  /** For `confirm` alone: a question that its own buttons answer. */
  alert?: boolean;
}

/** A modal panel at the bottom of the screen. It is open while it is rendered and its screen, if any, is in view. */
export const Sheet = (props: Props) =>
  use(NavigationContext) ? <OnScreen {...props} /> : <Panel {...props} />;

const OnScreen = (props: Props) => useIsFocused() && <Panel {...props} />;

function Panel({ title, onClose, footer, children, alert }: Props) {
  const styles = useStyles();
  const { Form } = useTheme();
  const insets = useSafeAreaInsets();
  const floating = useWindowDimensions().width > COLUMN.normal;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Form>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.scrim, floating && styles.middle, { paddingTop: insets.top + 24 }]}
        >
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onClose}
          />
          <View onAccessibilityEscape={onClose} style={[styles.panel, floating && styles.floating]}>
            <Row spread style={styles.head}>
              <Text variant="heading" level={2}>
                {title}
              </Text>
              {!alert && <IconButton label="Close" icon={X} color="quiet" onPress={onClose} />}
            </Row>
            <ScrollView {...SCROLLING} contentContainerStyle={styles.body}>
              {children}
            </ScrollView>
            <View style={[styles.footer, { paddingBottom: insets.bottom + (footer ? 16 : 4) }]}>
              <Outlet layer="toast" />
              {footer}
            </View>
          </View>
        </KeyboardAvoidingView>
      </Form>
      {!alert && <Outlet layer="dialog" />}
    </Modal>
  );
}

const useStyles = themed(({ colors }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.scrim },
  middle: { justifyContent: 'center' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN.normal,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  floating: { borderRadius: radius.sheet, marginBottom: 24 },
  head: { minHeight: 64, paddingTop: 12, paddingBottom: 4, paddingLeft: 16, paddingRight: 8 },
  body: { gap: 12, paddingHorizontal: 16, paddingVertical: 4 },
  footer: { gap: 8, paddingTop: 16, paddingHorizontal: 16 },
}));
