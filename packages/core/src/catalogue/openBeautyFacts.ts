import type { CatalogProduct, ProductFacts } from './product';

const ID_PREFIX = 'obf-';

/** The id follows from the barcode, so the starter file and an import on any server agree on it. */
export const openBeautyFactsProduct = (product: ProductFacts & { barcode: string }): CatalogProduct => ({
  ...product,
  id: ID_PREFIX + product.barcode,
  source: 'open_beauty_facts',
});

export const OPEN_BEAUTY_FACTS_CREDIT =
  'Product details from Open Beauty Facts (openbeautyfacts.org), available under the Open Database License.';

/** The credit to show beside a catalogue product, or beside a scan or shelf product that came from one. */
export const creditFor = (catalogId: string | null | undefined): string | null =>
  catalogId?.startsWith(ID_PREFIX) ? OPEN_BEAUTY_FACTS_CREDIT : null;
