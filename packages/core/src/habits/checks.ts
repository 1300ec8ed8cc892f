import { addDays, daysBetween, type Day } from '../calendar';
import type { HabitCheck } from './schema';

const A_SUNDAY = '1970-01-04';

/** Days counted from a Sunday, so a streak of years is walked without building a date, and `% 7` is the weekday. */
export const dayNumber = (day: Day): number => daysBetween(A_SUNDAY, day);

/** The `dayNumber` of each day on which one habit was done. */
export type DoneDays = ReadonlySet<number>;

export interface CheckIndex {
  checks: readonly HabitCheck[];
  byHabit: ReadonlyMap<string, DoneDays>;
}

const NO_CHECKS: CheckIndex = { checks: [], byHabit: new Map() };
const NEVER: DoneDays = new Set();

export const doneDaysOf = (index: CheckIndex, habitId: string): DoneDays =>
  index.byHabit.get(habitId) ?? NEVER;

export const isDone = (done: DoneDays, day: Day): boolean => done.has(dayNumber(day));

/** Reads only the checks that differ from last time. A habit that none of them touch keeps the same set. */
export function indexChecks(checks: readonly HabitCheck[], last = NO_CHECKS): CheckIndex {
  const changed = new Map<string, Set<number>>();
  function daysOf(habitId: string) {
    let days = changed.get(habitId);
    if (!days) changed.set(habitId, (days = new Set(last.byHabit.get(habitId))));
    return days;
  }
  last.checks.forEach((check, at) => {
    if (check !== checks[at] && check.done) daysOf(check.habitId).delete(dayNumber(check.date));
  });
  checks.forEach((check, at) => {
    if (check !== last.checks[at] && check.done) daysOf(check.habitId).add(dayNumber(check.date));
  });
  return { checks, byHabit: new Map([...last.byHabit, ...changed]) };
}

/** The days that she may check or uncheck, latest first. */
export const checkableDays = (today: Day): Day[] => [today, addDays(today, -1), addDays(today, -2)];
