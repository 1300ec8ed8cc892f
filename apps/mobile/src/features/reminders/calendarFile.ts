import { instantOf, type Day } from '@hair/core/calendar';
import { occasionsOf, recurrenceOf, type ReminderFacts, type ReminderType } from '@hair/core/reminders';
import { createEvents, type EventAttributes } from 'ics';

/** A reminder as calendar events. Their times name no zone, so they follow her when she travels. */
export function calendarFile(type: ReminderType, time: string, facts: ReminderFacts, today: Day) {
  const occasions = occasionsOf(type, { ...facts, doneToday: [] }, today);
  const recurrenceRule = recurrenceOf(type, facts, occasions);
  const events = (recurrenceRule ? occasions.slice(0, 1) : occasions).map(
    ({ day, title, body, recordId }): EventAttributes => ({
      // Adding the same one again updates it.
      uid: `${type}-${recurrenceRule ? 'repeating' : (recordId ?? day)}@natural-hair-care-tracker`,
      title,
      description: body,
      start: instantOf(day, time),
      startOutputType: 'local',
      duration: { minutes: 15 },
      recurrenceRule,
      alarms: [{ action: 'display', description: title, trigger: { minutes: 1, before: true } }],
    }),
  );
  const { value, error } = createEvents(events, { productId: 'Natural Hair Care Tracker' });
  if (!value) throw new Error('The calendar file could not be written.', { cause: error });
  return {
    name: `${type.replace('_', '-')}.ics`,
    type: 'text/calendar',
    bytes: new TextEncoder().encode(value),
  };
}
