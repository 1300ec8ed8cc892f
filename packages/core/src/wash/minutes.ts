import * as z from 'zod';
import { MAX_WASH_MINUTES } from './schema';

export const MINUTE_MS = 60_000;

/** "45 min", "2 hr", "1 hr 15 min". */
export function formatMinutes(total: number): string {
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  return [hours > 0 && `${hours} hr`, (minutes > 0 || hours === 0) && `${minutes} min`]
    .filter(Boolean)
    .join(' ');
}

/** "0:07", "12:30", "1:02:03". */
export function formatSeconds(total: number): string {
  const two = (part: number) => String(part % 60).padStart(2, '0');
  const minutes = Math.floor(total / 60);
  return minutes < 60
    ? `${minutes}:${two(total)}`
    : `${Math.floor(minutes / 60)}:${two(minutes)}:${two(total)}`;
}

const NUMBER = String.raw`(\d+(?:\.\d{1,2})?)`;
const TYPED = new RegExp(`^(?:${NUMBER} *h(?:(?:ou)?rs?)? *)?(?:${NUMBER} *(?:m|min(?:ute)?s?)?)?$`, 'i');

/** "90", "90 min", "1 hr 30" and "1,5 hours" are all 90. Anything else is NaN. */
function readMinutes(typed: string): number {
  const match = TYPED.exec(typed.replace(',', '.'));
  if (!match) return NaN;
  return Math.round(Number(match[1] ?? 0) * 60) + Math.ceil(Number(match[2] ?? 0));
}

/** A form's field for minutes, which she may leave empty. */
export const typedMinutes = (least: number) =>
  z
    .string()
    .trim()
    .transform((typed) => (typed === '' ? null : readMinutes(typed)))
    .refine(
      (minutes) => minutes === null || (minutes >= least && minutes <= MAX_WASH_MINUTES),
      `Enter ${least} to ${MAX_WASH_MINUTES} minutes, or leave it empty.`,
    );
