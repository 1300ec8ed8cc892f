import { expect, test } from 'vitest';
import { findBlockedWord } from './words';

const LIST = ['ass', 'Miracle Pills', 'cash.app', '🍆', '***'];

test.each([
  ['MIRACLE\n  pills', 'Miracle Pills'],
  ['“miracle-pills”…', 'Miracle Pills'],
  ['mirácle pi\u200Blls', 'Miracle Pills'],
  ['ｍｉｒａｃｌｅ 𝐩𝐢𝐥𝐥𝐬', 'Miracle Pills'],
  ['pay at https://cash.app/me', 'cash.app'],
  ['that ass’s post', 'ass'],
  ['look🍆', '🍆'],
  ['a glass of cassia', null],
  ['a miracle, no pills', null],
  ['!!!', null],
])('%j holds %j', (text, found) => {
  expect(findBlockedWord(LIST, text)).toBe(found);
});
