import { PHOTO_TYPE } from '@hair/core/photos';
import type { Loan, PhotoPorts } from '../../../ports/photos';
import { choose } from './choose';
import { darkroomInWorker } from './darkroom';
import { indexedDbFiles } from './files';

const files = indexedDbFiles('hair-photos');

function lend(bytes: Uint8Array): Loan {
  const uri = URL.createObjectURL(new Blob([bytes.slice()], { type: PHOTO_TYPE }));
  return { uri, release: () => URL.revokeObjectURL(uri) };
}

export const webPhotos: PhotoPorts = {
  choose(source) {
    // Skia loads while she looks for the photo.
    darkroomInWorker.warmUp();
    return choose(source);
  },
  darkroom: darkroomInWorker,
  files,
  async show(folder, name) {
    const bytes = await files.read(folder, name);
    return bytes && lend(bytes);
  },
  lend: (bytes) => Promise.resolve(lend(bytes)),
  // A page's temporary copies are in memory, and go with it.
  clearTemporary: () => Promise.resolve(),
};
