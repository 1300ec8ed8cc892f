import { parseBarcode } from '../barcodes';
import { inSlices, type Steps } from '../slices';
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

/** What a search looks through. It ends with the brand as one word, since brands are typed both ways. */
export function searchTextOf({ brand, name }: Pick<ProductFacts, 'brand' | 'name'>): string {
  const maker = searchable(brand.replace(/&/g, ' and '));
  return ` ${maker} ${searchable(name.replace(/&/g, ' and '))} ${maker.replace(/ /g, '')}`;
}

export function* indexProducts(all: readonly CatalogProduct[]): Steps<ProductIndex> {
  const products = [
    ...all.filter((each) => each.ingredientText),
    ...all.filter((each) => !each.ingredientText),
  ];
  const byBarcode = new Map(all.map((product) => [product.barcode, product]));
  const entries: { product: CatalogProduct; text: string; maker: string }[] = [];
  yield* inSlices(products, (product) => {
    const text = searchTextOf(product);
    entries.push({ product, text, maker: text.slice(text.lastIndexOf(' ') + 1) });
  });

  function withBarcode(barcode: string) {
    const parsed = parseBarcode(barcode);
    return parsed.ok ? byBarcode.get(parsed.code) : undefined;
  }

  function search(query: string, limit: number) {
    const scanned = withBarcode(query);
    if (scanned) return [scanned];
    const words = searchable(query).replace('cowash', 'co wash').split(' ').filter(Boolean);
    if (words.length === 0) return [];

    // "shea moisture" finds that brand before another's shea butter, and "oil" finds oils before "coil".
    const joined = words.join('');
    const starts = words.map((word) => ` ${word}`);
    const byMaker: CatalogProduct[] = [];
    const byStarts: CatalogProduct[] = [];
    const rest: CatalogProduct[] = [];
    for (const { product, text, maker } of entries) {
      const named = maker !== '' && joined.includes(maker);
      if (!named && byStarts.length >= limit) continue;
      if (!words.every((word) => text.includes(word))) continue;
      if (named) byMaker.push(product);
      else (starts.every((start) => text.includes(start)) ? byStarts : rest).push(product);
    }
    return byMaker.concat(byStarts, rest).slice(0, limit);
  }

  return { products: () => products, withBarcode, search };
}
