import * as z from 'zod';
import { daySchema, type Day } from '../calendar';
import { GOALS } from '../profile';
import { idSchema, instantSchema, requiredText } from '../text';

export const MAX_EARLIER_SCHEDULES = 500;

/** Sunday is 0. */
const weekdays = z.array(z.int().min(0).max(6)).max(7);

export const habitSchema = z.object({
  title: requiredText(60, 'Give the habit a name.'),
  goal: z.enum(GOALS).nullable(),
  active: z.boolean(),
  /** The days on which it is due. */
  weekdays: weekdays.min(1, 'Pick at least one day.'),
  /** The days on which it was due before each change, oldest first. A pause has none. */
  earlier: z
    .array(z.object({ before: daySchema, weekdays }))
    .max(MAX_EARLIER_SCHEDULES)
    .optional(),
  createdAt: instantSchema,
});
export type Habit = z.infer<typeof habitSchema>;

/** Unchecking clears `done`: a deleted record could never be checked again. */
export const habitCheckSchema = z.object({ habitId: idSchema, date: daySchema, done: z.boolean() });
export type HabitCheck = z.infer<typeof habitCheckSchema>;

/** Two devices that check the same day write the same record. */
export const habitCheckId = (habitId: string, date: Day): string => `${habitId}:${date}`;
