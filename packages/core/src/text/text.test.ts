import { expect, it } from 'vitest';
import { listOf, matcher, ordinal, searchable, text } from '.';

it('removes what PostgreSQL refuses and keeps whole emoji', () => {
  expect(text(20).parse(' twist\0 out \ud83d 💜 ')).toBe('twist out  💜');
});

it('writes ordinals', () => {
  expect([1, 2, 3, 4, 11, 12, 21, 113].map(ordinal).join(' ')).toBe('1st 2nd 3rd 4th 11th 12th 21st 113th');
});

it('joins a list as a sentence does', () => {
  expect([[], ['a'], ['a', 'b'], ['a', 'b', 'c']].map(listOf)).toEqual(['', 'a', 'a and b', 'a, b and c']);
});

it('searches without regard to case, accents, apostrophes or word order', () => {
  const name = searchable('Aunt Jackie’s Leave-In Crème');
  expect(matcher("creme  JACKIE'S leave in")(name)).toBe(true);
  expect(matcher('jackies gel')(name)).toBe(false);
});
