import { sql } from 'kysely';
import type { Db } from '../../database';
import type { Erasure } from '../../module';
import { postAlbum } from '../media';
import { lockThreads, NEXT_REVISION, tallyReplies } from './writings';

/** All that she has written, oldest first and whatever its status. Give an image to `openPhoto`. */
export async function readCommunityWriting(db: Db, userId: string) {
  const shared = ['id', 'body', 'curlPattern', 'createdAt', 'editedAt'] as const;
  const posts = await db
    .selectFrom('posts')
    .select([...shared, 'topic', 'title', 'images'])
    .where('authorId', '=', userId)
    .orderBy('createdAt')
    .execute();
  const replies = await db
    .selectFrom('replies')
    .select([...shared, 'postId', 'helpful'])
    .where('authorId', '=', userId)
    .orderBy('position')
    .execute();
  const reports = await db
    .selectFrom('reports')
    .select(['kind', 'targetId', 'reason', 'note', 'createdAt'])
    .where('reporterId', '=', userId)
    .orderBy('id')
    .execute();
  return {
    posts: posts.map((post) => ({
      ...post,
      images: post.images.map(({ id }) => ({ ...postAlbum(post.id), id })),
    })),
    replies,
    reports,
  };
}

const UNSIGNED = { authorId: null, curlPattern: null };
/** With no text there is nothing left to review. */
const ERASED = { body: '', blockedWord: null, reported: false, heldByReports: false };

/** Every thread in which she has written or reported. */
export const lockHerThreads = (tx: Db, userId: string) =>
  lockThreads(
    tx,
    sql`
      select id from posts where author_id = ${userId}
      union select post_id from replies where author_id = ${userId}
      union select post_id from reports where reporter_id = ${userId}`,
  );

/** Leaves her posts and replies with no author. The media module removes the images themselves. */
export async function unlinkWriting(tx: Db, { userId, erasePosts }: Erasure): Promise<void> {
  const threads = await lockHerThreads(tx, userId);
  await tx
    .updateTable('replies')
    .set({ unread: false })
    .where('postId', 'in', tx.selectFrom('posts').select('id').where('authorId', '=', userId))
    .execute();
  await tx
    .updateTable('replies')
    .set({ ...UNSIGNED, ...(erasePosts && ERASED), revision: NEXT_REVISION })
    .where('authorId', '=', userId)
    .execute();
  await tx
    .updateTable('posts')
    .set({ ...UNSIGNED, ...(erasePosts && { ...ERASED, title: '', words: '' }), images: '[]' })
    .where('authorId', '=', userId)
    .execute();
  await tallyReplies(tx, threads);
}
