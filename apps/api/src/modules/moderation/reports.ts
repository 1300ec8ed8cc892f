import type { Member } from '@hair/core/accounts';
import { REPORTS_TO_HOLD, type ReportReason, type Target } from '@hair/core/community';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../database';
import { HOUR } from '../../durations';
import { forbidden } from '../../http';
import type { Erasure } from '../../module';
import type { RateLimit } from '../../rateLimiter';
import { changeWriting, lockHerThreads, lockWriting, queuedSince, requireConfirmedEmail } from '../community';

const REPORTS: RateLimit = {
  name: 'reports',
  max: 20,
  window: HOUR,
  message: 'That’s a lot of reports at once.',
};

/** Selects all that a post or reply says. */
export const WORDING = { posts: `posts.title || chr(10) || posts.body`, replies: 'replies.body' };

export async function fileReport(
  { limits, transaction, clock }: Context,
  member: Member,
  target: Target,
  report: { reason: ReportReason; note: string },
): Promise<void> {
  requireConfirmedEmail(member);
  await limits.take(REPORTS, member.id);

  await transaction(async (tx) => {
    // The lock makes reports that arrive together count one another.
    const writing = await lockWriting(tx, member, target);
    if (writing.authorId === member.id) throw forbidden('You wrote this one, so you can edit or delete it.');
    const { kind, id: targetId, postId } = writing;
    const now = new Date(clock.now());

    const quoted = sql<string>`(select ${sql.raw(WORDING[kind])} from ${sql.table(kind)} where id = ${targetId})`;
    const filed = await tx
      .insertInto('reports')
      .values({ ...report, quoted, kind, targetId, postId, reporterId: member.id, createdAt: now })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!filed) return;

    const open = await tx
      .selectFrom('reports')
      .select('id')
      .where((eb) => eb.and({ kind, targetId }))
      .where('outcome', 'is', null)
      .limit(REPORTS_TO_HOLD)
      .execute();
    await changeWriting(tx, writing, {
      reported: true,
      flaggedAt: queuedSince(writing, now),
      ...(open.length === REPORTS_TO_HOLD && !writing.cleared && { heldByReports: true }),
    });
  });
}

/** Withdraws her reports, and drops what reports hold about her. A hold stays until it is reviewed. */
export async function eraseReports(tx: Db, { userId, erasePosts }: Erasure): Promise<void> {
  // First, or a report of her could arrive once the others had been emptied.
  await lockHerThreads(tx, userId);
  const withdrawn = await tx
    .deleteFrom('reports')
    .where('reporterId', '=', userId)
    .returning('targetId')
    .execute();

  for (const kind of ['posts', 'replies'] as const) {
    const table = sql.table(kind);
    await sql`
      update ${table}
      set reported = exists (select from reports where kind = ${kind} and target_id = ${table}.id and outcome is null)
      where id = any(${withdrawn.map(({ targetId }) => targetId)})`.execute(tx);

    const aboutHer = sql<boolean>`kind = ${kind} and target_id in (select id from ${table} where author_id = ${userId})`;
    if (erasePosts) await tx.deleteFrom('reports').where(aboutHer).execute();
    else await tx.updateTable('reports').set({ note: '', quoted: '' }).where(aboutHer).execute();
  }
}
