import { filterShelf, mergeCorrections } from './products';
import type { Bottle, Product, Scan } from './schema';

export const MAX_RECENT_SCANS = 30;

const UNNAMED: Record<Scan['source'], string> = {
  barcode: 'Scanned product',
  search: 'Unnamed product',
  label: 'Photographed label',
  paste: 'Pasted label',
  type: 'Typed label',
};

/** A label needs no name until she adds it to her shelf. */
export const scanName = ({ name, source }: Pick<Scan, 'name' | 'source'>): string => name || UNNAMED[source];

/** Its list is the catalogue's, not one that she read off her own bottle. */
export const isFromCatalogue = ({ source }: Scan): boolean => source === 'barcode' || source === 'search';

export const latestScans = <S extends Scan>(scans: readonly S[]): S[] =>
  [...scans].sort((a, b) => b.createdAt - a.createdAt);

/** An earlier check of the very same thing, which is reopened with her corrections instead of repeated. */
export const findRepeat = <S extends Scan>(bottle: Bottle, scans: readonly S[]): S | undefined =>
  scans.find((scan) =>
    (['ingredientText', 'name', 'brand', 'barcode'] as const).every((field) => scan[field] === bottle[field]),
  );

/** What a repeated check adds to the earlier one. */
export const changesOnRepeat = (earlier: Scan, { category, corrections }: Bottle): Partial<Scan> => ({
  category: category === 'other' ? earlier.category : category,
  corrections: mergeCorrections(earlier.corrections, corrections),
});

/** Her own list for a barcode: of the bottle in use, else of one that she read lately, else of one that she had. */
export function ownBottle(
  code: string,
  products: readonly Product[],
  scans: readonly Scan[],
): Bottle | undefined {
  return [
    ...filterShelf(products, 'in_use'),
    ...latestScans(scans).filter((scan) => !isFromCatalogue(scan)),
    ...filterShelf(products, 'all'),
  ].find(({ barcode, ingredientText }) => barcode === code && ingredientText !== '');
}
