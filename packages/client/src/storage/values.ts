import { getOrAdd } from '../getOrAdd';
import { createObservable } from '../observable';
import type { LocalCollection, LocalValue } from '../types';
import type { Storage } from './storage';

const encode = (value: unknown) => (value === undefined ? undefined : JSON.stringify(value));
const decode = (text: string | undefined): unknown => (text === undefined ? undefined : JSON.parse(text));

/** Shows a new value at once, and falls back to the stored one if it cannot be kept. */
function createSlot(storage: Storage, key: string) {
  const shown = createObservable<unknown>(undefined);
  let stored: string | undefined;
  let writing = 0;

  function settle() {
    if (writing === 0 && encode(shown.get()) !== stored) shown.set(decode(stored));
  }

  const value: LocalValue<unknown> = {
    ...shown,
    async set(next) {
      const written = new Map([[key, encode(next)]]);
      // Queued before listeners run, in case one of them sets the value again.
      const saved = storage.update([], () => written);
      writing++;
      try {
        shown.set(next);
        await saved;
      } finally {
        writing--;
        settle();
      }
    },
  };

  function onStored(text: string | undefined) {
    stored = text;
    settle();
  }

  return { value, onStored };
}

export async function openValues(storage: Storage, folder: string, closed: AbortSignal) {
  const slots = new Map<string, ReturnType<typeof createSlot>>();
  const slotAt = (key: string) => getOrAdd(slots, key, () => createSlot(storage, key));
  await storage.watch(folder, closed, (changed) => {
    for (const [key, text] of changed) slotAt(key).onStored(text);
  });
  return <T>(name: string) => slotAt(folder + name).value as LocalValue<T>;
}

export function createCollection<T>(storage: Storage, folder: string): LocalCollection<T> {
  return {
    async readAll() {
      const stored = await storage.read(folder);
      return new Map([...stored].map(([key, text]) => [key.slice(folder.length), decode(text) as T]));
    },
    write(entries) {
      const written = new Map([...entries].map(([key, value]) => [folder + key, encode(value)]));
      return storage.update([], () => written);
    },
  };
}
