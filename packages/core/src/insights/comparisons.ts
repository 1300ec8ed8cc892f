import { median } from 'simple-statistics';
import { fileUnder, productsUsed, type Diary, type LabelOf, type UsedProduct } from './diary';
import { groupsOf, type Group } from './groups';

/** Something that a wash has or lacks. A gap is one of `days` or more. */
export type Factor =
  | { kind: 'product'; id: string; product: UsedProduct }
  | { kind: 'family'; id: string; group: Group }
  | { kind: 'gap'; id: string; days: number };

/** One way of splitting her washes in two. */
export interface Comparison {
  /** A product where there is one, since that is what she chose. */
  lead: Factor;
  /** Whatever else is in exactly the same washes. */
  same: Factor[];
  /** Whatever is in exactly the other washes. */
  opposite: Factor[];
  washes: Diary;
  /** Both sides: all the washes of which it is known. */
  among: Diary;
}

/** Each side of a comparison needs this many rated washes. */
export const FEWEST_WASHES = 4;

/** A gap this many times her usual one is a long one. */
const LONG_GAP = 1.5;

type Split = readonly [Factor, Diary];

const productSplits = (diary: Diary): Split[] =>
  [...fileUnder(diary, ({ products }) => products)].map(([product, washes]) => [
    { kind: 'product', id: `product-${product.id}`, product },
    washes,
  ]);

function familySplits(diary: Diary, labelOf: LabelOf): Split[] {
  // By bottle, since a formula can change between two bottles of one product.
  const bottles = [...new Set(diary.flatMap(({ products }) => products))].flatMap((each) => each.bottles);
  const groups = new Map(bottles.map((bottle) => [bottle.id, [...groupsOf(labelOf(bottle), bottle)]]));
  const filed = fileUnder(
    diary,
    ({ wash }) => new Set(productsUsed(wash).flatMap(({ id }) => groups.get(id) ?? [])),
  );
  return [...filed].map(([group, washes]) => [{ kind: 'family', id: `family-${group}`, group }, washes]);
}

/** The cuts come from her gaps alone. Picking the one that suits her ratings best would be a hidden search. */
function gapSplits(timed: Diary): Split[] {
  if (timed.length === 0) return [];
  const from = (days: number) => timed.filter(({ gap }) => gap !== null && gap >= days);
  const unevenness = (days: number) => Math.abs(from(days).length - timed.length / 2);
  const usual = Math.floor(median(timed.flatMap(({ gap }) => gap ?? [])));
  const middle = unevenness(usual) < unevenness(usual + 1) ? usual : usual + 1;

  const shortestFrom = (cut: number) => Math.min(...from(cut).flatMap(({ gap }) => gap ?? []));
  const cuts = new Set([middle, usual * LONG_GAP].map(shortestFrom));
  return [...cuts].map((days) => [{ kind: 'gap', id: `gap-${days}`, days }, from(days)]);
}

/** Factors that split the washes alike are one comparison: no rating could tell them apart. */
function merged(splits: readonly Split[], among: Diary): Comparison[] {
  const comparisons: Comparison[] = [];
  for (const [factor, washes] of splits) {
    const others = among.length - washes.length;
    if (Math.min(washes.length, others) < FEWEST_WASHES) continue;
    const inside = new Set(washes);
    const matching = (size: number, within: boolean) =>
      comparisons.find(
        (each) => each.washes.length === size && each.washes.every((wash) => inside.has(wash) === within),
      );
    const company = matching(washes.length, true)?.same ?? matching(others, false)?.opposite;
    if (company) company.push(factor);
    else comparisons.push({ lead: factor, same: [], opposite: [], washes, among });
  }
  return comparisons;
}

/** Every comparison that her washes allow. No rating is looked at. */
export function* comparisonsOf(diary: Diary, labelOf: LabelOf): Generator<void, Comparison[]> {
  const products = productSplits(diary);
  yield;
  const families = familySplits(diary, labelOf);
  yield;
  const timed = diary.filter(({ gap }) => gap !== null);
  return [...merged([...products, ...families], diary), ...merged(gapSplits(timed), timed)];
}
