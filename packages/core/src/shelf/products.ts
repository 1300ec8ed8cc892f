import { matcher, searchable } from '../text';
import { type Bottle, CATEGORY_NAMES, type Correction, type Product, type ProductStatus } from './schema';

export const RATING_NAMES = { moisture: 'Moisture', slip: 'Slip', hold: 'Hold' } as const;
export const RATINGS = ['moisture', 'slip', 'hold'] as const;

/** The mean of the ratings that she gave, or null before she gives one. */
export function overallRating(product: Pick<Product, (typeof RATINGS)[number]>): number | null {
  const given = RATINGS.flatMap((rating) => product[rating] ?? []);
  return given.length > 0 ? given.reduce((sum, score) => sum + score) / given.length : null;
}

/** A bottle's own fields and no others, blank where they are not known. */
export const bottleOf = ({
  name = '',
  brand = '',
  category = 'other',
  ingredientText = '',
  corrections = [],
  barcode = null,
  catalogId = null,
}: Partial<Bottle>): Bottle => ({ name, brand, category, ingredientText, corrections, barcode, catalogId });

export const newProduct = (bottle: Partial<Bottle>, now: number): Product => ({
  ...bottleOf(bottle),
  moisture: null,
  slip: null,
  hold: null,
  holyGrail: false,
  status: 'in_use',
  addedAt: now,
});

/** Her corrections with a new word on one printed item. Undefined takes back what she said before. */
export const withCorrection = (
  corrections: readonly Correction[],
  text: string,
  ingredientId: string | null | undefined,
): Correction[] => [
  ...corrections.filter((correction) => correction.text !== text),
  ...(ingredientId === undefined ? [] : [{ text, ingredientId }]),
];

/** Both sets of corrections. On an item that both speak of, the newer has the last word. */
export const mergeCorrections = (older: readonly Correction[], newer: readonly Correction[]): Correction[] =>
  newer.reduce((all, { text, ingredientId }) => withCorrection(all, text, ingredientId), [...older]);

/** She saved its barcode by name alone, so the editors have no list for it either. */
export const awaitsList = ({ barcode, ingredientText }: Bottle): boolean =>
  barcode !== null && ingredientText === '';

/** Those whose name, brand and category hold every word of the query. */
export function searchBottles<B extends Bottle>(bottles: readonly B[], query: string): readonly B[] {
  if (query.trim() === '') return bottles;
  const matches = matcher(query);
  // The category's key is there so that "cowash" finds a Co-wash.
  return bottles.filter(({ name, brand, category }) =>
    matches(searchable(`${name} ${brand} ${CATEGORY_NAMES[category]} ${category}`)),
  );
}

export type ShelfFilter = ProductStatus | 'holy_grail' | 'all';

/** Newest first. */
export const filterShelf = <P extends Product>(products: readonly P[], filter: ShelfFilter): P[] =>
  products
    .filter(
      ({ status, holyGrail }) =>
        filter === 'all' || (filter === 'holy_grail' ? holyGrail : status === filter),
    )
    .sort((a, b) => b.addedAt - a.addedAt || (a.name < b.name ? -1 : 1));
