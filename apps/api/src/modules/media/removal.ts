import { PHOTO_SIZES } from '@hair/core/photos';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../database';
import type { Job } from '../../jobs';
import { folderOf, keyOf, postAlbum, rowsOf } from './albums';
import { lockUser } from '../account/lock';
import type { Album } from './tables';

interface Removal extends Album {
  userId: string;
  ids: readonly string[];
}

export const removeFiles: Job<Removal> = {
  name: 'remove-photo-files',
  run: ({ transaction, files }, { userId, ids, ...album }) =>
    transaction(async (tx) => {
      await lockUser(tx, userId);
      // A record that arrived since may show the same photo, which may have been uploaded again by now.
      const kept = new Set((await rowsOf(tx, album).execute()).map(({ id }) => id));
      if (album.album === 'posts' && kept.size === 0) return files.remove(folderOf(album));
      for (const id of ids.filter((each) => !kept.has(each))) {
        for (const size of PHOTO_SIZES.toReversed()) await files.remove(keyOf({ ...album, id }, size));
      }
    }),
};

/** Removes some photos of an album, or all. Their links stop working as `tx` commits, and the files follow. */
export async function removePhotos(
  { jobs }: Context,
  tx: Db,
  { album, albumId }: Album,
  ids?: readonly string[],
): Promise<void> {
  const all = tx.deleteFrom('photos').where('album', '=', album).where('albumId', '=', albumId);
  const chosen = ids ? all.where('id', '=', sql<string>`any(${ids})`) : all;
  const rows = await chosen.returning(['id', 'userId']).execute();
  // Her own files go even without a row, which a restored database may lack.
  const userId = album === 'users' ? albumId : rows[0]?.userId;
  if (userId === undefined) return;
  await jobs.enqueue(tx, removeFiles, { album, albumId, userId, ids: ids ?? rows.map(({ id }) => id) });
}

/** Removes every photo that she uploaded, those in her posts too. */
export async function erasePhotos({ files }: Context, tx: Db, userId: string): Promise<void> {
  const rows = await tx
    .deleteFrom('photos')
    .where('userId', '=', userId)
    .returning(['album', 'albumId'])
    .execute();
  const postIds = new Set(rows.filter(({ album }) => album === 'posts').map(({ albumId }) => albumId));
  for (const postId of postIds) await files.remove(folderOf(postAlbum(postId)));
  await files.remove(`users/${userId}`);
}
