import { expect, it } from 'vitest';
import { porosityFrom } from './porosityQuiz';

it.each([
  [['low', 'low', 'normal'], 'low'],
  [['high', 'high', 'high'], 'high'],
  [['low', 'normal', 'normal'], 'normal'],
  [['low', 'high', 'high'], 'normal'],
])('reads %j as %s', (signs, porosity) => {
  expect(porosityFrom(signs)).toBe(porosity);
});
