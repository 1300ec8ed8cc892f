import { describe, expect, test } from 'vitest';
import { createReader } from '../labels';
import {
  betterFit,
  bottleOf,
  changesOnRepeat,
  completeEntry,
  filterShelf,
  findOwned,
  lastEntry,
  newProduct,
  overallRating,
  overlap,
  ownBottle,
  searchBottles,
  withCorrection,
} from '.';

const product = (changes) => ({ ...newProduct({ name: 'Curl Cream' }, 0), ...changes });

test('stars are the mean of the ratings she gave', () => {
  expect(overallRating(product({}))).toBeNull();
  expect(overallRating(product({ moisture: 5, hold: 2 }))).toBe(3.5);
});

test('holy grails are of any status, newest first', () => {
  const old = product({ holyGrail: true, status: 'finished', addedAt: 1 });
  const recent = product({ holyGrail: true, addedAt: 2 });
  expect(filterShelf([old, product({}), recent], 'holy_grail')).toEqual([recent, old]);
});

test.each(['aunt jackies', 'CREME jackie’s', 'cowash', 'co-wash', ' '])(
  'a search for "%s" finds it',
  (query) => {
    const hers = product({ name: 'Purify Crème', brand: 'Aunt Jackie’s', category: 'cowash' });
    expect(searchBottles([hers], query)).toEqual([hers]);
    expect(searchBottles([hers], `${query} gel`)).toEqual([]);
  },
);

test('a barcode is answered by her bottle in use, then one she read lately, then one she had', () => {
  const bottle = bottleOf({ barcode: '0012345678905', ingredientText: 'Water' });
  const [inUse, retired] = ['in_use', 'retired'].map((status) => product({ ...bottle, status }));
  const [read, looked] = ['label', 'barcode'].map((source) => ({ ...bottle, source, createdAt: 1 }));
  const nameOnly = { ...inUse, ingredientText: '' };
  expect(ownBottle(bottle.barcode, [retired, inUse], [read])).toBe(inUse);
  expect(ownBottle(bottle.barcode, [retired, nameOnly], [looked, read])).toBe(read);
  expect(ownBottle(bottle.barcode, [retired], [looked])).toBe(retired);
  expect(ownBottle('0412345678903', [inUse], [read])).toBeUndefined();
});

test('a repeated check takes a newly chosen category, and loses nothing that she said before', () => {
  const said = { category: 'gel', corrections: [{ text: 'Qzx', ingredientId: 'water' }] };
  expect(changesOnRepeat(said, bottleOf({}))).toEqual(said);
  expect(changesOnRepeat(said, bottleOf({ category: 'shampoo' })).category).toBe('shampoo');
});

describe('a product that she owns', () => {
  const list = 'Water, Shea Butter, Glycerin, Cetearyl Alcohol';

  test.each([
    { barcode: '0012345678905' },
    { catalogId: 'known' },
    { name: 'CURL  cream', brand: 'aunt jackies' },
  ])('is known by %o', (scanned) => {
    const hers = product({ brand: 'Aunt Jackie’s', barcode: '0012345678905', catalogId: 'known' });
    expect(findOwned(bottleOf(scanned), [hers])).toEqual({ product: hers, by: 'identity' });
  });

  test('is likely when the list is the same, however it was written', () => {
    const shouted = `INGREDIENTS:\n${list.toUpperCase().replace(/, /g, ' • ')}.`;
    expect(findOwned(bottleOf({ ingredientText: list }), [product({ ingredientText: shouted })]).by).toBe(
      'list',
    );
    expect(findOwned(bottleOf({ ingredientText: shouted }), [product({ ingredientText: list })]).by).toBe(
      'list',
    );
  });

  test('is not one that shares only blanks, a name or the start of a list', () => {
    const shelf = [product({ brand: 'One' }), product({ name: 'Butter', ingredientText: `${list}, PVP` })];
    expect(findOwned(bottleOf({}), shelf)).toBeUndefined();
    expect(
      findOwned(bottleOf({ name: 'Curl Cream', brand: 'Two', ingredientText: list }), shelf),
    ).toBeUndefined();
  });

  test('is the bottle in use before a retired one, and that before a finished one', () => {
    const bottles = ['finished', 'retired', 'in_use'].map((status) => product({ status }));
    expect(findOwned(bottles[0], bottles).product.status).toBe('in_use');
    expect(findOwned(bottles[0], bottles.slice(0, 2)).product.status).toBe('retired');
  });
});

test('a new correction replaces the old one, and can be taken back', () => {
  const rejected = withCorrection([{ text: 'Glyc', ingredientId: 'glycine' }], 'Glyc', null);
  expect(rejected).toEqual([{ text: 'Glyc', ingredientId: null }]);
  expect(withCorrection(rejected, 'Glyc', undefined)).toEqual([]);
});

test.each([
  ['gly', 'gly', 'Name, '],
  ['Water,gly', 'gly', 'Water, Name, '],
  ['Water;  shea bu', 'shea bu', 'Water; Name, '],
  ['Water\ngly', 'gly', 'Water\nName, '],
  ['Water, 1,2-hex', '1,2-hex', 'Water, Name, '],
  ['Polysorbate 20,1,2-hex', '1,2-hex', 'Polysorbate 20, Name, '],
])('typing %j completes its last entry', (typed, entry, completed) => {
  expect(lastEntry(typed)).toBe(entry);
  expect(completeEntry(typed, 'Name')).toBe(completed);
});

test.each([
  [['good', 0], ['caution', 1], 'first'],
  [['avoid', 1], ['caution', 3], 'second'],
  [['caution', 2], ['caution', 1], 'second'],
  [['good', 0], ['good', 0], 'even'],
  [['unknown', 0], ['avoid', 1], 'unknown'],
])('of %j and %j the better fit is %s', (first, second, better) => {
  const fit = ([verdict, flags]) => ({ verdict, flags: Array(flags) });
  expect(betterFit(fit(first), fit(second))).toBe(better);
});

test('two labels share an ingredient under any of its names', () => {
  const { read, find } = createReader();
  expect(
    overlap(read('Water, Shea Butter, PVP'), read('Aqua, Glycerin, Butyrospermum Parkii Butter')),
  ).toEqual({ both: ['Water', 'Shea Butter'].map(find), first: [find('PVP')], second: [find('Glycerin')] });
});
