import { moderationRoutes, type Decision, type Target, type Writing } from '@hair/core/community';
import { useFeedback } from '../../ui';
import { nameOf } from './Byline';
import { useChange } from './queries';

export const DECISION_WORDS: Record<Decision, { label: string; done: string }> = {
  hide: { label: 'Hide', done: 'Hidden from members.' },
  dismiss: { label: 'Dismiss', done: 'Dismissed. Members can see it.' },
  restore: { label: 'Restore', done: 'Restored. Members can see it again.' },
};

/** What a moderator can do about a post or reply, in the queue or where she comes across it. */
export function useModeration(kind: Target['kind'], writing: Pick<Writing, 'id' | 'author' | 'editedAt'>) {
  const change = useChange();
  const { confirm, toast } = useFeedback();
  const params = { kind, id: writing.id };

  async function decide(decision: Decision) {
    await change(moderationRoutes.decide, { params, body: { decision, editedAt: writing.editedAt } });
    toast(DECISION_WORDS[decision].done);
  }

  async function suspend() {
    const agreed = await confirm({
      title: `Suspend ${nameOf(writing)}?`,
      message: 'She can still read, but can’t post, reply or edit until a moderator lifts it.',
      confirm: 'Suspend',
      destructive: true,
    });
    if (!agreed) return;
    await change(moderationRoutes.suspend, { params });
    toast(`${nameOf(writing)} is suspended from writing.`);
  }

  return { decide, suspend };
}
