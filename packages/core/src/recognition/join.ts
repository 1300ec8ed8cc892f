import { distance } from 'fastest-levenshtein';

/** A text's letters and digits, which two readings agree on far better than on spaces and punctuation. */
interface Letters {
  key: string;
  /** Where each letter of the key is in the text. */
  places: number[];
}

/**
 * The fewest letters that count as an overlap. Ingredient names repeat runs such as "seed oil" by chance,
 * so a short one is believed only when it happens on line after line.
 */
const LEAST_OVERLAP = { down: 18, around: 4 };
/** The share of an overlap's letters that two readings may differ in. */
const MISREAD = 0.1;
/** An overlap that could be a single name must match exactly: silk protein is not milk protein. */
const LONG_NAME = 30;
/** Where a line curves out of sight, this many letters can read as nonsense. */
const FRAYED_LETTERS = 3;
/** Two photos around a bottle need not start on the same line. */
const LINE_SHIFTS = [0, 1, -1, 2, -2, 3, -3];
const RUN_LENGTH = 4;

function lettersOf(text: string): Letters {
  const matches = [...text.matchAll(/[a-z0-9]/gi)];
  return {
    key: matches.map(([letter]) => letter.toLowerCase()).join(''),
    places: matches.map(({ index }) => index),
  };
}

const alike = (a: string, b: string) => distance(a, b) <= (a.length > LONG_NAME ? MISREAD * a.length : 0);

const linesOf = (text: string) =>
  text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);

/** The likeliest places in `first` for `second` to start, each with the places in `second` of the runs that agree. */
function alignments(first: string, second: string): [number, number[]][] {
  const byStart = new Map<number, number[]>();
  for (let j = 0; j + RUN_LENGTH <= second.length; j++) {
    const run = second.slice(j, j + RUN_LENGTH);
    for (let i = first.indexOf(run); i >= 0; i = first.indexOf(run, i + 1)) {
      const runs = byStart.get(i - j) ?? [];
      runs.push(j);
      byStart.set(i - j, runs);
    }
  }
  return [...byStart].sort(([, a], [, b]) => b.length - a.length).slice(0, 3);
}

/**
 * Joins two texts when `second` starts inside `first`, or gives null. The `frayed` letters at each end of the overlap
 * need not agree. The seam is in the overlap's middle, away from both photos' edges.
 */
function splice(first: string, second: string, least: number, frayed = 0): string | null {
  const [a, b] = [lettersOf(first), lettersOf(second)];
  for (const [start, runs] of alignments(a.key, b.key)) {
    const seam = runs[Math.floor(runs.length / 2)] ?? 0;
    const from = Math.min(frayed, runs[0] ?? 0);
    const to = Math.min(
      b.key.length,
      Math.max(a.key.length - start - frayed, (runs.at(-1) ?? 0) + RUN_LENGTH),
    );
    if (
      start < 0 ||
      to - from < least ||
      !alike(a.key.slice(start + from, start + to), b.key.slice(from, to))
    )
      continue;
    const addsNothing = start + b.key.length <= a.key.length;
    return addsNothing ? first : first.slice(0, a.places[start + seam]) + second.slice(b.places[seam]);
  }
  return null;
}

/** The second photo is further down the label, and repeats the last lines of the first. */
function joinedDown(first: readonly string[], second: readonly string[]): string | null {
  const [upper, lower] = [first.join('\n'), second.join('\n')];
  // A line that a photo's edge cuts in half reads as nonsense, and the other photo has it whole.
  const [trimmedUpper, trimmedLower] = [first.slice(0, -1).join('\n'), second.slice(1).join('\n')];
  const replacingLastLine = (rest: string) => {
    const joined = splice(trimmedUpper, rest, LEAST_OVERLAP.down);
    return joined === trimmedUpper ? null : joined;
  };
  const repeatsFirstLine = alike(lettersOf(first[0] ?? '').key, lettersOf(second[1] ?? '').key);
  for (const rest of repeatsFirstLine ? [lower] : [lower, trimmedLower]) {
    const joined = splice(upper, rest, LEAST_OVERLAP.down) ?? replacingLastLine(rest);
    if (joined) return joined;
  }
  return null;
}

/** The second photo is further around the bottle, and continues each line of the first. */
function joinedAround(first: readonly string[], second: readonly string[]): string | null {
  for (const shift of LINE_SHIFTS) {
    const left = [...Array<string>(Math.max(0, shift)).fill(''), ...first];
    const right = [...Array<string>(Math.max(0, -shift)).fill(''), ...second];
    const lines = Array.from({ length: Math.max(left.length, right.length) }, (_, index) => {
      const [start = '', end = ''] = [left[index], right[index]];
      return {
        spliced: splice(start, end, LEAST_OVERLAP.around, FRAYED_LETTERS),
        apart: `${start} ${end}`.trim(),
      };
    });
    const agreeing = lines.filter(({ spliced }) => spliced).length;
    if (agreeing >= 2 && agreeing > Math.min(first.length, second.length) / 2) {
      return lines.map(({ spliced, apart }) => spliced ?? apart).join('\n');
    }
  }
  return null;
}

/**
 * Continues the text of a label with that of another photo, taken further down or around the bottle, in either order.
 * What both show appears once. Joining around the bottle needs `first` to have its printed line breaks.
 */
export function joinLabelTexts(first: string, second: string): string {
  const [a, b] = [linesOf(first), linesOf(second)];
  return (
    joinedDown(a, b) ??
    joinedDown(b, a) ??
    joinedAround(a, b) ??
    joinedAround(b, a) ??
    [...a, ...b].join('\n')
  );
}
