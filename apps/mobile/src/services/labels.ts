import { assess, type Fit } from '@hair/core/fit';
import type { Label, Reader } from '@hair/core/labels';
import type { Profile } from '@hair/core/profile';
import type { Bottle } from '@hair/core/shelf';
import { useReader } from './reader';
import { useProfile } from './records';

type Printed = Pick<Bottle, 'ingredientText' | 'corrections'>;

/** Each label is read when first asked for, and only once. */
export interface Labels {
  reader: Reader;
  label: (bottle: Printed) => Label;
  fit: (bottle: Printed) => Fit;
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

const labelsOf = cached((reader: Reader) => {
  // Kept by text, so neither rating a product nor shelving a scan reads its label again.
  const plain = cached((text: string) => reader.read(text), new Map());
  const corrected = cached(
    (bottle: Printed) => reader.read(bottle.ingredientText, bottle.corrections),
    new WeakMap(),
  );
  const label = (bottle: Printed) =>
    bottle.corrections.length > 0 ? corrected(bottle) : plain(bottle.ingredientText);

  return cached((profile: Profile): Labels => {
    const fit = cached((of: Label) => assess(of, profile), new WeakMap());
    return { reader, label, fit: (bottle) => fit(label(bottle)) };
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
