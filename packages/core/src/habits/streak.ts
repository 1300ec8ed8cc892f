import type { Day } from '../calendar';
import { dayNumber, type DoneDays } from './checks';
import { EVERY_DAY, wasDueOn, type Schedule } from './schedule';

/** Checks since the last due day that she missed. Today is not missed until it is over. */
export function currentStreak(habit: Schedule, done: DoneDays, today: Day): number {
  const [last, wasDue] = [dayNumber(today), wasDueOn(habit)];
  let streak = 0;
  for (let day = last; day >= 0; day--) {
    if (done.has(day)) streak++;
    else if (day < last && wasDue(day)) break;
  }
  return streak;
}

export function bestStreak(habit: Schedule, done: DoneDays, today: Day): number {
  const [last, wasDue] = [dayNumber(today), wasDueOn(habit)];
  const first = [...done].reduce((earliest, day) => Math.min(earliest, day), last);
  let [streak, best] = [0, 0];
  for (let day = first; day <= last; day++) {
    if (done.has(day)) best = Math.max(best, ++streak);
    else if (wasDue(day)) streak = 0;
  }
  return best;
}

/** The last seven days, ending with today. */
export function recentDays(done: DoneDays, today: Day): boolean[] {
  const first = dayNumber(today) - 6;
  return EVERY_DAY.map((offset) => done.has(first + offset));
}
