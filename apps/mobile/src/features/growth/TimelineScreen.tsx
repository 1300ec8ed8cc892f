import { formatDay } from '@hair/core/calendar';
import Lock from '@lucide/icons/icons/lock';
import Trash from '@lucide/icons/icons/trash';
import { useGrowthEntries } from '../../services/growth';
import { useNav } from '../../services/navigation';
import {
  Button,
  Card,
  EmptyState,
  IconButton,
  ListRow,
  ListScreen,
  RowGroup,
  Stack,
  TextButton,
} from '../../ui';
import { EntryLine } from './EntryLine';
import { OlderEntriesGate } from './OlderEntriesGate';
import { useDeleteEntry } from './useDeleteEntry';

export default function TimelineScreen() {
  const nav = useNav();
  const { open, locked } = useGrowthEntries();
  const deleteEntry = useDeleteEntry();
  return (
    <ListScreen
      title="Timeline"
      action={open.length > 1 && <TextButton label="Compare" onPress={() => nav.navigate('CompareGrowth')} />}
      footer={<Button label="New entry" onPress={() => nav.navigate('NewGrowthEntry')} />}
      items={[...locked, ...open].reverse()}
      empty={<EmptyState title="No entries yet" message="Add a photo or a length to begin your timeline." />}
      renderItem={(entry, index) =>
        index < open.length ? (
          <Card onPress={() => nav.navigate('GrowthEntry', { id: entry.id })} style={{ padding: 12 }}>
            <EntryLine entry={entry} />
          </Card>
        ) : (
          <Stack>
            {index === open.length && <OlderEntriesGate />}
            <RowGroup>
              <ListRow
                icon={Lock}
                title={formatDay(entry.date)}
                trailing={
                  <IconButton
                    label={`Delete the entry of ${formatDay(entry.date)}`}
                    icon={Trash}
                    color="quiet"
                    onPress={() => deleteEntry(entry)}
                  />
                }
              />
            </RowGroup>
          </Stack>
        )
      }
    />
  );
}
