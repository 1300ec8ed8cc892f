import * as z from 'zod';
import { barcodeSchema } from '../barcodes';
import { productSchema, type Product } from '../shelf/schema';
import { idSchema } from '../text';

const facts = productSchema.pick({
  barcode: true,
  name: true,
  brand: true,
  category: true,
  ingredientText: true,
});

/** What a member or an editor says about a product. The barcode may be in any spelling. */
export const productFactsSchema = facts.extend({ barcode: barcodeSchema.nullable() });
export type ProductFacts = z.infer<typeof productFactsSchema>;

/** An empty `ingredientText` means that only the name is known, which is enough to prefill a form. */
export const catalogProductSchema = facts.extend({
  id: idSchema,
  source: z.enum(['open_beauty_facts', 'member', 'editor']),
});
export type CatalogProduct = z.infer<typeof catalogProductSchema>;

/** What a late lookup adds to her shelf product: only what she left empty. */
export const fillBlanks = (hers: Product, found: CatalogProduct): Partial<Product> => ({
  ...(hers.catalogId === null && { catalogId: found.id }),
  ...(!hers.brand && found.brand && { brand: found.brand }),
  ...(!hers.ingredientText && found.ingredientText && { ingredientText: found.ingredientText }),
});
