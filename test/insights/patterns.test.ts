import {
  bestWashes,
  describePattern,
  diaryOf,
  findPatterns,
  patternCaveats,
  patternsTouched,
  productAverages,
  resultTrend,
  routineAverages,
  whatToLogNext,
} from '@hair/core/insights';
import { describe, expect, test } from 'vitest';
import {
  anyPattern,
  finds,
  firstProductHelps,
  oneAfterAnother,
  simulate,
} from '../../bench/insights/diaries';
import { label, product, saved, step, times, washesOf } from './helpers';

const SHELF = [
  product('Mask', 'Water, Honey'),
  product('Gel', 'Water, Xanthan Gum'),
  product('Wheat', 'Water, Hydrolyzed Wheat Protein'),
  product('Silk', 'Water, Hydrolyzed Silk'),
  product('Keratin', 'Water, Hydrolyzed Keratin'),
];
const diary = (rows) => diaryOf(washesOf(rows), SHELF);
const patterns = (rows) => findPatterns(diary(rows), label);
const ids = (rows) => patterns(rows).map(({ id }) => id);

describe('plain facts', () => {
  test('a product counts once a wash, across bottles, and never when skipped or unrated', () => {
    const shelf = [...SHELF, product('second', '', { name: ' mask' })];
    const washes = washesOf([
      [5, ['Mask', 'Mask', 'second']],
      [4, ['second']],
      [null, ['Mask']],
      [1, []],
    ]);
    washes[3].stepsDone = [step(['Mask'], 'skipped'), step(['Deleted'])];
    expect(productAverages(diaryOf(washes, shelf))).toMatchObject([
      { name: 'Mask', average: 4.5, washes: { length: 2 } },
      { name: 'Deleted', average: 1 },
    ]);
  });

  test('a deleted bottle counts with its replacement, unless two brands share the name', () => {
    const washes = washesOf([
      [5, ['Mask']],
      [4, ['new']],
    ]);
    const [hers, other] = ['new', 'other'].map((id) => product(id, '', { name: 'Mask', brand: id }));
    expect(productAverages(diaryOf(washes, [hers]))).toMatchObject([{ average: 4.5 }]);
    expect(productAverages(diaryOf(washes, [hers, other]))).toHaveLength(2);
  });

  test('one lucky wash does not top the list', () => {
    const averages = productAverages(diary([[5, ['Gel']], ...times(3, () => [4, ['Mask']])]));
    expect(averages.map(({ name }) => name)).toEqual(['Mask', 'Gel']);
  });

  test('a routine keeps its washes when renamed or deleted', () => {
    const washes = ['kept', 'kept', 'gone', null].map((routineId) => saved('wash', { routineId }));
    expect(
      routineAverages(diaryOf(washes, []), [saved('routine', { id: 'kept', name: 'Sunday' })]),
    ).toMatchObject([
      { name: 'Sunday', washes: { length: 2 } },
      { name: 'Moisture reset', washes: { length: 1 } },
    ]);
  });

  test('her best washes are good ones, latest first, and differ from each other', () => {
    const rated = diary([
      [5, ['Gel']],
      [5, ['Mask']],
      [5, ['Mask']],
      [3, ['Silk']],
    ]);
    expect(bestWashes(rated)).toEqual([rated[2], rated[0]]);
  });

  test('a gap runs from the wash before, rated or not, and a long silence is no gap', () => {
    const rows = [
      [4, []],
      [null, [], 3],
      [4, [], 5],
      [4, [], 0],
      [4, [], 200],
    ];
    expect(diary(rows).map(({ gap }) => gap)).toEqual([null, 5, 5, null]);
  });

  test.each([
    [0, 0],
    [1, 1],
    [20, 20],
    [21, 11],
    [520, 20],
  ])('%i washes chart as %i points', (washes, points) => {
    expect(resultTrend(diary(times(washes, () => [4, []]))).points).toHaveLength(points);
  });
});

describe('patterns', () => {
  test('one is told with both averages and counts', () => {
    const rows = times(12, (at) => (at % 2 ? [at % 4 === 1 ? 5 : 4, ['Mask']] : [at % 3 ? 3 : 2, []]));
    expect(patterns(rows).map(describePattern)).toEqual([
      'Washes with Mask average 4.5 (6 washes); without it, 2.7 (6).',
    ]);
  });

  test.each([
    ['no washes', []],
    ['three of each, however clear', times(6, (at) => (at % 2 ? [5, ['Mask']] : [1, []]))],
    ['one rating throughout', times(80, (at) => [5, at % 2 ? ['Mask'] : []])],
    ['four fives among mostly fives', times(40, (at) => [at % 4 ? 5 : 4, at % 10 === 1 ? ['Mask'] : []])],
  ])('%s show none', (_name, rows) => expect(ids(rows)).toEqual([]));

  test('products always used together are one pattern', () => {
    const [pattern, ...rest] = patterns(times(10, (at) => (at % 2 ? [5, ['Mask', 'Gel']] : [2, []])));
    expect(rest).toEqual([]);
    expect(describePattern(pattern)).toBe(
      'Washes with Mask and Gel average 5.0 (5 washes); without them, 2.0 (5).',
    );
  });

  test('two that she strictly swaps are one pattern, led by the better', () => {
    const found = patterns(times(10, (at) => (at % 2 ? [5, ['Mask']] : [2, ['Gel']])));
    expect(found).toMatchObject([{ id: 'product-Mask', better: true }]);
    expect(patternCaveats(found[0])).toContain('The other washes all had Gel instead.');

    const bottle = SHELF[1];
    const [{ pattern }] = patternsTouched(found, {
      bottle,
      label: label(bottle),
      closest: { product: bottle, degree: 'same' },
    });
    expect(pattern).toMatchObject({ id: 'product-Mask', better: false });
    expect(describePattern(pattern)).toBe('Washes with Gel average 2.0 (5 washes); without it, 5.0 (5).');
  });

  test('a product that rides along with a strong one is left out', () => {
    const rows = times(48, (at) => [
      (at % 2 ? 4 : 2) + Number(at % 3 === 0),
      [at % 2 && 'Mask', (at % 2 === 1) !== (at % 7 === 0) && 'Gel'].filter(Boolean),
    ]);
    expect(patterns(rows)).toMatchObject([{ id: 'product-Mask', tangled: [] }]);
  });

  test('a family that mirrors one product is told as that product', () => {
    const rows = times(30, (at) =>
      at % 2 ? [2 + Number(at % 3 === 0), ['Wheat']] : [4 + Number(at % 3 === 0), []],
    );
    expect(ids(rows)).toEqual(['product-Wheat']);
    expect(ids([...rows, [2, ['Silk']]])).toEqual(['product-Wheat']);
  });

  test('a family across products is told as the family, and a label with it touches the pattern', () => {
    const found = patterns(
      times(30, (at) => (at % 2 ? [2, [['Wheat', 'Silk', 'Keratin'][at % 3]]] : [4, []])),
    );
    expect(found).toMatchObject([{ id: 'family-protein', better: false }]);

    const touchedBy = (bottle) =>
      patternsTouched(found, { bottle, label: label(bottle) }).map(({ why }) => why);
    expect(touchedBy(product('New', 'Water, Hydrolyzed Soy Protein'))).toEqual(['This has protein.']);
    expect(touchedBy(product('New', 'Water, Glycerin'))).toEqual([]);
  });

  test('a long gap can be one', () => {
    const rows = times(25, (at) => (at % 4 === 3 ? [2, [], 14] : [4, [], 7]));
    expect(patterns(rows).map(describePattern)).toEqual([
      'Washes after a gap of 14 days or more average 2.0 (6 washes); after a shorter gap, 4.0 (18).',
    ]);
  });

  test('a steady climb is not put down to her newest product, but a jump on the day she began it is', () => {
    const from = (at) => (at >= 20 ? ['Mask'] : []);
    expect(ids(times(40, (at) => [1 + Math.floor(at / 8), from(at)]))).toEqual([]);
    expect(ids(times(40, (at) => [(at >= 20 ? 4 : 2) + (at % 2), from(at)]))).toEqual(['product-Mask']);
  });

  test.each([
    ['climb all year', ({ time }) => time],
    ['follow the seasons', ({ time }) => Math.cos(2 * Math.PI * time) / 2],
  ])(
    'bottles that come and go get no credit for results that %s',
    (_name, effect) => {
      const diaries = simulate({ uses: oneAfterAnother, effect }, 'test', 300);
      expect(diaries.filter(anyPattern).length).toBeLessThanOrEqual(15);
    },
    60_000,
  );

  test('of 1,000 diaries, 65% find a product worth a point, and at most 5% see a pattern in noise', () => {
    const helped = simulate({ effect: firstProductHelps }, 'test', 1000);
    expect(helped.filter(finds('product-0', true)).length).toBeGreaterThanOrEqual(650);
    expect(simulate({}, 'test', 1000).filter(anyPattern).length).toBeLessThanOrEqual(50);
  }, 60_000);
});

test.each([
  [times(3, () => [4, ['Mask']]), 'Rate at least 5 more washes'],
  [times(8, () => [4, []]), 'Add the products you use'],
  [times(8, (at) => [3 + (at % 2), ['Mask']]), 'Swap or skip just one'],
  [times(8, (at) => [5, at % 2 ? ['Mask'] : []]), 'Every wash so far is a 5'],
  [
    times(8, (at) => (at < 2 ? [5, ['Mask']] : [3, []])),
    'Mask is the one to watch: rate a few more washes with it,',
  ],
  [times(12, (at) => (at < 8 ? [3, []] : [4, ['Mask']])), 'rate a few more washes without it'],
  [times(8, (at) => (at < 2 ? [1, ['Deleted']] : [4, at % 2 ? ['Gel'] : []])), 'Gel is the one to watch'],
])('with no pattern she is told what to log next (%#)', (rows, words) => {
  expect(whatToLogNext(diary(rows))).toContain(words);
});
