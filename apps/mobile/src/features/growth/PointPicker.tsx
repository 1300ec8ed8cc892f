import { MEASURING_POINTS, POINT_NAMES, type MeasuringPoint } from '@hair/core/growth';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  Card,
  ChipChoice,
  Field,
  optionsOf,
  Path,
  Press,
  radius,
  Svg,
  TARGET,
  Text,
  themed,
  useCramped,
  useTextScale,
  useTheme,
} from '../../ui';

// A woman seen from behind, 44 units for each point, so that each row's line meets her at that point.
const ROW = 44;
const FIGURE_WIDTH = 128;
const BODY =
  'M-30 70a30 40 0 1 1 60 0q6-2 5 8t-8 10q-4 16-13 22v16q2 14 30 20q14 4 16 26l6 180h-16l-8-148q-2 70-12 122l4 26h-68l4-26q-10-52-12-122l-8 148h-16l6-180q2-22 16-26q28-6 30-20v-16q-9-6-13-22q-7 0-8-10t5-8Z';
const TOP = 'M-42 204q42 22 84 0q-2 70-12 122l4 26h-68l4-26q-10-52-12-122Z';

/** A scalloped cloud that ends at the point's line, or for a TWA hugs her head. */
function hairTo(point: MeasuringPoint): string {
  const row = MEASURING_POINTS.indexOf(point);
  const top = row === 0 ? 24 : 12;
  const bottom = Math.max(row === 0 ? 80 : 86, ROW * (row + 0.5));
  const [across, down] = [Math.min(52, 32 + row * 10), (bottom - top) / 2];
  const curls = 16 + row * 3;
  // Between an ellipse and a box, so that long hair stays full to its ends.
  const full = (value: number) => Math.sign(value) * Math.abs(value) ** (1 - row * 0.05);
  const outline = Array.from({ length: curls + 1 }, (_curl, index) => {
    const angle = (index / curls) * 2 * Math.PI;
    return `${(across * full(Math.sin(angle))).toFixed(1)} ${(top + down - down * full(Math.cos(angle))).toFixed(1)}`;
  });
  return `M${outline.join(`A${8 + row * 1.5} ${8 + row * 1.5} 0 0 1 `)}Z`;
}

function Figure({ point }: { point: MeasuringPoint | null }) {
  const { colors } = useTheme();
  return (
    <Svg
      aria-hidden
      width={FIGURE_WIDTH}
      height={TARGET * MEASURING_POINTS.length}
      viewBox={`-70 0 140 ${ROW * MEASURING_POINTS.length}`}
      preserveAspectRatio="none"
    >
      <Path d={BODY} fill="#8A5636" />
      <Path d={TOP} fill={colors.primary} />
      <Path d={hairTo(point ?? 'TWA')} fill="#2B1A14" stroke={colors.outline} />
    </Svg>
  );
}

interface Props {
  value: MeasuringPoint | null;
  /** Tapping the chosen point clears it. */
  onChange: (value: MeasuringPoint | null) => void;
}

const QUESTION = 'Where does it reach?';
const LONGEST_NAME = 108;
const ROOM_AROUND_NAMES = 212;

export const PointPicker = memo(function PointPicker({ value, onChange }: Props) {
  const styles = useStyles();
  const scale = useTextScale();
  const cramped = useCramped();
  const { width } = useWindowDimensions();
  const choose = (point: MeasuringPoint) => onChange(point === value ? null : point);

  // A name that outgrew its row would point at the wrong part of her, so large ones go above the drawing.
  if (cramped || ROOM_AROUND_NAMES + LONGEST_NAME * scale > width) {
    return (
      <>
        <ChipChoice
          label={QUESTION}
          options={optionsOf(POINT_NAMES)}
          value={value ?? undefined}
          onChange={choose}
        />
        <Card style={[styles.card, styles.alone]}>
          <Figure point={value} />
        </Card>
      </>
    );
  }
  return (
    <Field label={QUESTION}>
      <Card style={styles.card}>
        <View style={styles.figure}>
          <Figure point={value} />
        </View>
        <View role="radiogroup" aria-label="Measuring point" style={styles.rows}>
          {MEASURING_POINTS.map((point) => {
            const chosen = point === value;
            return (
              <Press
                key={point}
                role="radio"
                aria-checked={chosen}
                onPress={() => choose(point)}
                style={styles.row}
              >
                <View style={[styles.line, chosen && styles.chosenLine]} />
                <Text
                  variant="label"
                  color={chosen ? 'onPrimary' : 'text'}
                  style={[styles.name, chosen && styles.chosenName]}
                >
                  {POINT_NAMES[point]}
                </Text>
              </Press>
            );
          })}
        </View>
      </Card>
    </Field>
  );
});

const useStyles = themed(({ colors }) => ({
  card: { position: 'relative', padding: 0, overflow: 'hidden' },
  figure: { position: 'absolute', top: 0, left: 8 },
  alone: { alignItems: 'center' },
  rows: { paddingRight: 12 },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: TARGET, paddingLeft: FIGURE_WIDTH + 8 },
  line: { flex: 1, height: 1, backgroundColor: colors.outline },
  chosenLine: { height: 3, backgroundColor: colors.primary },
  name: {
    paddingVertical: 6,
    paddingHorizontal: 12,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.soft,
  },
  chosenName: { backgroundColor: colors.primary },
}));
