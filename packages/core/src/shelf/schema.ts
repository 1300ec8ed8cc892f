import * as z from 'zod';
import { idSchema, instantSchema, ratingSchema, requiredText, text } from '../text';

export const CATEGORIES = [
  'shampoo',
  'cowash',
  'conditioner',
  'deep_conditioner',
  'leave_in',
  'oil',
  'gel',
  'cream',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const CATEGORY_NAMES: Record<Category, string> = {
  shampoo: 'Shampoo',
  cowash: 'Co-wash',
  conditioner: 'Conditioner',
  deep_conditioner: 'Deep conditioner',
  leave_in: 'Leave-in',
  oil: 'Oil',
  gel: 'Gel',
  cream: 'Cream',
  other: 'Other',
};

export const PRODUCT_STATUSES = ['in_use', 'finished', 'retired'] as const;
export type ProductStatus = (typeof PRODUCT_STATUSES)[number];

export const STATUS_NAMES: Record<ProductStatus, string> = {
  in_use: 'In use',
  finished: 'Finished',
  retired: 'Retired',
};

export const MAX_LABEL_LENGTH = 20_000;
export const MAX_CORRECTED_LENGTH = 500;

/** Her word on one printed item: the ingredient that it is, or null to reject a guess. */
const correctionSchema = z.object({ text: text(MAX_CORRECTED_LENGTH), ingredientId: idSchema.nullable() });
export type Correction = z.infer<typeof correctionSchema>;

/** What a scan and a shelf product both know about a bottle. Verdict and flags are derived from it on read. */
const bottle = {
  catalogId: idSchema.nullable(),
  barcode: z
    .string()
    .regex(/^\d{8,14}$/)
    .nullable(),
  brand: text(120),
  category: z.enum(CATEGORIES),
  ingredientText: text(MAX_LABEL_LENGTH),
  corrections: z.array(correctionSchema).max(200),
};

export const productSchema = z.object({
  ...bottle,
  name: requiredText(200, 'Give the product a name.'),
  moisture: ratingSchema,
  slip: ratingSchema,
  hold: ratingSchema,
  holyGrail: z.boolean(),
  status: z.enum(PRODUCT_STATUSES),
  addedAt: instantSchema,
});
export type Product = z.infer<typeof productSchema>;

export const scanSchema = z.object({
  ...bottle,
  name: text(200),
  source: z.enum(['barcode', 'label', 'paste', 'type', 'search']),
  createdAt: instantSchema,
});
export type Scan = z.infer<typeof scanSchema>;

/** Either a scan or a shelf product. */
export type Bottle = Pick<Scan, keyof typeof bottle | 'name'>;

/** What she can type about a product. */
export const productFormSchema = productSchema.pick({
  name: true,
  brand: true,
  category: true,
  ingredientText: true,
});
export type ProductForm = z.infer<typeof productFormSchema>;

/** A check needs a list and nothing else. */
export const labelFormSchema = z.object({
  ingredientText: requiredText(MAX_LABEL_LENGTH, 'Add the ingredient list first.'),
});
