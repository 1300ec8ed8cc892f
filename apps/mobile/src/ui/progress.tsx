import { Box } from './Box';
import { Row, Stack } from './layout';
import { Text } from './Text';
import { themed, useTheme } from './theme';
import type { Color } from './tokens';

/** A row of dashes, some filled: steps taken, days checked, a place on a label. Say the same in words nearby. */
export function Segments({ filled }: { filled: readonly boolean[] }) {
  const styles = useStyles();
  return (
    <Box aria-hidden style={styles.row}>
      {filled.map((on, index) => (
        <Box key={index} style={[styles.track, styles.segment, on && styles.filled]} />
      ))}
    </Box>
  );
}

export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, fraction) * 100);
  return (
    <Box
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <Box style={[styles.track, styles.filled, { width: `${percent}%` }]} />
    </Box>
  );
}

interface MeasureProps {
  label: string;
  value: string;
  fraction: number;
  color?: Color;
}

/** One bar of a bar chart, under its name and value. */
export function Measure({ label, value, fraction, color = 'accent' }: MeasureProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Stack gap={4}>
      <Row spread wrap gap={4}>
        <Text variant="small" color="quiet">
          {label}
        </Text>
        <Text variant="label" color={color}>
          {value}
        </Text>
      </Row>
      <Box style={styles.track}>
        <Box style={[styles.track, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]} />
      </Box>
    </Stack>
  );
}

const useStyles = themed(({ colors }) => ({
  row: { flexDirection: 'row', gap: 4 },
  track: { alignSelf: 'stretch', height: 6, borderRadius: 3, backgroundColor: colors.track },
  segment: { flex: 1 },
  filled: { backgroundColor: colors.accent },
}));
