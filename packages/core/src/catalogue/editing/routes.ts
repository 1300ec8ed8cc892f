import * as z from 'zod';
import { okSchema, route } from '../../api';
import { idSchema, text } from '../../text';
import { productFactsSchema } from '../product';
import {
  catalogStatusSchema,
  editorsProductSchema,
  ingredientChangesSchema,
  productFilterSchema,
  queueGroupSchema,
  unrecognizedNameSchema,
} from './schema';

const params = z.object({ id: idSchema });
const offset = z.coerce.number<number>().int().min(0).max(1_000_000).default(0);
const pageOf = <Item extends z.ZodType>(item: Item) => z.object({ items: z.array(item), total: z.int() });

export const editorRoutes = {
  queue: route({
    method: 'GET',
    path: '/catalog/queue',
    access: 'editor',
    summary: 'List pending products by barcode, longest waiting first',
    query: z.object({ offset }),
    response: pageOf(queueGroupSchema),
  }),

  products: route({
    method: 'GET',
    path: '/catalog/products',
    access: 'editor',
    summary: 'Search products by name, brand or barcode, last changed first',
    query: z.object({ offset, search: text(200).default(''), show: productFilterSchema.default('approved') }),
    response: pageOf(editorsProductSchema),
  }),

  product: route({
    method: 'GET',
    path: '/catalog/products/:id',
    access: 'editor',
    summary: 'Read a product of any status',
    params,
    response: z.object({ product: editorsProductSchema.nullable() }),
  }),

  addProduct: route({
    method: 'PUT',
    path: '/catalog/products/:id',
    access: 'editor',
    summary: 'Add an approved product. Sending it again adds no second one',
    params: z.object({ id: z.uuid() }),
    body: productFactsSchema,
    response: okSchema,
  }),

  correctProduct: route({
    method: 'PATCH',
    path: '/catalog/products/:id',
    access: 'editor',
    summary: 'Correct a product of any status. Imports leave it alone from then on',
    params,
    body: productFactsSchema.partial(),
    response: okSchema,
  }),

  review: route({
    method: 'PUT',
    path: '/catalog/products/:id/status',
    access: 'editor',
    summary: 'Approve, reject or reopen a product. Approving rejects the others with its barcode',
    params,
    body: z.object({
      /** The status that the editor saw, so that she cannot overturn a decision without knowing of it. */
      from: catalogStatusSchema,
      to: catalogStatusSchema,
      /** The approved product with the same barcode, which this one is to take the place of. */
      replaces: idSchema.optional(),
    }),
    response: okSchema,
  }),

  saveIngredient: route({
    method: 'PATCH',
    path: '/catalog/ingredients/:id',
    access: 'editor',
    summary: 'Correct an ingredient, or add one under a new id. A name that is taken is refused',
    params,
    body: ingredientChangesSchema,
    response: okSchema,
  }),

  unrecognized: route({
    method: 'GET',
    path: '/catalog/unrecognized',
    access: 'editor',
    summary: 'List the names that go unrecognized on the most approved and pending labels',
    response: z.object({ names: z.array(unrecognizedNameSchema) }),
  }),
};
