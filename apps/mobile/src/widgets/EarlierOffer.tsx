import type { Earlier } from '@hair/client';
import { count } from '@hair/core/text';
import ArchiveRestore from '@lucide/icons/icons/archive-arrow-up';
import { useAccount, useMember } from '../services/account';
import { Button, Card, EmptyState, useFeedback } from '../ui';

/** Offers the records that an earlier account with her email left on this device. */
export function EarlierOffer({ earlier }: { earlier: Earlier }) {
  const account = useAccount();
  const { email } = useMember();
  const { confirm, toast } = useFeedback();
  const records = count(earlier.count, 'record');

  async function adopt() {
    await account.adoptEarlier();
    toast('Your records are back.');
  }

  async function discard() {
    const sure = await confirm({
      title: `Delete ${records}?`,
      message: 'This device may have the only copy, photos included. This can’t be undone.',
      confirm: 'Delete',
      destructive: true,
    });
    if (sure) await account.discardEarlier();
  }

  return (
    <Card>
      <EmptyState
        icon={ArchiveRestore}
        title="Your records are still here"
        message={`This device has ${records} from an earlier account for ${email}. Keep them, and they join this account with their photos.`}
      />
      <Button label="Keep my records" onPress={adopt} />
      <Button label="Delete them" variant="soft" onPress={discard} />
    </Card>
  );
}
