import type { SyncStatus } from '@hair/client';
import { dayOf, formatDay } from '@hair/core/calendar';
import { count } from '@hair/core/text';
import CloudAlert from '@lucide/icons/icons/cloud-exclamation-point';
import CloudCheck from '@lucide/icons/icons/cloud-check';
import CloudDownload from '@lucide/icons/icons/cloud-download';
import CloudOff from '@lucide/icons/icons/cloud-off';
import CloudUpload from '@lucide/icons/icons/cloud-upload';
import KeyRound from '@lucide/icons/icons/key-round';
import type { Refusal } from '../../../services/refusals';
import { useTime } from '../../../services/time';
import { Card, Divider, EmptyState, ProgressBar, Row, Text } from '../../../ui';

function headline({ phase, waiting, pulled, progress, problem }: SyncStatus, refusals: Refusal[]) {
  if (phase === 'needs_password') {
    const message = 'Enter your password to start again. Until then, all you do is saved on this device.';
    return { icon: KeyRound, title: 'Syncing is paused', message };
  }
  // A refused photo also ends its round, and has a card of its own.
  if (problem !== null && !refusals.some(({ reason }) => reason === problem)) {
    const message = `${problem} Nothing is lost meanwhile, and syncing picks up by itself.`;
    return { icon: CloudOff, title: 'Saved on this device', message };
  }
  if (progress || !pulled) {
    return {
      icon: CloudDownload,
      title: 'Getting your records',
      message: 'You can carry on while they arrive.',
    };
  }
  if (refusals.length > 0) {
    const message = 'What’s listed above stays here until it can be sent, and holds nothing else up.';
    return { icon: CloudAlert, title: 'Saved on this device', message };
  }
  if (waiting > 0)
    return { icon: CloudUpload, title: 'Saved on this device', message: 'Your changes are on their way.' };
  const message = 'Sign in on any device, and your records and photos will be there.';
  return { icon: CloudCheck, title: 'Everything is backed up', message };
}

function since(then: number | null, now: number): string {
  if (then === null) return 'Not yet';
  const minutes = Math.floor((now - then) / 60_000);
  if (minutes < 1) return 'Just now';
  if (minutes < 60) return `${count(minutes, 'minute')} ago`;
  if (minutes < 24 * 60) return `${count(Math.floor(minutes / 60), 'hour')} ago`;
  return formatDay(dayOf(then), dayOf(now));
}

export function Summary({ status, refusals }: { status: SyncStatus; refusals: Refusal[] }) {
  const { waiting, refused, progress, lastSyncedAt } = status;
  const unsent = waiting + refused.length;
  return (
    <Card style={{ gap: 12, paddingTop: 0 }}>
      <EmptyState {...headline(status, refusals)} />
      {progress ? (
        <ProgressBar label="Records received" fraction={progress.done / progress.total} />
      ) : (
        <Divider />
      )}
      <Fact name="Last synced" value={useTime((now) => since(lastSyncedAt, now))} />
      <Fact name="Waiting to send" value={unsent === 0 ? 'Nothing' : count(unsent, 'change')} />
    </Card>
  );
}

function Fact({ name, value }: { name: string; value: string }) {
  return (
    <Row spread wrap gap={4}>
      <Text color="quiet">{name}</Text>
      <Text variant="strong">{value}</Text>
    </Row>
  );
}
