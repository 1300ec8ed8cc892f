import { folderEnd, type LocalStore } from '@hair/client';
import type { NitroSQLiteConnection, Transaction } from 'react-native-nitro-sqlite';

/** Asynchronous calls only: nitro-sqlite throws on a synchronous one while others are queued. */
type Connection = Pick<NitroSQLiteConnection, 'executeAsync' | 'transaction'>;

async function select(from: Pick<Transaction, 'executeAsync'>, where: string, parameters: string[]) {
  const { rows } = await from.executeAsync<{ key: string; text: string }>(
    `SELECT key, text FROM entries WHERE ${where}`,
    parameters,
  );
  return new Map(rows._array.map(({ key, text }) => [key, text]));
}

async function prepare(database: Connection) {
  // Otherwise her records could be read from the file's free pages after she signs out.
  await database.executeAsync('PRAGMA secure_delete = ON');
  await database.executeAsync(
    'CREATE TABLE IF NOT EXISTS entries (key TEXT PRIMARY KEY NOT NULL, text TEXT NOT NULL)',
  );
}

export function sqliteStore(database: Connection): LocalStore {
  const ready = prepare(database);
  return {
    async read(folder) {
      await ready;
      return select(database, 'key >= ? AND key < ?', [folder, folderEnd(folder)]);
    },
    async update(keys, change) {
      await ready;
      await database.transaction(async (transaction) => {
        const current = await select(transaction, `key IN (${keys.map(() => '?').join()})`, [...keys]);
        for (const [key, text] of change(current)) {
          if (text === undefined) await transaction.executeAsync('DELETE FROM entries WHERE key = ?', [key]);
          else await transaction.executeAsync('REPLACE INTO entries (key, text) VALUES (?, ?)', [key, text]);
        }
      });
    },
    async clear(folders) {
      await ready;
      await database.transaction(async (transaction) => {
        for (const folder of folders) {
          await transaction.executeAsync('DELETE FROM entries WHERE key >= ? AND key < ?', [
            folder,
            folderEnd(folder),
          ]);
        }
      });
    },
  };
}
