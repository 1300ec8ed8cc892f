import * as z from 'zod';
import { timeOfDaySchema } from '../calendar';

/** A reminder's type is also its record id. */
export const REMINDER_TYPES = ['wash_day', 'progress_photo', 'habit', 'takedown'] as const;
export type ReminderType = (typeof REMINDER_TYPES)[number];

export const reminderSchema = z.object({ time: timeOfDaySchema, enabled: z.boolean() });
export type Reminder = z.infer<typeof reminderSchema>;
