import type { CatalogProduct } from '@hair/core/catalogue';
import {
  likenessTo,
  pickAlternatives,
  sameKindAs,
  sharedIngredients,
  type Alike,
  type Shelf,
} from '@hair/core/insights';
import { bottleOf, findOwned, type Bottle } from '@hair/core/shelf';
import { listOf } from '@hair/core/text';
import { useMemo, useState } from 'react';
import { useCatalogue } from '../../services/catalogue';
import type { Labels } from '../../services/labels';
import { useRecords } from '../../services/records';
import { sliced, useSliced } from '../../services/slices';
import { Section, Sheet, Text } from '../../ui';
import { FitNotes } from '../products/fit/FitNotes';
import { VerdictBanner } from '../products/fit/VerdictBanner';
import { brandAndCategory, ProductRow } from '../products/ProductRow';

interface Props {
  bottle: Bottle;
  labels: Labels;
}

function* search(bottle: Bottle, catalogue: readonly CatalogProduct[], shelf: Shelf, labels: Labels) {
  const likeness = likenessTo(labels.label(bottle), labels.reader.share);
  const good: Alike<Bottle>[] = [];
  for (const product of sameKindAs(bottle, catalogue)) {
    const other = bottleOf({ ...product, catalogId: product.id });
    if (labels.fit(other).verdict === 'good')
      good.push({ bottle: other, likeness: likeness(labels.label(other)) });
    yield;
  }
  return pickAlternatives(bottle, good, shelf).map((other) => ({
    other,
    owned: findOwned(other, shelf)?.product.status === 'in_use',
  }));
}

export function Alternatives({ bottle, labels }: Props) {
  const { products } = useCatalogue();
  const shelf = useRecords('product');
  const [opened, open] = useState<Bottle>();
  const found = useSliced(
    useMemo(() => sliced(search(bottle, products(), shelf, labels)), [bottle, products, shelf, labels]),
  );

  return (
    <>
      {found !== undefined && found.length > 0 && (
        <Section title="Similar, and good for your hair">
          {found.map(({ other, owned }) => (
            <ProductRow
              key={other.catalogId}
              product={other}
              detail={owned ? 'Already on your shelf' : undefined}
              onPress={() => open(other)}
            />
          ))}
        </Section>
      )}
      {opened && (
        <AlternativeSheet other={opened} bottle={bottle} labels={labels} onClose={() => open(undefined)} />
      )}
    </>
  );
}

/** A sheet, so that a look at the next bottle along neither leaves this result nor adds to her scans. */
function AlternativeSheet({
  other,
  bottle,
  labels,
  onClose,
}: Props & { other: Bottle; onClose: () => void }) {
  const label = labels.label(other);
  const shared = sharedIngredients(labels.label(bottle), label, labels.reader.share);
  return (
    <Sheet title={other.name} onClose={onClose}>
      <Text color="quiet">{brandAndCategory(other)}</Text>
      <VerdictBanner fit={labels.fit(other)} />
      {shared.length > 0 && <Text>Like the one you checked, it has {listOf(shared)}.</Text>}
      <FitNotes label={label} category={other.category} />
      <Section title="Ingredients">
        <Text variant="small">{other.ingredientText}</Text>
        <Text variant="small" color="quiet">
          Formulas change, so check the bottle before you buy.
        </Text>
      </Section>
    </Sheet>
  );
}
