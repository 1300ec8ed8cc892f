import { folderEnd } from '@hair/client';
import type { PhotoFiles } from '@hair/client/photos';
import { openDB, type DBSchema, type IDBPDatabase } from 'idb';

interface Schema extends DBSchema {
  // Bytes, because Safari's private windows refuse to store a Blob.
  files: { key: string; value: Uint8Array };
}

const within = (folder: string) => IDBKeyRange.bound(`${folder}/`, folderEnd(`${folder}/`), false, true);

export function indexedDbFiles(name: string): PhotoFiles {
  // A connection for each use, because Safari drops those of a tab left in the background, as for the camera.
  async function withDatabase<T>(work: (database: IDBPDatabase<Schema>) => Promise<T>): Promise<T> {
    const database = await openDB<Schema>(name, 1, {
      upgrade: (fresh) => void fresh.createObjectStore('files'),
    });
    return work(database).finally(() => database.close());
  }

  return {
    write: (folder, file, bytes) =>
      withDatabase(async (database) => {
        const { store, done } = database.transaction('files', 'readwrite', { durability: 'strict' });
        await Promise.all([store.put(bytes, `${folder}/${file}`), done]);
      }),
    read: (folder, file) => withDatabase((database) => database.get('files', `${folder}/${file}`)),
    async list(folder) {
      const keys = await withDatabase((database) => database.getAllKeys('files', within(folder)));
      return keys.map((key) => key.slice(folder.length + 1));
    },
    remove: (folder, file) => withDatabase((database) => database.delete('files', `${folder}/${file}`)),
    clear: (folder) => withDatabase((database) => database.delete('files', within(folder))),
  };
}
