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
  type Diary,
  type Shelf,
} from '@hair/core/insights';
import { RATINGS, type Bottle, type Product } from '@hair/core/shelf';
import { listOf } from '@hair/core/text';
import ChevronRight from '@lucide/icons/icons/chevron-right';
import { useMemo } from 'react';
import { useDiary, useFindings } from '../../services/insights';
import type { Labels } from '../../services/labels';
import { useNav } from '../../services/navigation';
import { useRecords } from '../../services/records';
import { sliced, useSliced } from '../../services/slices';
import { Card, Icon, Row, Section, Stack, Text, useCramped } from '../../ui';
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
  const diary = useDiary();
  const { verdict } = labels.fit(bottle);
  const card = closest && cardFor(closest, diary, { bottle, labels });

  return (
    <>
      {(card !== undefined || touched.length > 0) && (
        <Section title="From your history">
          {card}
          {touched.map(({ pattern, why }) => (
            <PatternCard key={pattern.id} pattern={pattern} title={why} />
          ))}
        </Section>
      )}
      {(verdict === 'caution' || verdict === 'avoid') && <Alternatives bottle={bottle} labels={labels} />}
    </>
  );
}

/** Her stars for a product and her results with it, as far as she has any. */
function experienceOf(product: Product, diary: Diary): string[] {
  const stars = RATINGS.flatMap((rating) => (product[rating] ? `${product[rating]} for ${rating}` : []));
  const washes = washesWith(product, diary);
  return [
    stars.length > 0 && `You gave it ${listOf(stars)}.`,
    washes.length > 0 && `Washes with it average ${formatAverage(washes)} (${countWashes(washes.length)}).`,
  ].filter((sentence) => sentence !== false);
}

function cardFor(closest: Closest, diary: Diary, props: Props) {
  const experience = experienceOf(closest.product, diary).join(' ');
  if (closest.degree === 'close' || closest.degree === 'loose') {
    return <ClosestCard closest={closest} experience={experience} {...props} />;
  }
  // The top of the result already says that she has had it.
  return experience === '' ? undefined : (
    <Card>
      <Text variant="strong">How it did for you</Text>
      <Text variant="small">{experience}</Text>
    </Card>
  );
}

function ClosestCard({
  closest: { product, degree },
  experience,
  bottle,
  labels,
}: Props & { closest: Closest; experience: string }) {
  const nav = useNav();
  const cramped = useCramped();
  const shared = sharedIngredients(labels.label(bottle), labels.label(product), labels.reader.share);
  return (
    <Card onPress={() => nav.navigate('Product', { id: product.id })}>
      <Row>
        {!cramped && <CategoryTile category={product.category} />}
        <Stack grow gap={0}>
          <Text variant="label" color="accent">
            {degree === 'close' ? 'A lot like your' : 'Closest on your shelf'}
          </Text>
          <Text variant="strong">{product.name}</Text>
        </Stack>
        <Icon shape={ChevronRight} color="quiet" />
      </Row>
      <Text variant="small">
        {product.holyGrail && 'It’s one of your holy grails. '}
        {product.status === 'retired' && 'You retired it. '}
        {experience || 'You haven’t rated it yet.'}
      </Text>
      {shared.length > 0 && (
        <Text variant="small" color="quiet">
          Both have {listOf(shared)}.
        </Text>
      )}
    </Card>
  );
}
