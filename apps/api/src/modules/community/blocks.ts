import type { Member } from '@hair/core/accounts';
import type { Restriction, Target } from '@hair/core/community';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../database';
import { milliseconds, readPage } from './rows';
import { lockWriting, otherAuthorOf } from './writings';

export const blockAuthor = ({ transaction, clock }: Context, member: Member, target: Target) =>
  transaction(async (tx) => {
    const blockedId = otherAuthorOf(await lockWriting(tx, member, target), member);
    await tx
      .insertInto('blocks')
      .values({ blockerId: member.id, blockedId, createdAt: new Date(clock.now()) })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  });

export const readBlocks = (db: Db, userId: string, cursor?: number) =>
  readPage(
    db,
    sql<Restriction>`
      select blocks.id, display_name, ${sql.raw(milliseconds('blocks.created_at'))} as created_at
      from blocks join users on users.id = blocked_id
      where blocker_id = ${userId}
      order by blocks.created_at desc, blocks.id`,
    cursor,
  );

export const unblock = (db: Db, userId: string, id: string) =>
  db.deleteFrom('blocks').where('id', '=', id).where('blockerId', '=', userId).execute();
