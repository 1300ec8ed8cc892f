import { maskBrackets } from './brackets';
import { fold, wordsOf } from './key';
import type { Named, Names } from './names';
import { DENIAL } from './words';

/**
 * What stands before an entry, weakest first. A `pause` is a dash or a footnote mark, and an `aside` is a
 * "no" straight after a comma, which mostly denies one thing only.
 */
const OPENERS = [
  'pause',
  'line',
  'comma',
  'sentence',
  'colon',
  'prose',
  'aside',
  'no',
  'freeOf',
  'heading',
] as const;
export type Opener = (typeof OPENERS)[number];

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

const HEADING =
  /(?:\b(?:(?:in)?active|other|full)\s)?(?:[il1]?ngr[ec]d[il1]?[ea]n[a-z]{0,3}?(?=aqua|water|\b)|\b(?:[il]nhaltsstoffe|bestandteile|zutaten|sastojci|sk[lł]ad(?:niki)?|composi(?:tion|cao|cion)|ainesosat|icindekiler|inci)\b|состав)(?:\s(?:list|include|are)\b)?(?:\s?\(_{1,20}\))?|\b(?:in)?actives?(?= ?:)/;
const PACK_PROSE =
  /\b(?:(?:key|featured|hero|highlighted|star|organic|trade|natural|based|derived|imported|of|the|that|des)\singredients?\b(?! ?:\s?(?:water|aqua))|directions?\b|how\sto\suse|caution|warnings?\b|precau[ct]|made\sin\b|(?:manufactured|distributed|dist\.?)\s(?:by|for|in|and)\b|fabri(?:que|cado)\b|mode\sd.emploi|modo\sde|anwendung|for\sexternal|please\b|shake\swell|pairs?\s(?:well\s)?with|(?:may\s)?contains?\straces|formula ?#|fill\scode|www\b)/;
// In "Sulfate, Silicone & Paraben-Free", only the last word says that none of them is there.
const SHARED_FREE =
  /(?<=^|[\n,.] ?)(?:sul(?:f|ph)ate|silicone|protein|paraben|gluten)(?:-?, [a-z]{3,10}){0,6}-?,? (?:and|&) [a-z]{3,10}[- ]free(?! ?[a-z])/;
// A boast or a size that runs on from the last name would take that name away with it.
const TRAILER =
  /(?<=[a-z)]\s)(?<!and\s)(?:(?:cruelty|paraben|sul(?:f|ph)ate|silicone|gluten)[- ]free(?! ?[a-z])|colou?r[- ]safe|(?<=\n)vegan(?! [a-z])|[\d.]{1,5} ?(?:fl\.? ?oz|ml)\b)/;
const MAY_CONTAIN = /may\s(?:also\s)?contain|peut\scontenir|puede\scontener|\+\s?\/\s?-|±|preserved\swith/;
const LIST_MARKER = /(?<=^|\n)[-+>](?= )/;
// A comma between digits is inside a name if a hyphen follows (1,2-Hexanediol), or a percentage.
const COMMA =
  /(?<!(?:^|[^\w-]|[a-z]{2}(?:[eo]|yl)-)[\dn]),|,(?! ?[\dn](?:,\d)?'? ?-|\d+ ?%|\d ?[a-z]{4})|[;|\t•·●○◦▪■□◆♦►▸‣⁃∙⋅・、،✓✔]/;
const FULL_STOP =
  /(?<!ext|\b(?:no|nr|st|var|sp|spp|vit|alc|s\.d|[fils]))\.(?!\d)(?!\s?[(/])|(?<=[a-z]{3})(?<!no)\.(?=\d)|[!?](?=\s?$|\n)|\n\n/;

const SEPARATORS: readonly [Opener, RegExp][] = [
  ['prose', PACK_PROSE],
  ['heading', HEADING],
  ['sentence', SHARED_FREE],
  ['comma', TRAILER],
  ['comma', MAY_CONTAIN],
  ['comma', LIST_MARKER],
  ['comma', COMMA],
  ['sentence', FULL_STOP],
  ['colon', /:(?!\d\b)/],
  ['pause', /(?<=\s)-+|-(?= )|\*(?= ?[a-z])/],
  ['line', /\n/],
  ['no', DENIAL],
];
// No separator begins inside a word, and saying so first makes the search several times faster.
const SEPARATOR = new RegExp(
  `(?=[^a-z0-9 _]|\\b\\w|[il1]?ngr)(?:${SEPARATORS.map(([, { source }]) => `(${source})`).join('|')})`,
  'g',
);

function openerOf(found: RegExpExecArray): Opener {
  if (found[0] === ',') return 'comma';
  // The one group that DENIAL captures comes after all the separators' own.
  if (found[SEPARATORS.length + 1]) return 'freeOf';
  return SEPARATORS.find((_, index) => found[index + 1] !== undefined)?.[0] ?? 'comma';
}

const HAS_WORDS = /[a-z0-9\u0370-\u1fff\u3040-\ud7af]/i;

const SHORT_LINE = 26;

/** Otherwise a line break is only where the line ran out. */
function isOneNameALine(text: string, separators: { opener: Opener }[], names: Names): boolean {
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
  const masked = maskBrackets(fold(text));
  const separators: { opener: Opener; start: number; end: number }[] = [];
  for (let found = SEPARATOR.exec(masked); found; found = SEPARATOR.exec(masked)) {
    separators.push({ opener: openerOf(found), start: found.index, end: SEPARATOR.lastIndex });
  }
  const isWrapped = !isOneNameALine(text, separators, names);
  separators.push({ opener: 'sentence', start: text.length, end: text.length });

  const entries = [];
  let start = 0;
  let opener: Opener = 'sentence';
  for (const separator of separators) {
    if (isWrapped && separator.opener === 'line') continue;
    const between = text.slice(start, separator.start);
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
const ALCOHOL = /^(?:a[li1][cek]|.{0,3}[o0]h[o0]|propan)/;

/** Whether a separator fell inside a name, as in "Cetearyl⏎Alcohol" or "Gluta - mate". */
function isOneName(last: Entry, { text, opener, exact: second }: Entry, names: Names): boolean {
  const first = last.exact;
  if (first && second) return opener === 'line' && names.isLikelierJoined(last.text, text);
  if (OPENERS.indexOf(opener) > OPENERS.indexOf('colon')) return false;
  const before = last.text.slice(-LONGEST_NAME);
  const head = wordsOf(before);
  const tail = wordsOf(text);
  if (names.isListed([...head, ...tail])) return true;
  if (opener === 'comma' || opener === 'colon') return false;

  // Even an unknown "…yl" is the first half of an alcohol's name.
  if (!first && ALCOHOL.test(tail[0] ?? '') && /(?:[yv][li1t]?|ul)$/.test(head[head.length - 1] ?? ''))
    return true;
  if (opener !== 'sentence' && (/^\s*[(/]/.test(text) || /\/\s*$/.test(before))) return true;
  if (!first && !second && opener !== 'sentence' && names.exact(`${before} ${text}`)) return true;
  if (opener === 'sentence') return false;
  for (let back = 1; back <= Math.min(head.length, MOST_WORDS_ASTRIDE); back++) {
    for (let on = 1; on <= Math.min(tail.length, MOST_WORDS_ASTRIDE); on++) {
      if ((first && back < head.length) || (second && on < tail.length)) continue;
      if (names.isListed([...head.slice(-back), ...tail.slice(0, on)])) return true;
    }
  }
  return false;
}

/** "Guar⏎Hydroxypropyltrimonium⏎Chloride". */
const isOneNameInThree = (pieces: Entry[], names: Names) =>
  pieces.every(({ opener, text }, at) => text.length < LONGEST_NAME && (at === 0 || opener === 'line')) &&
  names.isListed(pieces.flatMap(({ text }) => wordsOf(text)));

/** Cuts cleaned text at its separators, headings and full stops. */
export function entriesOf(text: string, names: Names): Entry[] {
  const entries: Piece[] = [];
  const extend = (entry: Piece, end: number) => {
    entry.text = text.slice(entry.start, end);
    entry.exact = names.exact(entry.text);
  };
  for (const entry of split(text, names)) {
    const last = entries[entries.length - 1];
    const earlier = entries[entries.length - 2];
    if (last && isOneName(last, entry, names)) extend(last, entry.end);
    else if (last && earlier && !last.exact && isOneNameInThree([earlier, last, entry], names)) {
      entries.pop();
      extend(earlier, entry.end);
    } else entries.push(entry);
  }
  return entries;
}
