import { isWaryOfProtein, type Fit, type Flag } from '@hair/core/fit';
import type { Label } from '@hair/core/labels';
import { clarifies, filterShelf, mayClarify, type Product } from '@hair/core/shelf';
import { listOf, ordinal } from '@hair/core/text';
import { useMemo } from 'react';
import { useLabels, type Labels } from '../../../services/labels';
import { useProfile, useRecords } from '../../../services/records';
import { sliced, useSliced } from '../../../services/slices';
import { Card, Row, RowText, Segments, Stack, Text, TextButton } from '../../../ui';
import { useFirstFew } from '../useFirstFew';
import { FlagBadge, weightOf } from './FlagBadge';

const MOST_DASHES = 30;

/** A dash for each entry on the label. On a long label, a dash stands for several. */
function PositionStrip({ position, of }: { position: number; of: number }) {
  const length = Math.min(of, MOST_DASHES);
  const marked = Math.floor(((position - 1) * length) / of);
  return <Segments filled={Array.from({ length }, (_dash, index) => index === marked)} />;
}

function* findClarifier(products: readonly Product[], labels: Labels) {
  for (const product of filterShelf(products, 'in_use').filter(mayClarify)) {
    if (clarifies(product, labels.label(product))) return product;
    yield;
  }
  return undefined;
}

function ClarifierOnShelf() {
  const products = useRecords('product');
  const labels = useLabels();
  const clarifier = useSliced(
    useMemo(() => labels && sliced(findClarifier(products, labels)), [products, labels]),
  );
  return clarifier && ` Your shelf has one: ${clarifier.name}.`;
}

function FlagCard({ flag, positions }: { flag: Flag; positions: number }) {
  return (
    <Card role="listitem">
      <Row spread wrap gap={8}>
        <Text variant="strong" numberOfLines={3}>
          {flag.name}
        </Text>
        <FlagBadge flag={flag} />
      </Row>
      <PositionStrip position={flag.position} of={positions} />
      <Text variant="small" color="quiet">
        {`${ordinal(flag.position)} on the label. ${flag.reason}`}
        {flag.code === 'buildup' && <ClarifierOnShelf />}
      </Text>
      {(flag.looksLike || flag.item.match === 'guess') && (
        <Text variant="small" color="quiet">
          {flag.looksLike
            ? 'It isn’t in our list, so we went by what its name looks like.'
            : `“${flag.item.text}” was read as ${flag.name}.`}
        </Text>
      )}
    </Card>
  );
}

function NoFlags({ fit }: { fit: Fit }) {
  const profile = useProfile();
  const dislikes = [profile.dislikedIngredientIds, profile.dislikedFamilies, profile.dislikedWords].flat();
  const watched = [
    ...(isWaryOfProtein(profile) ? ['protein'] : []),
    'drying alcohol high on the label',
    'silicones that build up',
    ...(dislikes.length > 0 ? ['what your hair dislikes'] : []),
  ];
  return (
    <Card>
      <Row>
        {fit.verdict === 'unknown' ? (
          <RowText
            title="Too little of this is familiar"
            detail="Check that the text is the ingredient list, or tap an item below to tell us what it is."
          />
        ) : (
          <RowText title="Nothing to flag" detail={`We looked for ${listOf(watched)}.`} />
        )}
      </Row>
    </Card>
  );
}

/** A card for each flag. Those that rule the product out come first. */
export function FlagCards({ label, fit }: { label: Label; fit: Fit }) {
  const profile = useProfile();
  const rank = (flag: Flag) => (weightOf(flag, profile) === 'avoid' ? 0 : 1);
  const ranked = [0, 1].flatMap((place) => fit.flags.filter((flag) => rank(flag) === place));
  const { shown, hidden, showMore } = useFirstFew(ranked, 5);
  if (shown.length === 0) return fit.total > 0 && <NoFlags fit={fit} />;
  return (
    <>
      <Stack role="list" aria-label="Flags">
        {shown.map((flag, index) => (
          <FlagCard key={index} flag={flag} positions={label.items.at(-1)?.position ?? 1} />
        ))}
      </Stack>
      {hidden.length > 0 && <TextButton label={`Show more flags (${hidden.length})`} onPress={showMore} />}
    </>
  );
}
