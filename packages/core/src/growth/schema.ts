import * as z from 'zod';
import { daySchema } from '../calendar';
import { instantSchema, photoIdSchema, text } from '../text';

export const UNITS = ['cm', 'in'] as const;
export type Unit = (typeof UNITS)[number];

export const MEASURING_POINTS = ['TWA', 'ear', 'chin', 'shoulder', 'APL', 'BSL', 'MBL', 'waist'] as const;

export const lengthCmSchema = z
  .number()
  .gt(0, 'Length must be more than 0.')
  .max(150, 'Length can be at most 150 cm (59 in).');

export const PHOTO_OR_LENGTH = { path: ['lengthCm'], error: 'Add a photo, a length, or both.' };

export const growthEntrySchema = z
  .object({
    date: daySchema,
    photoId: photoIdSchema.nullable(),
    removedPhotoIds: z.array(photoIdSchema).optional(),
    blurred: z.boolean(),
    lengthCm: lengthCmSchema.nullable(),
    point: z.enum(MEASURING_POINTS).nullable(),
    measured: z.enum(['stretched', 'shrunken']),
    /** She trimmed since the entry before this one. */
    trimmed: z.boolean(),
    note: text(2000),
    createdAt: instantSchema,
  })
  .refine((entry) => entry.photoId !== null || entry.lengthCm !== null, PHOTO_OR_LENGTH);
export type GrowthEntry = z.infer<typeof growthEntrySchema>;
export type Measured = GrowthEntry['measured'];
export type MeasuringPoint = (typeof MEASURING_POINTS)[number];

/** A second entry for the same day, to hold a photo that its own entry no longer has room for. */
export const photoAlone = ({ date, photoId, blurred, measured, createdAt }: GrowthEntry): GrowthEntry => ({
  date,
  photoId,
  blurred,
  lengthCm: null,
  point: null,
  measured,
  trimmed: false,
  note: '',
  createdAt,
});
