import * as z from 'zod';
import { daySchema } from '../calendar';
import { photoIdSchema, ratingSchema, requiredText, text } from '../text';

/** How many she can add. A style holds more when several devices each added some while apart. */
export const MAX_STYLE_PHOTOS = 8;

export const styleSchema = z
  .object({
    styleName: requiredText(60, 'Pick a style or type your own.'),
    installDate: daySchema,
    takedownDate: daySchema.nullable(),
    plannedTakedownDate: daySchema.nullable(),
    /** No wash is due while the style is in, up to its planned takedown. */
    pausesWashDay: z.boolean(),
    photoIds: z.array(photoIdSchema).max(MAX_STYLE_PHOTOS * 8),
    removedPhotoIds: z.array(photoIdSchema).optional(),
    notes: text(2000),
    keepRating: ratingSchema,
  })
  .superRefine((style, context) => {
    for (const field of ['takedownDate', 'plannedTakedownDate'] as const) {
      if ((style[field] ?? style.installDate) < style.installDate) {
        context.addIssue({
          code: 'custom',
          path: [field],
          message: 'Takedown must be on or after the install date.',
        });
      }
    }
  });
export type Style = z.infer<typeof styleSchema>;
