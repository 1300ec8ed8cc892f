// Jest's phone tests use this too, so it imports nothing from Node or Vitest.
import type { PhotoFiles } from '@hair/client/photos';

export interface MemoryFiles extends PhotoFiles {
  /** By `folder/name`. */
  entries: Map<string, Uint8Array>;
  /** While true, a write fails, as on a full disk. */
  full: boolean;
}

export function memoryFiles(): MemoryFiles {
  const entries = new Map<string, Uint8Array>();
  const within = (folder: string) => [...entries.keys()].filter((key) => key.startsWith(`${folder}/`));
  const files: MemoryFiles = {
    entries,
    full: false,
    async write(folder, name, bytes) {
      if (files.full) throw new Error('The disk is full.');
      entries.set(`${folder}/${name}`, bytes);
    },
    read: async (folder, name) => entries.get(`${folder}/${name}`),
    list: async (folder) => within(folder).map((key) => key.slice(folder.length + 1)),
    remove: async (folder, name) => void entries.delete(`${folder}/${name}`),
    clear: async (folder) => within(folder).forEach((key) => entries.delete(key)),
  };
  return files;
}
