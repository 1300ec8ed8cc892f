import { printDirection, yAt, type PrintedLine } from '@hair/core/recognition';
import { draw, toView, viewAround } from '../view';
import { lengthOf } from './measure';

/** The recognizer reads strips of this height. */
const STRIP_HEIGHT = 48;
const WIDEST_STRIP = 4000;
/** In line heights. Cut any closer, commas read as periods and q as g. */
const CUT_HEIGHT = 1.35;
/** In line heights. A line's path stops short of its first letter and of a closing comma. */
const MARGIN = 0.8;

const zoomFor = (line: PrintedLine) => STRIP_HEIGHT / (CUT_HEIGHT * line.height);

/** About how wide the line's strip is when it is not stretched. */
export const stripWidth = (line: PrintedLine): number =>
  (lengthOf(line) + 2 * MARGIN * line.height) * zoomFor(line);

/** Cuts a line out of the picture and straightens it, with its letters `stretch` times as wide as printed. */
export function cutStrip(picture: ImageBitmap, line: PrintedLine, stretch: number): ImageData {
  const zoom = { x: zoomFor(line) * Math.min(stretch, WIDEST_STRIP / stripWidth(line)), y: zoomFor(line) };
  const view = viewAround(line.path, printDirection([line]), zoom, MARGIN * line.height);
  const { data, width } = draw(picture, view);
  const path = line.path.map((point) => toView(view, point));

  // Around a bottle the line bends while its letters stay upright, so each column only slides up or down.
  const strip = new ImageData(width, STRIP_HEIGHT);
  const row = 4 * width;
  for (let x = 0; x < width; x++) {
    const top = yAt(path, x) - STRIP_HEIGHT / 2;
    const [slide, blend] = [Math.floor(top) * row, top - Math.floor(top)];
    for (let pixel = 4 * x; pixel < strip.data.length; pixel += row) {
      for (let at = pixel; at < pixel + 4; at++) {
        strip.data[at] = (data[at + slide] ?? 0) * (1 - blend) + (data[at + slide + row] ?? 0) * blend;
      }
    }
  }
  return strip;
}
