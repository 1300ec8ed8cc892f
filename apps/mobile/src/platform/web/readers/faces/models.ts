import { mergeFaces, type Point } from '@hair/core/recognition';
import type { GraphModel } from '@tensorflow/tfjs-converter';
import { tensor4d, tidy } from '@tensorflow/tfjs-core';
import { draw, evenly, toPicture, type View } from '../view';
import type { Sighting, Square } from './search';

/** The sides of the squares that the two models see, in pixels. */
const DETECTOR_SIDE = 256;
const MESH_SIDE = 192;

/** BlazeFace answers for each cell of two grids, several times a cell. */
const GRIDS = [
  { cells: 16, answersPerCell: 2 },
  { cells: 8, answersPerCell: 6 },
];
/** An answer is pairs of numbers: the center, the size, two eyes, the nose, the mouth and two ears. */
const ANSWER_LENGTH = 16;
const FAINTEST_SCORE = 0.3;
const MOST_BRIGHTENING = 8;

const viewOf = ({ center, side, angle }: Square, pixels: number): View => ({
  center,
  angle,
  zoom: evenly(pixels / side),
  width: pixels,
  height: pixels,
});

/** Colors from 0 to 1, with a dim view brightened until its highlights are white. */
function brightened({ data }: ImageData): Float32Array {
  const counts = new Uint32Array(256);
  const colors = new Float32Array((data.length / 4) * 3);
  for (let from = 0, to = 0; from < data.length; from++) {
    if (from % 4 === 3) continue;
    const level = data[from] ?? 0;
    counts[level] = (counts[level] ?? 0) + 1;
    colors[to++] = level;
  }
  let highlight = 256;
  for (let brighter = 0; brighter < colors.length / 100;) brighter += counts[--highlight] ?? 0;
  const white = Math.max(highlight, 255 / MOST_BRIGHTENING);
  return colors.map((level) => Math.min(1, level / white));
}

/** A model's outputs have no useful names, but each has a length of its own. */
const run = (model: GraphModel, input: Float32Array, side: number) =>
  tidy(() => [model.execute(tensor4d(input, [1, side, side, 3]))].flat().map((output) => output.dataSync()));

/** How sure Face Mesh is, from 0 to 1, that an upright face fills the middle of the square. */
export function judgeFace(model: GraphModel, picture: ImageBitmap, square: Square): number {
  const input = brightened(draw(picture, viewOf(square, MESH_SIDE), 'black'));
  return run(model, input, MESH_SIDE).find(({ length }) => length === 1)?.[0] ?? 0;
}

/** What BlazeFace takes for faces in a square, placed in the picture's own pixels. */
export function sightFaces(model: GraphModel, picture: ImageBitmap, square: Square): Sighting[] {
  const view = viewOf(square, DETECTOR_SIDE);
  const input = brightened(draw(picture, view, 'black')).map((level) => 2 * level - 1);
  const outputs = run(model, input, DETECTOR_SIDE);

  const sightings = GRIDS.flatMap(({ cells, answersPerCell }) => {
    const count = cells * cells * answersPerCell;
    const logits = outputs.find(({ length }) => length === count) ?? [];
    const answers = outputs.find(({ length }) => length === count * ANSWER_LENGTH) ?? [];

    return [...logits].flatMap((logit, index): Sighting[] => {
      const score = 1 / (1 + Math.exp(-logit));
      if (score < FAINTEST_SCORE) return [];
      const cell = Math.floor(index / answersPerCell);
      const answer = (at: number) => answers[index * ANSWER_LENGTH + at] ?? 0;
      const point = (at: number): Point =>
        toPicture(view, {
          x: (((cell % cells) + 0.5) * DETECTOR_SIDE) / cells + answer(at),
          y: ((Math.floor(cell / cells) + 0.5) * DETECTOR_SIDE) / cells + answer(at + 1),
        });
      const [center, eye, otherEye, mouth] = [point(0), point(4), point(6), point(10)];
      // From the eyes to the mouth, because in profile the line between the eyes says nothing.
      const tilt = Math.atan2((eye.x + otherEye.x) / 2 - mouth.x, mouth.y - (eye.y + otherEye.y) / 2);
      const side = answer(2) / view.zoom.x;
      const box = { x: center.x - side / 2, y: center.y - side / 2, width: side, height: side };
      return side > 0 ? [{ box, score, tilt }] : [];
    });
  });
  return mergeFaces(sightings);
}
