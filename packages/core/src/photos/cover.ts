import type { Box, Point, Size } from '../recognition';
import { clamp } from './crop';

/** A circle, in a photo's pixels, inside which nothing of the photo survives but nine average colors. */
export interface Cover extends Point {
  radius: number;
}

/** A cover fades out between its radius and this many times its radius. */
export const COVER_REACH = 1.3;

/** The sides, in pixels, of the sample that `coverPatch` takes and of the patch that it gives. */
export const SAMPLE_SIDE = 24;
export const PATCH_SIDE = 96;

const GRID = 3;
/** Of a face's longer side. It takes in the ends of the brows and the chin, and stops short of the hair. */
const FACE_RADIUS = 0.55;

export const coverOfFace = ({ x, y, width, height }: Box): Cover => ({
  x: x + width / 2,
  y: y + height / 2,
  radius: Math.max(width, height) * FACE_RADIUS,
});

/** Keeps a cover that she moved or resized where she can still reach it. */
export function confineCover({ x, y, radius }: Cover, { width, height }: Size): Cover {
  const side = Math.max(width, height);
  return { x: clamp(x, 0, width), y: clamp(y, 0, height), radius: clamp(radius, side * 0.015, side * 0.75) };
}

/** A circle for her to place: where a face usually is, and a step aside for each one already there. */
export function offeredCover({ width, height }: Size, others: number): Cover {
  const radius = Math.min(width, height) * 0.18;
  const aside = ((others % 4) * radius) / 2;
  return { x: width / 2 + aside, y: height * 0.45 + aside, radius };
}

/** The middle of each pixel of a square, row by row, from -1 to 1 each way. */
const pixelCenters = (side: number): Point[] =>
  Array.from({ length: side * side }, (_, index) => ({
    x: (2 * (index % side) + 1) / side - 1,
    y: (2 * Math.floor(index / side) + 1) / side - 1,
  }));

/** One channel's average in each cell. The corners outside the circle are hair or wall, and are left out. */
function cellAverages(sample: ArrayLike<number>, channel: number): number[] {
  const cellAt = (position: number) => Math.floor(((position + 1) / 2) * GRID);
  const cells = Array.from({ length: GRID * GRID }, (): number[] => []);
  pixelCenters(SAMPLE_SIDE).forEach(({ x, y }, pixel) => {
    if (Math.hypot(x, y) <= 1) cells[cellAt(y) * GRID + cellAt(x)]?.push(sample[pixel * 4 + channel] ?? 0);
  });
  return cells.map((values) => values.reduce((sum, value) => sum + value) / values.length);
}

/** A smooth curve from `first` at -1 to `last` at 1, drawn toward `middle`. */
function blend(position: number, first = 0, middle = 0, last = 0): number {
  const t = (position + 1) / 2;
  return (1 - t) ** 2 * first + 2 * t * (1 - t) * middle + t ** 2 * last;
}

/**
 * The RGBA pixels to stretch over a cover and its fading rim, given an RGBA sample of the square around the
 * cover. An ordinary blur can be undone; this holds nothing but the 3×3 averages, so there is nothing to recover.
 */
export function coverPatch(sample: ArrayLike<number>): Uint8Array {
  const channels = [0, 1, 2].map((channel) => cellAverages(sample, channel));
  // Solid for a little past the radius, because stretching mixes each pixel with its neighbors.
  const solid = 1 / COVER_REACH + 3 / PATCH_SIDE;
  const patch = new Uint8Array(PATCH_SIDE * PATCH_SIDE * 4);
  pixelCenters(PATCH_SIDE).forEach(({ x, y }, pixel) => {
    channels.forEach((cells, channel) => {
      const row = (start: number) => blend(x, cells[start], cells[start + 1], cells[start + 2]);
      patch[pixel * 4 + channel] = Math.round(blend(y, row(0), row(GRID), row(2 * GRID)));
    });
    const left = clamp((1 - Math.hypot(x, y)) / (1 - solid), 0, 1);
    patch[pixel * 4 + 3] = Math.round(255 * left * left * (3 - 2 * left));
  });
  return patch;
}
