import { daysBetween } from '../calendar';
import type { Label } from '../labels';
import type { Saved } from '../records';
import type { Bottle, Product } from '../shelf';
import { searchable } from '../text';
import { newestWashFirst, type Wash, type WashStep } from '../wash';

export type Shelf = readonly Saved<Product>[];
export type LabelOf = (bottle: Pick<Bottle, 'ingredientText' | 'corrections'>) => Label;

/** One product, however many bottles of it she has had. */
export interface UsedProduct {
  /** That of the first bottle she used. */
  id: string;
  key: string;
  name: string;
  /** Those still on her shelf, in the order that she first used them. */
  bottles: Saved<Product>[];
}

export interface RatedWash {
  id: string;
  wash: Wash;
  result: number;
  products: UsedProduct[];
  /** Days since the wash day before, rated or not. */
  gap: number | null;
}

/** Her rated washes, oldest first. */
export type Diary = readonly RatedWash[];

/** A diary without its products and gaps, which take most of the time to work out. */
export type Results = readonly Pick<RatedWash, 'wash' | 'result'>[];

/** A longer gap is more likely a break from logging than from washing. */
const LONGEST_GAP_DAYS = 90;

/** In the order of her steps. A skipped step's products never touched her hair. */
export const productsUsed = ({ stepsDone }: Wash): WashStep['products'] =>
  stepsDone.flatMap(({ status, products }) => (status === 'done' ? products : []));

/** The same for two bottles of one product. */
export const productKey = ({ brand, name }: Pick<Bottle, 'brand' | 'name'>): string =>
  `${searchable(brand)}/${searchable(name) || name}`;

function productFinder(shelf: Shelf) {
  const bottles = new Map(shelf.map((bottle) => [bottle.id, bottle]));
  const byId = new Map<string, UsedProduct>();
  const byKey = new Map<string, UsedProduct>();

  // A wash keeps only the name of a deleted bottle. That is enough when a single brand on her shelf has it.
  let byName: Map<string, Saved<Product>[]> | undefined;
  function keyOfDeleted(name: string): string {
    const unbranded = (of: string) => productKey({ brand: '', name: of });
    byName ??= fileUnder(shelf, (bottle) => [unbranded(bottle.name)]);
    const [key, rival] = new Set(byName.get(unbranded(name))?.map(productKey));
    return key !== undefined && rival === undefined ? key : unbranded(name);
  }

  return ({ id, name }: WashStep['products'][number]): UsedProduct => {
    const known = byId.get(id);
    if (known) return known;
    const bottle = bottles.get(id);
    const key = bottle ? productKey(bottle) : keyOfDeleted(name);
    const product = byKey.get(key) ?? { id, key, name: bottle?.name ?? name, bottles: [] };
    if (bottle) product.bottles.push(bottle);
    byId.set(id, product);
    byKey.set(key, product);
    return product;
  };
}

const oldestFirst = <W extends Wash>(washes: readonly W[]) =>
  [...washes].sort((a, b) => newestWashFirst(b, a));

export const washResults = (washes: readonly Wash[]): Results =>
  oldestFirst(washes).flatMap((wash) => (wash.result === null ? [] : { wash, result: wash.result }));

export function diaryOf(washes: readonly Saved<Wash>[], shelf: Shelf): Diary {
  const productOf = productFinder(shelf);
  const ordered = oldestFirst(washes);
  let gap: number | null = null;

  return ordered.flatMap((wash, index) => {
    const before = ordered[index - 1];
    if (before && before.date !== wash.date) {
      const days = daysBetween(before.date, wash.date);
      gap = days > LONGEST_GAP_DAYS ? null : days;
    }
    if (wash.result === null) return [];
    const products = [...new Set(productsUsed(wash).map(productOf))];
    return { id: wash.id, wash, result: wash.result, products, gap };
  });
}

export const averageResult = (washes: Results): number =>
  washes.reduce((sum, { result }) => sum + result, 0) / washes.length;

/** Files each item under every one of its keys. */
export function fileUnder<Item, Key>(items: readonly Item[], keysOf: (item: Item) => Iterable<Key>) {
  const files = new Map<Key, Item[]>();
  for (const item of items) {
    for (const key of keysOf(item)) {
      const file = files.get(key);
      if (file) file.push(item);
      else files.set(key, [item]);
    }
  }
  return files;
}
