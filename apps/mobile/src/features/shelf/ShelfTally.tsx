import { FREE_SHELF_SIZE } from '@hair/core/premium';
import { count } from '@hair/core/text';
import { useSyncStatus } from '../../services/account';
import { usePremium } from '../../services/time';
import { Text } from '../../ui';

/** The line under the last product: how many there are, and whether all have reached her account. */
export function ShelfTally({ size }: { size: number }) {
  const premium = usePremium();
  const { phase, waiting } = useSyncStatus();
  const held = waiting > 0 && (phase === 'unreachable' || phase === 'needs_password');
  return (
    <Text variant="small" color="quiet" center>
      {count(size, 'product')} in all
      {!premium && ` · a free shelf holds ${FREE_SHELF_SIZE}`}
      {held && `\nSaved on this device · ${count(waiting, 'change')} waiting`}
    </Text>
  );
}
