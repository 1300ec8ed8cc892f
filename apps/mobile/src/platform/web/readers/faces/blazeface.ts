import { mergeFaces, type Point } from '@hair/core/recognition';
import type { GraphModel } from '@tensorflow/tfjs-converter';
import { tensor4d, tidy } from '@tensorflow/tfjs-core';
import { draw, toPicture, type View } from '../view';
import { VIEW_SIDE, type Sighting } from './search';

/** The model answers for each cell of two grids, several times a cell. */
const GRIDS = [
  { cells: 16, answersPerCell: 2 },
  { cells: 8, answersPerCell: 6 },
];
/** An answer is pairs of numbers: the center, the size, two eyes, and four more landmarks. */
const ANSWER_LENGTH = 16;
const FAINTEST_SCORE = 0.25;
const MOST_BRIGHTENING = 8;

/** Colors from -1 to 1, with a dim view brightened until its highlights are white. */
function toInput({ data }: ImageData): Float32Array {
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
  return colors.map((level) => Math.min(1, (2 * level) / white - 1));
}

/** What BlazeFace takes for faces in one view, placed in the picture's own pixels. */
export function sightFaces(model: GraphModel, picture: ImageBitmap, view: View): Sighting[] {
  const input = toInput(draw(picture, view, 'black'));
  const outputs = tidy(() =>
    [model.execute(tensor4d(input, [1, VIEW_SIDE, VIEW_SIDE, 3]))].flat().map((output) => output.dataSync()),
  );

  const sightings = GRIDS.flatMap(({ cells, answersPerCell }) => {
    // The outputs have no names, but each has a length of its own.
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
          x: (((cell % cells) + 0.5) * VIEW_SIDE) / cells + answer(at),
          y: ((Math.floor(cell / cells) + 0.5) * VIEW_SIDE) / cells + answer(at + 1),
        });
      const [center, eye, otherEye] = [point(0), point(4), point(6)];
      const side = answer(2) / view.zoom.x;
      const box = { x: center.x - side / 2, y: center.y - side / 2, width: side, height: side };
      return side > 0 ? [{ box, score, tilt: Math.atan2(otherEye.y - eye.y, otherEye.x - eye.x) }] : [];
    });
  });
  return mergeFaces(sightings);
}
