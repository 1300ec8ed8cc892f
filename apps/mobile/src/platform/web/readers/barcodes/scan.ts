import type { BarcodeFormat, SeenCode } from '@hair/core/barcodes';
import { readBarcodes, type ReadResult } from 'zxing-wasm/reader';
import { cornersOf, draw, viewAround } from '../view';

/** One way to look: along a direction, with the picture's longer side scaled to `span` pixels. */
interface Pass {
  degrees: number;
  span: number;
  /** The reach of the sharpening in pixels, or 0 to leave the pixels as they are. */
  sharpen: number;
}

const FORMATS: Partial<Record<ReadResult['format'], BarcodeFormat>> = {
  EAN13: 'ean-13',
  EAN8: 'ean-8',
  UPCA: 'upc-a',
  UPCE: 'upc-e',
};
/** Squeezing the bars' length averages noise away and leaves fewer rows to scan. */
const SQUEEZE = 3;
/** How fast the paper's brightness is taken to fall away, over a row's whole width. */
const SHADOW_STEEPNESS = 4;
/** Keeps the wait short when a large photo has no code, and every pass is made. */
const LONGEST_SPAN = { level: 3000, slanted: 1600 };
/** Rows that confirm a pass's first sighting. A misread that passes the check digit has a few, a true code many. */
const ROWS = { believable: 5, certain: 12 };
const DIRECTIONS = [0, 90, 7, -7, 15, -15, 30, -30, 45, -45, 60, -60, 75, -75];

/** Evens out shadow and glare along each row, and steepens the edges of bars that are out of focus. */
function enhance({ data, width, height }: ImageData, reach: number) {
  const [grays, paper] = [new Float32Array(width), new Float32Array(width)];
  const fade = 1 - SHADOW_STEEPNESS / width;
  for (let row = 0; row < 4 * width * height; row += 4 * width) {
    for (let x = 0, light = 1; x < width; x++) {
      // Stores scan with red light, so a code's colors need not differ in blue.
      const gray = ((data[row + 4 * x] ?? 0) + (data[row + 4 * x + 1] ?? 0)) / 2;
      grays[x] = gray;
      paper[x] = light = Math.max(gray, light * fade);
    }
    for (let x = width - 1, light = 1; x >= 0; x--) {
      light = Math.max(paper[x] ?? 0, light * fade);
      const gray = grays[x] ?? 0;
      const sharp =
        3 * gray - (grays[Math.max(0, x - reach)] ?? 0) - (grays[Math.min(width - 1, x + reach)] ?? 0);
      data[row + 4 * x] = data[row + 4 * x + 1] = data[row + 4 * x + 2] = (255 * sharp) / light;
    }
  }
}

async function scan(picture: ImageBitmap, { degrees, span, sharpen }: Pass) {
  const zoom = span / Math.max(picture.width, picture.height);
  const view = viewAround(cornersOf(picture), (degrees * Math.PI) / 180, { x: zoom, y: zoom / SQUEEZE });
  const pixels = draw(picture, view, 'black');
  if (sharpen > 0) enhance(pixels, sharpen);
  const results = await readBarcodes(pixels, {
    formats: ['EAN13', 'EAN8', 'UPCA', 'UPCE'],
    tryRotate: false,
  });
  return results.flatMap((result) => {
    const format = FORMATS[result.format];
    // ZXing expands a UPC-E, and keeps the eight printed digits on the side.
    const text = format === 'upc-e' ? (JSON.parse(result.extra) as { UPCE: string }).UPCE : result.text;
    return format ? [{ code: { text, format }, rows: result.lineCount - 1 }] : [];
  });
}

/** Makes the passes until one code is certain, and gives the believable codes, the best attested first. */
async function tally(picture: ImageBitmap, passes: readonly Pass[]): Promise<SeenCode[]> {
  const seen = new Map<string, { code: SeenCode; rows: number }>();
  for (const pass of passes) {
    for (const { code, rows } of await scan(picture, pass)) {
      seen.set(code.text, { code, rows: rows + (seen.get(code.text)?.rows ?? 0) });
    }
    if ([...seen.values()].some(({ rows }) => rows >= ROWS.certain)) break;
  }
  return [...seen.values()]
    .filter(({ rows }) => rows >= ROWS.believable)
    .sort((a, b) => b.rows - a.rows)
    .map(({ code }) => code);
}

/** A still picture is her one try, so it is looked at in every way: enlarged, sharpened, reduced and turned. */
export function scanPicture(picture: ImageBitmap): Promise<SeenCode[]> {
  const doubled = 2 * Math.max(picture.width, picture.height);
  const passes = DIRECTIONS.flatMap((degrees) => {
    const level = degrees % 90 === 0;
    const span = Math.min(doubled, level ? LONGEST_SPAN.level : LONGEST_SPAN.slanted);
    const looks = [
      { degrees, span: span / 2, sharpen: 0 },
      { degrees, span, sharpen: 2 },
      { degrees, span, sharpen: 0 },
      { degrees, span, sharpen: 1 },
      { degrees, span, sharpen: 3 },
      { degrees, span: span / 3, sharpen: 2 },
    ];
    return level ? looks : looks.slice(0, 2);
  });
  return tally(picture, passes);
}

/** Frames keep coming, so each gets a plain look and a sharpened one. Every other frame turns the second look. */
export function scanFrame(frame: ImageBitmap, index: number): Promise<SeenCode[]> {
  const span = Math.max(frame.width, frame.height);
  return tally(frame, [
    { degrees: 0, span, sharpen: 0 },
    {
      degrees: index % 2 === 0 ? 0 : (DIRECTIONS[((index + 1) / 2) % DIRECTIONS.length] ?? 0),
      span,
      sharpen: 2,
    },
  ]);
}
