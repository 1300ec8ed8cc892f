import * as z from 'zod';

// PostgreSQL refuses NUL and half an emoji. With the u flag the range matches only unpaired halves.
const UNSTORABLE = /[\0\uD800-\uDFFF]/gu;

export const storable = (value: string): string => value.replace(UNSTORABLE, '');

/** Anything that a member types: trimmed, storable and of bounded length. */
export const text = (max: number) =>
  z
    .string()
    .overwrite(storable)
    .trim()
    .max(max, { error: () => `Keep this to ${max.toLocaleString('en-US')} characters or fewer.` });

export const requiredText = (max: number, whenEmpty: string) => text(max).min(1, whenEmpty);

/** The id of a record, or of something inside one. */
export const idSchema = z.string().regex(/^[\w:-]{1,100}$/);

export const photoIdSchema = z.uuid();

export const ratingSchema = z.int().min(1).max(5).nullable();

/** Milliseconds since 1970. */
export const instantSchema = z.int().min(0);
