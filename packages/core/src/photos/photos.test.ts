import fc from 'fast-check';
import { expect, test } from 'vitest';
import { COVER_REACH, coverPatch, PATCH_SIDE, SAMPLE_SIDE } from './cover';
import { cropPixels, moveCrop, pullCrop, scaleCrop, turn, UNFRAMED } from './crop';

const seeded = { seed: 7, numRuns: 200 };

test('a patch is the same however the pixels within each ninth are arranged', () => {
  const [sample] = fc.sample(
    fc.uint8Array({ minLength: SAMPLE_SIDE ** 2 * 4, maxLength: SAMPLE_SIDE ** 2 * 4 }),
    { seed: 7, numRuns: 1 },
  );
  const cell = SAMPLE_SIDE / 3;
  const mirror = (position) => position - (position % cell) + (cell - 1 - (position % cell));
  const shuffled = sample.map((_, index) => {
    const [x, y] = [(index >> 2) % SAMPLE_SIDE, Math.floor(index / 4 / SAMPLE_SIDE)];
    // Across the middle cells only, where mirroring keeps a pixel inside the circle.
    const from = (position) => (position >= cell && position < 2 * cell ? mirror(position) : position);
    return sample[(from(y) * SAMPLE_SIDE + from(x)) * 4 + (index % 4)];
  });
  expect(shuffled).not.toEqual(sample);
  expect(Buffer.from(coverPatch(shuffled)).equals(coverPatch(sample))).toBe(true);
});

test('a patch is opaque out to the radius, and fades only beyond it', () => {
  const patch = coverPatch(new Uint8Array(SAMPLE_SIDE ** 2 * 4));
  const half = PATCH_SIDE / 2;
  const outward = Array.from({ length: half }, (_, step) => patch[(half * PATCH_SIDE + half + step) * 4 + 3]);
  const rim = outward.splice(Math.ceil(half / COVER_REACH) + 1);
  expect(new Set(outward)).toEqual(new Set([255]));
  expect(rim).toEqual([...new Set(rim)].sort((a, b) => b - a));
  expect(rim.at(-1)).toBeLessThan(4);
});

test('no run of drags and turns takes a crop outside the photo or empties it', () => {
  const amount = fc.double({ min: -2, max: 2, noNaN: true });
  const by = fc.record({ x: amount, y: amount });
  const grip = fc.record({ x: fc.constantFrom(0, 0.5, 1), y: fc.constantFrom(0, 0.5, 1) });
  const edit = fc.oneof(
    by.map((offset) => (crop) => moveCrop(crop, offset)),
    amount.map((factor) => (crop) => scaleCrop(crop, Math.abs(factor))),
    fc.tuple(grip, by).map((pull) => (crop) => pullCrop(crop, ...pull)),
    fc.constant((crop) => turn({ turns: 0, crop }).crop),
  );
  const side = fc.integer({ min: 1, max: 8000 });
  fc.assert(
    fc.property(fc.array(edit), side, side, (edits, width, height) => {
      const box = cropPixels(
        edits.reduce((crop, apply) => apply(crop), UNFRAMED.crop),
        { width, height },
      );
      return (
        Math.min(
          box.x,
          box.y,
          box.width - 1,
          box.height - 1,
          width - box.x - box.width,
          height - box.y - box.height,
        ) >= 0
      );
    }),
    seeded,
  );
});

test('turning keeps the same part of the photo', () => {
  const topLeft = { turns: 3, crop: { x: 0, y: 0, width: 0.5, height: 0.25 } };
  expect(turn(topLeft)).toEqual({ turns: 0, crop: { x: 0.75, y: 0, width: 0.25, height: 0.5 } });
});
