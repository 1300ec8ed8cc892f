import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../database';
import type { Caller } from '../auth/authenticate';
import { LISTED_POST, readPage, toListedPost, type PostRow } from './rows';
import { isPublished, maySee } from './visibility';
import { lockOwn } from './writings';

const isNewTo = (id: string) => sql<boolean>`unread and ${maySee({ id, role: 'member' }, 'replies')}`;

export async function readMyPosts(context: Context, caller: Caller, cursor?: number) {
  const { id } = caller.member;
  const query = sql<PostRow & { newReplies: number }>`
    select ${LISTED_POST}, new_replies
    from posts, lateral (
      select count(*)::int as new_replies from replies where post_id = posts.id and ${isNewTo(id)}
    ) counted
    where author_id = ${id}
    order by new_replies > 0 desc, seq desc`;
  const { items, next } = await readPage(context.db, query, cursor);
  return {
    items: items.map((row) => ({ ...toListedPost(context, caller, row), newReplies: row.newReplies })),
    next,
  };
}

export async function countNewReplies(db: Db, userId: string): Promise<number> {
  const { count } = await db
    .selectFrom('posts')
    .innerJoin('replies', 'replies.postId', 'posts.id')
    .select(sql<number>`count(*)::int`.as('count'))
    .where('posts.authorId', '=', userId)
    .where(isNewTo(userId))
    .executeTakeFirstOrThrow();
  return count;
}

/** A reply that is out of sight stays unread, and so is new to her once a moderator clears it. */
export const markRead = (context: Context, { member }: Caller, id: string, cursor: number) =>
  context.transaction(async (tx) => {
    await lockOwn(tx, member, { kind: 'posts', id });
    await tx
      .updateTable('replies')
      .from('posts')
      .set({ unread: false })
      .whereRef('posts.id', '=', 'postId')
      .where('postId', '=', id)
      .where('unread', '=', true)
      .where('revision', '<=', cursor)
      .where(isPublished('replies'))
      .execute();
  });
