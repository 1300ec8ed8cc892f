import { expect, test } from 'vitest';
import { atOnce } from '../slices';
import { indexProducts } from './productIndex';

const index = atOnce(
  indexProducts(
    [
      { brand: 'Maui Moisture', name: 'Shea Co-Wash' },
      { brand: 'Aunt Jackie’s', name: 'Coil Custard', barcode: '0042100005264' },
      { brand: 'Dark & Lovely', name: 'Amla Oil', ingredientText: '' },
      { brand: 'Shea Moisture', name: 'Crème with Argan Oil' },
      { brand: 'SheaMoisture', name: 'Curl & Shine' },
    ].map((product) => ({ id: product.name, barcode: null, ingredientText: 'Water', ...product })),
  ),
);

test.each([
  ['custard aunt jackies', ['Coil Custard']],
  ['CREME', ['Crème with Argan Oil']],
  ['sheamoisture', ['Crème with Argan Oil', 'Curl & Shine']],
  ['shea moisture', ['Crème with Argan Oil', 'Curl & Shine', 'Shea Co-Wash']],
  ['cowash', ['Shea Co-Wash']],
  ['dark and lovely', ['Amla Oil']],
  ['curl & shine', ['Curl & Shine']],
  ['0 425261 4', ['Coil Custard']],
  [' - ', []],
])('a search for “%s”', (query, names) => {
  expect(index.search(query, 10).map(({ name }) => name)).toEqual(names);
});

test('starts of words come first, then products with a list', () => {
  const names = (limit) => index.search('oil', limit).map(({ name }) => name);
  expect(names(10)).toEqual(['Crème with Argan Oil', 'Amla Oil', 'Coil Custard']);
  expect(names(1)).toEqual(['Crème with Argan Oil']);
});
