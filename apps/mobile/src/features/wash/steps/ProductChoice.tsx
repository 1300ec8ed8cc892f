import { searchBottles, STATUS_NAMES } from '@hair/core/shelf';
import { MAX_STEP_PRODUCTS, productsForStep, type StepKind, type WashStep } from '@hair/core/wash';
import { useState } from 'react';
import { useRecords } from '../../../services/records';
import { CheckRow, Field, RowGroup, SearchField, Text, TextButton, useFeedback } from '../../../ui';
import { brandAndCategory } from '../../../widgets/products/ProductRow';

type Products = WashStep['products'];

const AT_A_TIME = 6;

interface Props {
  kind: StepKind;
  value: Products;
  onChange: (products: Products) => void;
}

export function ProductChoice({ kind, value, onChange }: Props) {
  const { toast } = useFeedback();
  const shelf = useRecords('product');
  // The order follows her choice on opening, so rows don't jump as she ticks them.
  const [opened] = useState(value);
  const [query, setQuery] = useState('');
  const [limit, setLimit] = useState(Math.max(AT_A_TIME, opened.length));

  const rows = [
    ...opened
      .filter(({ id }) => !shelf.some((product) => product.id === id))
      .map((gone) => ({ ...gone, detail: 'No longer on your shelf' })),
    ...productsForStep(
      searchBottles(shelf, query),
      kind,
      opened.map(({ id }) => id),
    ).map((product) => ({
      id: product.id,
      name: product.name,
      detail: product.status === 'in_use' ? brandAndCategory(product) : STATUS_NAMES[product.status],
    })),
  ];

  function choose(product: Products[number], chosen: boolean) {
    if (!chosen) onChange(value.filter(({ id }) => id !== product.id));
    else if (value.length < MAX_STEP_PRODUCTS) onChange([...value, product]);
    else toast(`A step can have up to ${MAX_STEP_PRODUCTS} products.`);
  }

  return (
    <Field label="Products">
      {shelf.length > AT_A_TIME && (
        <SearchField label="Search your shelf" value={query} onChangeText={setQuery} />
      )}
      {rows.length === 0 ? (
        <Text variant="small" color="quiet">
          {shelf.length === 0
            ? 'Products you add to your shelf will show up here.'
            : 'Nothing on your shelf matches that.'}
        </Text>
      ) : (
        <RowGroup>
          {rows.slice(0, limit).map(({ id, name, detail }) => (
            <CheckRow
              key={id}
              title={name}
              detail={detail}
              value={value.some((product) => product.id === id)}
              onChange={(chosen) => choose({ id, name }, chosen)}
            />
          ))}
        </RowGroup>
      )}
      {rows.length > limit && (
        <TextButton label="Show more" onPress={() => setLimit(limit + 2 * AT_A_TIME)} />
      )}
    </Field>
  );
}
