import { bottleOf } from '@hair/core/shelf';
import Search from '@lucide/icons/icons/search';
import { useDeferredValue, useMemo, useState } from 'react';
import { useCatalogue } from '../../services/catalogue';
import { useNav } from '../../services/navigation';
import { Button, EmptyState, ListScreen, Loading, SearchField, Stack } from '../../ui';
import { Credit } from '../../widgets/products/Credit';
import { ProductRow } from '../../widgets/products/ProductRow';
import { useOpenCatalogProduct } from './useBarcodeLookup';

const MOST_RESULTS = 100;

export default function FindProductScreen() {
  const nav = useNav();
  const { search, ready } = useCatalogue();
  const open = useOpenCatalogProduct('search');
  const [query, setQuery] = useState('');
  const sought = useDeferredValue(query.trim());
  const found = useMemo(() => search(sought, MOST_RESULTS), [search, sought]);

  const readLabel = (
    <Button
      label="Not here? Read its label"
      variant="soft"
      onPress={() => nav.navigate('NewProduct', { name: sought })}
    />
  );

  function empty() {
    if (sought === '') {
      return (
        <EmptyState
          icon={Search}
          title="No bottle in hand?"
          message="Search by name or brand. It works with no signal."
        />
      );
    }
    if (!ready) return <Loading label="Searching" />;
    return (
      <EmptyState
        title="We don’t know that one yet"
        message="Its ingredient list is all we need to check it."
      >
        {readLabel}
      </EmptyState>
    );
  }

  return (
    <ListScreen
      title="Find a product"
      items={found}
      renderItem={(product) => <ProductRow product={bottleOf(product)} onPress={() => open(product)} />}
      empty={empty()}
      end={
        found.length > 0 ? (
          <Stack>
            {readLabel}
            <Credit catalogIds={found.map(({ id }) => id)} />
          </Stack>
        ) : undefined
      }
    >
      <SearchField autoFocus label="Product name or brand" value={query} onChangeText={setQuery} />
    </ListScreen>
  );
}
