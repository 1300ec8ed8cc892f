// Jest's phone tests use this too, so it imports nothing from Node or Vitest.
import { systemTimer, type ClientPorts, type Keychain, type LocalStore } from '@hair/client';
import { systemClock } from '@hair/core/calendar';

export interface MemoryStore extends LocalStore {
  entries: Map<string, string>;
  /** While true, anything but a removal fails, as on a full disk. */
  full: boolean;
}

export function memoryStore(): MemoryStore {
  const entries = new Map<string, string>();
  const within = (folder: string) => [...entries].filter(([key]) => key.startsWith(folder));
  const store: MemoryStore = {
    entries,
    full: false,
    read: async (folder) => new Map(within(folder)),
    async update(keys, change) {
      const written = [...change(new Map(keys.map((key) => [key, entries.get(key)])))];
      if (store.full && written.some(([, text]) => text !== undefined)) throw new Error('The disk is full.');
      for (const [key, text] of written) {
        if (text === undefined) entries.delete(key);
        else entries.set(key, text);
      }
    },
    async clear(folders) {
      for (const [key] of folders.flatMap(within)) entries.delete(key);
    },
  };
  return store;
}

export function memoryKeychain(): Keychain {
  let held: string | undefined;
  return {
    read: async () => held,
    write: async (token) => void (held = token),
    clear: async () => void (held = undefined),
  };
}

/**
 * A phone that keeps everything in memory, and has no signal unless given `fetch` and `serverUrl`.
 * `wake()` brings it to the foreground. Call `client.close()` afterwards to stop the sync timer.
 */
export function memoryPorts(overrides: Partial<ClientPorts> = {}): ClientPorts & { wake(): void } {
  const listeners = new Set<() => void>();
  return {
    serverUrl: 'http://localhost',
    fetch: () => Promise.reject(new TypeError('Network request failed')),
    store: memoryStore(),
    refreshToken: memoryKeychain(),
    clock: systemClock,
    timer: systemTimer,
    onWake(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    wake: () => [...listeners].forEach((listener) => listener()),
    ...overrides,
  };
}
