import type { Verdict } from '@hair/core/fit';
import type { Bottle } from '@hair/core/shelf';
import { useDeferredValue } from 'react';
import { useLabels } from '../../services/labels';
import { Badge, type Tone } from '../../ui';

export const VERDICTS: Record<Verdict, { label: string; tone: Tone }> = {
  good: { label: 'Good', tone: 'good' },
  caution: { label: 'Caution', tone: 'caution' },
  avoid: { label: 'Avoid', tone: 'avoid' },
  unknown: { label: 'Can’t tell', tone: 'neutral' },
};

/** Today's verdict on a product or a scan. */
export function VerdictBadge({ bottle }: { bottle: Pick<Bottle, 'ingredientText' | 'corrections'> }) {
  // When the reader arrives, a whole list's labels are read between her taps.
  const labels = useDeferredValue(useLabels());
  if (bottle.ingredientText === '') return <Badge label="No label" />;
  return labels && <Badge {...VERDICTS[labels.fit(bottle).verdict]} />;
}
