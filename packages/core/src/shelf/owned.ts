import { searchable } from '../text';
import type { Bottle, Product, ProductStatus } from './schema';

export interface Owned<P> {
  product: P;
  /** Two products can print one list, so a match by `list` alone is only likely. */
  by: 'identity' | 'list';
}

/** With several bottles of one product, the one in use matters most, and then that she gave up on it. */
const TELLING: readonly ProductStatus[] = ['in_use', 'retired', 'finished'];

const OPENING = 24;

const letters = (text: string) => searchable(text).replace(/^ingredients?|\W/g, '');

/** A test for the same list, heading, case, spacing and punctuation aside. */
function sameListAs(text: string): (other: string) => boolean {
  const wanted = letters(text);
  // Most lists differ in their first words, which spares comparing a whole shelf of them in full.
  return (other) =>
    wanted !== '' && wanted.startsWith(letters(other.slice(0, OPENING))) && letters(other) === wanted;
}

/** Whether a scan of a product that she has holds a list, or a correction, that her shelf lacks. */
export const isNewsTo = (product: Bottle, scan: Bottle): boolean =>
  !sameListAs(scan.ingredientText)(product.ingredientText) ||
  scan.corrections.some(
    ({ text, ingredientId }) =>
      !product.corrections.some((known) => known.text === text && known.ingredientId === ingredientId),
  );

function sameProductAs({ barcode, catalogId, ...bottle }: Bottle): (other: Bottle) => boolean {
  const name = searchable(bottle.name);
  const brand = searchable(bottle.brand);
  return (other) =>
    (barcode !== null && other.barcode === barcode) ||
    (catalogId !== null && other.catalogId === catalogId) ||
    (name !== '' && searchable(other.name) === name && searchable(other.brand) === brand);
}

const mostTelling = <P extends Product>(found: P[]) =>
  found.sort((a, b) => TELLING.indexOf(a.status) - TELLING.indexOf(b.status))[0];

/** The product on her shelf with this bottle's barcode, catalogue entry or name, if any. */
export const findSameProduct = <P extends Product>(bottle: Bottle, products: readonly P[]): P | undefined =>
  mostTelling(products.filter(sameProductAs(bottle)));

/** The product on her shelf that a scanned bottle is, if any. */
export function findOwned<P extends Product>(bottle: Bottle, products: readonly P[]): Owned<P> | undefined {
  const same = findSameProduct(bottle, products);
  if (same) return { product: same, by: 'identity' };

  const isSameList = sameListAs(bottle.ingredientText);
  const alike = mostTelling(products.filter(({ ingredientText }) => isSameList(ingredientText)));
  return alike && { product: alike, by: 'list' };
}
