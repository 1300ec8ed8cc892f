import { expect, test } from 'vitest';
import { facesAfterCrop } from './cutFaces';

const box = (x, y, width, height = width) => ({ x, y, width, height });
const whole = { width: 800, height: 400, faces: [box(300, 100, 200)] };

test('a face that the crop cuts in half is carried through the turn and the crop', () => {
  const framing = { turns: 1, crop: box(0, 0.5, 1, 0.5) };
  expect(facesAfterCrop(whole, framing, { width: 800, height: 800, faces: [] })).toEqual([
    box(200, -200, 400),
  ]);
});

test('a face found both times counts once, and one found only in the crop is kept', () => {
  const cropped = { width: 400, height: 400, faces: [box(310, 110, 180), box(0, 0, 50)] };
  expect(facesAfterCrop(whole, { turns: 0, crop: box(0, 0, 0.5, 1) }, cropped)).toEqual([
    box(300, 100, 200),
    box(0, 0, 50),
  ]);
});

test('a crop of her hairline gets no cover', () => {
  const cropped = { width: 800, height: 110, faces: [] };
  expect(facesAfterCrop(whole, { turns: 0, crop: box(0, 0, 1, 0.275) }, cropped)).toEqual([]);
});
