/** A known key that the letters from some start up to `end` spell, give or take misreadings worth `cost`. */
export interface Spelling {
  key: string;
  end: number;
  cost: number;
}

/** The keys, out of a sorted list, that share their first `depth` letters. Branches grow on first use. */
interface Branch {
  letter: string;
  depth: number;
  from: number;
  to: number;
  key: string | undefined;
  twigs: Branch[] | undefined;
  /** The letters of `twigs`, in order. */
  letters: string;
}

/** A wrong, lost, extra or swapped letter costs this. One that looks like the right letter costs 1. */
export const SLIP = 2;

const LOOKALIKES: Record<string, string | undefined> = {
  a: 'o',
  b: 'h',
  c: 'eog',
  d: 'o',
  e: 'c',
  f: 't',
  g: 'qc',
  h: 'bn',
  i: 'l1jt',
  j: 'i',
  l: 'i1t',
  n: 'h',
  o: '0acdq',
  q: 'go',
  s: '5',
  t: 'fli',
  u: 'v',
  v: 'yu',
  y: 'v',
  0: 'o',
  1: 'li',
  5: 's',
  6: 'g',
  8: 'b',
};

/** As printed and as meant, by first printed letter. */
const BLURS: Record<string, [string, string][] | undefined> = {
  r: [
    ['rn', 'm'],
    ['ri', 'n'],
  ],
  m: [
    ['m', 'rn'],
    ['m', 'in'],
    ['m', 'ni'],
  ],
  n: [['n', 'ri']],
  c: [['cl', 'd']],
  d: [['d', 'cl']],
  u: [['u', 'li']],
  p: [['ph', 'f']],
};

export const isDigit = (letter: string): boolean => letter >= '0' && letter <= '9';

/** The longer a name, the more of it can be wrong before it could be some other name. */
export function mostCost(length: number): number {
  if (length < 6) return length < 4 ? 0 : 1;
  if (length < 14) return length < 10 ? 2 : 3;
  return length < 20 ? 4 : 6;
}

export type Speller = (letters: string, start: number, exactUpTo?: number) => Spelling[];

/** Finds the keys that begin at `start`. The work depends on the keys alone, never on the length of the text. */
export function createSpeller(unsorted: Iterable<string>): Speller {
  const keys = [...unsorted].sort();

  function branch(letter: string, depth: number, from: number, to: number): Branch {
    const key = keys[from]?.length === depth ? keys[from] : undefined;
    return { letter, depth, from, to, key, twigs: undefined, letters: '' };
  }

  function grow(parent: Branch): Branch[] {
    const { depth, to } = parent;
    const twigs: Branch[] = [];
    for (let from = parent.key ? parent.from + 1 : parent.from; from < to;) {
      const letter = keys[from]?.[depth] ?? '';
      let low = from + 1;
      for (let high = to; low < high;) {
        const middle = (low + high) >> 1;
        if (keys[middle]?.[depth] === letter) low = middle + 1;
        else high = middle;
      }
      twigs.push(branch(letter, depth + 1, from, low));
      parent.letters += letter;
      from = low;
    }
    return (parent.twigs = twigs);
  }

  function step(from: Branch | undefined, letter: string | undefined): Branch | undefined {
    return from && letter ? (from.twigs ?? grow(from))[from.letters.indexOf(letter)] : undefined;
  }

  const root = branch('', 0, 0, keys.length);

  return (letters, start, exactUpTo = 0) => {
    const found: Spelling[] = [];

    /** Follows the text as printed, trying every affordable misreading on the way. */
    function walk(from: Branch | undefined, first: number, cost: number): void {
      for (let here = from, at = first; here; here = step(here, letters[at++])) {
        const { key, depth } = here;
        if (key && cost <= mostCost(depth)) found.push({ key, end: at, cost });
        const spare = depth < exactUpTo ? 0 : (depth < 5 ? 2 : depth < 11 ? 4 : 6) - cost;
        if (spare > 0) misread(here, at, cost, spare);
      }
    }

    function misread(here: Branch, at: number, cost: number, spare: number): void {
      const printed = letters[at] ?? '';
      const next = letters[at + 1] ?? '';
      const alike = LOOKALIKES[printed] ?? '';
      for (let index = 0; index < alike.length; index++) walk(step(here, alike[index]), at + 1, cost + 1);
      BLURS[printed]?.forEach((blur) => {
        if (!letters.startsWith(blur[0], at)) return;
        const first = step(here, blur[1][0]);
        walk(blur[1].length > 1 ? step(first, blur[1][1]) : first, at + blur[0].length, cost + 1);
      });

      // Numbers tell names apart (PEG-8, PEG-80, PEG-8M), so they may only be mistaken for lookalikes.
      if (spare < SLIP || isDigit(here.letter)) return;
      const isLetter = printed !== '' && !isDigit(printed);
      (here.twigs ?? grow(here)).forEach((twig) => {
        if (twig.letter === printed || twig.letter <= '9') return;
        walk(twig, at, cost + SLIP);
        if (isLetter && !alike.includes(twig.letter)) walk(twig, at + 1, cost + SLIP);
      });
      if (!isLetter || next === printed) return;
      const skipped = step(here, next);
      walk(skipped, at + 2, cost + SLIP);
      walk(step(skipped, printed), at + 2, cost + SLIP);
    }

    walk(root, start, 0);
    return found;
  };
}
