import type { Box, Point, Size } from '../recognition';

/** How a photo is turned, and the part of the turned photo that is kept, in fractions of its sides. */
export interface Framing {
  /** Quarter turns clockwise, 0 to 3. */
  turns: number;
  crop: Box;
}

export const UNFRAMED: Framing = { turns: 0, crop: { x: 0, y: 0, width: 1, height: 1 } };

const SMALLEST_CROP = 0.08;

export const clamp = (value: number, least: number, most: number): number =>
  Math.max(least, Math.min(most, value));

export const turnedSize = ({ width, height }: Size, turns: number): Size =>
  turns % 2 === 0 ? { width, height } : { width: height, height: width };

/** The scale at which `size` just fits in `room`. */
export const scaleToFit = (size: Size, room: Size): number =>
  Math.min(room.width / size.width, room.height / size.height);

/** A quarter turn clockwise that keeps the same part of the photo. */
export const turn = ({ turns, crop }: Framing): Framing => ({
  turns: (turns + 1) % 4,
  crop: { x: 1 - crop.y - crop.height, y: crop.x, width: crop.height, height: crop.width },
});

export const moveCrop = (crop: Box, by: Point): Box => ({
  ...crop,
  x: clamp(crop.x + by.x, 0, 1 - crop.width),
  y: clamp(crop.y + by.y, 0, 1 - crop.height),
});

/** Grows or shrinks a crop about its middle. */
export function scaleCrop(crop: Box, factor: number): Box {
  const width = clamp(crop.width * factor, SMALLEST_CROP, 1);
  const height = clamp(crop.height * factor, SMALLEST_CROP, 1);
  return moveCrop({ ...crop, width, height }, { x: (crop.width - width) / 2, y: (crop.height - height) / 2 });
}

function pullSpan(start: number, length: number, grip: number, by: number): [start: number, length: number] {
  const end = start + length;
  const from = grip === 0 ? clamp(start + by, 0, end - SMALLEST_CROP) : start;
  const to = grip === 1 ? clamp(end + by, start + SMALLEST_CROP, 1) : end;
  return [from, to - from];
}

/** Drags a corner or an edge. `grip` is where the crop is held: 0, 0.5 or 1 of the way across and down. */
export function pullCrop(crop: Box, grip: Point, by: Point): Box {
  const [x, width] = pullSpan(crop.x, crop.width, grip.x, by.x);
  const [y, height] = pullSpan(crop.y, crop.height, grip.y, by.y);
  return { x, y, width, height };
}

/** A crop in whole pixels, at least one each way and all inside the picture. */
export function cropPixels(crop: Box, { width, height }: Size): Box {
  const x = clamp(Math.round(crop.x * width), 0, width - 1);
  const y = clamp(Math.round(crop.y * height), 0, height - 1);
  return {
    x,
    y,
    width: clamp(Math.round(crop.width * width), 1, width - x),
    height: clamp(Math.round(crop.height * height), 1, height - y),
  };
}
