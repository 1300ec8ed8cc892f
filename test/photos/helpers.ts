import { readdir } from 'node:fs/promises';
import path from 'node:path';

export const namesOf = (...ids: string[]) => ids.flatMap((id) => [`${id}.jpg`, `${id}.thumb.jpg`]).sort();

/** The names in a folder of the server's media. */
export async function onDisk(api, folder: string): Promise<string[]> {
  await api.settle();
  return (await readdir(path.join(api.mediaDir, folder)).catch(() => [])).sort();
}

export const diskFull = () => Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
