import { wordsOf } from './key';
import type { Named, Names } from './names';
import { type Opener, OPENERS, type Separator, separatorsIn } from './separators';

export interface Entry {
  text: string;
  opener: Opener;
  /** What it is, if it is one correctly spelled name. */
  exact?: Named;
}

interface Piece extends Entry {
  start: number;
  end: number;
}

const HAS_WORDS = /[a-z0-9\u0370-\u1fff\u3040-\ud7af]/i;

const CLAIM = /^\w+(?: \w+)?[- ]free(?! ?[a-z])/i;
const SHORT_LINE = 26;

/** Otherwise a line break is only where the line ran out. */
function isOneNameALine(text: string, separators: Separator[], names: Names): boolean {
  if (!text.includes('\n')) return false;
  const breaks = separators.filter(({ opener }) => opener === 'line').length;
  const others = separators.filter(({ opener }) => opener === 'comma' || opener === 'pause').length;
  if (others * 3 >= breaks) return false;
  const lines = text.split('\n');
  return text.length / lines.length < SHORT_LINE || lines.filter(names.exact).length * 3 >= lines.length;
}

/** "Fragrance free of phthalates" speaks of the fragrance, and the list goes on after it. */
const isQualified = ({ opener, exact, end }: Piece, text: string) =>
  opener === 'comma' && exact !== undefined && /^ [a-z]/.test(text.slice(end - 1, end + 1));

function split(text: string, names: Names): Piece[] {
  const separators = separatorsIn(text);
  const isWrapped = !isOneNameALine(text, separators, names);
  separators.push({ opener: 'sentence', start: text.length, end: text.length });

  const entries = [];
  let start = 0;
  let opener: Opener = 'sentence';
  for (const separator of separators) {
    const between = text.slice(start, separator.start);
    if (isWrapped && separator.opener === 'line') {
      const isLastName = CLAIM.test(text.slice(separator.end, separator.end + 40)) && names.exact(between);
      if (!isLastName) continue;
    }
    if (HAS_WORDS.test(between)) {
      const entry: Piece = {
        text: between,
        opener,
        exact: names.exact(between),
        start,
        end: separator.start,
      };
      entries.push(entry);
      opener = separator.opener === 'freeOf' && isQualified(entry, text) ? 'aside' : separator.opener;
    } else if (separator.opener === 'no' && opener === 'comma') opener = 'aside';
    else if (separator.opener === 'comma' && opener === 'sentence') opener = 'comma';
    else if (OPENERS.indexOf(separator.opener) > OPENERS.indexOf(opener)) opener = separator.opener;
    start = separator.end;
  }
  return entries;
}

const LONGEST_NAME = 150;
const MOST_WORDS_ASTRIDE = 3;
const ALCOHOL = /^(?:a[li1][cek]|.{0,3}[o0]h[o0]|propa.[o0])/;
/** "(Sunflower) Helianthus Annuus Seed Oil" translates nothing before it. */
const BEGINS_IN_BRACKETS = /^\([^()]*\) ?\w/;

/** A bracket or a slash ties a translation to its name. */
const isLinked = (before: string, after: string) => /^\s*[(/]/.test(after) || before.trimEnd().endsWith('/');

/** Whether a separator fell inside a name, as in "Cetearyl⏎Alcohol" or "Gluta - mate". */
function isOneName(last: Entry, { text, opener, exact: second }: Entry, names: Names): boolean {
  const first = last.exact;
  if (first && second)
    return (
      opener === 'line' &&
      ((isLinked(last.text, text) && !BEGINS_IN_BRACKETS.test(text)) ||
        names.isLikelierJoined(last.text, text))
    );
  if (OPENERS.indexOf(opener) > OPENERS.indexOf('colon')) return false;
  const before = last.text.slice(-LONGEST_NAME);
  const head = wordsOf(before);
  const tail = wordsOf(text);
  if (names.isListed([...head, ...tail])) return true;
  if (opener === 'colon' || (opener === 'comma' && second)) return false;

  // Even an unknown "…yl" is the first half of an alcohol's name.
  if (!first && ALCOHOL.test(tail[0] ?? '') && /(?:[yv][li1t]?|ul)$/.test(head[head.length - 1] ?? ''))
    return true;
  if (opener === 'comma' || opener === 'sentence') return false;
  if (isLinked(before, text)) return true;
  if (!first && !second && names.exact(`${before} ${text}`)) return true;
  for (let back = 1; back <= Math.min(head.length, MOST_WORDS_ASTRIDE); back++) {
    for (let on = 1; on <= Math.min(tail.length, MOST_WORDS_ASTRIDE); on++) {
      if ((first && back < head.length) || (second && on < tail.length)) continue;
      if (names.isListed([...head.slice(-back), ...tail.slice(0, on)])) return true;
    }
  }
  return false;
}

const MOST_LINES_A_NAME = 5;

function joined(first: Piece, last: Piece, whole: string, names: Names): Piece {
  const text = whole.slice(first.start, last.end);
  return { text, opener: first.opener, exact: names.exact(text), start: first.start, end: last.end };
}

/** The longest name that begins at a piece and runs over whole lines: "Guar⏎Hydroxypropyltrimonium⏎Chloride". */
function overLines(pieces: Piece[], at: number, text: string, names: Names): Piece | undefined {
  const first = pieces[at];
  if (!first || pieces[at + 1]?.opener !== 'line') return undefined;
  let longest: Piece | undefined;
  let hasUnknown = !first.exact;
  for (const piece of pieces.slice(at + 1, at + MOST_LINES_A_NAME)) {
    if (piece.opener !== 'line') break;
    hasUnknown ||= !piece.exact;
    const name = hasUnknown ? joined(first, piece, text, names) : undefined;
    // A line that changes nothing may be an unknown name that passes for a translation.
    if (name?.exact && name.exact.ingredient !== (longest ?? first).exact?.ingredient) longest = name;
  }
  return longest;
}

/** Cuts cleaned text at its separators, headings and full stops. */
export function entriesOf(text: string, names: Names): Entry[] {
  const entries: Piece[] = [];
  split(text, names).forEach((piece, at, pieces) => {
    const last = entries[entries.length - 1];
    if (last && piece.start < last.end) return;
    const entry = overLines(pieces, at, text, names) ?? piece;
    if (last && isOneName(last, entry, names)) entries[entries.length - 1] = joined(last, entry, text, names);
    else entries.push(entry);
  });
  return entries;
}
