import { creditFor, type CatalogProduct } from '@hair/core/catalogue';
import {
  likenessTo,
  ofLikestKind,
  pickAlternatives,
  sameKindAs,
  type Alike,
  type Shelf,
} from '@hair/core/insights';
import { bottleOf, findOwned, type Bottle } from '@hair/core/shelf';
import { useMemo } from 'react';
import { useCatalogue } from '../../services/catalogue';
import type { Labels } from '../../services/labels';
import { useNav } from '../../services/navigation';
import { useRecords } from '../../services/records';
import { sliced, useSliced } from '../../services/slices';
import { Section } from '../../ui';
import { Credit } from '../products/Credit';
import { ProductRow } from '../products/ProductRow';
import { useSaveScan } from '../products/useSaveScan';

interface Props {
  bottle: Bottle;
  labels: Labels;
}

function* search(bottle: Bottle, catalogue: readonly CatalogProduct[], shelf: Shelf, labels: Labels) {
  const likeness = likenessTo(labels.label(bottle), labels.reader.share);
  const compared: Alike<Bottle>[] = [];
  for (const product of sameKindAs(bottle, catalogue)) {
    const other = bottleOf({ ...product, catalogId: product.id });
    yield compared.push({ bottle: other, likeness: likeness(labels.label(other)) });
  }
  const good: Alike<Bottle>[] = [];
  for (const each of ofLikestKind(compared)) {
    if (labels.fit(each.bottle).verdict === 'good') good.push(each);
    yield;
  }
  return pickAlternatives(bottle, good, shelf).map((other) => {
    const owned = findOwned(other, shelf);
    return { other, hers: owned?.by === 'identity' ? owned.product : undefined };
  });
}

export function Alternatives({ bottle, labels }: Props) {
  const { products } = useCatalogue();
  const shelf = useRecords('product');
  const nav = useNav();
  const saveScan = useSaveScan();
  const found = useSliced(
    useMemo(() => sliced(search(bottle, products(), shelf, labels)), [bottle, products, shelf, labels]),
  );

  if (!found?.length) return null;

  return (
    <Section title="Similar, and good for your hair">
      {found.map(({ other, hers }) => (
        <ProductRow
          key={other.catalogId}
          product={{ ...hers, ...other }}
          detail={hers?.status === 'in_use' ? 'Already on your shelf' : undefined}
          // Pushed, so that Back returns to the bottle in her hand.
          onPress={async () => nav.push('Result', { id: await saveScan(other, 'search') })}
        />
      ))}
      {/* A catalogue product's result already ends with the credit. */}
      {!creditFor(bottle.catalogId) && <Credit catalogIds={found.map(({ other }) => other.catalogId)} />}
    </Section>
  );
}
