import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { errorCode } from '../errorCode';
import type { FileStore } from '../ports';

function ignoreMissing(error: unknown): undefined {
  if (errorCode(error) !== 'ENOENT') throw error;
}

export function diskFileStore(directory: string): FileStore {
  const root = path.resolve(directory);

  function locate(key: string): string {
    const file = path.resolve(root, key);
    if (!file.startsWith(root + path.sep)) throw new Error('A file key must stay inside the media folder.');
    return file;
  }

  return {
    async write(key, bytes) {
      const file = locate(key);
      // Beside its target, so that removing a member's folder also removes what a crash left in it.
      const partial = `${file}.${randomUUID()}.partial`;
      await mkdir(path.dirname(file), { recursive: true });
      try {
        await writeFile(partial, bytes, { flush: true });
        await rename(partial, file);
      } catch (error) {
        await rm(partial, { force: true });
        throw error;
      }
    },
    async open(key) {
      const file = await open(locate(key)).catch(ignoreMissing);
      return file && { size: (await file.stat()).size, stream: file.createReadStream() };
    },
    async list(folder) {
      const names = await readdir(locate(folder)).catch(ignoreMissing);
      return names?.filter((name) => !name.endsWith('.partial')) ?? [];
    },
    async remove(key) {
      await rm(locate(key), { recursive: true, force: true });
    },
  };
}
