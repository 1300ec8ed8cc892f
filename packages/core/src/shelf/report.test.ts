import { describe, expect, test } from 'vitest';
import { createReader } from '../labels';
import { newProduct, shelfReport } from '.';

const reader = createReader();

const PLAIN = 'Water, Glycerin, Cetearyl Alcohol';
const PROTEIN = 'Water, Hydrolyzed Wheat Protein, Glycerin';
const SILICONE = 'Water, Dimethicone';
const SULFATE = 'Water, Sodium Laureth Sulfate';

const product = (ingredientText, changes = {}) => ({
  ...newProduct({ name: 'Product', category: 'cream', ingredientText }, 0),
  ...changes,
});
const reportOn = (products) => shelfReport(products, ({ ingredientText }) => reader.read(ingredientText));
const found = (code, products) =>
  reportOn(products).findings.find((finding) => finding.code === code)?.products;
const several = (amount, text) => Array.from({ length: amount }, () => product(text));

test('needs two products in use', () => {
  const past = [product(PROTEIN, { status: 'finished' }), product(PROTEIN, { status: 'retired' })];
  expect(reportOn([product(PLAIN), ...past])).toBeNull();
  expect(reportOn([...several(2, PLAIN), ...past]).findings).toEqual([]);
});

describe('protein creep', () => {
  test('begins at 60%, and lists the products with protein', () => {
    const withProtein = several(3, PROTEIN);
    expect(found('protein_creep', [...withProtein, ...several(2, PLAIN)])).toEqual(withProtein);
    expect(found('protein_creep', [...several(4, PROTEIN), ...several(3, PLAIN)])).toBeUndefined();
  });

  test('counts only readable lists', () => {
    const unreadable = [product(''), product('Qwxz, Zzyv, Vvkj')];
    const shelf = [...several(2, PROTEIN), product(PLAIN), ...unreadable];
    expect(found('protein_creep', shelf)).toHaveLength(2);
    expect(reportOn(shelf).unreadable).toEqual(unreadable);
    expect(found('protein_creep', unreadable)).toBeUndefined();
  });
});

describe('no hold', () => {
  test('needs three products', () => {
    expect(found('no_hold', several(2, PLAIN))).toBeUndefined();
    expect(found('no_hold', [...several(2, PLAIN), product(PLAIN, { hold: 3 })])).toHaveLength(3);
  });

  test.each([
    ['a hold ingredient', product('Water, PVP')],
    ['a gel', product('', { category: 'gel' })],
    ['her rating', product(PLAIN, { hold: 4 })],
  ])('is answered by %s', (_name, holder) => {
    expect(found('no_hold', [...several(3, PLAIN), holder])).toBeUndefined();
    expect(found('no_hold', [...several(3, PLAIN), { ...holder, status: 'finished' }])).toHaveLength(3);
  });
});

describe('no clarifier', () => {
  const serum = product(SILICONE);

  test.each(['shampoo', 'cowash', 'other'])('is answered by a sulfate in a %s', (category) => {
    expect(found('no_clarifier', [serum, product(SULFATE, { category })])).toBeUndefined();
  });

  test.each(['conditioner', 'deep_conditioner', 'leave_in', 'oil', 'gel', 'cream'])(
    'is not answered by a sulfate in a %s',
    (category) => {
      expect(found('no_clarifier', [serum, product(SULFATE, { category })])).toEqual([serum]);
    },
  );
});
