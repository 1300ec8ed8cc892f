import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import {
  bestStreak,
  checkableDays,
  currentStreak,
  dayNumber,
  doneDaysOf,
  EVERY_DAY,
  habitChanges,
  indexChecks,
  recentDays,
  suggestedHabits,
} from '.';
import { addDays, dayOf, instantOf } from '../calendar';

afterEach(() => vi.unstubAllEnvs());

const FRIDAY = '2027-01-08';
const daily = { active: true, weekdays: EVERY_DAY };
const doneAgo = (...ages) => new Set(ages.map((age) => dayNumber(addDays(FRIDAY, -age))));

it.each([
  [[], 0, 0],
  [[0, 1, 2], 3, 3],
  [[1, 2], 2, 2],
  [[2, 3, 4], 0, 3],
  [[0, 2, 3], 1, 2],
  // Checked tomorrow's date, then flew west.
  [[-1, 0], 1, 1],
])('done %j days ago is a streak of %i, and a best of %i', (ages, current, best) => {
  expect(currentStreak(daily, doneAgo(...ages), FRIDAY)).toBe(current);
  expect(bestStreak(daily, doneAgo(...ages), FRIDAY)).toBe(best);
});

it('lets days off pass, counts a check on one, and breaks on a due day missed', () => {
  const mondaysAndWednesdays = { ...daily, weekdays: [1, 3] };
  expect(currentStreak(mondaysAndWednesdays, doneAgo(2, 4, 9), FRIDAY)).toBe(3);
  expect(currentStreak(mondaysAndWednesdays, doneAgo(1, 2, 4, 11), FRIDAY)).toBe(3);
  expect(currentStreak(mondaysAndWednesdays, doneAgo(4, 9), FRIDAY)).toBe(0);
  expect(bestStreak(mondaysAndWednesdays, doneAgo(4, 9), FRIDAY)).toBe(2);
});

describe('a change of schedule', () => {
  const changed = (habit, ...edits) =>
    edits.reduce(
      (last, [age, edit]) => ({ ...last, ...habitChanges(last, edit, addDays(FRIDAY, -age)) }),
      habit,
    );
  const streaks = (habit, done) => [currentStreak(habit, done, FRIDAY), bestStreak(habit, done, FRIDAY)];
  const [pause, resume] = [{ active: false }, { active: true }];

  it('holds the streak through a pause, and carries on from it', () => {
    expect(streaks(changed(daily, [20, pause]), doneAgo(21, 22, 24))).toEqual([2, 2]);
    const resumed = changed(daily, [20, pause], [9, { weekdays: [4, 5] }], [1, resume]);
    expect(streaks(resumed, doneAgo(0, 1, 21, 22, 24))).toEqual([4, 4]);
    expect(streaks(resumed, doneAgo(0, 21, 22))).toEqual([1, 2]);
  });

  it('excuses no day that she had missed already', () => {
    const toggled = changed(daily, [0, pause], [0, resume], [0, pause]);
    expect(streaks(toggled, doneAgo(2, 3))).toEqual([0, 2]);
    expect(toggled.earlier).toHaveLength(1);
  });

  it('does not turn past days off into missed days', () => {
    const nowDaily = changed({ ...daily, weekdays: [1, 3] }, [1, { weekdays: EVERY_DAY }]);
    expect(streaks(nowDaily, doneAgo(1, 2, 4, 9))).toEqual([4, 4]);
  });
});

it('shows the last week oldest first, and back-fills across a leap day', () => {
  expect(recentDays(doneAgo(0, 6, 7), FRIDAY).map(Number)).toEqual([1, 0, 0, 0, 0, 0, 1]);
  expect(checkableDays('2028-03-01')).toEqual(['2028-03-01', '2028-02-29', '2028-02-28']);
});

describe.each(['America/Los_Angeles', 'Africa/Lagos', 'Pacific/Auckland'])('in %s', (zone) => {
  it.each(['00:00', '02:30', '23:59'])('a check at %s each day of a leap year is one streak', (time) => {
    vi.stubEnv('TZ', zone);
    const checks = Array.from({ length: 366 }, (_check, day) => ({
      habitId: 'water',
      date: dayOf(instantOf(addDays('2028-01-01', day), time)),
      done: true,
    }));
    vi.stubEnv('TZ', 'Pacific/Honolulu');
    expect(currentStreak(daily, doneDaysOf(indexChecks(checks), 'water'), '2028-12-31')).toBe(366);
  });
});

describe('the index of checks', () => {
  const pool = ['a', 'b'].flatMap((habitId) =>
    checkableDays(FRIDAY).flatMap((date) => [true, false].map((done) => ({ habitId, date, done }))),
  );

  it('is the same whether brought up to date or built afresh', () => {
    const list = fc.uniqueArray(fc.constantFrom(...pool), {
      selector: ({ habitId, date }) => habitId + date,
    });
    fc.assert(
      fc.property(list, list, (before, after) => {
        const updated = indexChecks(after, indexChecks(before));
        for (const id of ['a', 'b'])
          expect(doneDaysOf(updated, id)).toEqual(doneDaysOf(indexChecks(after), id));
      }),
      { seed: 6 },
    );
  });

  it('leaves the other habits untouched', () => {
    const before = indexChecks([pool[0]]);
    const after = indexChecks([pool[0], { habitId: 'b', date: FRIDAY, done: true }], before);
    expect(doneDaysOf(after, 'a')).toBe(doneDaysOf(before, 'a'));
  });
});

it('links a suggested habit only to a goal that she has', () => {
  expect(suggestedHabits(['retention']).map(({ goal }) => goal)).toEqual([
    'retention',
    'retention',
    null,
    null,
  ]);
});
