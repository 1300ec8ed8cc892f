import type { Saved } from '@hair/core/records';
import type { Owned, Product, ProductStatus } from '@hair/core/shelf';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import { Icon } from '../../ui';
import { useNav } from '../../services/navigation';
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
export function OwnedNotice({ owned }: { owned: Owned<Saved<Product>> | undefined }) {
  const nav = useNav();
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
