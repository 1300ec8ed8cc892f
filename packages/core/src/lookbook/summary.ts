import { daysBetween, type Day } from '../calendar';
import { searchable } from '../text';
import type { Style } from './schema';

export const daysWorn = ({ installDate, takedownDate }: Style, today: Day): number =>
  Math.max(0, daysBetween(installDate, takedownDate ?? today));

/** "Twist out" and "twistout" are one style, as are "Wash & go" and "Wash and go". */
export const styleKey = (name: string): string => searchable(name).replace(/ (and|n) | /g, '') || name;

export const latestFirst = <S extends Style>(styles: readonly S[]): S[] =>
  [...styles].sort((a, b) => daysBetween(a.installDate, b.installDate));

export interface StyleSummary {
  id: string;
  name: string;
  times: number;
  /** Of the times that she has taken it down. */
  averageDays: number | null;
  averageKeep: number | null;
}

const average = (values: number[]) =>
  values.length === 0 ? null : values.reduce((sum, value) => sum + value) / values.length;

/** Each style under its latest spelling, the best kept first. */
export function summarizeStyles(styles: readonly Style[]): StyleSummary[] {
  const groups = new Map<string, [Style, ...Style[]]>();
  for (const style of latestFirst(styles)) {
    const key = styleKey(style.styleName);
    const group = groups.get(key);
    if (group) group.push(style);
    else groups.set(key, [style]);
  }
  return [...groups]
    .map(([id, worn]) => ({
      id,
      name: worn[0].styleName,
      times: worn.length,
      averageDays: average(
        worn.flatMap(({ installDate, takedownDate }) =>
          takedownDate ? daysBetween(installDate, takedownDate) : [],
        ),
      ),
      averageKeep: average(worn.flatMap(({ keepRating }) => keepRating ?? [])),
    }))
    .sort(
      (a, b) => (b.averageKeep ?? 0) - (a.averageKeep ?? 0) || (b.averageDays ?? 0) - (a.averageDays ?? 0),
    );
}
