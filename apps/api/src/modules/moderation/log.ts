import type { Member } from '@hair/core/accounts';
import type { LogEntry } from '@hair/core/community';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../database';
import { milliseconds, readPage, type Locked } from '../community';

interface Action {
  action: LogEntry['action'];
  moderator: Member;
  memberId: string | null;
  writing?: Locked;
}

/** The log copies no name and no text, so it keeps nothing of a member who deletes her account. */
export async function record(
  { clock }: Context,
  tx: Db,
  { action, moderator, memberId, writing }: Action,
): Promise<void> {
  await tx
    .insertInto('moderationLog')
    .values({
      action,
      moderatorId: moderator.id,
      memberId,
      postId: writing?.postId,
      kind: writing?.kind,
      targetId: writing?.id,
      createdAt: new Date(clock.now()),
    })
    .execute();
}

export const readLog = (db: Db, cursor?: number) =>
  readPage(
    db,
    sql<LogEntry>`
      select id::text, action, kind, ${sql.raw(milliseconds('created_at'))} as created_at,
        (select display_name from users where id = moderator_id) as moderator,
        (select display_name from users where id = member_id) as member,
        (select json_build_object('id', id, 'title', title) from posts where id = post_id and not deleted) as post
      from moderation_log
      order by moderation_log.id desc`,
    cursor,
  );
