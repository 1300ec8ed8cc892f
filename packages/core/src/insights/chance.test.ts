import fc from 'fast-check';
import { combinations, sum } from 'simple-statistics';
import { expect, test } from 'vitest';
import { chanceAmong } from './chance';

test('it agrees with trying every way of picking', () => {
  const ratings = fc.array(fc.integer({ min: 1, max: 5 }), { minLength: 8, maxLength: 11 });
  fc.assert(
    fc.property(ratings, fc.integer({ min: 1, max: 7 }), (all, size) => {
      const picked = all.slice(0, size);
      const totals = combinations(all, size).map(sum);
      const below = sum(totals.map((total) => (1 + Math.sign(sum(picked) - total)) / 2)) / totals.length;
      expect(chanceAmong(all)(picked)).toBeCloseTo(2 * Math.min(below, 1 - below), 10);
    }),
    { seed: 1 },
  );
});

test('the curve for large groups carries on where counting stops, even for ratings bunched at the top', () => {
  const rated = (counts) => counts.flatMap((amount, index) => Array(amount).fill(index + 1));
  const chanceOf = chanceAmong(rated([6, 12, 30, 72, 180]));
  const counted = chanceOf(rated([2, 3, 6, 9, 10]));
  const fitted = chanceOf(rated([2, 3, 6, 10, 10]));
  expect(counted).toBeLessThan(0.002);
  expect(fitted / counted).toBeGreaterThan(0.7);
  expect(fitted / counted).toBeLessThan(1.4);
});
