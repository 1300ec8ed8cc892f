import { findOwned, type Owned, type Product, type ProductStatus, type Scan } from '@hair/core/shelf';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import { useMemo } from 'react';
import { Icon } from '../../ui';
import { useNav } from '../../services/navigation';
import { useRecords } from '../../services/records';
import { ProductRow } from '../../widgets/products/ProductRow';

const HEADLINES: Record<Owned<Product>['by'], Record<ProductStatus, string>> = {
  identity: {
    in_use: 'This is on your shelf',
    finished: 'You finished this one',
    retired: 'You retired this one',
  },
  list: {
    in_use: 'Same list as one on your shelf',
    finished: 'Same list as one you finished',
    retired: 'Same list as one you retired',
  },
};

/** Saves her from buying again what she has, or gave up on. */
export function OwnedNotice({ scan }: { scan: Scan }) {
  const nav = useNav();
  const products = useRecords('product');
  const owned = useMemo(() => findOwned(scan, products), [scan, products]);
  if (!owned) return null;
  const { product, by } = owned;
  return (
    <ProductRow
      product={{ ...product, name: HEADLINES[by][product.status] }}
      detail={product.name}
      trailing={<Icon shape={ChevronRight} color="quiet" />}
      onPress={() => nav.navigate('Product', { id: product.id })}
    />
  );
}
