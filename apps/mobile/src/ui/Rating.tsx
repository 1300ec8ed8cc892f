import { count } from '@hair/core/text';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from './Box';
import { Row } from './layout';
import { Press } from './Press';
import { Path, Svg } from './svg';
import { Text } from './Text';
import { useTheme } from './theme';
import { TARGET } from './tokens';

const SCORES = [1, 2, 3, 4, 5];
const CELL = 24;

const STARS = SCORES.map((_score, cell) => {
  const points = Array.from({ length: 10 }, (_point, index) => {
    const reach = index % 2 ? 5 : 10.5;
    const angle = (index * Math.PI) / 5;
    return `${(CELL * (cell + 0.5) + reach * Math.sin(angle)).toFixed(1)} ${(13 - reach * Math.cos(angle)).toFixed(1)}`;
  });
  return `M${points.join('L')}Z`;
});

// Two paths for the whole row, because lists draw many of these.
const StarRow = memo(function StarRow({
  filled,
  total,
  size,
}: {
  filled: number;
  total: number;
  size: number;
}) {
  const { accent } = useTheme().colors;
  const outline = { stroke: accent, strokeWidth: 1.5, strokeLinejoin: 'round' } as const;
  return (
    <Svg aria-hidden width={size * total} height={size} viewBox={`0 0 ${CELL * total} ${CELL}`}>
      {filled > 0 && <Path d={STARS.slice(0, filled).join('')} fill={accent} {...outline} />}
      {filled < total && <Path d={STARS.slice(filled, total).join('')} fill="none" {...outline} />}
    </Svg>
  );
});

/** Shows a rating out of five. */
export function Stars({ value, size = 16 }: { value: number; size?: number }) {
  return (
    <Box accessible role="img" aria-label={`${Number(value.toFixed(1))} of 5 stars`}>
      <StarRow filled={Math.round(value)} total={5} size={size} />
    </Box>
  );
}

interface Props {
  label: string;
  hideLabel?: boolean;
  value: number | null;
  /** Tapping the current rating clears it. */
  onChange: (value: number | null) => unknown;
}

export function RatingInput({ label, hideLabel, value, onChange }: Props) {
  return (
    <Row spread wrap gap={0}>
      {!hideLabel && <Text variant="strong">{label}</Text>}
      <Row role="radiogroup" aria-label={label} gap={0}>
        {SCORES.map((score) => (
          <Press
            key={score}
            role="radio"
            aria-label={count(score, 'star')}
            aria-checked={score === value}
            onPress={() => onChange(score === value ? null : score)}
            style={styles.star}
          >
            <StarRow filled={score <= (value ?? 0) ? 1 : 0} total={1} size={32} />
          </Press>
        ))}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  star: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center' },
});
