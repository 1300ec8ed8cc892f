import type { Member } from '@hair/core/accounts';
import type { ParsedOf } from '@hair/core/api';
import type { communityRoutes, Target } from '@hair/core/community';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../database';
import { HOUR } from '../../durations';
import { forbidden, Refusal } from '../../http';
import type { RateLimit } from '../../rateLimiter';
import { postAlbum, removePhotos, storePhoto } from '../media';
import { keepOnlyImages, refuseOthersDraft } from './images';
import { requireWriter } from './standing';
import { findBlockedWord, indexedText } from './words';
import {
  changeReply,
  lockId,
  lockOwn,
  lockWriting,
  queuedSince,
  tallyReplies,
  type Locked,
} from './writings';

const MAX_REPLIES = 2000;

const LIMITS = {
  posts: { name: 'posts', max: 10, window: HOUR, message: 'That’s a lot of posts at once.' },
  replies: { name: 'replies', max: 60, window: HOUR, message: 'That’s a lot of replies at once.' },
  edits: { name: 'edits', max: 60, window: HOUR, message: 'That’s a lot of edits at once.' },
} satisfies Record<string, RateLimit>;

const exists = async (db: Db, { kind, id }: Target) =>
  (await sql`select from ${sql.table(kind)} where id = ${id}`.execute(db)).rows.length > 0;

async function lockEditable(tx: Db, member: Member, target: Target): Promise<Locked> {
  const writing = await lockOwn(tx, member, target);
  if (writing.status === 'hidden') throw forbidden('A moderator has hidden this, so it can’t be edited.');
  return writing;
}

/** Runs `write` for a member who may write, with what she already has under this id. */
async function saving(
  context: Context,
  member: Member,
  target: Target,
  write: (tx: Db, now: Date, existing?: Locked) => Promise<void>,
): Promise<void> {
  await requireWriter(context, member);
  await context.limits.take(LIMITS[(await exists(context.db, target)) ? 'edits' : target.kind], member.id);
  await context.transaction(async (tx) => {
    // A retry can overtake the first attempt.
    await lockId(tx, target.id);
    const existing = (await exists(tx, target)) ? await lockEditable(tx, member, target) : undefined;
    await write(tx, new Date(context.clock.now()), existing);
  });
}

/** Her name goes out with whatever she writes. */
const blockedWordIn = ({ settings }: Context, { displayName }: Member, text: string) =>
  findBlockedWord(settings.blockedWords, text) ?? findBlockedWord(settings.blockedWords, displayName);

/** An edit ends a moderator's clearance. It lifts no hold that reports have placed. */
const edited = (writing: Locked, now: Date) => ({
  editedAt: now,
  cleared: false,
  flaggedAt: queuedSince(writing, now),
});

export async function uploadImage(
  context: Context,
  member: Member,
  { id, imageId }: ParsedOf<typeof communityRoutes.uploadImage>['params'],
  bytes: Buffer,
): Promise<void> {
  const post: Target = { kind: 'posts', id };
  await requireWriter(context, member);
  await storePhoto(context, {
    ...postAlbum(id),
    id: imageId,
    userId: member.id,
    bytes,
    async admit(tx) {
      if (await exists(tx, post)) await lockEditable(tx, member, post);
      await refuseOthersDraft(tx, id, member.id);
    },
  });
}

export const savePost = (
  context: Context,
  member: Member,
  id: string,
  { curlPattern, imageIds, ...text }: ParsedOf<typeof communityRoutes.savePost>['body'],
) =>
  saving(context, member, { kind: 'posts', id }, async (tx, now, existing) => {
    await refuseOthersDraft(tx, id, member.id);
    const images = JSON.stringify(await keepOnlyImages(context, tx, id, imageIds));
    const allText = `${text.title}\n${text.body}`;
    const content = {
      ...text,
      images,
      words: sql<string>`strip(to_tsvector('english', ${indexedText(allText)}))`,
      blockedWord: blockedWordIn(context, member, allText),
    };
    if (existing) {
      await tx
        .updateTable('posts')
        .set({ ...content, ...edited(existing, now) })
        .where('id', '=', id)
        .where(
          sql<boolean>`(topic, title, body, images) <> (${text.topic}, ${text.title}, ${text.body}, ${images})`,
        )
        .execute();
    } else {
      await tx
        .insertInto('posts')
        .values({ ...content, id, authorId: member.id, curlPattern, createdAt: now, flaggedAt: now })
        .execute();
    }
  });

export const saveReply = (
  context: Context,
  member: Member,
  id: string,
  { postId, curlPattern, body }: ParsedOf<typeof communityRoutes.saveReply>['body'],
) =>
  saving(context, member, { kind: 'replies', id }, async (tx, now, existing) => {
    const content = { body, blockedWord: blockedWordIn(context, member, body) };
    if (existing) {
      if (existing.body !== body) await changeReply(tx, existing, { ...content, ...edited(existing, now) });
      return;
    }
    const post = await lockWriting(tx, member, { kind: 'posts', id: postId });
    await refuseFullThread(tx, postId);
    const unread = post.authorId !== null && post.authorId !== member.id;
    await tx
      .insertInto('replies')
      .values({
        ...content,
        id,
        postId,
        unread,
        authorId: member.id,
        curlPattern,
        createdAt: now,
        flaggedAt: now,
      })
      .execute();
    await tallyReplies(tx, [postId]);
  });

async function refuseFullThread(tx: Db, postId: string) {
  const post = await tx
    .selectFrom('posts')
    .select('replyCount')
    .where('id', '=', postId)
    .executeTakeFirstOrThrow();
  if (post.replyCount < MAX_REPLIES) return;
  const message = `This post has reached ${MAX_REPLIES.toLocaleString('en-US')} replies. Start a new one to keep talking.`;
  throw new Refusal(409, 'thread_full', message);
}

export const markHelpful = (context: Context, member: Member, id: string, helpful: boolean) =>
  context.transaction(async (tx) => {
    const reply = await lockWriting(tx, member, { kind: 'replies', id });
    if (reply.postAuthorId !== member.id) throw forbidden('Only the post’s author can mark a reply helpful.');
    if (reply.authorId === member.id) throw forbidden('The helpful mark is for other members’ replies.');
    await changeReply(tx, reply, { helpful });
  });

const TOMBSTONE = { deleted: true, authorId: null, curlPattern: null, body: '', blockedWord: null };

export const removeWriting = (context: Context, member: Member, target: Target) =>
  context.transaction(async (tx) => {
    const writing = await lockOwn(tx, member, target);
    const { kind, id } = target;
    if (kind === 'replies') {
      await tx.deleteFrom('reports').where('kind', '=', kind).where('targetId', '=', id).execute();
      await changeReply(tx, writing, TOMBSTONE);
      return;
    }
    await tx.deleteFrom('reports').where('postId', '=', id).execute();
    await tx.deleteFrom('replies').where('postId', '=', id).execute();
    await removePhotos(context, tx, postAlbum(id));
    await tx
      .updateTable('posts')
      .set({ ...TOMBSTONE, title: '', words: '', images: '[]' })
      .where('id', '=', id)
      .execute();
  });
