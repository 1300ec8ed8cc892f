import { editorRoutes } from '@hair/core/catalogue/editing';
import type { Context } from '../../context';
import type { Db } from '../../database';
import { handle, OK, type Endpoint } from '../../http';
import { readProduct, readQueue, searchProducts } from './browsing';
import { saveIngredient } from './ingredients';
import { addProduct, correctProduct, reviewProduct } from './products';
import { revise } from './revisions';
import { unrecognizedNames } from './unrecognized';

export function adminRoutes(context: Context): Endpoint[] {
  const { db } = context;
  const save = (change: (tx: Db) => Promise<void>) => revise(context, change).then(() => OK);
  return [
    handle(editorRoutes.queue, ({ query }) => readQueue(db, query.offset)),
    handle(editorRoutes.products, ({ query }) => searchProducts(db, query)),
    handle(editorRoutes.product, async ({ params }) => ({ product: await readProduct(db, params.id) })),
    handle(editorRoutes.unrecognized, async () => ({ names: await unrecognizedNames(context) })),

    handle(editorRoutes.addProduct, ({ params, body }) => save((tx) => addProduct(tx, params.id, body))),
    handle(editorRoutes.correctProduct, ({ params, body }) =>
      save((tx) => correctProduct(tx, params.id, body)),
    ),
    handle(editorRoutes.review, ({ params, body }) => save((tx) => reviewProduct(tx, params.id, body))),
    handle(editorRoutes.saveIngredient, ({ params, body }) =>
      save((tx) => saveIngredient(tx, params.id, body)),
    ),
  ];
}
