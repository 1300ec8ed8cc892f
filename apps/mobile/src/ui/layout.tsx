import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from './Box';
import type { BoxProps } from './host';
import { Text } from './Text';
import { useTheme } from './theme';
import type { Space } from './tokens';

interface StackProps extends BoxProps {
  gap?: Space;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Stack({ gap = 12, grow, style, ...rest }: StackProps) {
  return useTheme().box({ ...rest, style: [gaps[gap], grow && styles.grow, style] });
}

interface RowProps extends StackProps {
  wrap?: boolean;
  /** Pushes the first and last child apart. */
  spread?: boolean;
  /** Aligns children at the top instead of the middle. */
  top?: boolean;
}

export function Row({ gap = 12, grow, wrap, spread, top, style, ...rest }: RowProps) {
  return useTheme().box({
    ...rest,
    style: [
      gaps[gap],
      grow && styles.grow,
      styles.row,
      wrap && styles.wrap,
      spread && styles.spread,
      top && styles.top,
      style,
    ],
  });
}

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children?: ReactNode;
}) {
  return (
    <Stack style={!action && styles.section}>
      <Row spread wrap gap={0} style={Boolean(action) && styles.withAction}>
        <Text variant="heading" level={2}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Stack>
  );
}

export function Divider() {
  return <Box style={{ height: 1, backgroundColor: useTheme().colors.soft }} />;
}

// On the web an inline style beats a style sheet, and `gap` beats `columnGap`. These yield to a caller's style.
const both = (gap: Space) => ({ rowGap: gap, columnGap: gap });
const gaps = StyleSheet.create({
  0: both(0),
  4: both(4),
  8: both(8),
  12: both(12),
  16: both(16),
  20: both(20),
  24: both(24),
  32: both(32),
});

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  top: { alignItems: 'flex-start' },
  section: { marginTop: 8 },
  // The action's touch target is taller than the heading.
  withAction: { marginBottom: -8 },
});
