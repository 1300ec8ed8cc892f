import * as z from 'zod';
import { timeOfDaySchema } from '../calendar';

/** A reminder's type is also its record id. */
export const REMINDER_TYPES = ['wash_day', 'progress_photo', 'habit', 'takedown'] as const;
export type ReminderType = (typeof REMINDER_TYPES)[number];

export const reminderSchema = z.object({ time: timeOfDaySchema, enabled: z.boolean() });
export type Reminder = z.infer<typeof reminderSchema>;

/** Each reminder as it stands until she changes it. */
export const DEFAULT_REMINDERS: Record<ReminderType, Reminder> = {
  wash_day: { time: '09:00', enabled: false },
  progress_photo: { time: '10:00', enabled: false },
  habit: { time: '20:00', enabled: false },
  takedown: { time: '08:30', enabled: false },
};

/** What a notification is about. The system hands it back on a tap, perhaps to a later version of the app. */
export const subjectSchema = z.object({
  topic: z.enum([...REMINDER_TYPES, 'step_timer']),
  recordId: z.string().optional(),
});
export type Subject = z.infer<typeof subjectSchema>;

export interface PlannedAlert {
  at: number;
  title: string;
  body: string;
  subject: Subject;
}
