import { describe, expect, it } from 'vitest';
import {
  compareEntries,
  formatChange,
  goalDay,
  growthPerMonth,
  inDateOrder,
  lengthIn,
  measurementsOf,
  thenAndNow,
  typedLength,
} from '.';

const entry = (date, lengthCm, more = {}) => ({
  date,
  lengthCm,
  photoId: null,
  measured: 'stretched',
  trimmed: false,
  createdAt: 0,
  ...more,
});

describe('a typed length', () => {
  it.each(['8.5', '8,5', ' 8 1/2 ', '8-1/2', '8½', '8 ½', '8.5"', '8.5”', '8.5″', '8.5 Inches', '21.59cm'])(
    'reads %s',
    (typed) => {
      expect(typedLength('in').parse(typed)).toBe(21.59);
    },
  );

  it.each(['0', '-3', '60', '81/2', '8 1/0', '8.5.1', '8-9', '1e1', 'long', 'in'])(
    'refuses %s inches',
    (typed) => {
      expect(typedLength('in').safeParse(typed).success).toBe(false);
    },
  );

  it('may be left out, and may be exactly 150 cm', () => {
    expect(['  ', '150'].map((typed) => typedLength('cm').parse(typed))).toEqual([null, 150]);
  });

  it('comes back as typed for every eighth of an inch', () => {
    for (let inches = 0.125; inches <= 59; inches += 0.125)
      expect(lengthIn(typedLength('in').parse(String(inches)), 'in')).toBe(inches);
  });

  it('shows a change without floating-point dust', () => {
    expect([23.3 - 20.1, -1.27, 0.001].map((cm) => formatChange(cm, 'cm'))).toEqual([
      '+3.2 cm',
      '−1.27 cm',
      'No change',
    ]);
  });
});

describe('her trend', () => {
  const entries = inDateOrder([
    entry('2026-07-01', 23),
    entry('2026-01-01', 20),
    entry('2026-02-01', 9, { measured: 'shrunken', photoId: 'a' }),
    entry('2026-03-01', 22),
    entry('2026-04-01', null, { trimmed: true, photoId: 'b' }),
    entry('2026-05-01', 21),
  ]);
  const series = measurementsOf(entries, 'stretched');

  it('follows like with like, and carries a trim over from an entry with no length', () => {
    expect(series.map(({ cm, afterTrim }) => [cm, afterTrim])).toEqual([
      [20, false],
      [22, false],
      [21, true],
      [23, false],
    ]);
  });

  it('leaves a trim out of her pace', () => {
    expect(growthPerMonth(series)).toBeCloseTo(1.01);
    expect(goalDay(series, 25.5)).toBe('2026-09-14');
  });

  it('makes no estimate from too little, from no growth, or for a goal that she has met', () => {
    const from = (...list) => goalDay(measurementsOf(list, 'stretched'), 30);
    expect(from(entry('2026-01-01', 20), entry('2026-01-08', 21))).toBeUndefined();
    expect(from(entry('2026-01-01', 20), entry('2026-06-01', 20))).toBeUndefined();
    expect(from(entry('2026-01-01', 20), entry('2026-12-01', 30))).toBeUndefined();
  });

  it('compares in date order, and notices trims and different ways of measuring', () => {
    expect(compareEntries(entries, entries[5], entries[0])).toMatchObject({
      changeCm: 3,
      span: '6 months',
      trims: 1,
      measuredDifferently: false,
    });
    expect(compareEntries(entries, entries[1], entries[2])).toMatchObject({
      span: '4 weeks',
      trims: 0,
      measuredDifferently: true,
    });
    expect(compareEntries(entries, entries[3], entries[4])).toMatchObject({ changeCm: null, trims: 0 });
  });

  it('prefers entries with photos for then and now', () => {
    expect(thenAndNow(entries)).toEqual([entries[1], entries[3]]);
    expect(thenAndNow(entries.slice(0, 1))).toBeUndefined();
  });
});
