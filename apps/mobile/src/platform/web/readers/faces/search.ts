import { centerOf, mergeFaces, type Box, type Point, type Size } from '@hair/core/recognition';
import { evenly, type View } from '../view';

export interface Sighting {
  box: Box;
  score: number;
  /** Of the line through the eyes, in radians. */
  tilt: number;
}

type Look = (view: View) => Sighting[];

/** The model sees a square of this many pixels, and in it finds upright faces of a middling size. */
export const VIEW_SIDE = 256;

const TILTS = [-1, 1];
const TILE_OVERLAP = 0.25;
const MOST_CANDIDATES = 40;
const CONFIRMED_SCORE = 0.7;

const square = (center: Point, side: number, angle = 0): View => ({
  center,
  angle,
  zoom: evenly(VIEW_SIDE / side),
  width: VIEW_SIDE,
  height: VIEW_SIDE,
});

function tiles({ width, height }: Size, side: number): View[] {
  const centers = (length: number) => {
    const steps = Math.ceil((length - side) / (side * (1 - TILE_OVERLAP)));
    if (steps <= 0) return [length / 2];
    return Array.from({ length: steps + 1 }, (_, step) => side / 2 + ((length - side) * step) / steps);
  };
  return centers(height).flatMap((y) => centers(width).map((x) => square({ x, y }, side)));
}

/** The whole picture; from afar, for a close-up; turned, for a tilted head; and in tiles, for small faces. */
function searchViews(picture: Size): View[] {
  const center = { x: picture.width / 2, y: picture.height / 2 };
  const side = Math.max(picture.width, picture.height);
  return [
    square(center, side),
    square(center, side * 2),
    ...TILTS.map((tilt) => square(center, side * 1.2, tilt)),
    ...tiles(picture, side * 0.41),
  ];
}

/** Looks again with the candidate centered, upright and at the model's best size. A face gets surer; a pattern fades. */
function lookCloser({ box, tilt }: Sighting, look: Look): Sighting[] {
  const center = centerOf(box);
  return look(square(center, box.width * 3, tilt)).filter((sighting) => {
    const { x, y } = centerOf(sighting.box);
    return Math.hypot(x - center.x, y - center.y) < box.width / 2;
  });
}

export function searchForFaces(picture: Size, look: Look): Box[] {
  const candidates = mergeFaces(searchViews(picture).flatMap(look)).slice(0, MOST_CANDIDATES);
  return mergeFaces(candidates.flatMap((candidate) => lookCloser(candidate, look)))
    .filter(({ score }) => score >= CONFIRMED_SCORE)
    .map(({ box }) => box);
}
