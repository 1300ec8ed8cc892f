import type { ReviewStatus, Target } from '@hair/core/community';
import { sql, type RawBuilder, type Selectable, type Updateable } from 'kysely';
import type { Db } from '../../database';
import { forbidden, notFound } from '../../http';
import type { CommunityTables, WritingColumns } from './tables';
import { isPublished, maySee, notShown, type Viewer } from './visibility';

/** A post or reply that cannot change until the transaction ends. */
export interface Locked
  extends
    Target,
    Pick<Selectable<WritingColumns>, 'authorId' | 'body' | 'cleared' | 'editedAt' | 'flaggedAt'> {
  status: ReviewStatus;
  postId: string;
  postAuthorId: string | null;
}

/** Locks an id that may have no row yet. */
export const lockId = (tx: Db, id: string) =>
  sql`select pg_advisory_xact_lock(hashtextextended(${id}, 0))`.execute(tx);

/** Every change to a post or its replies starts here, and so takes its turn at the post's row. */
export async function lockWriting(tx: Db, viewer: Viewer, { kind, id }: Target): Promise<Locked> {
  const postId = kind === 'posts' ? id : sql`(select post_id from replies where id = ${id})`;
  await sql`select from posts where id = ${postId} for no key update`.execute(tx);

  const row = sql.raw(kind);
  const { rows } = await sql<Omit<Locked, keyof Target>>`
    select ${row}.author_id, ${row}.body, ${row}.status, ${row}.cleared, ${row}.edited_at, ${row}.flagged_at,
      posts.id as post_id, posts.author_id as post_author_id
    from posts ${kind === 'replies' ? sql`join replies on post_id = posts.id and ${maySee(viewer, kind)}` : sql``}
    where ${row}.id = ${id} and ${maySee(viewer, 'posts')}`.execute(tx);
  if (!rows[0]) throw notShown(kind);
  return { kind, id, ...rows[0] };
}

/** Locks the posts whose ids a query selects, always in one order, and gives those ids. */
export async function lockThreads(tx: Db, postIds: RawBuilder<unknown>): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from posts where id in (${postIds}) order by id for no key update`.execute(tx);
  return rows.map(({ id }) => id);
}

export async function lockOwn(tx: Db, viewer: Viewer, target: Target): Promise<Locked> {
  const writing = await lockWriting(tx, viewer, target);
  if (writing.authorId !== viewer.id) throw forbidden('Only its author can do that.');
  return writing;
}

/** The member to block or suspend. */
export function otherAuthorOf({ authorId }: Locked, viewer: Viewer): string {
  if (authorId === null) throw notFound('Its author has deleted her account.');
  if (authorId === viewer.id) throw forbidden('You wrote this one yourself.');
  return authorId;
}

export const NEXT_REVISION = sql<number>`nextval('reply_revisions')`;

/** Follows any change to replies. Updating the posts is also what wakes their sockets. */
export async function tallyReplies(tx: Db, postIds: readonly string[]): Promise<void> {
  await sql`
    update posts set (reply_count, answered) = (
      select count(*), coalesce(bool_or(helpful), false)
      from replies where post_id = posts.id and ${isPublished('replies')})
    where id = any(${postIds})`.execute(tx);
}

export async function changeReply(
  tx: Db,
  { id, postId }: Locked,
  changes: Updateable<CommunityTables['replies']>,
): Promise<void> {
  await tx
    .updateTable('replies')
    .set({ ...changes, revision: NEXT_REVISION })
    .where('id', '=', id)
    .execute();
  await tallyReplies(tx, [postId]);
}

export async function changeWriting(tx: Db, writing: Locked, changes: Updateable<WritingColumns>) {
  if (writing.kind === 'replies') await changeReply(tx, writing, changes);
  else await tx.updateTable('posts').set(changes).where('id', '=', writing.id).execute();
}

/** Its place in the queue: the one that it has, or else the end. */
export const queuedSince = ({ status, flaggedAt }: Locked, now: Date) =>
  status === 'visible' ? now : flaggedAt;
