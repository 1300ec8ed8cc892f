import { PHOTO_TYPE } from '@hair/core/photos';
import type { Loan, PhotoPorts } from '../../../ports/photos';
import { choose } from './choose';
import { darkroomInWorker } from './darkroom';
import { indexedDbFiles } from './files';

/** An image that was drawn just before its screen closed has yet to fetch its address. */
const GRACE_MS = 3000;

const files = indexedDbFiles('hair-photos');

function lend(bytes: Uint8Array): Loan {
  const uri = URL.createObjectURL(new Blob([bytes.slice()], { type: PHOTO_TYPE }));
  return { uri, release: () => void setTimeout(() => URL.revokeObjectURL(uri), GRACE_MS) };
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
