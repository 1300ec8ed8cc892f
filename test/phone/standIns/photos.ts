import type { PhotoPorts } from '../../../apps/mobile/src/ports/photos';
import { memoryFiles } from '../../photos/memoryFiles';

const PICTURE = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

const loan = (name: string) => ({ uri: `file:///${name}`, release: () => undefined });

/** She always picks the same picture, which the darkroom hands back as it is. test/photos covers the drawing. */
export function standInPhotos(): PhotoPorts {
  const files = memoryFiles();
  return {
    choose: async () => PICTURE,
    darkroom: {
      develop: async (bytes) => ({ bytes, width: 1536, height: 2048 }),
      sideBySide: async () => ({ bytes: PICTURE, width: 2048, height: 1700 }),
    },
    files,
    show: async (folder, name) => (await files.read(folder, name)) && loan(name),
    lend: async () => loan('lent.jpg'),
    clearTemporary: async () => undefined,
  };
}
