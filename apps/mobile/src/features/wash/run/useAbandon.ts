import { runOf } from '@hair/client/reminders';
import { useAccount } from '../../../services/account';
import { useFeedback } from '../../../ui';

/** Asks, then throws the run away. `onSure` runs just before it goes. */
export function useAbandon() {
  const stored = runOf(useAccount());
  const { confirm } = useFeedback();
  return async (onSure?: () => void) => {
    const sure = await confirm({
      title: 'Abandon this wash?',
      message: 'Nothing from it will be saved.',
      confirm: 'Abandon wash',
      cancel: 'Keep it',
      destructive: true,
    });
    if (!sure) return;
    onSure?.();
    await stored.set(undefined);
  };
}
