import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../database';
import { DAY } from '../../durations';
import { Refusal } from '../../http';
import { listPhotos, postAlbum, removePhotos } from '../media';
import type { StoredImage } from './tables';
import { maySee, notShown } from './visibility';
import { lockId } from './writings';

/** A post's id is hers from her first upload, before the post itself exists. */
export async function refuseOthersDraft(tx: Db, postId: string, memberId: string): Promise<void> {
  const others = tx
    .selectFrom('photos')
    .select('id')
    .where((photo) => photo.and(postAlbum(postId)))
    .where('userId', '!=', memberId);
  if (await others.executeTakeFirst()) throw notShown('posts');
}

/** The uploads with these ids, in their order. Any others that the post had are removed. */
export async function keepOnlyImages(
  context: Context,
  tx: Db,
  postId: string,
  ids: readonly string[],
): Promise<StoredImage[]> {
  const album = postAlbum(postId);
  const uploaded = await listPhotos({ ...context, db: tx }, album);
  const unused = uploaded.map(({ id }) => id).filter((id) => !ids.includes(id));
  if (unused.length > 0) await removePhotos(context, tx, album, unused);

  return [...new Set(ids)].map((id) => {
    const image = uploaded.find((each) => each.id === id);
    if (!image) throw new Refusal(409, 'image_missing', 'One of the photos didn’t reach us. Try again.');
    return image;
  });
}

/** Answers for an image link, which names the sign-in that it was made for. */
export async function maySeePost({ db }: Context, postId: string, signInId: string): Promise<boolean> {
  const viewer = await db
    .selectFrom('signIns')
    .innerJoin('users', 'users.id', 'signIns.userId')
    .select(['users.id', 'users.role'])
    .where('signIns.id', '=', signInId)
    .executeTakeFirst();
  if (!viewer) return false;
  const post = db.selectFrom('posts').select('id').where('id', '=', postId).where(maySee(viewer, 'posts'));
  return (await post.executeTakeFirst()) !== undefined;
}

/** Removes the uploads of posts and edits that were never saved. */
export async function sweepImages(context: Context): Promise<void> {
  const { rows } = await sql<{ postId: string; ids: string[] }>`
    select album_id as post_id, array_agg(photos.id) as ids
    from photos left join posts on posts.id = album_id
    where album = 'posts' and photos.created_at < ${new Date(context.clock.now() - DAY)}
      and (images @> jsonb_build_array(jsonb_build_object('id', photos.id))) is not true
    group by album_id`.execute(context.db);

  for (const { postId, ids } of rows) {
    await context.transaction(async (tx) => {
      // She may be sending yesterday's draft at this very moment.
      await lockId(tx, postId);
      const post = await tx.selectFrom('posts').select('images').where('id', '=', postId).executeTakeFirst();
      const abandoned = ids.filter((id) => !post?.images.some((image) => image.id === id));
      await removePhotos(context, tx, postAlbum(postId), abandoned);
    });
  }
}
