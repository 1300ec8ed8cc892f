import {
  closestOnShelf,
  countWashes,
  formatAverage,
  likenessTo,
  patternsTouched,
  sharedIngredients,
  washesWith,
  type Alike,
  type Closest,
  type Shelf,
} from '@hair/core/insights';
import { RATINGS, type Bottle, type Product } from '@hair/core/shelf';
import { listOf } from '@hair/core/text';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo } from 'react';
import { useDiary, useFindings } from '../../services/insights';
import type { Labels } from '../../services/labels';
import { useNav } from '../../services/navigation';
import { useRecords } from '../../services/records';
import { sliced, useSliced } from '../../services/slices';
import { Card, Icon, Row, Section, Stack, Text } from '../../ui';
import { CategoryTile } from '../products/CategoryDrawing';
import { Alternatives } from './Alternatives';
import { PatternCard } from './PatternCard';

interface Props {
  bottle: Bottle;
  labels: Labels;
}

function* findClosest(bottle: Bottle, shelf: Shelf, { label, reader }: Labels) {
  const likeness = likenessTo(label(bottle), reader.share);
  const compared: Alike<Shelf[number]>[] = [];
  for (const product of shelf) yield compared.push({ bottle: product, likeness: likeness(label(product)) });
  return closestOnShelf(bottle, compared);
}

/** What her own shelf and washes say about a bottle that she is checking. It has no part in the verdict. */
export function FromYourHistory({ bottle, labels }: Props) {
  const shelf = useRecords('product');
  const closest = useSliced(
    useMemo(() => sliced(findClosest(bottle, shelf, labels)), [bottle, shelf, labels]),
  );
  const touched = patternsTouched(useFindings()?.patterns ?? [], {
    bottle,
    label: labels.label(bottle),
    closest,
  });
  const { verdict } = labels.fit(bottle);

  return (
    <>
      {(closest !== undefined || touched.length > 0) && (
        <Section title="From your history">
          {closest && <ClosestCard closest={closest} bottle={bottle} labels={labels} />}
          {touched.map(({ pattern, why }) => (
            <PatternCard key={pattern.id} pattern={pattern} title={why} />
          ))}
        </Section>
      )}
      {(verdict === 'caution' || verdict === 'avoid') && <Alternatives bottle={bottle} labels={labels} />}
    </>
  );
}

const DEGREES: Record<Closest['degree'], string> = {
  same: 'You’ve had this one',
  close: 'A lot like your',
  loose: 'Closest on your shelf',
};

function describeOpinion(product: Product): string {
  const stars = RATINGS.flatMap((rating) => (product[rating] ? `${product[rating]} for ${rating}` : []));
  return [
    product.holyGrail && 'It’s one of your holy grails.',
    product.status === 'retired' && 'You retired it.',
    stars.length > 0 ? `You gave it ${listOf(stars)}.` : 'You haven’t rated it yet.',
  ]
    .filter(Boolean)
    .join(' ');
}

function ClosestCard({ closest: { product, degree }, bottle, labels }: Props & { closest: Closest }) {
  const nav = useNav();
  const washes = washesWith(product, useDiary());
  const shared = sharedIngredients(labels.label(bottle), labels.label(product), labels.reader.share);
  return (
    <Card onPress={() => nav.navigate('Product', { id: product.id })}>
      <Row>
        <CategoryTile category={product.category} />
        <Stack grow gap={0}>
          <Text variant="label" color="accent">
            {DEGREES[degree]}
          </Text>
          <Text variant="strong">{product.name}</Text>
        </Stack>
        <Icon shape={ChevronRight} color="quiet" />
      </Row>
      <Text variant="small">
        {describeOpinion(product)}
        {washes.length > 0 &&
          ` Washes with it average ${formatAverage(washes)} (${countWashes(washes.length)}).`}
      </Text>
      {degree !== 'same' && shared.length > 0 && (
        <Text variant="small" color="quiet">
          Both have {listOf(shared)}.
        </Text>
      )}
    </Card>
  );
}
