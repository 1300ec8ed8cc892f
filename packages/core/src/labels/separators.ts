import { maskBrackets } from './brackets';
import { fold } from './key';
import { DENIAL } from './words';

/**
 * What stands before an entry, weakest first. A `pause` is a dash or a footnote mark, and an `aside` is a
 * "no" straight after a comma, which mostly denies one thing only.
 */
export const OPENERS = [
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

export interface Separator {
  opener: Opener;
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
// A line of denials ends where a list begins on the next, with or without a full stop.
const END_OF_DENIAL =
  /\n(?<=(?:^|\n)(?:no|free|made without|formulated without|contains no|does not)\b.{0,200}(?:sul(?:f|ph)ate|paraben|phthalate|cone|protein|keratin|gluten|alcohol|fragrance|dye|color|petrolatum|oil|wax)e?s?\n)(?!(?:and|n?or|&) )(?=[^\n,]{3,90},[^\n,]{3,90},)(?!.{0,200} (?:n?or|parabens|silicones)\b)/;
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
  ['sentence', END_OF_DENIAL],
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
  // The one group that DENIAL captures comes after all the separators' own.
  if (found[SEPARATORS.length + 1]) return 'freeOf';
  return SEPARATORS.find((_, index) => found[index + 1] !== undefined)?.[0] ?? 'comma';
}

/** All that could stand between two entries, outside brackets. */
export function separatorsIn(text: string): Separator[] {
  const masked = maskBrackets(fold(text));
  const separators: Separator[] = [];
  // Nearly all are commas, and `test` finds those without building a match of a dozen groups.
  for (let from = 0; SEPARATOR.test(masked); from = SEPARATOR.lastIndex) {
    const end = SEPARATOR.lastIndex;
    if (masked[end - 1] === ',') {
      separators.push({ opener: 'comma', start: end - 1, end });
      continue;
    }
    SEPARATOR.lastIndex = from;
    const found = SEPARATOR.exec(masked);
    if (found) separators.push({ opener: openerOf(found), start: found.index, end });
  }
  return separators;
}
