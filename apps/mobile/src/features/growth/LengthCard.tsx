import { daysBetween, formatMonth, formatShortDay, type Day } from '@hair/core/calendar';
import {
  formatChange,
  formatLength,
  goalDay,
  growthPerMonth,
  MEASURED_NAMES,
  measurementsOf,
  type GrowthEntry,
  type Measured,
  type Measurement,
  type Unit,
} from '@hair/core/growth';
import { useState } from 'react';
import { useProfile } from '../../services/records';
import { useToday } from '../../services/time';
import { Badge, Card, ChipChoice, Divider, ListRow, optionsOf, Row, Stack, Text, TrendChart } from '../../ui';
import { GoalSheet } from './GoalSheet';

function outlook(series: readonly Measurement[], goalCm: number, today: Day): string {
  if ((series.at(-1)?.cm ?? 0) >= goalCm) return 'You made it. Ready for the next one?';
  const day = goalDay(series, goalCm);
  if (!day) return 'Keep measuring, and we’ll estimate when you’ll get there.';
  return day <= today
    ? 'You may be there already. Time to measure.'
    : `Around ${formatMonth(day)} at this pace, before trims.`;
}

function describePace(series: readonly Measurement[], units: Unit): string {
  const pace = growthPerMonth(series);
  if (pace === undefined) return 'Measure the same way in a month to see your pace.';
  return pace < 0.15
    ? 'No gain lately. Hair can grow while its ends wear away.'
    : `Growing about ${formatLength(pace, units)} a month.`;
}

/** Her latest length and its chart. `entries` are in date order. */
export function LengthCard({ entries }: { entries: readonly GrowthEntry[] }) {
  const { units, goalLengthCm } = useProfile();
  const today = useToday();
  const [chosen, choose] = useState<Measured>();
  const [settingGoal, setSettingGoal] = useState(false);

  const ways = optionsOf(MEASURED_NAMES)
    .map((way) => ({ ...way, series: measurementsOf(entries, way.value) }))
    .filter((way) => way.series.length > 0);
  const way = ways.find(({ value }) => value === chosen) ?? ways[0];
  const first = way?.series[0];
  const latest = way?.series.at(-1);
  if (!way || !first || !latest) return null;

  const { series } = way;
  // A goal is a stretched length, unless she only ever measures shrunken.
  const takesGoal = way === ways[0];
  const goal = takesGoal ? (goalLengthCm ?? undefined) : undefined;
  const heights = [...series.map(({ cm }) => cm), goal ?? latest.cm];
  const [low, high] = [Math.min(...heights), Math.max(...heights)];
  const margin = (high - low || 1) / 10;
  const change = `${formatChange(latest.cm - first.cm, units)} since ${formatShortDay(first.date, today)}`;

  return (
    <Card style={takesGoal && { paddingBottom: 0 }}>
      {ways.length > 1 && (
        <ChipChoice label="Way of measuring" hideLabel options={ways} value={way.value} onChange={choose} />
      )}
      <Row spread wrap gap={4}>
        <Stack gap={0}>
          <Text variant="small" color="quiet">
            {way.label} length
          </Text>
          <Text variant="display">{formatLength(latest.cm, units)}</Text>
        </Stack>
        {series.length > 1 && <Badge label={change} tone={latest.cm > first.cm ? 'good' : 'neutral'} />}
      </Row>
      {series.length > 1 && (
        <TrendChart
          label={`${way.label} length over time: ${change}`}
          points={series.map(({ date, cm, afterTrim }) => ({
            x: daysBetween(first.date, date),
            y: cm,
            marked: afterTrim,
          }))}
          range={[low - 2 * margin, high + margin]}
          rule={goal}
          ruleLabel="Goal"
          ends={[formatShortDay(first.date, today), formatShortDay(latest.date, today)]}
          markLabel="Trim"
        />
      )}
      <Text variant="small">{describePace(series, units)}</Text>
      {takesGoal && (
        <Stack gap={0}>
          <Divider />
          <ListRow
            title={goal === undefined ? 'Set a goal length' : `Goal: ${formatLength(goal, units)}`}
            detail={goal === undefined ? undefined : outlook(series, goal, today)}
            onPress={() => setSettingGoal(true)}
          />
        </Stack>
      )}
      {settingGoal && <GoalSheet onClose={() => setSettingGoal(false)} />}
    </Card>
  );
}
