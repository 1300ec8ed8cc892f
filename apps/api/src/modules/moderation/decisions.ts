import type { Member } from '@hair/core/accounts';
import { DECISIONS_FOR, type Decision, type Target } from '@hair/core/community';
import type { Context } from '../../context';
import { Refusal } from '../../http';
import { changeWriting, lockWriting } from '../community';
import { record } from './log';

export const decide = (
  context: Context,
  moderator: Member,
  target: Target,
  { decision, editedAt }: { decision: Decision; editedAt: number | null },
) =>
  context.transaction(async (tx) => {
    const writing = await lockWriting(tx, moderator, target);
    const hidden = decision === 'hide';
    if (!DECISIONS_FOR[writing.status].includes(decision)) {
      throw new Refusal(409, 'already_decided', 'This has already been dealt with.');
    }
    if (!hidden && editedAt !== (writing.editedAt?.getTime() ?? null)) {
      throw new Refusal(409, 'edited', 'Its author has just edited this. Read it again before you clear it.');
    }

    // Restoring overturns the reports that were upheld, too.
    await tx
      .updateTable('reports')
      .set(hidden ? { outcome: 'upheld' } : { outcome: 'unfounded', quoted: '' })
      .where((eb) => eb.and({ kind: target.kind, targetId: target.id }))
      .where('outcome', 'is distinct from', 'unfounded')
      .execute();
    await changeWriting(tx, writing, {
      hidden,
      cleared: !hidden,
      reported: false,
      heldByReports: false,
      blockedWord: null,
      flaggedAt: new Date(context.clock.now()),
    });
    await record(context, tx, { action: decision, moderator, memberId: writing.authorId, writing });
  });
