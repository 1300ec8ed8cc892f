import { formatDay, type Day } from '@hair/core/calendar';
import { adviceBeforeWash, countWashes, nameAFew, type Shelf, type WashAdvice } from '@hair/core/insights';
import type { Wash } from '@hair/core/wash';
import Layers from '@lucide/icons/icons/layers';
import Scale from '@lucide/icons/icons/scale';
import { useMemo } from 'react';
import { useLabels, type Labels } from '../../services/labels';
import { useRecords } from '../../services/records';
import { sliced, useSliced } from '../../services/slices';
import { useToday } from '../../services/time';
import { Notice, Section } from '../../ui';

function* advise(washes: readonly Wash[], shelf: Shelf, labels: Labels) {
  for (const product of shelf) yield labels.fit(product);
  return adviceBeforeWash(washes, shelf, labels);
}

const MOST_SOURCES = 2;

function wordsFor({ code, washes, sources, remedy, clarifiedOn }: WashAdvice, today: Day) {
  const origin = `It came from ${nameAFew(sources, MOST_SOURCES)}.`;
  if (code === 'protein') {
    const help = remedy ? `Your ${remedy.name} has none, and` : 'A deep conditioner with no protein';
    return {
      icon: Scale,
      title: `Protein in your last ${countWashes(washes)}`,
      message: `${origin} ${help} would help keep your hair soft.`,
    };
  }
  const since = clarifiedOn
    ? ` since you clarified on ${formatDay(clarifiedOn, today)}`
    : ', and no clarifier yet';
  return {
    icon: Layers,
    title: `${countWashes(washes)} with buildup${since}`,
    message: `${origin} ${remedy ? `Your ${remedy.name}` : 'A clarifying shampoo'} would lift it.`,
  };
}

/** What has been adding up over her latest washes. It draws nothing when nothing has. */
export function BeforeAWash() {
  const washes = useRecords('wash');
  const shelf = useRecords('product');
  const labels = useLabels();
  const today = useToday();
  const advice = useSliced(
    useMemo(() => labels && sliced(advise(washes, shelf, labels)), [washes, shelf, labels]),
  );
  if (!advice?.length) return null;
  return (
    <Section title="Before you wash">
      {advice.map((each) => (
        <Notice key={each.code} tone="caution" {...wordsFor(each, today)} />
      ))}
    </Section>
  );
}
