import { photoIdOfFile } from '@hair/core/photos';
import type { Context } from '../../context';
import { folderOf, postAlbum } from './albums';

/**
 * Removes the photos of members and posts that a restored database lacks, which no later deletion could find.
 * A row is always stored before its files, so only a restore leaves any. No server may be running.
 */
export async function removeStrayFiles({ db, files }: Context): Promise<void> {
  const members = new Set((await db.selectFrom('users').select('id').execute()).map(({ id }) => id));
  for (const id of await files.list('users')) if (!members.has(id)) await files.remove(`users/${id}`);

  const rows = await db.selectFrom('photos').select(['albumId', 'id']).where('album', '=', 'posts').execute();
  const posts = new Set(rows.map(({ albumId }) => albumId));
  const photos = new Set(rows.map(({ albumId, id }) => `${albumId}/${id}`));
  for (const postId of await files.list('posts')) {
    const folder = folderOf(postAlbum(postId));
    if (!posts.has(postId)) await files.remove(folder);
    for (const name of await files.list(folder)) {
      if (!photos.has(`${postId}/${photoIdOfFile(name)}`)) await files.remove(`${folder}/${name}`);
    }
  }
}
