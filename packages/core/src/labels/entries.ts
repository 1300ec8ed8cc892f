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

const HEADING =
  /(?:\b(?:(?:in)?active|other|full)\s)?(?:[il1]?ngr[ec]d[il1]?[ea]n[a-z]{0,3}?(?=aqua|water|\b)|\b(?:[il]nhaltsstoffe|bestandteile|zutaten|sastojci|sk[lł]ad(?:niki)?|composi(?:tion|cao|cion)|ainesosat|icindekiler|inci)\b|состав)(?:\s(?:list|include|are)\b)?(?:\s?\(_{1,20}\))?|\b(?:in)?actives?(?= ?:)/;
const PACK_PROSE =
  /\b(?:(?:key|featured|hero|highlighted|star|organic|trade|natural|based|derived|imported|of|the|that|des)\singredients?\b(?! ?:\s?(?:water|aqua))|directions?\b|how\sto\suse|caution|warnings?\b|precau[ct]|made\sin\b|(?:manufactured|distributed|dist\.?)\s(?:by|for|in|and)\b|fabri(?:que|cado)\b|mode\sd.emploi|modo\sde|anwendung|for\sexternal|please\b|formula ?#|fill\scode|www\b)/;
const MAY_CONTAIN = /may\scontain|peut\scontenir|puede\scontener|\+\s?\/\s?-|±|preserved\swith/;
const LIST_MARKER = /(?<=^|\n)[-+>](?= )/;
// A comma between digits is inside a name if a hyphen follows (1,2-Hexanediol), or a percentage.
const COMMA =
  /(?<!(?:^|[^\w-]|[a-z]{2}(?:[eo]|yl)-)[\dn]),|,(?! ?[\dn](?:,\d)?'? ?-|\d+ ?%|\d ?[a-z]{4})|[;|\t•·●○◦▪■□◆♦►▸‣⁃∙⋅・、،✓✔]/;
const FULL_STOP =
  /(?<!ext|\b(?:no|nr|st|var|sp|spp|vit|[fil]))\.(?!\d)(?!\s?[(/])|(?<=[a-z]{3})(?<!no)\.(?=\d)|[!?](?=\s?$|\n)|\n\n/;

const SEPARATORS: readonly [Opener, RegExp][] = [
  ['prose', PACK_PROSE],
  ['heading', HEADING],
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
  const breaks = separators.filter(({ opener }) => opener === 'line').length;
  const others = separators.filter(({ opener }) => opener === 'comma' || opener === 'pause').length;
  if (others * 3 >= breaks) return false;
  const lines = text.split('\n');
  return text.length / lines.length < SHORT_LINE || lines.filter(names.exact).length * 3 >= lines.length;
}

function split(text: string, names: Names): (Entry & { start: number; end: number })[] {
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
      entries.push({ text: between, opener, exact: names.exact(between), start, end: separator.start });
      opener = separator.opener;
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
  // Two names that make a third are two names, but for the common wrap in "PEG-40⏎Hydrogenated Castor Oil".
  if (first && second && (opener !== 'line' || second.ingredient.role !== 'oil')) return false;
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

/** Cuts cleaned text at its separators, headings and full stops. */
export function entriesOf(text: string, names: Names): Entry[] {
  const entries: ReturnType<typeof split> = [];
  for (const entry of split(text, names)) {
    const last = entries[entries.length - 1];
    if (last && isOneName(last, entry, names)) {
      last.text = text.slice(last.start, entry.end);
      last.exact = names.exact(last.text);
    } else entries.push(entry);
  }
  return entries;
}
