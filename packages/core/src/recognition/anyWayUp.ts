import type { Point } from './geometry';
import { inReadingOrder, printDirection } from './readingOrder';

/** A line as a phone's recognizer reports it. The corners run clockwise from the top of its first letter. */
export interface RecognizedLine {
  text: string;
  corners: readonly Point[];
}

const TURNS = [0, 90, 270, 180];

// Parts of the words that ingredient lists are made of. Print read upside down gives letters, but not these.
const LABEL_WORDS =
  /ingredient|aqua|water|acid|alcohol|extract|sodium|glyc|ethyl|benz|propyl|butter|parfum|fragrance|seed|\boil|(?:ate|ide|one)\b/gi;
const CONVINCING_WORDS = 5;

const between = (a: Point, b: Point): Point => ({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });

function assess(recognized: readonly RecognizedLine[]) {
  const lines = recognized.flatMap(({ text, corners: [topLeft, topRight, bottomRight, bottomLeft] }) => {
    if (!topLeft || !topRight || !bottomRight || !bottomLeft) return [];
    const path = [between(topLeft, bottomLeft), between(topRight, bottomRight)];
    return [{ text, path, height: Math.hypot(bottomLeft.x - topLeft.x, bottomLeft.y - topLeft.y) }];
  });
  const text = inReadingOrder(lines)
    .map((pieces) => pieces.map((piece) => piece.text).join(' '))
    .join('\n');
  const upright = Math.abs(printDirection(lines)) < Math.PI / 4;
  return { text, upright, words: text.match(LABEL_WORDS)?.length ?? 0 };
}

/**
 * Reads a label with a recognizer that is reliable only on upright print and reports no confidence.
 * The picture is turned clockwise until it reads as a label. If no turn convinces, the best one wins.
 */
export async function readAnyWayUp(
  recognize: (degrees: number) => Promise<RecognizedLine[]>,
  onProgress: (fraction: number) => void,
): Promise<string> {
  const readings = [];
  for (const degrees of TURNS) {
    onProgress(readings.length / TURNS.length);
    const reading = assess(await recognize(degrees));
    readings.push(reading);
    if (reading.upright && reading.words >= CONVINCING_WORDS) break;
  }
  onProgress(1);
  const [best] = readings
    .filter(({ text }) => text !== '')
    .sort((a, b) => b.words - a.words || Number(b.upright) - Number(a.upright));
  return best?.text ?? '';
}
