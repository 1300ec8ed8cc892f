import ScanText from '@lucide/icons/icons/scan-text';
import type { OfflineCopy } from '../../../ports/offlineCopy';
import { useAccount, useSyncStatus } from '../../../services/account';
import { useObserved, usePlatform } from '../../../services/app';
import { useNav } from '../../../services/navigation';
import { useRefusals } from '../../../services/refusals';
import { Button, ListRow, ListScreen, RowGroup, Section, Stack, useFeedback } from '../../../ui';
import { EarlierOffer } from '../../../widgets/EarlierOffer';
import { RefusalCard } from './RefusalCard';
import { Summary } from './Summary';

export default function SyncScreen() {
  const nav = useNav();
  const account = useAccount();
  const { offlineCopy } = usePlatform();
  const { toast } = useFeedback();
  const status = useSyncStatus();
  const earlier = useObserved(account.earlier);
  const refusals = useRefusals();
  const items = refusals.map((refusal) => ({
    id: [refusal.kind, refusal.id, refusal.photoId].join('/'),
    refusal,
  }));

  async function syncNow() {
    const { phase, problem, refused } = await account.sync.now();
    if (phase === 'needs_password') return;
    toast(problem ?? (refused.length > 0 ? 'Synced, except for what’s listed here.' : 'Synced.'));
  }

  return (
    <ListScreen
      title="Backup and sync"
      items={items}
      renderItem={({ refusal }) => <RefusalCard refusal={refusal} />}
      end={
        <Stack>
          <Summary status={status} refusals={refusals} />
          {offlineCopy && <OfflineReadiness copy={offlineCopy} />}
        </Stack>
      }
      footer={
        status.phase === 'needs_password' ? (
          <Button label="Enter your password" onPress={() => nav.navigate('SignInAgain')} />
        ) : (
          <Button label="Sync now" onPress={syncNow} />
        )
      }
    >
      {earlier && <EarlierOffer earlier={earlier} />}
      {items.length > 0 && <Section title="Couldn’t be backed up" />}
    </ListScreen>
  );
}

function OfflineReadiness({ copy }: { copy: OfflineCopy }) {
  const complete = useObserved(copy.complete);
  return (
    <RowGroup>
      <ListRow
        icon={ScanText}
        title={complete ? 'Ready for no signal' : 'Getting ready for no signal'}
        detail={
          complete
            ? 'Barcodes, label photos and the photo editor all work offline.'
            : 'Barcodes, label photos and the photo editor will work offline once they’ve downloaded.'
        }
      />
    </RowGroup>
  );
}
