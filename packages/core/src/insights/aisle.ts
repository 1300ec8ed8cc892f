import { ingredientName, type Ingredient } from '../ingredients';
import type { Label, Reader } from '../labels';
import type { Saved } from '../records';
import { findOwned, overlap, type Bottle, type Product } from '../shelf';
import { isCommonplace, isLetdown } from './clues';
import type { Factor } from './comparisons';
import { productKey, type Shelf } from './diary';
import { groupsOf } from './groups';
import { fromOtherSide, type Pattern } from './patterns';
import { nameFactors } from './words';

/** An ingredient counts for more the higher it stands and the fewer labels have it. */
function weightsOf({ items }: Label, share: Reader['share']): Map<string, number> {
  const weights = new Map<string, number>();
  for (const { ingredient, position } of items) {
    if (!ingredient || weights.has(ingredient.id)) continue;
    weights.set(ingredient.id, -Math.log(share(ingredient.id)) / Math.sqrt(position));
  }
  return weights;
}

/** How alike other labels are to this one, from 0 to 1: the cosine of their weighted ingredients. */
export function likenessTo(label: Label, share: Reader['share']): (other: Label) => number {
  const own = weightsOf(label, share);
  const length = Math.hypot(...own.values());
  return (other) => {
    let [shared, squares] = [0, 0];
    weightsOf(other, share).forEach((weight, id) => {
      shared += weight * (own.get(id) ?? 0);
      squares += weight * weight;
    });
    return shared === 0 ? 0 : shared / length / Math.sqrt(squares);
  };
}

const MOST_SHARED = 3;

/** The names of what makes two labels alike, leaving out what nearly every product has. */
export function sharedIngredients(label: Label, other: Label, share: Reader['share']): string[] {
  const [own, theirs] = [weightsOf(label, share), weightsOf(other, share)];
  const weight = ({ id }: Ingredient) => (own.get(id) ?? 0) * (theirs.get(id) ?? 0);
  return overlap(label, other)
    .both.filter((ingredient) => !isCommonplace(ingredient, share))
    .sort((a, b) => weight(b) - weight(a))
    .slice(0, MOST_SHARED)
    .map(ingredientName);
}

export interface Alike<B> {
  bottle: B;
  likeness: number;
}

/** Below this, two labels share little but what most products have. */
const RESEMBLES = 0.05;

/** From here on, they are alike enough for a pattern about one to bear on the other. */
const CLOSELY = 0.5;

const MOST_ALTERNATIVES = 3;

const likestFirst = <B>(all: readonly Alike<B>[]) => [...all].sort((a, b) => b.likeness - a.likeness);

export interface Closest {
  product: Saved<Product>;
  degree: 'same' | 'same_list' | 'close' | 'loose';
}

/** The product on her shelf that a bottle is, or else most resembles, if any does. */
export function closestOnShelf(bottle: Bottle, shelf: readonly Alike<Saved<Product>>[]): Closest | undefined {
  const owned = findOwned(
    bottle,
    shelf.map((each) => each.bottle),
  );
  if (owned) return { product: owned.product, degree: owned.by === 'identity' ? 'same' : 'same_list' };
  const [best] = likestFirst(shelf);
  if (!best || best.likeness < RESEMBLES) return undefined;
  return { product: best.bottle, degree: best.likeness >= CLOSELY ? 'close' : 'loose' };
}

const KINSHIP = { same: 'is', same_list: 'has the same list as', close: 'is a lot like', loose: undefined };

/** Her patterns that bear on a bottle, each with the reason. */
export function patternsTouched(
  patterns: readonly Pattern[],
  { bottle, label, closest }: { bottle: Bottle; label: Label; closest: Closest | undefined },
): { pattern: Pattern; why: string }[] {
  const groups = groupsOf(label, bottle);
  const kinship = closest && KINSHIP[closest.degree];
  const isTwin = (factor: Factor) =>
    kinship && factor.kind === 'product' && factor.product.key === productKey(closest.product);

  return patterns.flatMap((found) => {
    const pattern = found.opposite.some(isTwin) ? fromOtherSide(found) : found;
    const factors = [pattern.lead, ...pattern.same];
    if (kinship && factors.some(isTwin))
      return { pattern, why: `This ${kinship} your ${closest.product.name}.` };
    const shared = factors.filter((factor) => factor.kind === 'family' && groups.has(factor.group));
    return shared.length > 0 ? { pattern, why: `This has ${nameFactors(shared)}.` } : [];
  });
}

/** Where to look for something in a bottle's place. Until she says what kind it is, that is everywhere. */
export const sameKindAs = <B extends Pick<Bottle, 'category'>>({ category }: Bottle, all: readonly B[]) =>
  category === 'other' ? all : all.filter((each) => each.category === category);

/** Those of the same kind as the likest, so that a conditioner's label with no category brings no shampoos. */
export function ofLikestKind(all: readonly Alike<Bottle>[]): Alike<Bottle>[] {
  const [likest] = likestFirst(all.filter(({ bottle }) => bottle.category !== 'other'));
  return all.filter(({ bottle }) => bottle.category === likest?.bottle.category);
}

/** The likest of the products that are good for her, apart from the bottle itself and those that let her down. */
export function pickAlternatives(bottle: Bottle, good: readonly Alike<Bottle>[], shelf: Shelf): Bottle[] {
  const letdowns = shelf.filter(isLetdown);
  const least = bottle.category === 'other' ? RESEMBLES : 0;
  const seen = new Set([productKey(bottle)]);
  const picked: Bottle[] = [];
  for (const { bottle: other, likeness } of likestFirst(good)) {
    if (picked.length === MOST_ALTERNATIVES || likeness <= least) break;
    if (!seen.has(productKey(other)) && !findOwned(other, letdowns)) picked.push(other);
    seen.add(productKey(other));
  }
  return picked;
}
