import { addDays, daysBetween, type Day } from '../calendar';
import type { GrowthEntry, Measured } from './schema';

const DAYS_A_MONTH = 365.25 / 12;

/** Over less time than this, a slip of the tape outweighs real growth. */
const SHORTEST_SPAN_DAYS = 21;
const FARTHEST_ESTIMATE_DAYS = 3650;

export const inDateOrder = <Entry extends GrowthEntry>(entries: readonly Entry[]): Entry[] =>
  [...entries].sort((a, b) => daysBetween(b.date, a.date) || a.createdAt - b.createdAt);

export interface Measurement {
  date: Day;
  cm: number;
  /** She trimmed since the measurement before, whichever entry recorded it. */
  afterTrim: boolean;
}

/** The lengths that she took one way, from entries in date order. */
export function measurementsOf(ordered: readonly GrowthEntry[], measured: Measured): Measurement[] {
  const series: Measurement[] = [];
  let afterTrim = false;
  for (const entry of ordered) {
    afterTrim ||= entry.trimmed;
    if (entry.lengthCm === null || entry.measured !== measured) continue;
    series.push({ date: entry.date, cm: entry.lengthCm, afterTrim });
    afterTrim = false;
  }
  return series;
}

/** Her pace over the latest year of measuring, in cm. Stretches with a trim are left out: the cut is unknown. */
export function growthPerMonth(series: readonly Measurement[]): number | undefined {
  let days = 0;
  let cm = 0;
  let later: Measurement | undefined;
  for (const earlier of [...series].reverse()) {
    if (later && !later.afterTrim && days < 365) {
      days += daysBetween(earlier.date, later.date);
      cm += later.cm - earlier.cm;
    }
    later = earlier;
  }
  return days < SHORTEST_SPAN_DAYS ? undefined : (cm / days) * DAYS_A_MONTH;
}

/** The day on which her pace, with no trims, would take her to a goal that lies ahead. */
export function goalDay(series: readonly Measurement[], goalCm: number): Day | undefined {
  const latest = series.at(-1);
  const pace = growthPerMonth(series) ?? 0;
  if (!latest || pace <= 0 || latest.cm >= goalCm) return undefined;
  const days = Math.ceil(((goalCm - latest.cm) / pace) * DAYS_A_MONTH);
  return days > FARTHEST_ESTIMATE_DAYS ? undefined : addDays(latest.date, days);
}
