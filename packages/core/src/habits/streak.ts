import { WEEKDAYS, weekdayOf, type Day } from '../calendar';
import { listOf } from '../text';
import { dayNumber, type DoneDays } from './checks';
import type { Habit } from './schema';

type Schedule = Pick<Habit, 'weekdays'>;

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

export const isDue = ({ weekdays }: Schedule, day: Day): boolean => weekdays.includes(weekdayOf(day));

/** "Every day", or "Mondays and Thursdays". */
export function describeSchedule({ weekdays }: Schedule): string {
  const names = WEEKDAYS.filter((_name, weekday) => weekdays.includes(weekday));
  return names.length === 7 ? 'Every day' : listOf(names.map((name) => `${name}s`));
}

/** Checks since the last due day that she missed. Today is not missed until it is over. */
export function currentStreak({ weekdays }: Schedule, done: DoneDays, today: Day): number {
  const last = dayNumber(today);
  let streak = 0;
  for (let day = last; day >= 0; day--) {
    if (done.has(day)) streak++;
    else if (day < last && weekdays.includes(day % 7)) break;
  }
  return streak;
}

export function bestStreak({ weekdays }: Schedule, done: DoneDays, today: Day): number {
  const last = dayNumber(today);
  const first = [...done].reduce((earliest, day) => Math.min(earliest, day), last);
  let [streak, best] = [0, 0];
  for (let day = first; day <= last; day++) {
    if (done.has(day)) best = Math.max(best, ++streak);
    else if (weekdays.includes(day % 7)) streak = 0;
  }
  return best;
}

/** The last seven days, ending with today. */
export function recentDays(done: DoneDays, today: Day): boolean[] {
  const first = dayNumber(today) - 6;
  return EVERY_DAY.map((offset) => done.has(first + offset));
}
