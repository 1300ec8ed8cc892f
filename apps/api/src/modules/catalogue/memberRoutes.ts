import {
  barcodeRoute,
  catalogChangesRoute,
  submitProductRoute,
  type CatalogProduct,
} from '@hair/core/catalogue';
import type { Context } from '../../context';
import { handle, OK, type Endpoint } from '../../http';
import { readChanges } from './changes';
import { submit } from './submissions';

// Every scan that the device cannot answer runs this, so each connection plans it once.
const BY_BARCODE = {
  name: 'product-by-barcode',
  text: `
    select id, source, barcode, name, brand, category, ingredient_text as "ingredientText"
    from catalog_products
    where barcode = $1 and status = 'approved'`,
};

export const memberRoutes = (context: Context): Endpoint[] => [
  handle(barcodeRoute, async ({ params }) => {
    const { rows } = await context.pool.query<CatalogProduct>({ ...BY_BARCODE, values: [params.code] });
    return { product: rows[0] ?? null };
  }),

  handle(catalogChangesRoute, ({ query }) => readChanges(context.db, query.cursor)),

  handle(submitProductRoute, async ({ member, params, body }) => {
    await submit(context, member.id, params.id, body);
    return OK;
  }),
];
