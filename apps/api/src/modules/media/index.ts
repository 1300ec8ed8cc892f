import type { PhotoKeeper } from '../sync';
import { memberAlbum } from './albums';
import { erasePhotos, removeFiles, removePhotos } from './removal';
import { routes } from './routes';
import { removeStrayFiles } from './strays';

export { listPhotos, memberAlbum, openPhoto, postAlbum } from './albums';
export { PHOTO_UPLOAD } from './encode';
export { signLink, signPhoto, type PostPhotoGate } from './links';
export { removePhotos } from './removal';
export { storePhoto } from './store';

export const mediaModule: PhotoKeeper = {
  routes,
  jobs: [removeFiles],
  async photosChanged(context, tx, { userId, released }) {
    if (released.length > 0) await removePhotos(context, tx, memberAlbum(userId), released);
  },
  erase: (context, tx, { userId }) => erasePhotos(context, tx, userId),
  commands(program, withContext) {
    program.hook('postAction', async (_program, command) => {
      if (command.name() === 'after-restore') await withContext(removeStrayFiles);
    });
  },
};
