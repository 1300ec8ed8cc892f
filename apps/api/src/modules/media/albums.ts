import { photoFileName, type PhotoSize } from '@hair/core/photos';
import type { Context } from '../../context';
import type { Db } from '../../database';
import type { Album, PhotoAddress } from './tables';

export const memberAlbum = (userId: string): Album => ({ album: 'users', albumId: userId });

// PostgreSQL gives a UUID back in lower case, and a row must lead to its files.
export const postAlbum = (postId: string): Album => ({ album: 'posts', albumId: postId.toLowerCase() });

export const folderOf = ({ album, albumId }: Album): string =>
  album === 'users' ? `users/${albumId}/progress` : `posts/${albumId}`;

export const keyOf = (photo: PhotoAddress, size: PhotoSize): string =>
  `${folderOf(photo)}/${photoFileName(photo.id, size)}`;

export const rowsOf = (db: Db, { album, albumId }: Album) =>
  db
    .selectFrom('photos')
    .select(['id', 'width', 'height'])
    .where('album', '=', album)
    .where('albumId', '=', albumId);

export const rowOf = (db: Db, photo: PhotoAddress) => rowsOf(db, photo).where('id', '=', photo.id);

/** An album's photos, newest first. After a crash or a restore a row can lack its file, and is left out. */
export async function listPhotos({ db, files }: Context, album: Album) {
  const rows = await rowsOf(db, album).orderBy('createdAt', 'desc').execute();
  const names = new Set(await files.list(folderOf(album)));
  return rows.filter(({ id }) => names.has(photoFileName(id, 'full')));
}

/** Undefined if it has gone. The caller reads or destroys the stream. */
export const openPhoto = ({ files }: Context, photo: PhotoAddress, size: PhotoSize = 'full') =>
  files.open(keyOf(photo, size));
