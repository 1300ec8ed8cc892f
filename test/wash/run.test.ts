import { CURL_PATTERNS, JOURNEYS, POROSITIES } from '@hair/core/profile';
import {
  applyMove,
  changesFromRoutine,
  formatSeconds,
  isLongRun,
  likelyMinutes,
  planOfWash,
  planToLog,
  routineSchema,
  stepsWithChanges,
  stepTimer,
  templatesFor,
  typedMinutes,
  washOfRun,
  washSchema,
  withoutUnusedSteps,
} from '@hair/core/wash';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MINUTE, routine, runFrom, shelf } from './helpers';

const START = Date.parse('2027-01-08T12:00Z');
const at = (minutes) => START + minutes * MINUTE;
const [next, skip, remove, undo, extend, restart] = [
  'next',
  'skip',
  'remove',
  'undo',
  'extend',
  'restart',
].map((type) => ({ type }));
const add = {
  type: 'add',
  step: { stepId: 'X', title: 'X', kind: 'custom', targetMinutes: 5, products: [] },
};
const noProducts = { type: 'products', products: [] };

/** A move a minute, with the run stored and read back after each. */
const play = (...moves) =>
  moves.reduce(
    (run, move, index) => JSON.parse(JSON.stringify(applyMove(run, move, at(index + 1)))),
    runFrom(START),
  );

const record = (run) => washOfRun(run, at(60)).stepsDone.map(({ title, status }) => `${title} ${status}`);

test('a removed step leaves no record, and a skipped or unreached one is skipped', () => {
  expect(record(play(next, remove, add, skip, next))).toEqual(['A done', 'C skipped', 'X done', 'D skipped']);
  expect(record(play(remove, remove, remove, remove))).toEqual([]);
});

test('a step added after the last one starts its own timer', () => {
  expect(stepTimer(play(skip, skip, skip, skip, add)).endsAt).toBe(at(10));
});

test('undo takes back any move, timer included, and any run saves as a valid wash', () => {
  const move = fc.constantFrom(next, skip, remove, add, extend, restart, noProducts);
  fc.assert(
    fc.property(fc.array(move), move, (moves, last) => {
      expect({ ...play(...moves, last, undo), lastMove: null }).toEqual({
        ...play(...moves),
        lastMove: null,
      });
      washSchema.parse(washOfRun(play(...moves), at(5000)));
    }),
    { seed: 6 },
  );
});

test('the same button twice in a blink counts once; a quick second tap or another button counts', () => {
  const run = play(next);
  expect(applyMove(run, next, at(1) + 150).position).toBe(1);
  expect(applyMove(run, next, at(1) + 300).position).toBe(2);
  expect(applyMove(run, skip, at(1) + 50).position).toBe(2);
  expect(applyMove(run, next, at(-60)).position).toBe(2);
});

test('extra minutes follow the target, or start now once time is up', () => {
  expect(stepTimer(play(extend)).endsAt).toBe(at(35));
  expect(stepTimer(applyMove(play(), extend, at(50))).endsAt).toBe(at(55));
  expect(stepTimer(play(extend, restart)).endsAt).toBe(at(32));
});

test.each([
  [0, 1],
  [-60, 1],
  [45, 45],
  [45.01, 46],
])('%d minutes on the clock are saved as %i', (elapsed, saved) => {
  expect(washOfRun(play(), at(elapsed)).durationMin).toBe(saved);
});

test('a run left overnight is offered the time up to when she left it', () => {
  const resumed = applyMove(play(next, next), next, at(900));
  expect([isLongRun(resumed, at(180)), isLongRun(resumed, at(901))]).toEqual([false, true]);
  expect([likelyMinutes(resumed), likelyMinutes(play())]).toEqual([2, null]);
});

test('a run starts with the products still in use, and a repeat with what she did', () => {
  expect(play().stepsDone[0].products).toEqual([{ id: 'mask', name: 'Mask' }]);
  expect(planOfWash(washOfRun(play(next, skip, next), at(9))).stepsDone).toMatchObject([
    { title: 'A', status: 'skipped', targetMinutes: 30, products: [{ id: 'mask' }] },
    { title: 'C', status: 'skipped' },
  ]);
});

test('only real changes are offered to the routine, and keeping them leaves none', () => {
  expect(changesFromRoutine(washOfRun(play(extend, next, skip), at(9)), routine, shelf)).toEqual([]);
  const wash = washOfRun(play(noProducts, next, remove, add), at(9));
  expect(changesFromRoutine(wash, routine, shelf)).toEqual([
    'Removed B',
    'Changed the products for A',
    'Added X',
  ]);
  const steps = stepsWithChanges(wash, routine, () => 'new');
  expect(changesFromRoutine(wash, { ...routine, steps }, shelf)).toEqual([]);
});

test('a wash logged without a routine keeps only the steps that she ticked', () => {
  expect(planToLog(undefined, shelf).stepsDone).toHaveLength(6);
  expect(withoutUnusedSteps(planToLog(undefined, shelf)).stepsDone).toEqual([]);
  expect(withoutUnusedSteps(play(next)).stepsDone).toHaveLength(4);
});

test('every profile has valid templates, the most particular first', () => {
  const profiles = CURL_PATTERNS.flatMap((curlPattern) =>
    POROSITIES.flatMap((porosity) => JOURNEYS.map((journey) => ({ curlPattern, porosity, journey }))),
  );
  for (const templates of profiles.map(templatesFor)) {
    expect(templates.length).toBeGreaterThan(1);
    for (const template of templates) routineSchema.parse(template.routine);
  }
  expect(templatesFor({ curlPattern: '4C', porosity: 'low', journey: 'big_chop' })[0].id).toBe('twa');
});

test.each([
  ...['90', ' 90 ', '090', '90 min', '90 Minutes', '1h30', '1 hr 30 min', '1.5 hours', '1,5 h', '89.2'].map(
    (typed) => [typed, 90],
  ),
  ['0', 0],
  ['600', 600],
  ['  ', null],
  ...['601', '-5', '1:30', '1,000', '1e2', 'a while', '4 5'].map((typed) => [typed, undefined]),
])('"%s" minutes read as %s', (typed, minutes) => {
  expect(typedMinutes(0).safeParse(typed).data).toBe(minutes);
});

test('the timer shows hours only when there are some', () => {
  expect([7, 750, 3723].map(formatSeconds)).toEqual(['0:07', '12:30', '1:02:03']);
});
