import * as z from 'zod';
import { okSchema, route } from '../api';
import { barcodeSchema } from '../barcodes';
import { FAMILIES, TAGS, type Ingredient } from '../ingredients';
import { idSchema } from '../text';
import { catalogProductSchema, productFactsSchema } from './product';

export const barcodeRoute = route({
  method: 'GET',
  path: '/catalog/barcode/:code',
  access: 'member',
  summary: 'Find the approved product with a barcode. A miss is an ordinary answer, with null',
  params: z.object({ code: barcodeSchema }),
  response: z.object({ product: catalogProductSchema.nullable() }),
});

export const submitProductRoute = route({
  method: 'PUT',
  path: '/catalog/submissions/:id',
  access: 'member',
  summary: 'Offer a product to the editors. Sending it again changes nothing',
  params: z.object({ id: z.uuid() }),
  body: productFactsSchema,
  response: okSchema,
});

const ingredientSchema = z.object({
  id: idSchema,
  inciName: z.string(),
  everydayName: z.string().nullable(),
  aliases: z.array(z.string()).readonly(),
  tags: z.array(z.enum(TAGS)).readonly(),
  families: z.array(z.enum(FAMILIES)).readonly(),
}) satisfies z.ZodType<Ingredient>;

export const catalogChangesRoute = route({
  method: 'GET',
  path: '/catalog/changes',
  access: 'member',
  summary: 'Read one page of changes to approved products and to ingredients',
  query: z.object({ cursor: z.string().max(100).optional() }),
  response: z.object({
    /** The server does not know the cursor, as after a restore: this page replaces all that the device has. */
    startOver: z.boolean(),
    products: z.array(catalogProductSchema),
    removedIds: z.array(idSchema),
    ingredients: z.array(ingredientSchema),
    cursor: z.string(),
    more: z.boolean(),
  }),
});
