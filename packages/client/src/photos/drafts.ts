import { photoFileName, photoIdOfFile } from '@hair/core/photos';
import type { Account } from '../types';
import type { PhotoData, PhotoStore } from './store';

/** Photos that outlast a restart in a folder of their own, which is never uploaded. */
export function createDrafts(account: Account, store: PhotoStore) {
  const { files, drafts: folder } = store;
  const lists = account.collection<Omit<PhotoData, 'bytes' | 'thumb'>[]>('draft-photos');

  return {
    /** Makes these the photos of the draft with this name. An empty list lets them all go. */
    hold: (draft: string, photos: readonly PhotoData[]): Promise<void> =>
      store.change(async () => {
        const names = await files.list(folder);
        for (const photo of photos) {
          if (!names.includes(photoFileName(photo.id, 'full'))) await store.writePhoto(folder, photo);
        }
        const list = photos.map(({ id, width, height, blurred }) => ({ id, width, height, blurred }));
        await lists.write([[draft, list.length > 0 ? list : undefined]]);

        const held = new Set([...(await lists.readAll()).values()].flat().map(({ id }) => id));
        for (const name of names) if (!held.has(photoIdOfFile(name))) await files.remove(folder, name);
      }),

    held: (draft: string): Promise<PhotoData[]> =>
      store.change(async () => {
        const photos: PhotoData[] = [];
        for (const photo of (await lists.readAll()).get(draft) ?? []) {
          const bytes = await files.read(folder, photoFileName(photo.id, 'full'));
          const thumb = await files.read(folder, photoFileName(photo.id, 'thumb'));
          if (bytes && thumb) photos.push({ ...photo, bytes, thumb });
        }
        return photos;
      }),
  };
}
