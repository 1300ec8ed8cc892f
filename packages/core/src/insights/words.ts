import { count, listOf } from '../text';
import { FEWEST_WASHES, type Factor } from './comparisons';
import { averageResult, type Diary, type Results } from './diary';
import { productAverages } from './facts';
import { GROUP_NAMES } from './groups';
import type { Pattern } from './patterns';

export const countWashes = (amount: number): string => count(amount, 'wash', 'washes');

export const formatAverage = (washes: Results): string => averageResult(washes).toFixed(1);

/** "Repair Milk, Silk Mask and 2 others". */
export function nameAFew(things: readonly { name: string }[], most: number): string {
  const names = [...new Set(things.map(({ name }) => name))];
  return listOf(names.length > most ? [...names.slice(0, most), count(names.length - most, 'other')] : names);
}

function factorName(factor: Factor): string {
  if (factor.kind === 'product') return factor.product.name;
  return factor.kind === 'family'
    ? GROUP_NAMES[factor.group].toLowerCase()
    : `a gap of ${factor.days} days or more`;
}

export const nameFactors = (factors: readonly Factor[]): string => listOf(factors.map(factorName));

/** What a pattern is about: several things, when she has only ever used them together. */
const subjectsOf = ({ lead, same }: Pattern) => [lead, ...same.filter(({ kind }) => kind === lead.kind)];

/** "Honey Hair Mask", "Protein". */
export function patternTitle(pattern: Pattern): string {
  const names = nameFactors(subjectsOf(pattern));
  return pattern.lead.kind === 'product' ? names : names.charAt(0).toUpperCase() + names.slice(1);
}

/** What to call the washes with it, and the others. */
export function sideNames(pattern: Pattern): [string, string] {
  if (pattern.lead.kind === 'gap') return [`After ${pattern.lead.days} days or more`, 'After a shorter gap'];
  return subjectsOf(pattern).length > 1 ? ['With them', 'Without them'] : ['With it', 'Without it'];
}

/** "Washes with Honey Hair Mask average 4.5 (12 washes); without it, 3.2 (19)." */
export function describePattern(pattern: Pattern): string {
  const { lead, washes, others } = pattern;
  const those = `Washes ${lead.kind === 'gap' ? 'after' : 'with'} ${nameFactors(subjectsOf(pattern))}`;
  const rest = `${sideNames(pattern)[1].toLowerCase()}, ${formatAverage(others)} (${others.length})`;
  return `${those} average ${formatAverage(washes)} (${countWashes(washes.length)}); ${rest}.`;
}

/** What else could be behind it. */
export function patternCaveats(pattern: Pattern): string[] {
  const { lead, same, opposite, tangled } = pattern;
  const families = same.filter(({ kind }) => kind !== lead.kind);
  const swapped = opposite.filter(({ kind }) => kind === lead.kind);
  return [
    subjectsOf(pattern).length > 1 && 'You’ve always used these together, so we can’t tell them apart.',
    swapped.length > 0 && `The other washes all had ${nameFactors(swapped)} instead.`,
    families.length > 0 && `These are also your only washes with ${nameFactors(families)}.`,
    tangled.length > 0 &&
      `It’s hard to separate this from when you use ${nameFactors(tangled)}. Change one at a time to find out.`,
  ].filter((caveat) => caveat !== false);
}

/** For a diary that shows no pattern: the logging that is likeliest to bring one out. */
export function whatToLogNext(diary: Diary): string {
  const missing = 2 * FEWEST_WASHES - diary.length;
  if (missing > 0) {
    return `Rate at least ${count(missing, 'more wash', 'more washes')}, with the products you used. A comparison needs ${FEWEST_WASHES} with a product and ${FEWEST_WASHES} without it.`;
  }
  const products = productAverages(diary);
  if (products.length === 0)
    return 'Add the products you use to each step, so there is something to compare.';

  const overall = averageResult(diary);
  const [promising] = products
    .filter(
      ({ washes, bottles }) =>
        washes.length < diary.length && bottles.some(({ status }) => status === 'in_use'),
    )
    .map(({ name, average, washes }) => ({
      name,
      // After a run of washes with it, only a break can tell it from the time of year.
      skip:
        washes.length > diary.length / 2 ||
        diary.slice(-FEWEST_WASHES).every((wash) => washes.includes(wash)),
      promise: Math.abs(average - overall) * Math.sqrt(washes.length / (diary.length - washes.length)),
    }))
    .sort((a, b) => b.promise - a.promise);
  if (!promising) {
    return `Your latest products leave nothing to compare. Swap or skip just one for ${FEWEST_WASHES} washes, and rate them.`;
  }
  if (diary.every(({ result }) => result === overall)) {
    return `Every wash so far is a ${overall}, so nothing stands out. Keep rating them, the off days too.`;
  }
  const { name, skip } = promising;
  return `Nothing stands out from luck yet. ${name} is the one to watch: rate a few more washes ${skip ? 'without' : 'with'} it, and keep the rest the same.`;
}
