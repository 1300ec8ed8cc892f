import type { Fit, Verdict } from '../fit';
import type { Ingredient } from '../ingredients';
import type { Label } from '../labels';

const BEST_FIRST: readonly Verdict[] = ['good', 'caution', 'avoid'];

/** Which of two suits her better: by verdict, and then by fewer flags. */
export function betterFit(first: Fit, second: Fit): 'first' | 'second' | 'even' | 'unknown' {
  if (first.verdict === 'unknown' || second.verdict === 'unknown') return 'unknown';
  const lead =
    BEST_FIRST.indexOf(second.verdict) - BEST_FIRST.indexOf(first.verdict) ||
    second.flags.length - first.flags.length;
  if (lead === 0) return 'even';
  return lead > 0 ? 'first' : 'second';
}

const ingredientsOf = ({ items }: Label) =>
  new Map(items.flatMap(({ ingredient }) => (ingredient ? [[ingredient.id, ingredient] as const] : [])));

/** The recognized ingredients that two labels share and that each has alone, in label order. */
export function overlap(first: Label, second: Label): Record<'both' | 'first' | 'second', Ingredient[]> {
  const [ofFirst, ofSecond] = [ingredientsOf(first), ingredientsOf(second)];
  return {
    both: [...ofFirst.values()].filter(({ id }) => ofSecond.has(id)),
    first: [...ofFirst.values()].filter(({ id }) => !ofSecond.has(id)),
    second: [...ofSecond.values()].filter(({ id }) => !ofFirst.has(id)),
  };
}
