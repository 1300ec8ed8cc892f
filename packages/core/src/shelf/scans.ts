import type { Bottle, Scan } from './schema';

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
