import { inReadingOrder, type PrintedLine } from '@hair/core/recognition';
import type { Reading } from './decode';
import { usualHeight } from './measure';
import { cutStrip, stripWidth } from './strip';

type Read = (line: PrintedLine, stretch: number) => Promise<Reading>;

/** The recognizer answers once in 8 pixels, and drops letters and spaces that are much narrower than this. */
const BEST_LETTER_WIDTH = 21;
const SAMPLE = { lines: 3, points: 10, stretch: 1.4 };
/** Confidence below the first is a logo or a pattern. Upside-down print stays below the second. */
const LEGIBLE = 0.6;
const SURE = 0.9;

const reversed = (line: PrintedLine): PrintedLine => ({ ...line, path: [...line.path].reverse() });
const sum = (values: readonly number[]) => values.reduce((a, b) => a + b, 0);
/** Rewards reading more characters only when they are read surely. */
const merit = ({ text, confidence }: Reading) => text.replaceAll(' ', '').length * confidence ** 4;

/** Reads the middle of the longest lines, to learn how well they read this way up and how narrow the type is. */
async function sample(lines: readonly PrintedLine[], read: Read) {
  const parts = [...lines]
    .sort((a, b) => b.path.length - a.path.length)
    .slice(0, SAMPLE.lines)
    .map(({ path, height }) => {
      const from = Math.max(0, Math.floor((path.length - SAMPLE.points) / 2));
      return { path: path.slice(from, from + SAMPLE.points), height };
    });
  const readings: Reading[] = [];
  for (const part of parts) readings.push(await read(part, SAMPLE.stretch));
  const width = sum(parts.map(stripWidth));
  const letters = sum(readings.map(({ text }) => text.length));
  return {
    lines,
    merit: sum(readings.map(merit)),
    sure: readings.every(({ confidence }) => confidence > SURE),
    stretch: Math.max(1, (BEST_LETTER_WIDTH * letters) / width),
  };
}

/** Reads the lines that `findLines` found into text, one printed line to a line. */
export async function readLines(
  picture: ImageBitmap,
  found: readonly PrintedLine[],
  recognize: (strip: ImageData) => Promise<Reading>,
  onProgress: (fraction: number) => void,
): Promise<string> {
  const read: Read = (line, stretch) => recognize(cutStrip(picture, line, stretch));
  const asFound = await sample(found, read);
  const turned = asFound.sure ? asFound : await sample(found.map(reversed), read);
  const { lines, stretch } = turned.merit > asFound.merit ? turned : asFound;

  const rows = inReadingOrder(lines);
  const texts: string[] = [];
  for (const [index, pieces] of rows.entries()) {
    onProgress((index + 1) / (rows.length + 1));
    const line = { path: pieces.flatMap(({ path }) => path), height: usualHeight(pieces) };
    const { text, confidence } = await read(line, stretch);
    if (confidence >= LEGIBLE) texts.push(text);
  }
  onProgress(1);
  return texts.join('\n');
}
