import { expect, test } from 'vitest';
import { hairCategoryOf } from './category';

test.each([
  ['Coconut Oil Shampoo', '', 'shampoo'],
  ['Shampooing + après-shampooing 2 en 1', '', 'shampoo'],
  ['Après-shampooing à l’avocat', 'en:shampoos', 'conditioner'],
  ['Leave-In Conditioner', '', 'leave_in'],
  ['Coconut CoWash', '', 'cowash'],
  ['Repair', 'en:hair,en:hair-masks', 'deep_conditioner'],
  ['Mascarilla capilar', '', 'deep_conditioner'],
  ['Olive Oil Styling Gel', '', 'gel'],
  ['Gel lavant corps et cheveux', '', 'other'],
  ['Dry Shampoo', 'en:shampoos', 'other'],
  ['Rosemary Scalp Oil 59 ml', '', 'oil'],
  ['Hair removal cream', '', undefined],
  ['Curling mascara', '', undefined],
  ['Dog shampoo', '', undefined],
  ['Body Oil', 'en:body', undefined],
])('%s (%s) is %s', (name, tags, category) => {
  expect(hairCategoryOf({ product_name: name, categories_tags: tags, brands: '' })).toBe(category);
});
