import { fitLine, type Point, type PrintedLine, type Size } from '@hair/core/recognition';

/** The detector's answer: for each pixel, how likely it is to lie in the band along the middle of a line. */
export interface PrintMap extends Size {
  likelihood: Float32Array;
}

/** Where a band crosses one column of the map. */
interface Crossing {
  x: number;
  top: number;
  bottom: number;
}

const LIKELY = 0.3;
const SHORTEST_BAND = 6;
/** A line of print is this many times as tall as its band. */
const LINE_PER_BAND = 2.5;

const middle = ({ top, bottom }: Crossing) => (top + bottom) / 2;
const thickness = ({ top, bottom }: Crossing) => bottom - top;
const overlap = (a: Crossing, b: Crossing) => Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
const usualThickness = (band: readonly Crossing[]) =>
  band.map(thickness).sort((a, b) => a - b)[Math.floor(band.length / 2)] ?? 0;

function crossingsAt({ likelihood, width, height }: PrintMap, x: number): Crossing[] {
  const crossings: Crossing[] = [];
  let top = 0;
  for (let y = 0; y <= height; y++) {
    if ((likelihood[y * width + x] ?? 0) > LIKELY) continue;
    if (y - top > 1) crossings.push({ x, top, bottom: y });
    top = y + 1;
  }
  return crossings;
}

/** Follows each band from left to right. Where close lines run together, each keeps its own side. */
function followBands(map: PrintMap): Crossing[][] {
  const bands: Crossing[][] = [];
  let open = new Map<Crossing[], Crossing>();
  for (let x = 0; x < map.width; x++) {
    const continued = new Map<Crossing[], Crossing>();
    const crossings = crossingsAt(map, x);
    for (const crossing of crossings) {
      const arriving = [...open].filter(
        ([band, last]) =>
          overlap(last, crossing) > 0 &&
          !continued.has(band) &&
          crossings.every((other) => overlap(last, other) <= overlap(last, crossing)),
      );
      const lines = arriving.filter(([band, last]) => band.length > 3 * thickness(last));
      if (lines.length > 1) {
        const share = thickness(crossing) / lines.length;
        lines.forEach(([band, last], index) => {
          const thick = Math.min(share, thickness(last));
          const top = crossing.top + ((thickness(crossing) - thick) * index) / (lines.length - 1);
          continued.set(band, { x, top, bottom: top + thick });
        });
      } else {
        const [longest = []] = arriving.map(([band]) => band).sort((a, b) => b.length - a.length);
        if (longest.length === 0) bands.push(longest);
        continued.set(longest, crossing);
      }
    }
    for (const [band, crossing] of continued) band.push(crossing);
    open = continued;
  }
  return bands;
}

/** Points along the band, each fitted to its surroundings so that single letters don't bend the line. */
function smoothPath(band: readonly Crossing[], height: number): Point[] {
  const last = band.length - 1;
  const steps = Math.ceil(last / height);
  return Array.from({ length: steps + 1 }, (_, step) => {
    const at = Math.round((last * step) / steps);
    const from = Math.max(0, Math.min(at - height, last - 2 * height));
    const near = band
      .slice(from, from + 2 * height + 1)
      .map((crossing) => ({ x: crossing.x, y: middle(crossing) }));
    const x = band[at]?.x ?? 0;
    return { x: x + 0.5, y: fitLine(near)(x) };
  });
}

/** The lines that run across the map, each with the bend that it has on the bottle. */
export function traceLines(map: PrintMap): PrintedLine[] {
  return followBands(map).flatMap((band) => {
    const thick = usualThickness(band);
    if (band.length < Math.max(SHORTEST_BAND, thick)) return [];
    const height = thick * LINE_PER_BAND;
    return [{ path: smoothPath(band, height), height }];
  });
}
