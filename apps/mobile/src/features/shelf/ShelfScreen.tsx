import type { Saved } from '@hair/core/records';
import { filterShelf, searchBottles, STATUS_NAMES, type Product, type ShelfFilter } from '@hair/core/shelf';
import { count } from '@hair/core/text';
import ScanLine from '@lucide/icons/icons/scan-line';
import Search from '@lucide/icons/icons/search';
import { memo, useDeferredValue, useMemo, useState } from 'react';
import { useLabels, type Labels } from '../../services/labels';
import { useNav } from '../../services/navigation';
import { useRecords } from '../../services/records';
import { sliced, useSliced } from '../../services/slices';
import { Button, EmptyState, Later, ListScreen, TextButton } from '../../ui';
import { brandAndCategory, ProductRow } from '../../widgets/products/ProductRow';
import { ShelfFilters } from './ShelfFilters';
import { ShelfLinks } from './ShelfLinks';
import { ShelfTally } from './ShelfTally';

type Products = readonly Saved<Product>[];

const FIRST_ROWS = 3;

const WHEN_EMPTY: Record<ShelfFilter, { title: string; message: string }> = {
  all: {
    title: 'Start with one bottle',
    message: 'Check any product to see how it fits your hair, then keep it here with your own ratings.',
  },
  in_use: { title: 'Nothing in use', message: 'Check a product, or put a finished one back in use.' },
  holy_grail: {
    title: 'No holy grails yet',
    message: 'When your hair loves a product, open it and mark it.',
  },
  finished: { title: 'No empties yet', message: 'Mark a product finished when you reach the bottom.' },
  retired: {
    title: 'Nothing retired',
    message: 'Retire a product that let you down, and we’ll remind you if you ever scan it again.',
  },
};

const ShelfRow = memo(function ShelfRow({ product }: { product: Saved<Product> }) {
  const nav = useNav();
  const status = product.status !== 'in_use' && STATUS_NAMES[product.status];
  return (
    <ProductRow
      product={product}
      detail={[brandAndCategory(product), status].filter(Boolean).join(' · ')}
      onPress={() => nav.navigate('Product', { id: product.id })}
    />
  );
});

function* judgeAll(products: Products, labels: Labels) {
  for (const product of products) yield labels.fit(product);
}

export default function ShelfScreen() {
  const latest = useRecords('product');
  const earlier = useDeferredValue(latest);
  // She returns to a stocked shelf as she left it, and what she has added arrives just after.
  const products = earlier.length > 0 && earlier.length < latest.length ? earlier : latest;
  // Ahead of a filter or a scroll, which would otherwise wait for each row's label to be read.
  const labels = useLabels();
  useSliced(useMemo(() => labels && sliced(judgeAll(products, labels)), [products, labels]));
  return <Shelf products={products} />;
}

const Shelf = memo(function Shelf({ products }: { products: Products }) {
  const nav = useNav();
  const [filter, setFilter] = useState<ShelfFilter>('in_use');
  const [typed, setTyped] = useState('');
  const [size, setSize] = useState(products.length);
  if (size !== products.length) setSize(products.length);
  // A product that she has just added must not be hidden by an old search or filter.
  if (size < products.length) {
    setFilter('in_use');
    setTyped('');
  }
  const query = useDeferredValue(typed);
  const found = useMemo(() => searchBottles(products, query), [products, query]);
  const shown = useMemo(() => filterShelf(found, filter), [found, filter]);
  const stocked = products.length > 0;
  // The tab answers with its heading, a filter with its first rows, and the rest follow.
  const drawn = useDeferredValue<ShelfFilter | null>(filter, null);
  const rows = drawn === filter ? shown : shown.slice(0, drawn ? FIRST_ROWS : 0);

  const empty =
    stocked && query.trim() !== '' ? (
      <EmptyState icon={Search} title="No match here" message="Search by name, brand or kind of product.">
        {found.length > 0 && (
          <Button
            label={`Show ${count(found.length, 'match', 'matches')} elsewhere`}
            variant="soft"
            onPress={() => setFilter('all')}
          />
        )}
      </EmptyState>
    ) : (
      <EmptyState {...WHEN_EMPTY[stocked ? filter : 'all']} />
    );

  return (
    <ListScreen
      title="Your shelf"
      action={<TextButton label="Analyze shelf" onPress={() => nav.navigate('ShelfReport')} />}
      footer={<Button label="Check a product" icon={ScanLine} onPress={() => nav.navigate('Scan')} />}
      items={rows}
      renderItem={(product) => <ShelfRow product={product} />}
      empty={shown.length === 0 ? empty : undefined}
      end={rows.length > 0 ? <ShelfTally products={products} /> : undefined}
    >
      <Later>
        {stocked && <ShelfFilters query={typed} filter={filter} onQuery={setTyped} onFilter={setFilter} />}
        <ShelfLinks stocked={stocked} />
      </Later>
    </ListScreen>
  );
});
