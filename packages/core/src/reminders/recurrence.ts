import { WEEKDAYS } from '../calendar';
import type { Occasion, ReminderFacts } from './plan';
import type { ReminderType } from './schema';

const SHORTEST_MONTH = 28;

/** How a reminder repeats, as an iCalendar rule. Wash day and takedown move, so each goes in a calendar once. */
export function recurrenceOf(
  type: ReminderType,
  { habits }: ReminderFacts,
  occasions: readonly Occasion[],
): string | undefined {
  if (type === 'habit') {
    const due = WEEKDAYS.filter((_name, weekday) =>
      habits.some(({ active, weekdays }) => active && weekdays.includes(weekday)),
    );
    return `FREQ=WEEKLY;BYDAY=${due.map((name) => name.slice(0, 2).toUpperCase()).join()}`;
  }
  if (type !== 'progress_photo') return undefined;
  const date = Math.max(...occasions.map(({ day }) => Number(day.slice(8))));
  if (date <= SHORTEST_MONTH) return `FREQ=MONTHLY;BYMONTHDAY=${date}`;
  // A plain rule for the 31st would leave out the months that lack one.
  const lastDays = [28, 29, 30, 31].filter((each) => each <= date);
  return `FREQ=MONTHLY;BYMONTHDAY=${lastDays.join()};BYSETPOS=-1`;
}
