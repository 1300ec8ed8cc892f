import * as z from 'zod';

/** A `YYYY-MM-DD` date on her own calendar. Days sort and compare as plain strings. */
export type Day = string;

export const daySchema = z.iso.date('Pick a date.');
export const timeOfDaySchema = z.iso.time({ precision: -1, error: 'Pick a time.' });

// Arithmetic runs in UTC, where every day is this long, so clock changes cannot shift a date.
const DAY_MS = 86_400_000;

const fromUtc = (ms: number): Day => new Date(ms).toISOString().slice(0, 10);

/** The date that the device's calendar shows at an instant. */
export function dayOf(instant: number): Day {
  const local = new Date(instant);
  return fromUtc(Date.UTC(local.getFullYear(), local.getMonth(), local.getDate()));
}

/** The instant at which the device's clock shows `time` (HH:mm) on a day. */
export function instantOf(day: Day, time: string): number {
  const date = new Date(day);
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(date.getUTCFullYear(), date.getUTCMonth(), date.getUTCDate(), hours, minutes).getTime();
}

export const addDays = (day: Day, count: number): Day => fromUtc(Date.parse(day) + count * DAY_MS);

/** Keeps the day of the month, or takes the last day of a month too short to have it. */
export function addMonths(day: Day, count: number): Day {
  const date = new Date(day);
  const year = date.getUTCFullYear();
  const month = date.getUTCMonth() + count;
  return fromUtc(Math.min(Date.UTC(year, month, date.getUTCDate()), Date.UTC(year, month + 1, 0)));
}

/** Negative when `to` comes before `from`. */
export const daysBetween = (from: Day, to: Day): number => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** Sunday is 0. */
export const weekdayOf = (day: Day): number => new Date(day).getUTCDay();

export const startOfMonth = (day: Day): Day => `${day.slice(0, 8)}01`;

/** The month around a day as weeks from Sunday, with null in the cells of other months. */
export function weeksOfMonth(day: Day): (Day | null)[][] {
  const first = startOfMonth(day);
  const length = daysBetween(first, addMonths(first, 1));
  const lead = weekdayOf(first);
  return Array.from({ length: Math.ceil((lead + length) / 7) }, (_week, row) =>
    Array.from({ length: 7 }, (_cell, column) => {
      const offset = row * 7 + column - lead;
      return offset >= 0 && offset < length ? addDays(first, offset) : null;
    }),
  );
}

/** A day that has already come. For forms only: sync never asks again, since two devices' days can differ. */
export const dayUpTo = (today: Day) =>
  daySchema.refine((day) => day <= today, 'Pick today or an earlier date.');
