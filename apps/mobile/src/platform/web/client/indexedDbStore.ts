import { folderEnd, type LocalStore } from '@hair/client';
import { openDB, type DBSchema, type IDBPDatabase, type IDBPObjectStore } from 'idb';

interface Schema extends DBSchema {
  entries: { key: string; value: string };
}

type Table<Mode extends IDBTransactionMode> = IDBPObjectStore<Schema, ['entries'], 'entries', Mode>;

const within = (folder: string) => IDBKeyRange.bound(folder, folderEnd(folder), false, true);

export function indexedDbStore(name: string): LocalStore {
  let connection: Promise<IDBPDatabase<Schema>> | undefined;

  async function begin<Mode extends IDBTransactionMode>(mode: Mode) {
    connection ??= openDB<Schema>(name, 1, {
      upgrade: (database) => void database.createObjectStore('entries'),
    });
    // Strict, so that "saved on this device" holds through a flat battery.
    return (await connection).transaction('entries', mode, { durability: 'strict' });
  }

  async function transact<Mode extends IDBTransactionMode, T>(
    mode: Mode,
    work: (table: Table<Mode>) => Promise<T>,
  ) {
    const transaction = await begin(mode).catch(() => {
      // Safari drops the connection of a tab left in the background.
      connection = undefined;
      return begin(mode);
    });
    const working = work(transaction.store).catch((error: unknown) => {
      // A request that fails aborts by itself, but after one that throws the earlier ones would commit.
      if (!transaction.error) transaction.abort();
      throw error;
    });
    const [result] = await Promise.all([working, transaction.done]);
    return result;
  }

  return {
    read: (folder) =>
      transact('readonly', async (table) => {
        const [keys, texts] = await Promise.all([
          table.getAllKeys(within(folder)),
          table.getAll(within(folder)),
        ]);
        return new Map(keys.map((key, index) => [key, texts[index] ?? '']));
      }),
    update: (keys, change) =>
      transact('readwrite', async (table) => {
        const current = await Promise.all(keys.map(async (key) => [key, await table.get(key)] as const));
        const written = [...change(new Map(current))];
        await Promise.all(
          written.map(async ([key, text]) => (text === undefined ? table.delete(key) : table.put(text, key))),
        );
      }),
    clear: (folders) =>
      transact('readwrite', async (table) => {
        await Promise.all(folders.map((folder) => table.delete(within(folder))));
      }),
  };
}
