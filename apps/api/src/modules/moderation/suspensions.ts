import type { Member } from '@hair/core/accounts';
import type { Restriction, Target } from '@hair/core/community';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../database';
import { forbidden } from '../../http';
import { lockWriting, milliseconds, otherAuthorOf, readPage } from '../community';
import { record } from './log';

export const suspendAuthor = (context: Context, moderator: Member, target: Target) =>
  context.transaction(async (tx) => {
    const writing = await lockWriting(tx, moderator, target);
    const memberId = otherAuthorOf(writing, moderator);
    const begun = await tx
      .insertInto('suspensions')
      .values({ userId: memberId, createdAt: new Date(context.clock.now()) })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (begun) await record(context, tx, { action: 'suspend', moderator, memberId, writing });
  });

export const liftSuspension = (context: Context, moderator: Member, id: string) =>
  context.transaction(async (tx) => {
    const lifted = await tx
      .deleteFrom('suspensions')
      .where('id', '=', id)
      .returning('userId')
      .executeTakeFirst();
    if (lifted?.userId === moderator.id) throw forbidden('Another moderator has to lift your suspension.');
    if (lifted) await record(context, tx, { action: 'lift', moderator, memberId: lifted.userId });
  });

export const readSuspensions = (db: Db, cursor?: number) =>
  readPage(
    db,
    sql<Restriction>`
      select suspensions.id, display_name, ${sql.raw(milliseconds('suspensions.created_at'))} as created_at
      from suspensions join users on users.id = user_id
      order by suspensions.created_at desc, suspensions.id`,
    cursor,
  );
