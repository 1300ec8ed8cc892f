import * as z from 'zod';
import { FAMILIES, TAGS, type Ingredient } from '../../ingredients';
import { text } from '../../text';
import { catalogProductSchema } from '../product';

/** A product that an editor removed from the catalogue is `rejected` too. */
export const catalogStatusSchema = z.enum(['approved', 'pending', 'rejected']);
export type CatalogStatus = z.infer<typeof catalogStatusSchema>;

/** A product as editors see it. They are not told who sent it. */
export const editorsProductSchema = catalogProductSchema.extend({
  status: catalogStatusSchema,
  createdAt: z.iso.datetime(),
});
export type EditorsProduct = z.infer<typeof editorsProductSchema>;

/** The pending products that share a barcode, beside the approved one that has it now. */
export const queueGroupSchema = z.object({
  id: z.string(),
  barcode: z.string().nullable(),
  current: editorsProductSchema.nullable(),
  /** Some or all of the `waiting`. */
  submissions: z.array(editorsProductSchema),
  waiting: z.int(),
});
export type QueueGroup = z.infer<typeof queueGroupSchema>;

export const productFilterSchema = z.enum(['approved', 'no_list', 'rejected']);
export type ProductFilter = z.infer<typeof productFilterSchema>;

export const blankIngredient = (id: string): Ingredient => ({
  id,
  inciName: '',
  everydayName: null,
  aliases: [],
  tags: [],
  families: [],
});

const MAX_INGREDIENT_NAME = 200;

export const ingredientNameSchema = text(MAX_INGREDIENT_NAME).regex(
  /[a-z]/i,
  'Enter a name with letters in it.',
);

/** Only what an editor changed, so that two editors at work on one ingredient keep each other's changes. */
export const ingredientChangesSchema = z
  .object({
    inciName: ingredientNameSchema,
    everydayName: ingredientNameSchema.nullable(),
    tags: z.array(z.enum(TAGS)).max(TAGS.length),
    families: z.array(z.enum(FAMILIES)).max(FAMILIES.length),
    addAliases: z.array(ingredientNameSchema).max(100, 'Add up to 100 aliases at a time.'),
    removeAliases: z.array(z.string()),
  })
  .partial();
export type IngredientChanges = z.infer<typeof ingredientChangesSchema>;

export const unrecognizedNameSchema = z.object({
  name: z.string(),
  labels: z.int(),
  /** One of the products that print it. */
  example: catalogProductSchema.pick({ id: true, name: true, brand: true }),
});
export type UnrecognizedName = z.infer<typeof unrecognizedNameSchema>;
