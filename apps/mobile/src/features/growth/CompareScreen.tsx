import { compareEntries, thenAndNow } from '@hair/core/growth';
import { useState } from 'react';
import { useGrowthEntries } from '../../services/growth';
import { useNav, type Routes } from '../../services/navigation';
import { Button, Card, EmptyState, ListScreen, Screen } from '../../ui';
import { Comparison } from './Comparison';
import { EntryLine } from './EntryLine';
import { OlderEntriesGate } from './OlderEntriesGate';

export default function CompareScreen({ one, other }: NonNullable<Routes['CompareGrowth']>) {
  const nav = useNav();
  const { open } = useGrowthEntries();
  /** While she picks a new entry for one side: the id of the entry that stays. */
  const [staying, setStaying] = useState<string>();
  const pair = thenAndNow(open.filter(({ id }) => id === one || id === other)) ?? thenAndNow(open);

  if (!pair) {
    return (
      <Screen
        title="Compare"
        footer={<Button label="New entry" onPress={() => nav.navigate('NewGrowthEntry')} />}
      >
        <EmptyState
          title="It takes two entries"
          message="Add another, even from an old photo, to see them side by side."
        />
      </Screen>
    );
  }
  if (staying === undefined)
    return <Comparison {...compareEntries(open, ...pair)} onChangeBeside={setStaying} />;

  function choose(id: string) {
    nav.setParams({ one: staying, other: id });
    setStaying(undefined);
  }

  return (
    <ListScreen
      title="Pick an entry"
      onBack={() => setStaying(undefined)}
      items={open.filter(({ id }) => id !== staying).reverse()}
      end={<OlderEntriesGate />}
      renderItem={(entry) => (
        <Card onPress={() => choose(entry.id)} style={{ padding: 12 }}>
          <EntryLine entry={entry} />
        </Card>
      )}
    />
  );
}
