import { expect, it } from 'vitest';
import { daysWorn, summarizeStyles } from './summary';

const style = (styleName, installDate, takedownDate, keepRating = null) => ({
  styleName,
  installDate,
  takedownDate,
  keepRating,
});

it('counts days to the takedown, or to today', () => {
  expect(daysWorn(style('Bun', '2028-02-27', '2028-03-01'), '2028-06-01')).toBe(3);
  expect(daysWorn(style('Bun', '2027-01-04', null), '2027-01-08')).toBe(4);
});

it('averages each style however she spelled it, and a style still in lowers nothing', () => {
  expect(
    summarizeStyles([
      style('wash & go', '2026-10-01', '2026-10-05', 2),
      style('Wash-n-Go', '2026-11-01', '2026-11-07', 5),
      style('Wash and go', '2027-01-08', null),
      style('Box braids', '2026-05-01', '2026-06-12', 5),
      style('Wig', '2027-01-07', null),
    ]),
  ).toMatchObject([
    { name: 'Box braids', times: 1, averageDays: 42, averageKeep: 5 },
    { name: 'Wash and go', times: 3, averageDays: 5, averageKeep: 3.5 },
    { name: 'Wig', times: 1, averageDays: null, averageKeep: null },
  ]);
});
