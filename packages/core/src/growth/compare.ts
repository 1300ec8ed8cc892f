import { daysBetween } from '../calendar';
import { count } from '../text';
import type { GrowthEntry } from './schema';

/** "5 days", "6 weeks", "4 months", "1 year 2 months". */
export function describeSpan(days: number): string {
  if (days < 14) return count(days, 'day');
  if (days < 56) return count(Math.round(days / 7), 'week');
  const months = Math.round((days * 12) / 365.25);
  const parts = [
    months >= 12 && count(Math.floor(months / 12), 'year'),
    months % 12 > 0 && count(months % 12, 'month'),
  ];
  return parts.filter(Boolean).join(' ');
}

/** Two of `ordered`, given either way round, as then and now. */
export function compareEntries<Entry extends GrowthEntry>(
  ordered: readonly Entry[],
  one: Entry,
  other: Entry,
) {
  const [earlier, later] = ordered.indexOf(one) <= ordered.indexOf(other) ? [one, other] : [other, one];
  const since = ordered.slice(ordered.indexOf(earlier) + 1, ordered.indexOf(later) + 1);
  const changeCm =
    earlier.lengthCm === null || later.lengthCm === null ? null : later.lengthCm - earlier.lengthCm;
  return {
    earlier,
    later,
    changeCm,
    span: describeSpan(daysBetween(earlier.date, later.date)),
    trims: since.filter((entry) => entry.trimmed).length,
    measuredDifferently: changeCm !== null && earlier.measured !== later.measured,
  };
}

/** The pair to show until she picks one: her first and latest photos, or else her first and latest entries. */
export function thenAndNow<Entry extends GrowthEntry>(ordered: readonly Entry[]): [Entry, Entry] | undefined {
  const photographed = ordered.filter((entry) => entry.photoId !== null);
  const [first, ...rest] = photographed.length >= 2 ? photographed : ordered;
  const latest = rest.at(-1);
  return first && latest && [first, latest];
}
