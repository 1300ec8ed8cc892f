import { readFileSync } from 'node:fs';
import sharp from 'sharp';

export const ORIENTATIONS = [1, 2, 3, 4, 5, 6, 7, 8];

/** Written into each kind of metadata, so that a test can search bytes for it. */
const SECRET = 'Magnolia Street';

/** Where `portrait` has eyes, nose and mouth, and where it has hair. */
export const FACE = { left: 280, top: 160, width: 100, height: 120 };
export const HAIR = [
  { left: 320, top: 25, width: 100, height: 40 },
  { left: 360, top: 400, width: 90, height: 120 },
];

/** 600×720, cut from the computer-drawn woman whom the face detector's package ships as a sample. */
export function portrait(): Promise<Buffer> {
  const samples = new URL('../../node_modules/@vladmandic/human/src/sample.ts', import.meta.url);
  const [, base64] = /const body = `([^`]+)`/.exec(readFileSync(samples, 'utf8'));
  return sharp(Buffer.from(base64, 'base64'))
    .extract({ left: 420, top: 0, width: 300, height: 360 })
    .resize(600)
    .jpeg({ quality: 95 })
    .toBuffer();
}

export const plain = (width = 60, height = 80, background = '#8a5a3c'): Promise<Buffer> =>
  sharp({ create: { width, height, background, channels: 3 } })
    .jpeg()
    .toBuffer();

/** A PNG with the color that `colorAt` gives each pixel. */
export function drawn(width: number, height: number, colorAt: (x: number, y: number) => number[]) {
  const pixels = Buffer.alloc(width * height * 3);
  for (let index = 0; index < width * height; index++) {
    pixels.set(colorAt(index % width, Math.floor(index / width)), index * 3);
  }
  return sharp(pixels, { raw: { width, height, channels: 3 } })
    .png()
    .toBuffer();
}

/** A picture as a camera saves it: lying as the sensor saw it, tagged with the way up and with where she lives. */
export async function fromCamera(upright: Buffer, orientation = 6): Promise<Buffer> {
  const tagged = (picture: Buffer, tag: number) =>
    sharp(picture).withMetadata({ orientation: tag }).jpeg({ quality: 95 });
  // Each orientation undoes itself, except the two quarter turns, which undo each other.
  const undoing = await tagged(upright, { 6: 8, 8: 6 }[orientation] ?? orientation).toBuffer();
  return tagged(await sharp(undoing).autoOrient().png().toBuffer(), orientation)
    .withExifMerge({
      IFD0: { ImageDescription: SECRET },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '33/1 45/1 0/1', GPSMapDatum: SECRET },
    })
    .withXmp(`<x:xmpmeta xmlns:x="adobe:ns:meta/">${SECRET}</x:xmpmeta>`)
    .toBuffer();
}

/** What a JPEG holds besides its pixels and their color space. */
export async function metadataIn(jpeg: Uint8Array): Promise<string[]> {
  const found = await sharp(jpeg).metadata();
  const kinds = ['exif', 'xmp', 'iptc', 'orientation', 'comments'].filter((kind) => found[kind]);
  return Buffer.from(jpeg).includes(SECRET) ? [...kinds, SECRET] : kinds;
}

export async function sizeOf(picture: Uint8Array) {
  const { width, height } = await sharp(picture).metadata();
  return [width, height];
}

const grays = (picture: Uint8Array, region) => sharp(picture).extract(region).grayscale().raw().toBuffer();

/** The mean difference between two pictures over a region, from 0 to 255. */
export async function difference(one: Uint8Array, other: Uint8Array, region): Promise<number> {
  const [a, b] = await Promise.all([grays(one, region), grays(other, region)]);
  return a.reduce((sum, value, index) => sum + Math.abs(value - b[index]), 0) / a.length;
}

/** The largest step between a pixel and the one below it, from 0 to 255. Eyes and lips make large ones. */
export async function sharpestEdge(picture: Uint8Array, region): Promise<number> {
  const pixels = await grays(picture, region);
  return pixels
    .subarray(region.width)
    .reduce((most, value, index) => Math.max(most, Math.abs(value - pixels[index])), 0);
}
