import { formatDay } from '@hair/core/calendar';
import { useAccount } from '../../services/account';
import { useFeedback } from '../../ui';

/** Asks, then deletes. `onConfirmed` runs first, for a screen that has to leave before its entry does. */
export function useDeleteEntry() {
  const { records } = useAccount();
  const { confirm } = useFeedback();
  return async ({ id, date }: { id: string; date: string }, onConfirmed?: () => void) => {
    const message = `The entry of ${formatDay(date)} and any photo in it will be removed from all your devices.`;
    if (!(await confirm({ title: 'Delete this entry?', message, confirm: 'Delete', destructive: true })))
      return;
    onConfirmed?.();
    await records.remove('growthEntry', id);
  };
}
