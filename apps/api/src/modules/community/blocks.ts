import type { Member } from '@hair/core/accounts';
import type { Restriction, Target } from '@hair/core/community';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../database';
import { milliseconds, publicName, readPage } from './rows';
import { lockThreads, lockWriting, NEXT_REVISION, otherAuthorOf, tallyReplies } from './writings';

/** Her replies to the blocker's posts go and come back with a block, in counts and on open screens too. */
async function reviseReplies(tx: Db, { blockerId, blockedId }: { blockerId: string; blockedId: string }) {
  const threads = await lockThreads(
    tx,
    sql`
      select post_id from replies join posts on posts.id = post_id
      where posts.author_id = ${blockerId} and replies.author_id = ${blockedId}`,
  );
  await sql`
    update replies set revision = ${NEXT_REVISION}
    where author_id = ${blockedId} and post_id = any(${threads})`.execute(tx);
  await tallyReplies(tx, threads);
}

export const blockAuthor = (context: Context, member: Member, target: Target) =>
  context.transaction(async (tx) => {
    const blockedId = otherAuthorOf(await lockWriting(tx, member, target), member);
    const { displayName } = await tx
      .selectFrom('users')
      .select('displayName')
      .where('id', '=', blockedId)
      .executeTakeFirstOrThrow();
    const block = {
      blockerId: member.id,
      blockedId,
      displayName: publicName(context, displayName),
      createdAt: new Date(context.clock.now()),
    };
    await tx
      .insertInto('blocks')
      .values(block)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await reviseReplies(tx, block);
  });

export const readBlocks = (db: Db, userId: string, cursor?: number) =>
  readPage(
    db,
    sql<Restriction>`
      select id, display_name, ${sql.raw(milliseconds('created_at'))} as created_at
      from blocks where blocker_id = ${userId}
      order by blocks.created_at desc, id`,
    cursor,
  );

export const unblock = ({ transaction }: Context, userId: string, id: string) =>
  transaction(async (tx) => {
    const ended = await tx
      .deleteFrom('blocks')
      .where('id', '=', id)
      .where('blockerId', '=', userId)
      .returning(['blockerId', 'blockedId'])
      .executeTakeFirst();
    if (ended) await reviseReplies(tx, ended);
  });
