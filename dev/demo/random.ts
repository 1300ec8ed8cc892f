import { createHash } from 'node:crypto';

export type Random = ReturnType<typeof seededRandom>;

/** The same seed gives the same draws on every machine. */
export function seededRandom(seed: string) {
  let block = Buffer.from(seed);
  let used = Infinity;

  /** Above 0 and below 1. */
  function next(): number {
    if (used >= block.length) [block, used] = [createHash('sha512').update(block).digest(), 0];
    used += 4;
    return (block.readUInt32BE(used - 4) + 0.5) / 2 ** 32;
  }

  return {
    next,
    chance: (share: number) => next() < share,
    pick: <T>(options: readonly T[]) => options[Math.floor(next() * options.length)] as T,
    /** A whole rating from 1 to 5: `expected` plus normal noise. */
    rating(expected: number, noise: number): number {
      const normal = Math.sqrt(-2 * Math.log(next())) * Math.cos(2 * Math.PI * next());
      return Math.min(5, Math.max(1, Math.round(expected + noise * normal)));
    },
  };
}
