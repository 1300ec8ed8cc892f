import { afterEach, describe, expect, it, vi } from 'vitest';
import {
  addDays,
  addMonths,
  dayOf,
  daysBetween,
  formatNearDay,
  formatTimeOfDay,
  instantOf,
  weeksOfMonth,
} from '.';

afterEach(() => vi.unstubAllEnvs());

describe.each([
  ['America/Los_Angeles', '2028-01-01T08:00:00Z'],
  ['Africa/Lagos', '2027-12-31T23:00:00Z'],
  ['Pacific/Auckland', '2027-12-31T11:00:00Z'],
])('in %s', (zone, newYear) => {
  it('turns the day at local midnight', () => {
    vi.stubEnv('TZ', zone);
    expect(dayOf(Date.parse(newYear) - 1)).toBe('2027-12-31');
    expect(dayOf(Date.parse(newYear))).toBe('2028-01-01');
  });

  it('keeps every day of a leap year whole, through both clock changes', () => {
    vi.stubEnv('TZ', zone);
    let day = '2028-01-01';
    for (let passed = 0; passed < 366; passed++, day = addDays(day, 1)) {
      expect(daysBetween('2028-01-01', day)).toBe(passed);
      for (const time of ['00:00', '02:30', '23:59']) expect(dayOf(instantOf(day, time))).toBe(day);
    }
    expect(day).toBe('2029-01-01');
  });
});

it('moves the 31st to the end of a shorter month', () => {
  expect([1, 2, 3, 13].map((months) => addMonths('2028-01-31', months))).toEqual([
    '2028-02-29',
    '2028-03-31',
    '2028-04-30',
    '2029-02-28',
  ]);
});

it('lays a month out in weeks from Sunday', () => {
  const weeks = weeksOfMonth('2027-01-08');
  expect(weeks[0]).toEqual([null, null, null, null, null, '2027-01-01', '2027-01-02']);
  expect(weeks.at(-1)).toEqual(['2027-01-31', null, null, null, null, null, null]);
});

it('names near days and shows a year only when it differs', () => {
  const days = ['2027-01-07', '2027-01-08', '2027-01-09', '2027-01-06', '2026-12-31'];
  expect(days.map((day) => formatNearDay(day, '2027-01-08'))).toEqual([
    'Yesterday',
    'Today',
    'Tomorrow',
    'Jan 6',
    'Dec 31, 2026',
  ]);
});

it('shows times on a twelve-hour clock', () => {
  expect(['00:05', '12:00', '19:30'].map(formatTimeOfDay)).toEqual(['12:05 AM', '12:00 PM', '7:30 PM']);
});
