import { StorageError } from '../errors';
import type { ClientPorts, Entries, StoreNews } from '../ports';
import { createQueue } from '../queue';

/** The `LocalStore`, with watchers that follow what this tab and any other writes to it. */
export interface Storage {
  read(folder: string): Promise<Map<string, string>>;
  /** As `LocalStore.update`. If `change` throws, nothing is written and the error is passed on. */
  update(keys: readonly string[], change: (current: Entries) => Entries): Promise<void>;
  clear(folders: readonly string[]): Promise<void>;
  /** Reports all of a folder before it resolves, and from then on the entries that change. */
  watch(folder: string, until: AbortSignal, listener: (changed: Entries) => void): Promise<void>;
  /** Catches up with other tabs. */
  reload(news: StoreNews): Promise<void>;
}

interface Watcher {
  folder: string;
  known: Entries;
  listener: (changed: Entries) => void;
}

function failed(cause: unknown): never {
  throw new StorageError(cause);
}

export function createStorage({ store, tabs }: Pick<ClientPorts, 'store' | 'tabs'>): Storage {
  // One operation at a time, so watchers hear of changes in the order that they were stored.
  const inTurn = createQueue();
  // Newest first, so an account's records show before the roster says that they have all been pulled.
  let watchers: Watcher[] = [];

  function show(entries: Entries) {
    for (const { folder, known, listener } of watchers) {
      const changed = [...entries].filter(([key, text]) => key.startsWith(folder) && known.get(key) !== text);
      for (const [key, text] of changed) known.set(key, text);
      if (changed.length > 0) listener(new Map(changed));
    }
  }

  /** Every watched key, as if it had been removed. */
  const blanks = () =>
    watchers.flatMap(({ known }) => [...known.keys()].map((key) => [key, undefined] as const));

  async function update(keys: readonly string[], change: (current: Entries) => Entries) {
    const read: Entries = new Map();
    let written: Entries = new Map();
    const thrown: unknown[] = [];
    await store
      .update(keys, (current) => {
        for (const key of keys) read.set(key, current.get(key));
        try {
          written = change(current);
        } catch (error) {
          // Kept from the store, which would report it as a failure of its own.
          thrown.push(error);
        }
        return written;
      })
      .catch(failed);
    if (written.size > 0) tabs?.announce([...written.keys()]);
    show(new Map([...read, ...written]));
    if (thrown.length > 0) throw thrown[0];
  }

  async function reloadEverything() {
    const entries: Entries = new Map(blanks());
    // Oldest first, so the records that are read are at least as new as the cursor.
    for (const { folder } of [...watchers].reverse()) {
      for (const [key, text] of await store.read(folder)) entries.set(key, text);
    }
    show(entries);
  }

  return {
    read: (folder) => inTurn(() => store.read(folder)),
    update: (keys, change) => inTurn(() => update(keys, change)),
    clear: (folders) =>
      inTurn(async () => {
        await store.clear(folders).catch(failed);
        tabs?.announce('everything');
        show(new Map(blanks().filter(([key]) => folders.some((folder) => key.startsWith(folder)))));
      }),
    watch: (folder, until, listener) =>
      inTurn(async () => {
        const watcher = { folder, listener, known: await store.read(folder) };
        if (until.aborted) return;
        watchers = [watcher, ...watchers];
        until.addEventListener('abort', () => (watchers = watchers.filter((other) => other !== watcher)));
        listener(watcher.known);
      }),
    reload: (news) =>
      inTurn(() => (news === 'everything' ? reloadEverything() : update(news, () => new Map()))),
  };
}
