import { printDirection, type Point, type PrintedLine } from '@hair/core/recognition';
import { cornersOf, draw, evenly, toPicture, viewAround, type View } from '../view';
import { lengthOf, usualHeight } from './measure';
import type { Model } from './model';
import { traceLines, type PrintMap } from './trace';

/** The detector's time grows with the pixels that it is shown. */
const SURVEY_PIXELS = 500_000;
const MOST_PIXELS = 2_000_000;
/** Print that covers less of the picture than this was not cropped to the list. */
const SPARSE = 0.15;
/** The height of line, in pixels, that the detector tells apart best. */
const BEST_HEIGHT = 36;
/** The detector takes sides that are multiples of this. */
const BLOCK = 32;

function detectorView(
  points: readonly Point[],
  angle: number,
  margin: number,
  zoom: number,
  pixels: number,
): View {
  const { width, height } = viewAround(points, angle, evenly(1), margin);
  const view = viewAround(
    points,
    angle,
    evenly(Math.min(zoom, Math.sqrt(pixels / (width * height)))),
    margin,
  );
  return {
    ...view,
    width: Math.ceil(view.width / BLOCK) * BLOCK,
    height: Math.ceil(view.height / BLOCK) * BLOCK,
  };
}

/** The direction along which the map's bands run: at right angles to where it changes most. */
function grainOf({ likelihood, width, height }: PrintMap): number {
  let [level, slanted] = [0, 0];
  const at = (x: number, y: number) => likelihood[y * width + x] ?? 0;
  for (let y = 1; y < height - 1; y++) {
    for (let x = 1; x < width - 1; x++) {
      const across = at(x + 1, y) - at(x - 1, y);
      const down = at(x, y + 1) - at(x, y - 1);
      level += down * down - across * across;
      slanted -= 2 * across * down;
    }
  }
  return Math.atan2(slanted, level) / 2;
}

const linesIn = (view: View, map: PrintMap): PrintedLine[] =>
  traceLines(map).map(({ path, height }) => ({
    path: path.map((point) => toPicture(view, point)),
    height: height / view.zoom.y,
  }));

/**
 * Finds the lines of print, which may all be upside down. A quick survey learns where the print is, how large and
 * how tilted. The detector then sees only that part, level and at the size that suits it.
 */
export async function findLines(picture: ImageBitmap, detect: Model): Promise<PrintedLine[]> {
  const mapOf = async (view: View): Promise<PrintMap> => ({
    ...view,
    likelihood: await detect(draw(picture, view)),
  });
  const whole = (angle: number, pixels: number) => detectorView(cornersOf(picture), angle, 0, 2, pixels);

  async function survey(pixels: number) {
    const upright = whole(0, pixels);
    const map = await mapOf(upright);
    const grain = grainOf(map);
    const turned = whole(grain, pixels);
    const found =
      Math.abs(grain) < Math.PI / 8 ? linesIn(upright, map) : linesIn(turned, await mapOf(turned));
    return found.filter((line) => lengthOf(line) > 2 * line.height);
  }

  const area = picture.width * picture.height;
  const quick = await survey(SURVEY_PIXELS);
  const printed = quick.reduce((sum, line) => sum + lengthOf(line) * line.height, 0);
  // In a photo of the whole bottle, the quick survey can see the brand and miss the small print.
  const rough = printed < SPARSE * area && area > SURVEY_PIXELS ? await survey(MOST_PIXELS) : quick;
  if (rough.length === 0) return [];
  const height = usualHeight(rough);
  const points = rough.flatMap(({ path }) => path);
  const view = detectorView(points, printDirection(rough), 3 * height, BEST_HEIGHT / height, MOST_PIXELS);
  return linesIn(view, await mapOf(view));
}
