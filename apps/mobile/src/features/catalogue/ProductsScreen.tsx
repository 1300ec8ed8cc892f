import { formatBarcode } from '@hair/core/barcodes';
import type { EditorsProduct, ProductFilter } from '@hair/core/catalogue/editing';
import { count } from '@hair/core/text';
import Plus from '@lucide/icons/icons/plus';
import { memo, useState } from 'react';
import { useNav } from '../../services/navigation';
import {
  Badge,
  ChipChoice,
  EmptyState,
  ListScreen,
  optionsOf,
  SearchField,
  Text,
  TextButton,
} from '../../ui';
import { Credit } from '../../widgets/products/Credit';
import { brandAndCategory, ProductRow } from '../../widgets/products/ProductRow';
import { OutOfDate } from '../../widgets/RemoteFailure';
import { NoItems } from './NoItems';
import { useProducts } from './queries';

const FILTERS = optionsOf<ProductFilter>({
  approved: 'In the catalogue',
  no_list: 'No ingredient list',
  rejected: 'Rejected or removed',
});

const Product = memo(function Product({ product }: { product: EditorsProduct }) {
  const nav = useNav();
  const { id, barcode, ingredientText } = product;
  return (
    <ProductRow
      product={{ ...product, catalogId: id, corrections: [] }}
      detail={[brandAndCategory(product), barcode && formatBarcode(barcode)].filter(Boolean).join(' · ')}
      trailing={ingredientText === '' && <Badge tone="caution" label="No list" />}
      onPress={() => nav.navigate('CatalogueProduct', { id })}
    />
  );
});

export default function ProductsScreen() {
  const nav = useNav();
  const [search, setSearch] = useState('');
  const [show, setShow] = useState<ProductFilter>('approved');
  const { query, items, total, loadMore } = useProducts(search.trim(), show);
  return (
    <ListScreen
      wide
      title="Products"
      action={<TextButton icon={Plus} label="Add product" onPress={() => nav.navigate('CatalogueProduct')} />}
      items={items}
      renderItem={(product) => <Product product={product} />}
      onEndReached={loadMore}
      end={<Credit catalogIds={items.map(({ id }) => id)} />}
      empty={
        <NoItems query={query}>
          <EmptyState
            title="No products match"
            message="Try fewer words or another filter, or add the product."
          />
        </NoItems>
      }
    >
      <SearchField
        label="Search name, brand or barcode"
        maxLength={200}
        value={search}
        onChangeText={setSearch}
      />
      <ChipChoice scroll hideLabel label="Show" options={FILTERS} value={show} onChange={setShow} />
      {items.length > 0 && (
        <>
          {query.error && (
            <OutOfDate what="Editing the catalogue" error={query.error} onRetry={query.refetch} />
          )}
          <Text variant="small" color="quiet" aria-live="polite">
            {count(total, 'product')}, last changed first
          </Text>
        </>
      )}
    </ListScreen>
  );
}
