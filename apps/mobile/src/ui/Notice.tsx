import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconShape } from './Icon';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius, tones, type Tone } from './tokens';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }) {
  const { colors } = useTheme();
  const { ink, fill } = tones[tone];
  return (
    <Text variant="label" color={ink} style={[styles.badge, { backgroundColor: colors[fill] }]}>
      {label}
    </Text>
  );
}

interface Props {
  tone?: Tone;
  icon?: IconShape;
  title?: string;
  message: string;
  /** Actions, under the message. */
  children?: ReactNode;
}

/** A tinted block for something that she should know before going on. */
export function Notice({ tone = 'neutral', icon, title, message, children }: Props) {
  const { colors } = useTheme();
  const { ink, fill } = tones[tone];
  return (
    <Row top style={[styles.notice, { backgroundColor: colors[fill] }]}>
      {icon && <Icon shape={icon} color={ink} />}
      <Stack grow gap={4}>
        {title !== undefined && (
          <Text variant="strong" color={ink}>
            {title}
          </Text>
        )}
        <Text variant="small" color={ink}>
          {message}
        </Text>
        {Boolean(children) && <Row wrap>{children}</Row>}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 0, paddingVertical: 4, paddingHorizontal: 12, borderRadius: radius.pill },
  notice: { padding: 16, borderRadius: radius.card },
});
