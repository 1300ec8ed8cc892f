import { summarizeStyles } from '@hair/core/lookbook';
import { count } from '@hair/core/text';
import { useMemo } from 'react';
import { useRecords } from '../../services/records';
import { Card, EmptyState, ListScreen, Measure, Row, Text } from '../../ui';

const tenths = (value: number) => Number(value.toFixed(1));

export default function StyleInsightsScreen() {
  const styles = useRecords('style');
  const summaries = useMemo(() => summarizeStyles(styles), [styles]);
  const longest = Math.max(1, ...summaries.map(({ averageDays }) => averageDays ?? 0));
  return (
    <ListScreen
      title="Styles your hair keeps"
      subtitle="Best kept first. A style’s days count once you take it down."
      items={summaries}
      empty={
        <EmptyState title="Nothing to compare yet" message="Log a few styles and rate how well they kept." />
      }
      renderItem={({ name, times, averageDays, averageKeep }) => (
        <Card style={{ gap: 12 }}>
          <Row spread wrap gap={4}>
            <Text variant="heading" level={2}>
              {name}
            </Text>
            <Text variant="small" color="quiet">
              Worn {times === 1 ? 'once' : `${times} times`}
            </Text>
          </Row>
          <Measure
            label="Average days worn"
            value={averageDays === null ? 'Still in' : count(tenths(averageDays), 'day')}
            fraction={(averageDays ?? 0) / longest}
          />
          <Measure
            label="Keep rating"
            color="primary"
            value={averageKeep === null ? 'Not rated' : `${tenths(averageKeep)} of 5`}
            fraction={(averageKeep ?? 0) / 5}
          />
        </Card>
      )}
    />
  );
}
