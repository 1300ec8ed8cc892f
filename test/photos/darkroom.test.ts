import { COVER_REACH } from '@hair/core/photos';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import {
  difference,
  drawn,
  fromCamera,
  metadataIn,
  ORIENTATIONS,
  plain,
  sharpestEdge,
  sizeOf,
} from './pictures';
import { darkroom } from './skia';

const gray = (level) => [level, level, level];
const quarters = () => drawn(120, 80, (x, y) => gray((x < 60 ? 20 : 90) + (y < 40 ? 0 : 140)));
const whole = ({ width, height }) => ({ left: 0, top: 0, width, height });
const develop = async (picture, recipe = {}) =>
  darkroom.develop(await picture, { longestSide: 2048, ...recipe });
const colorAt = async (picture, left, top) => [
  ...(await sharp(picture).extract({ left, top, width: 1, height: 1 }).raw().toBuffer()),
];
const near = (color) => color.map((value) => expect.closeTo(value, -1));

test.each(ORIENTATIONS)('EXIF orientation %i comes out upright, with no tags', async (orientation) => {
  const upright = await quarters();
  const original = await fromCamera(upright, orientation);
  expect(await sharp(original).metadata()).toMatchObject({ orientation, width: orientation > 4 ? 80 : 120 });
  expect(await metadataIn(original)).toEqual(['exif', 'xmp', 'orientation', 'Magnolia Street']);

  const print = await develop(original);
  expect(await sizeOf(print.bytes)).toEqual([120, 80]);
  expect(await difference(print.bytes, upright, whole(print))).toBeLessThan(2);
  expect(await metadataIn(print.bytes)).toEqual([]);
});

test.each([0, 1, 2, 3])('a crop is cut from the photo after %i quarter turns', async (turns) => {
  const print = await develop(quarters(), {
    framing: { turns, crop: { x: 0.25, y: 0, width: 0.75, height: 0.75 } },
  });
  const [width, height] = turns % 2 ? [60, 90] : [90, 60];
  const turned = await sharp(await quarters())
    .rotate(90 * turns)
    .toBuffer();
  const expected = await sharp(turned)
    .extract({ left: width / 3, top: 0, width, height })
    .toBuffer();
  expect(print).toMatchObject({ width, height });
  expect(await difference(print.bytes, expected, whole(print))).toBeLessThan(2);
});

test('a large picture shrinks, a sliver keeps a pixel, and a transparent one lies on white', async () => {
  expect(await develop(plain(1200, 900), { longestSide: 640 })).toMatchObject({ width: 640, height: 480 });
  expect(await develop(plain(9000, 1))).toMatchObject({ width: 2048, height: 1 });
  const clear = sharp({ create: { width: 8, height: 8, channels: 4, background: '#0000' } }).png();
  expect(await colorAt((await develop(clear.toBuffer())).bytes, 4, 4)).toEqual(gray(255));
});

test('detail too fine for a small copy averages out', async () => {
  const strands = drawn(600, 600, (x) => gray(x % 3 === 0 ? 0 : 180));
  const print = await develop(strands, { longestSide: 70 });
  expect(await difference(print.bytes, await drawn(70, 70, () => gray(120)), whole(print))).toBeLessThan(12);
});

test('bytes that are no picture give null', async () => {
  expect(await develop(Buffer.from('<svg></svg>'))).toBeNull();
  expect(await develop(new Uint8Array())).toBeNull();
});

test('a cover keeps nothing of what is under it but its tone, and leaves the rest alone', async () => {
  const cover = { x: 200, y: 200, radius: 96 };
  const stripes = (along) => drawn(400, 400, (x, y) => gray((along === 'x' ? x : y) & 8 ? 200 : 40));
  const [across, down] = await Promise.all(
    ['x', 'y'].map((along) => develop(stripes(along), { covers: [cover] })),
  );

  // The largest square in the circle, and a strip from its very top to its very bottom.
  for (const inside of [
    { left: 133, top: 133, width: 134, height: 134 },
    { left: 196, top: 104, width: 8, height: 192 },
  ]) {
    expect(await sharpestEdge(down.bytes, inside)).toBeLessThanOrEqual(2);
    expect(await difference(across.bytes, down.bytes, inside)).toBeLessThan(8);
  }
  expect(await colorAt(down.bytes, 200, 200)).toEqual(near(gray(120)));
  const above = { left: 0, top: 0, width: 400, height: Math.floor(200 - cover.radius * COVER_REACH) };
  expect(await difference(down.bytes, await stripes('y'), above)).toBeLessThan(1);
});

test('a cover that overhangs the edge takes its colors from the photo alone', async () => {
  const print = await develop(plain(200, 200, '#5a3c28'), { covers: [{ x: 0, y: 0, radius: 80 }] });
  expect(await colorAt(print.bytes, 2, 2)).toEqual(near([0x5a, 0x3c, 0x28]));
});

test('two photos are drawn side by side with their captions, and either may be absent', async () => {
  const [red, blue] = await Promise.all([plain(60, 80, '#c00000'), plain(80, 60, '#0000c0')]);
  const pair = await darkroom.sideBySide(
    [
      { bytes: red, caption: 'Sep 6' },
      { bytes: blue, caption: 'Jan 3' },
    ],
    '+3 cm',
  );
  expect(await colorAt(pair.bytes, 512, 600)).toEqual(near([192, 0, 0]));
  expect(await colorAt(pair.bytes, 1536, 600)).toEqual(near([0, 0, 192]));
  expect(
    await sharpestEdge(pair.bytes, { left: 800, top: pair.height - 200, width: 450, height: 190 }),
  ).toBeGreaterThan(100);

  const single = await darkroom.sideBySide([{ caption: 'Sep 6' }, { bytes: red, caption: 'Jan 3' }], '+3 cm');
  expect(await colorAt(single.bytes, 512, 200)).toEqual(near([0xf3, 0xe7, 0xda]));
});
