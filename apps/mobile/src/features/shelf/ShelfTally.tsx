import { FREE_SHELF_SIZE } from '@hair/core/premium';
import { count } from '@hair/core/text';
import { usePremium } from '../../services/time';
import { Text } from '../../ui';
import { SyncStatus } from '../../widgets/SyncStatus';

/** Under the last product: how many there are, and whether all have reached her account. */
export function ShelfTally({ size }: { size: number }) {
  const premium = usePremium();
  return (
    <>
      <Text variant="small" color="quiet" center>
        {count(size, 'product')} in all
        {!premium && ` · a free shelf holds ${FREE_SHELF_SIZE}`}
      </Text>
      <SyncStatus />
    </>
  );
}
