import { parseBarcode } from '../barcodes';
import { searchable } from '../text';
import type { CatalogProduct, ProductFacts } from './product';

export interface ProductIndex {
  /** Those with an ingredient list come first. */
  products: () => readonly CatalogProduct[];
  /** Takes any spelling of the barcode. */
  withBarcode: (barcode: string) => CatalogProduct | undefined;
  /** By words of the name and brand in any order, or by barcode. An empty query finds nothing. */
  search: (query: string, limit: number) => CatalogProduct[];
}

/** What a search looks through. Brands are also typed as one word, and "&" as "and". */
export function searchTextOf({ brand, name }: Pick<ProductFacts, 'brand' | 'name'>): string {
  const maker = searchable(brand.replace(/&/g, ' and '));
  return ` ${maker} ${searchable(name.replace(/&/g, ' and '))} ${maker.replace(/ /g, '')}`;
}

export function indexProducts(all: readonly CatalogProduct[]): ProductIndex {
  const products = [
    ...all.filter((each) => each.ingredientText),
    ...all.filter((each) => !each.ingredientText),
  ];
  const byBarcode = new Map(all.map((product) => [product.barcode, product]));
  const entries = products.map((product) => ({ product, text: searchTextOf(product) }));

  function withBarcode(barcode: string) {
    const parsed = parseBarcode(barcode);
    return parsed.ok ? byBarcode.get(parsed.code) : undefined;
  }

  function search(query: string, limit: number) {
    const scanned = withBarcode(query);
    if (scanned) return [scanned];
    const words = searchable(query).split(' ').filter(Boolean);
    if (words.length === 0) return [];

    // "oil" finds oils before it finds "coil".
    const starts = words.map((word) => ` ${word}`);
    const best: CatalogProduct[] = [];
    const rest: CatalogProduct[] = [];
    for (const { product, text } of entries) {
      if (best.length >= limit) break;
      if (!words.every((word) => text.includes(word))) continue;
      (starts.every((start) => text.includes(start)) ? best : rest).push(product);
    }
    return best.concat(rest).slice(0, limit);
  }

  return { products: () => products, withBarcode, search };
}
