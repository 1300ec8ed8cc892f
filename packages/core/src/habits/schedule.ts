import { WEEKDAYS, weekdayOf, type Day } from '../calendar';
import { listOf } from '../text';
import { dayNumber } from './checks';
import { MAX_EARLIER_SCHEDULES, type Habit } from './schema';

export type Schedule = Pick<Habit, 'active' | 'weekdays' | 'earlier'>;

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

const dueWeekdays = ({ active, weekdays }: Schedule) => (active ? weekdays : []);

/** For today and the days to come. */
export const isDue = (habit: Schedule, day: Day): boolean => dueWeekdays(habit).includes(weekdayOf(day));

/** Whether the habit was due on a `dayNumber`, by the schedule that it had then. */
export function wasDueOn(habit: Schedule): (day: number) => boolean {
  const earlier = habit.earlier?.map(({ before, weekdays }) => ({ before: dayNumber(before), weekdays }));
  const present = dueWeekdays(habit);
  return (day) => (earlier?.find(({ before }) => day < before)?.weekdays ?? present).includes(day % 7);
}

/** What to save for an edit. A pause or new days count from today, so the old schedule is kept for the past. */
export function habitChanges(habit: Habit, edit: Partial<Habit>, today: Day): Partial<Habit> {
  const { earlier = [] } = habit;
  const weekdays = dueWeekdays(habit);
  const same = weekdays.join() === dueWeekdays({ ...habit, ...edit }).join();
  if (same || earlier.some(({ before }) => before >= today)) return edit;
  return { ...edit, earlier: [...earlier, { before: today, weekdays }].slice(-MAX_EARLIER_SCHEDULES) };
}

/** "Every day", or "Mondays and Thursdays". */
export function describeSchedule({ weekdays }: Schedule): string {
  const names = WEEKDAYS.filter((_name, weekday) => weekdays.includes(weekday));
  return names.length === 7 ? 'Every day' : listOf(names.map((name) => `${name}s`));
}
