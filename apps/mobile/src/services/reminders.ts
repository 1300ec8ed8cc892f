import { startAlerts } from '@hair/client/reminders';
import { DEFAULT_REMINDERS, type ReminderType } from '@hair/core/reminders';
import { accountService, useAccount, useService } from './account';
import { useRecord } from './records';

export const alertService = accountService((account, { notifier, client }) =>
  startAlerts(account, notifier, client),
);

/** One reminder's setting. Turning it on asks for permission; it stays on if she refuses, for her other devices. */
export function useReminderSwitch(type: ReminderType) {
  const { records } = useAccount();
  const alerts = useService(alertService);
  const { enabled, time } = useRecord('reminder', type) ?? DEFAULT_REMINDERS[type];
  return {
    enabled,
    time,
    setEnabled: async (on: boolean): Promise<void> => {
      // Not one after the other: a browser shows its question only during the tap itself.
      await Promise.all([on && alerts.ask(), records.put('reminder', type, { time, enabled: on })]);
    },
    setTime: (next: string) => records.put('reminder', type, { time: next, enabled }),
  };
}
