import { inSlices, type Steps } from '../slices';

/**
 * The keys, out of a sorted list, that share their first `depth` letters. It is a trie whose branches grow on
 * first use, because building all of one would take a phone seconds.
 */
export interface Branch {
  keys: readonly string[];
  from: number;
  to: number;
  depth: number;
  /** Of the last shared letter. */
  code: number;
  /** The key that ends here. */
  key: string | undefined;
  twigs: Branch[] | undefined;
  /** A bit for each twig's code modulo 32, which rules most steps out at once. */
  codes: number;
}

function branch(keys: readonly string[], from: number, to: number, depth: number, code: number): Branch {
  const key = keys[from]?.length === depth ? keys[from] : undefined;
  return { keys, from, to, depth, code, key, twigs: undefined, codes: 0 };
}

export function* keyTree(unsorted: readonly string[]): Steps<Branch> {
  // Sorted a first letter at a time, since one sort of them all would hold up a tap.
  const byFirstCode: Record<number, string[]> = {};
  yield* inSlices(unsorted, (key) => (byFirstCode[key.charCodeAt(0)] ??= []).push(key));
  // An object lists its whole-number keys in ascending order.
  const groups = Object.values(byFirstCode);
  for (const group of groups) yield group.sort();
  const keys = groups.flat();
  return branch(keys, 0, keys.length, 0, 0);
}

export function twigsOf(parent: Branch): Branch[] {
  if (parent.twigs) return parent.twigs;
  const { keys, depth, to } = parent;
  const twigs: Branch[] = [];
  for (let from = parent.key ? parent.from + 1 : parent.from; from < to;) {
    const code = keys[from]?.charCodeAt(depth) ?? 0;
    let low = from + 1;
    for (let high = to; low < high;) {
      const middle = (low + high) >> 1;
      if (keys[middle]?.charCodeAt(depth) === code) low = middle + 1;
      else high = middle;
    }
    twigs.push(branch(keys, from, low, depth + 1, code));
    parent.codes |= 1 << code;
    from = low;
  }
  // Most branches have one twig, and an array that was pushed to keeps room for sixteen more.
  return (parent.twigs = twigs.slice());
}

export function codesOf(parent: Branch): number {
  if (!parent.twigs) twigsOf(parent);
  return parent.codes;
}

export function step(from: Branch, code: number): Branch | undefined {
  const twigs = from.twigs ?? twigsOf(from);
  if ((from.codes & (1 << code)) === 0) return undefined;
  for (let low = 0, high = twigs.length; low < high;) {
    const middle = (low + high) >> 1;
    const twig = twigs[middle];
    if (!twig || twig.code === code) return twig;
    if (twig.code < code) low = middle + 1;
    else high = middle;
  }
  return undefined;
}
