import type { Day } from '../calendar';
import type { Fit } from '../fit';
import type { Tag } from '../ingredients';
import type { Saved } from '../records';
import { clarifies, overallRating, type Category, type Product } from '../shelf';
import { newestWashFirst, type Wash } from '../wash';
import { productsUsed, type LabelOf, type Shelf } from './diary';

export interface WashAdvice {
  code: 'buildup' | 'protein';
  /** With buildup since she clarified, or with protein in a row. */
  washes: number;
  /** The products that brought it, latest first. */
  sources: Shelf;
  /** The product in use that would help, if she has one. */
  remedy: Saved<Product> | undefined;
  clarifiedOn?: Day;
}

const FEWEST: Record<WashAdvice['code'], number> = { buildup: 2, protein: 3 };

/** Best first. */
const SOFTENING: readonly Category[] = ['deep_conditioner', 'conditioner', 'cowash', 'leave_in'];

/** Where she has given no stars. */
const MIDDLING = 3;

const fondness = (product: Product) => Number(product.holyGrail) + (overallRating(product) ?? MIDDLING);

/** What has been adding up in her latest washes, going by the products in the steps that she did. */
export function adviceBeforeWash(
  washes: readonly Wash[],
  shelf: Shelf,
  { label: labelOf, fit }: { label: LabelOf; fit: (product: Product) => Fit },
): WashAdvice[] {
  const byId = new Map(shelf.map((product) => [product.id, product]));
  const usedIn = (wash: Wash) => productsUsed(wash).flatMap(({ id }) => byId.get(id) ?? []);
  const has = (tag: Tag) => (product: Product) =>
    labelOf(product).items.some(({ tags }) => tags.includes(tag));
  const [coats, hasProtein] = [has('buildup_silicone'), has('protein')];
  const isClarifier = (product: Product) => clarifies(product, labelOf(product));

  const latestFirst = [...washes].sort(newestWashFirst);
  const usable = shelf
    .filter(({ status }) => status === 'in_use')
    .filter((product) => ['good', 'caution'].includes(fit(product).verdict))
    .sort((a, b) => fondness(b) - fondness(a));

  const coated: Shelf[] = [];
  let clarifiedOn: Day | undefined;
  for (const wash of latestFirst) {
    const used = usedIn(wash);
    const clarifiedAt = used.map(isClarifier).lastIndexOf(true);
    // What went on before the clarifier came off with it. What went on after is still there.
    const left = used.slice(Math.max(0, clarifiedAt)).filter(coats);
    if (left.length > 0) coated.push(left);
    if (clarifiedAt >= 0) {
      clarifiedOn = wash.date;
      break;
    }
  }

  const strengthened: Shelf[] = [];
  for (const wash of latestFirst) {
    const sources = usedIn(wash).filter(hasProtein);
    if (sources.length === 0) break;
    strengthened.push(sources);
  }

  const clarifiers = usable.filter(isClarifier);
  const [softener] = SOFTENING.flatMap((category) =>
    usable.filter((product) => product.category === category && !hasProtein(product)),
  );
  const tally = (each: Shelf[]) => ({ washes: each.length, sources: [...new Set(each.flat())] });
  const advice: WashAdvice[] = [
    {
      code: 'buildup',
      ...tally(coated),
      remedy: clarifiers.find((product) => !coats(product)) ?? clarifiers[0],
      clarifiedOn,
    },
    { code: 'protein', ...tally(strengthened), remedy: softener },
  ];
  return advice.filter((each) => each.washes >= FEWEST[each.code]);
}
