import type { SyncStatus as Status } from '@hair/client';
import { count } from '@hair/core/text';
import { StyleSheet } from 'react-native';
import { useSyncStatus } from '../services/account';
import { useNav } from '../services/navigation';
import { Press, TARGET, Text } from '../ui';

export function describeSync({ phase, waiting, refused, pulled, progress }: Status): string {
  if (progress) return `Getting your records · ${Math.floor((progress.done / progress.total) * 100)}%`;
  if (!pulled) return 'Some of your records haven’t arrived yet';
  const unsent = waiting + refused.length;
  if (unsent > 0) return `Saved on this device · ${count(unsent, 'change')} waiting`;
  return phase === 'idle' || phase === 'syncing' ? 'Everything is backed up' : 'Saved on this device';
}

/** The quiet line at the foot of a tab, which opens the sync screen. */
export function SyncStatus() {
  const nav = useNav();
  return (
    <Press onPress={() => nav.navigate('Sync')} style={styles.line}>
      <Text variant="small" color="quiet" center>
        {describeSync(useSyncStatus())}
      </Text>
    </Press>
  );
}

const styles = StyleSheet.create({ line: { minHeight: TARGET, justifyContent: 'center' } });
