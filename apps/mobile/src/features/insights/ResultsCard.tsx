import { formatShortDay } from '@hair/core/calendar';
import { averageResult, countWashes, formatAverage, resultTrend, type Results } from '@hair/core/insights';
import { useMemo } from 'react';
import { useToday } from '../../services/time';
import { Badge, Card, Row, Stack, Stars, Text, TrendChart } from '../../ui';
import { countRated } from './words';

const RECENT = 5;

/** A little past one star and five, so that the line is never cut by an edge. */
const RANGE = [0.8, 5.2] as const;

export function ResultsCard({ results }: { results: Results }) {
  const today = useToday();
  const { points, washesEach } = useMemo(() => resultTrend(results), [results]);
  const [first = '', last = ''] = [results[0], results.at(-1)].map(
    (end) => end && formatShortDay(end.wash.date, today),
  );
  const average = averageResult(results);
  const recent = results.slice(-RECENT);

  return (
    <Card>
      <Row spread wrap gap={8}>
        <Stack gap={0}>
          <Text variant="small" color="quiet">
            Average result
          </Text>
          <Row gap={8}>
            <Text variant="display">{formatAverage(results)}</Text>
            <Stars value={average} />
          </Row>
        </Stack>
        {results.length >= 2 * RECENT && (
          <Badge
            label={`${formatAverage(recent)} in your last ${RECENT}`}
            tone={averageResult(recent) > average ? 'good' : 'neutral'}
          />
        )}
      </Row>
      {points.length > 1 && (
        <TrendChart
          label={`Results from ${first} to ${last}: ${points.map((point) => point.average.toFixed(1)).join(', ')}`}
          points={points.map((point) => ({ x: Date.parse(point.date), y: point.average }))}
          range={RANGE}
          rule={average}
          ruleLabel="Average"
          ends={[first, last]}
        />
      )}
      <Text variant="small" color="quiet">
        {countRated(results)}, from 1 to 5 stars.
        {washesEach > 1 && ` Each point is about ${countWashes(washesEach)}.`}
      </Text>
    </Card>
  );
}
