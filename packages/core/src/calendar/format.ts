import { daysBetween, weekdayOf, type Day } from './day';

// The app speaks American English only, and building an Intl formatter costs a phone tens of milliseconds.
export const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];
const MONTHS = 'January February March April May June July August September October November December'.split(
  ' ',
);

const monthName = (day: Day) => MONTHS[Number(day.slice(5, 7)) - 1] ?? '';
const dateOfMonth = (day: Day) => Number(day.slice(8));
const year = (day: Day) => day.slice(0, 4);

/** "Friday" */
export const formatWeekday = (day: Day): string => WEEKDAYS[weekdayOf(day)] ?? '';

/** "January 2027" */
export const formatMonth = (day: Day): string => `${monthName(day)} ${year(day)}`;

const yearUnlessCurrent = (day: Day, today?: Day) =>
  today && year(today) === year(day) ? '' : `, ${year(day)}`;

/** "January 8, 2027"; given `today`, the current year is left out. */
export const formatDay = (day: Day, today?: Day): string =>
  `${monthName(day)} ${dateOfMonth(day)}${yearUnlessCurrent(day, today)}`;

/** "Jan 8, 2027"; given `today`, the current year is left out. */
export const formatShortDay = (day: Day, today?: Day): string =>
  `${monthName(day).slice(0, 3)} ${dateOfMonth(day)}${yearUnlessCurrent(day, today)}`;

/** "Yesterday", "Today", "Tomorrow", or the short date. */
export const formatNearDay = (day: Day, today: Day): string =>
  ['Yesterday', 'Today', 'Tomorrow'][daysBetween(today, day) + 1] ?? formatShortDay(day, today);

/** "19:30" as "7:30 PM". */
export function formatTimeOfDay(time: string): string {
  const hours = Number(time.slice(0, 2));
  return `${hours % 12 || 12}${time.slice(2)} ${hours < 12 ? 'AM' : 'PM'}`;
}
