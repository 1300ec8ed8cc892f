import { type Branch, codesOf, step, twigsOf } from './keyTree';

/** A known key that the letters from some start up to `end` spell, give or take misreadings worth `cost`. */
export interface Spelling {
  key: string;
  end: number;
  cost: number;
}

/** A wrong, lost, extra or swapped letter costs this. One that looks like the right letter costs 1. */
export const SLIP = 2;

/** What text recognition prints, and what was meant, by the code of the first printed letter. */
const LOOKALIKES = Array.from({ length: 128 }, (): { printed: string; meant: string }[] => []);
for (const pair of `a-o b-h c-e c-g c-o d-o f-t g-q h-n i-j i-l i-t l-t o-q u-v v-y 0-o 1-i 1-l 5-s 6-g 8-b
  rn-m in-m ni-m ri-n cl-d li-u ph-f`.split(/\s+/)) {
  const [one = '', other = ''] = pair.split('-');
  LOOKALIKES[one.charCodeAt(0)]?.push({ printed: one, meant: other });
  LOOKALIKES[other.charCodeAt(0)]?.push({ printed: other, meant: one });
}

export const isDigit = (letter: string): boolean => letter >= '0' && letter <= '9';

/** The longer a name, the more of it can be wrong before it could be some other name. */
export function mostCost(length: number): number {
  if (length < 6) return length < 4 ? 0 : 1;
  if (length < 14) return length < 10 ? 2 : 3;
  return length < 20 ? 4 : 6;
}

/** Early in a name there are many ways to go wrong, so less is allowed there. */
const mostCostSoFar = ({ budget }: Search, depth: number) =>
  Math.min(budget, depth < 6 ? 2 : depth < 12 ? 4 : 6);

interface Search {
  letters: string;
  exactUpTo: number;
  budget: number;
  found: Spelling[];
}

const codeAt = ({ letters }: Search, at: number) => (at < letters.length ? letters.charCodeAt(at) : 0);

/** Follows the text as printed, trying every affordable misreading on the way. */
function walk(search: Search, from: Branch | undefined, first: number, cost: number): void {
  let next: Branch | undefined;
  for (let here = from, at = first; here; here = next, at++) {
    const { key, depth } = here;
    if (key && cost <= mostCost(depth)) search.found.push({ key, end: at, cost });
    next = step(here, codeAt(search, at));
    // Where the only way on is the printed letter, it was not misread.
    if (depth < search.exactUpTo || (next && here.twigs?.length === 1)) continue;
    const spare = mostCostSoFar(search, depth) - cost;
    if (spare > 0) tryLookalikes(search, here, at, cost + 1);
    if (spare >= SLIP) trySlips(search, here, at, cost + SLIP);
  }
}

function tryLookalikes(search: Search, here: Branch, at: number, cost: number): void {
  const alike = LOOKALIKES[codeAt(search, at) & 127] ?? [];
  for (let index = 0, pair = alike[0]; pair; pair = alike[++index]) {
    const { printed, meant } = pair;
    const first = step(here, meant.charCodeAt(0));
    if (!first || !search.letters.startsWith(printed, at)) continue;
    walk(search, meant.length > 1 ? step(first, meant.charCodeAt(1)) : first, at + printed.length, cost);
  }
}

const NINE = '9'.charCodeAt(0);
const ANY_CODE = ~0;

/** Numbers tell names apart (PEG-8, PEG-80, PEG-8M), so no slip may touch one. */
function trySlips(search: Search, here: Branch, at: number, cost: number): void {
  if (here.depth > 0 && here.code <= NINE) return;
  const printed = codeAt(search, at);
  const next = codeAt(search, at + 1);
  const isLast = cost >= mostCostSoFar(search, here.depth + 1);
  const twigs = twigsOf(here);
  for (let index = 0, twig = twigs[0]; twig; twig = twigs[++index]) {
    if (twig.code === printed || twig.code <= NINE) continue;
    // With nothing left to spend, the very next letter must be right.
    const onward = isLast && twig.key === undefined ? codesOf(twig) : ANY_CODE;
    // The twig's letter was lost, or something else was printed in its place.
    if (onward & (1 << printed)) walk(search, twig, at, cost);
    if (printed > NINE && onward & (1 << next)) walk(search, twig, at + 1, cost);
  }
  const skipped = printed > NINE && next !== printed ? step(here, next) : undefined;
  if (!skipped) return;
  // The printed letter is one too many, or has changed places with the next.
  walk(search, skipped, at + 2, cost);
  walk(search, step(skipped, printed), at + 2, cost);
}

/**
 * The keys that begin at `start` and cost no more than `budget`, taking their first `exactUpTo` letters as
 * correctly read. The work depends on the keys alone, never on the length of the text.
 */
export function spell(
  tree: Branch,
  letters: string,
  start: number,
  exactUpTo: number,
  budget: number,
): Spelling[] {
  const search: Search = { letters, exactUpTo, budget, found: [] };
  walk(search, tree, start, 0);
  return search.found;
}
