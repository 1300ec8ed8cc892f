import { instantOf } from '@hair/core/calendar';
import { describeWorn, wornStyle } from '@hair/core/lookbook';
import { MAX_ALERTS, nextPhotoDay, planAlerts, REMINDER_TYPES } from '@hair/core/reminders';
import { nextWashDay, washToReview } from '@hair/core/wash';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { calendarFile } from '../../apps/mobile/src/features/reminders/calendarFile';
import { describeCountdown } from '../../apps/mobile/src/features/today/countdown';
import { routine, runFrom, saved, ZONES } from './helpers';

afterEach(() => vi.unstubAllEnvs());

const TODAY = '2027-01-08';
const NOTHING = {
  reminders: [],
  washes: [],
  routines: [],
  styles: [],
  entries: [],
  habits: [],
  doneToday: [],
};
const on = (id, time = '09:00') => ({ id, time, enabled: true });
const washed = (date, more = {}) => saved('wash', { date, ...more });
const plan = (facts, today = TODAY) => planAlerts({ ...NOTHING, ...facts }, today);
const headline = (facts, today = TODAY) =>
  describeCountdown(nextWashDay({ ...NOTHING, ...facts }, today), today).headline;
const calendar = (type, facts, today) =>
  new TextDecoder().decode(calendarFile(type, '09:00', { ...NOTHING, ...facts }, today).bytes);

describe.each(ZONES)('in %s', (timeZone) => {
  beforeEach(() => void vi.stubEnv('TZ', timeZone));
  const wall = new Intl.DateTimeFormat('sv', { timeZone, dateStyle: 'short', timeStyle: 'short' });
  const onTheWall = (alerts) => alerts.map(({ at }) => wall.format(at));

  test.each([
    ['Los Angeles springs forward', '2028-03-05', '2028-03-12'],
    ['Los Angeles falls back', '2028-10-31', '2028-11-07'],
    ['Auckland falls back', '2028-03-26', '2028-04-02'],
    ['Auckland springs forward', '2028-09-20', '2028-09-27'],
    ['it is a leap day', '2028-02-22', '2028-02-29'],
    ['a leap day passes', '2028-02-25', '2028-03-03'],
    ['the year ends', '2027-12-31', '2028-01-07'],
  ])('wash day and her reminder times hold when %s', (_when, date, due) => {
    const washes = [washed(date)];
    expect(headline({ washes }, date)).toBe('In 7 days');
    expect(onTheWall(plan({ washes, reminders: [on('wash_day')] }, date))).toEqual([`${due} 09:00`]);

    const nightly = onTheWall(plan({ habits: [saved('habit')], reminders: [on('habit', '23:30')] }, date));
    expect(nightly[7]).toBe(`${due} 23:30`);
    expect(nightly.filter((time) => !time.endsWith('23:30'))).toEqual([]);
  });

  test('a photo on the 31st is due at the end of each month', () => {
    const facts = { entries: [{ date: '2028-01-31' }], reminders: [on('progress_photo')] };
    expect(onTheWall(plan(facts, '2028-01-31')).slice(0, 3)).toEqual([
      '2028-02-29 09:00',
      '2028-03-31 09:00',
      '2028-04-30 09:00',
    ]);
    const file = calendar('progress_photo', facts, '2028-01-31');
    expect(file).toContain('DTSTART:20280229T090000\r\n');
    expect(file).toContain('RRULE:FREQ=MONTHLY;BYMONTHDAY=28,29,30,31;BYSETPOS=-1');
  });

  test('Today asks about a wash the day after, once', () => {
    const wash = washed('2028-02-29', { logged: 'live', createdAt: instantOf('2028-02-29', '23:55') });
    const asked = (one) =>
      ['2028-02-29', '2028-03-01', '2028-03-03'].map((day) => Boolean(washToReview([one], day)));
    expect(asked(wash)).toEqual([false, true, false]);
    expect(asked({ ...wash, askedWhenDry: true })).toEqual([false, false, false]);
    const ratedLater = { ...wash, logged: 'past', createdAt: instantOf('2028-03-01', '00:05') };
    expect(washToReview([ratedLater], '2028-03-02')).toBeUndefined();
  });
});

test('the countdown follows the latest wash by date, whenever it was logged', () => {
  const washes = [washed('2027-01-07', { createdAt: 1 }), washed('2026-12-01', { createdAt: 2 })];
  expect(['08', '13', '14', '15'].map((date) => headline({ washes }, `2027-01-${date}`))).toEqual([
    'In 6 days',
    'Tomorrow',
    'Today',
    '1 day overdue',
  ]);
  expect(headline({})).toBe('No wash yet');
});

test('it takes the routine’s interval while there is one, and the wash’s own after', () => {
  const washes = [washed(TODAY, { routineId: routine.id, intervalDays: 5 })];
  expect([headline({ washes, routines: [routine] }), headline({ washes })]).toEqual([
    'In 7 days',
    'In 5 days',
  ]);
});

describe('in braids', () => {
  const washes = [washed('2026-12-10')];
  const braids = saved('style', {
    id: 'braids',
    installDate: '2026-12-11',
    plannedTakedownDate: '2027-01-20',
    pausesWashDay: true,
  });

  test('wash day and its reminder wait for the takedown', () => {
    const facts = { washes, styles: [braids], reminders: [on('wash_day'), on('takedown', '08:00')] };
    expect(headline(facts)).toBe('In 12 days');
    expect(plan(facts)).toMatchObject([
      { at: instantOf('2027-01-20', '08:00'), subject: { topic: 'takedown', recordId: 'braids' } },
      { at: instantOf('2027-01-20', '09:00'), subject: { topic: 'wash_day' } },
    ]);
  });

  test('she is not overdue for leaving them in longer, or on taking them down', () => {
    expect(headline({ washes, styles: [braids] }, '2027-02-01')).toBe('After takedown');
    expect(headline({ washes, styles: [{ ...braids, takedownDate: TODAY }] })).toBe('Today');
    expect(headline({ washes, styles: [{ ...braids, pausesWashDay: false }] })).toBe('22 days overdue');
  });

  test('a wig logged over them does not end the pause', () => {
    const wig = saved('style', { styleName: 'Wig', installDate: '2026-12-20' });
    expect(headline({ washes, styles: [braids, wig] })).toBe('In 12 days');
  });

  test('the style that is in is the latest installed and not taken down', () => {
    const styles = [
      { ...braids, installDate: '2026-01-01' },
      braids,
      { ...braids, installDate: '2027-01-09' },
    ];
    expect(wornStyle(styles, TODAY)).toBe(braids);
    expect(
      ['Box braids', 'Bantu knots', 'TWA'].map((styleName) =>
        describeWorn({ ...braids, styleName }, '2026-12-15'),
      ),
    ).toEqual(['Day 5 in box braids', 'Day 5 in Bantu knots', 'Day 5 in TWA']);
  });
});

test('a photo is next due on a monthly anniversary, or on the 1st before any entry', () => {
  expect(nextPhotoDay([{ date: '2019-05-08' }, { date: '2018-01-01' }], TODAY)).toBe(TODAY);
  expect(nextPhotoDay([{ date: TODAY }], TODAY)).toBe('2027-02-08');
  expect(nextPhotoDay([], TODAY)).toBe('2027-02-01');
});

test('the habit reminder names only what is due and not yet done', () => {
  const habits = [
    saved('habit', { id: 'water', title: 'Water', weekdays: [5, 6] }),
    saved('habit', { title: 'Scalp care', weekdays: [6] }),
    saved('habit', { title: 'Paused', active: false }),
  ];
  expect(plan({ habits, doneToday: ['water'], reminders: [on('habit')] }).slice(0, 2)).toMatchObject([
    { at: instantOf('2027-01-09', '09:00'), body: 'Water and Scalp care' },
    { at: instantOf('2027-01-15', '09:00'), body: 'Water' },
  ]);
  expect(plan({ habits, reminders: [{ ...on('habit'), enabled: false }] })).toEqual([]);
  expect(calendar('habit', { habits }, TODAY)).toContain('RRULE:FREQ=WEEKLY;BYDAY=FR,SA');
});

test('the plan keeps the soonest alerts that iOS has room for', () => {
  const alerts = plan({
    reminders: REMINDER_TYPES.map((type) => on(type)),
    habits: [saved('habit')],
    washes: [washed(TODAY, { intervalDays: 30 })],
    styles: Array.from({ length: 40 }, () => saved('style', { plannedTakedownDate: '2027-06-01' })),
    run: runFrom(instantOf(TODAY, '12:00')),
  });
  expect(alerts).toHaveLength(MAX_ALERTS);
  expect(new Set(alerts.map(({ subject }) => subject.topic))).toEqual(
    new Set([...REMINDER_TYPES, 'step_timer']),
  );
});
