import { errorFunction, mean, sum, sumNthPowerDeviations } from 'simple-statistics';

const SCORES = [1, 2, 3, 4, 5];
const TOP_SCORE = 5;

/** Counting costs the cube of a group's size. Past this, the fitted curve is as good. */
const LARGEST_COUNTED = 30;

/** `ways[size][total]`: how many ways there are to pick `size` of the ratings so that they add up to `total`. */
function countWays(ratings: readonly number[]): Float64Array[] {
  const largest = Math.min(LARGEST_COUNTED, Math.floor(ratings.length / 2));
  const ways = Array.from({ length: largest + 1 }, (_, size) => new Float64Array(size * TOP_SCORE + 1));
  ways[0]?.fill(1);
  // Largest first, so that each row is built from rows that do not hold this score yet.
  const rows = [...ways.entries()].reverse();

  for (const score of SCORES) {
    const available = ratings.filter((rating) => rating === score).length;
    for (const [size, row] of rows) {
      let choices = 1;
      for (let taken = 1; taken <= Math.min(size, available); taken++) {
        choices *= (available - taken + 1) / taken;
        const rest = ways[size - taken] ?? [];
        for (let total = size - taken; total < rest.length; total++) {
          const at = total + taken * score;
          row[at] = (row[at] ?? 0) + choices * (rest[total] ?? 0);
        }
      }
    }
  }
  return ways;
}

/** The share of picks with a lower total. Ties count half, which keeps whole-number ratings from blunting the test. */
function countedBelow(ways: Float64Array, total: number): number {
  const add = (a: number, b: number) => a + b;
  return (ways.subarray(0, total).reduce(add, 0) + (ways[total] ?? 0) / 2) / ways.reduce(add, 0);
}

/** The same share from a Pearson type III curve with the picks' exact mean, spread and skew. */
function fittedBelow(ratings: number[]): (size: number, total: number) => number {
  const all = ratings.length;
  const average = mean(ratings);
  const [squares, cubes] = [sumNthPowerDeviations(ratings, 2), sumNthPowerDeviations(ratings, 3)];

  return (size, total) => {
    const pairs = (size * (all - size)) / (all * (all - 1));
    const spread = Math.sqrt(pairs * squares);
    const skew = (pairs * cubes * (all - 2 * size)) / (all - 2) / spread ** 3;
    const z = (total - size * average) / spread;
    // Wilson and Hilferty's cube root turns the skewed curve into the normal one.
    const normal = Math.abs(skew) < 1e-6 ? z : (6 / skew) * (Math.cbrt(1 + (skew * z) / 2) - 1) + skew / 6;
    return (1 + errorFunction(normal / Math.SQRT2)) / 2;
  };
}

/**
 * A two-sided permutation test. Given some of `ratings`, it says how often as many picked at random would be
 * as high or as low. It assumes nothing about how she rates, so bunched and identical ratings are fine.
 */
export function chanceAmong(ratings: number[]): (picked: number[]) => number {
  if (new Set(ratings).size < 2) return () => 1;
  const ways = countWays(ratings);
  const fitted = fittedBelow(ratings);
  const whole = sum(ratings);

  return (picked) => {
    const size = Math.min(picked.length, ratings.length - picked.length);
    const total = size === picked.length ? sum(picked) : whole - sum(picked);
    const counted = ways[size];
    const below = counted ? countedBelow(counted, total) : fitted(size, total);
    return 2 * Math.min(below, 1 - below);
  };
}
