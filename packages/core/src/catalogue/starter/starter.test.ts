import { expect, test } from 'vitest';
import { starterProducts } from '.';
import { createReader } from '../../labels';
import { productFactsSchema } from '../product';

const products = starterProducts();

test('each starter product is valid as it stands, with a barcode of its own', () => {
  for (const product of products) expect(product).toMatchObject(productFactsSchema.parse(product));
  expect(new Set(products.map(({ barcode }) => barcode)).size).toBe(products.length);
});

test('at least nine in ten names are recognized on every starter list', () => {
  const reader = createReader();
  const poor = products.filter(({ ingredientText }) => {
    const { items } = reader.read(ingredientText);
    return !(items.filter((item) => item.ingredient).length / items.length >= 0.9);
  });
  expect(poor).toEqual([]);
});
