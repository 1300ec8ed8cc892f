import * as fs from '@dr.pogodin/react-native-fs';
import { newId } from '@hair/client';
import type { PhotoFiles } from '@hair/client/photos';
import { fromByteArray, toByteArray } from 'base64-js';
import type { PhotoPorts } from '../../../ports/photos';

const LOANS = `${fs.CachesDirectoryPath}/photo-loans`;

const pathOf = (...parts: string[]) => [fs.DocumentDirectoryPath, 'photos', ...parts].join('/');

export const readBytes = async (path: string) => toByteArray(await fs.readFile(path, 'base64'));

export async function removePath(path: string): Promise<void> {
  if (await fs.exists(path)) await fs.unlink(path);
}

async function writeTemporary(bytes: Uint8Array): Promise<string> {
  const path = `${LOANS}/${newId()}.jpg`;
  await fs.mkdir(LOANS);
  await fs.writeFile(path, fromByteArray(bytes), 'base64');
  return path;
}

export const diskFiles: PhotoFiles = {
  async write(folder, name, bytes) {
    // A name always stands for the same picture, and iOS will not move a file onto another.
    if (await fs.exists(pathOf(folder, name))) return;
    await fs.mkdir(pathOf(folder));
    await fs.moveFile(await writeTemporary(bytes), pathOf(folder, name));
  },
  read: async (folder, name) =>
    (await fs.exists(pathOf(folder, name))) ? readBytes(pathOf(folder, name)) : undefined,
  list: async (folder) => ((await fs.exists(pathOf(folder))) ? fs.readdir(pathOf(folder)) : []),
  remove: (folder, name) => removePath(pathOf(folder, name)),
  clear: (folder) => removePath(pathOf(folder)),
};

export const show: PhotoPorts['show'] = async (folder, name) => {
  const path = pathOf(folder, name);
  return (await fs.exists(path)) ? { uri: `file://${path}`, release: () => undefined } : undefined;
};

export const lend: PhotoPorts['lend'] = async (bytes) => {
  const path = await writeTemporary(bytes);
  return { uri: `file://${path}`, release: () => void removePath(path).catch(console.error) };
};

export const clearLoans = () => removePath(LOANS);
