import { errorFunction } from 'simple-statistics';

/** One number for each rated wash. */
export type Column = readonly number[];

const NOTHING = 1e-9;

const dot = (a: Column, b: Column) => a.reduce((sum, value, at) => sum + value * (b[at] ?? 0), 0);

/** What is left of a column once each of `axes`, which are at right angles, is taken out of it. */
const remainder = (column: Column, axes: readonly Column[]): Column =>
  axes.reduce((left, axis) => {
    const length = dot(axis, axis);
    const slope = length < NOTHING ? 0 : dot(left, axis) / length;
    return left.map((value, at) => value - slope * (axis[at] ?? 0));
  }, column);

/**
 * How clearly `column` goes with `results` when its rivals are held level: its t statistic in a least-squares
 * fit of them all. It is 0 when the rivals leave it nothing to explain.
 */
export function strengthBeside(results: Column, column: Column, rivals: readonly Column[]): number {
  const axes: Column[] = [results.map(() => 1)];
  for (const rival of rivals) axes.push(remainder(rival, axes));

  const [x, y] = [remainder(column, axes), remainder(results, axes)];
  const [xx, xy, yy] = [dot(x, x), dot(x, y), dot(y, y)];
  if (xx < NOTHING || yy < NOTHING) return 0;
  const freedom = Math.max(0, results.length - axes.length - 1);
  return xy * Math.sqrt(freedom / Math.max(NOTHING, xx * yy - xy * xy));
}

/** How often luck gives a t statistic this far from 0. The logarithm turns Student's curve into the normal one. */
export const chanceOfStrength = (strength: number, freedom: number): number =>
  1 - errorFunction(Math.sqrt(((freedom - 0.5) * Math.log1p(strength ** 2 / freedom)) / 2));
