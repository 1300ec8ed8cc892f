import { FREE_SHELF_SIZE } from '@hair/core/premium';
import type { Product } from '@hair/core/shelf';
import { count } from '@hair/core/text';
import { usePremium } from '../../services/time';
import { Text } from '../../ui';
import { Credit } from '../../widgets/products/Credit';
import { SyncStatus } from '../../widgets/SyncStatus';

/** Under the last product: how many there are, and whether all have reached her account. */
export function ShelfTally({ products }: { products: readonly Product[] }) {
  const premium = usePremium();
  return (
    <>
      <Text variant="small" color="quiet" center>
        {count(products.length, 'product')} in all
        {!premium && ` · a free shelf holds ${FREE_SHELF_SIZE}`}
      </Text>
      <SyncStatus />
      <Credit catalogIds={products.map(({ catalogId }) => catalogId)} />
    </>
  );
}
