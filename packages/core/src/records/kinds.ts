import type * as z from 'zod';
import { growthEntrySchema } from '../growth/schema';
import { habitCheckSchema, habitSchema } from '../habits/schema';
import { styleSchema } from '../lookbook/schema';
import { profileSchema } from '../profile/schema';
import { reminderSchema } from '../reminders/schema';
import { productSchema, scanSchema } from '../shelf/schema';
import { routineSchema, washSchema } from '../wash/schema';

/** Every kind of private record. A new kind needs a line here and a partition in a migration. */
export const recordSchemas = {
  profile: profileSchema,
  product: productSchema,
  scan: scanSchema,
  routine: routineSchema,
  wash: washSchema,
  habit: habitSchema,
  habitCheck: habitCheckSchema,
  growthEntry: growthEntrySchema,
  style: styleSchema,
  reminder: reminderSchema,
};

export type Kind = keyof typeof recordSchemas;
export type DataOf<K extends Kind> = z.infer<(typeof recordSchemas)[K]>;

/** A record as screens and rules read it: its data beside its id. */
export type Saved<Data> = Data & { id: string };

/** The data of a record of any kind, including kinds that only a newer app knows. */
export type RecordData = Record<string, unknown>;

export const isKind = (kind: string): kind is Kind => Object.hasOwn(recordSchemas, kind);
