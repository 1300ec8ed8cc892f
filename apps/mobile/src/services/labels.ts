import { assess, type Fit } from '@hair/core/fit';
import type { Label, Reader } from '@hair/core/labels';
import type { Profile } from '@hair/core/profile';
import type { Bottle } from '@hair/core/shelf';
import { useEffect, useReducer } from 'react';
import { useReader } from './reader';
import { useProfile } from './records';

type Printed = Pick<Bottle, 'ingredientText' | 'corrections'>;

/** Each label is read when first asked for, and only once. */
export interface Labels {
  reader: Reader;
  label: (bottle: Printed) => Label;
  fit: (bottle: Printed) => Fit;
  /** Reads a few more of them, and says whether all are read now. */
  readSome: (bottles: readonly Printed[]) => boolean;
}

interface Cache<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

const cached =
  <Key, Value>(compute: (key: Key) => Value, cache: NoInfer<Cache<Key, Value>>) =>
  (key: Key): Value => {
    const value = cache.get(key) ?? compute(key);
    cache.set(key, value);
    return value;
  };

/** As many labels as a slow phone reads between two frames or so. */
const READS_PER_TURN = 8;

const labelsOf = cached((reader: Reader) => {
  let reads = 0;
  const read: Reader['read'] = (text, corrections) => {
    reads++;
    return reader.read(text, corrections);
  };
  // Kept by text, so neither rating a product nor shelving a scan reads its label again.
  const plain = cached((text: string) => read(text), new Map());
  const corrected = cached(
    (bottle: Printed) => read(bottle.ingredientText, bottle.corrections),
    new WeakMap(),
  );
  const label = (bottle: Printed) =>
    bottle.corrections.length > 0 ? corrected(bottle) : plain(bottle.ingredientText);

  function readSome(bottles: readonly Printed[]) {
    const limit = reads + READS_PER_TURN;
    return bottles.every((bottle) => {
      label(bottle);
      return reads <= limit;
    });
  }

  return cached((profile: Profile): Labels => {
    const fit = cached((of: Label) => assess(of, profile), new WeakMap());
    return { reader, label, readSome, fit: (bottle) => fit(label(bottle)) };
  }, new WeakMap());
}, new WeakMap());

/**
 * Labels and their fit for her hair today, or undefined while the reader loads.
 * It is a new object only when her profile or the ingredient list changes.
 */
export function useLabels(): Labels | undefined {
  const reader = useReader();
  const profile = useProfile();
  return reader && labelsOf(reader)(profile);
}

/** For work on many labels at once: undefined until all are read, a few at a time so that taps get their turn. */
export function useLabelsOf(bottles: readonly Printed[]): Labels | undefined {
  const labels = useLabels();
  const [turn, nextTurn] = useReducer((turns: number) => turns + 1, 0);
  const done = labels?.readSome(bottles);
  useEffect(() => {
    if (done !== false) return;
    const timer = setTimeout(nextTurn, 0);
    return () => clearTimeout(timer);
  }, [done, turn]);
  return done ? labels : undefined;
}
