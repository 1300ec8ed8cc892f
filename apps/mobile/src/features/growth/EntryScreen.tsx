import { formatDay } from '@hair/core/calendar';
import { useGrowthEntries } from '../../services/growth';
import { Screen } from '../../ui';
import { Missing } from '../../widgets/Missing';
import { EntryForm } from './EntryForm';
import { OlderEntriesGate } from './OlderEntriesGate';

export default function EntryScreen({ id }: { id?: string }) {
  const { open, locked } = useGrowthEntries();
  if (id === undefined) return <EntryForm />;

  const entry = open.find((other) => other.id === id);
  if (entry) return <EntryForm key={id} entry={entry} />;

  const older = locked.find((other) => other.id === id);
  if (!older) return <Missing what="entry" />;
  return (
    <Screen title={formatDay(older.date)}>
      <OlderEntriesGate />
    </Screen>
  );
}
