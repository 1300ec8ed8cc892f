import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './layout';
import { Path, Svg } from './svg';
import { Text } from './Text';
import { themed, useTheme } from './theme';

interface Props {
  /** What the chart shows, in words, for a screen reader. */
  label: string;
  /** In order of x. A marked point gets a ring. */
  points: readonly { x: number; y: number; marked?: boolean }[];
  /** The values at the bottom and top edge. */
  range: readonly [number, number];
  /** The value of a dashed line across, and what it means. */
  rule?: number;
  ruleLabel?: string;
  /** Under the left and right end. */
  ends: readonly [string, string];
  /** What a ring means. */
  markLabel?: string;
}

/** Drawn in percentages and stretched to fit, so it needs no measuring before its first paint. */
export const TrendChart = memo(function TrendChart({
  label,
  points,
  range: [low, high],
  rule,
  ruleLabel,
  ends,
  markLabel,
}: Props) {
  const { colors } = useTheme();
  const styles = useStyles();
  const start = points[0]?.x ?? 0;
  const span = (points.at(-1)?.x ?? 0) - start;
  const top = (y: number) => (100 * (high - y)) / (high - low);
  const placed = points.map(({ x, y, marked }, index) => ({
    left: 100 * (span > 0 ? (x - start) / span : index / Math.max(1, points.length - 1)),
    top: top(y),
    marked,
  }));
  const line = `M${placed.map((point) => `${point.left.toFixed(2)} ${point.top.toFixed(2)}`).join('L')}`;
  const marks = placed.filter((point) => point.marked);
  const dashes = { stroke: colors.outline, strokeWidth: 1.5, strokeDasharray: '4 4' };

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <View style={styles.plot}>
        <View style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
            <Path d={`${line}V100H0Z`} fill={colors.soft} />
            {rule !== undefined && (
              <Path d={`M0 ${top(rule)}H100`} {...dashes} vectorEffect="non-scaling-stroke" />
            )}
            <Path
              d={line}
              fill="none"
              stroke={colors.accent}
              strokeWidth={3}
              strokeLinejoin="round"
              vectorEffect="non-scaling-stroke"
            />
          </Svg>
        </View>
        {marks.map((point, index) => (
          <View
            key={index}
            style={[styles.ring, styles.onLine, { left: `${point.left}%`, top: `${point.top}%` }]}
          />
        ))}
      </View>
      <Row spread wrap gap={4}>
        <Text variant="small" color="quiet">
          {ends[0]}
        </Text>
        {rule !== undefined && ruleLabel !== undefined && (
          <Row gap={4}>
            <Svg width={20} height={2}>
              <Path d="M0 1H20" {...dashes} />
            </Svg>
            <Text variant="small" color="quiet">
              {ruleLabel}
            </Text>
          </Row>
        )}
        {marks.length > 0 && (
          <Row gap={4}>
            <View style={styles.ring} />
            <Text variant="small" color="quiet">
              {markLabel}
            </Text>
          </Row>
        )}
        <Text variant="small" color="quiet">
          {ends[1]}
        </Text>
      </Row>
    </View>
  );
});

const useStyles = themed(({ colors }) => ({
  chart: { gap: 8 },
  plot: { height: 112 },
  ring: {
    width: 12,
    height: 12,
    borderRadius: 6,
    borderWidth: 3,
    borderColor: colors.primary,
    backgroundColor: colors.card,
  },
  onLine: { position: 'absolute', margin: -6 },
}));
