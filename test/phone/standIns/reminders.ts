import { createObservable } from '@hair/client';
import type { Notifier, Permission } from '@hair/client/reminders';
import type { PlannedAlert, Subject } from '@hair/core/reminders';

/** A phone's notification center. `answer` is what she says when asked for permission. */
export function standInNotifier(answer: Permission = 'granted') {
  const system = {
    permission: 'unasked' as Permission,
    pending: new Map<string, PlannedAlert>(),
    announced: [] as PlannedAlert[],
  };
  const notifier: Notifier = {
    tapped: createObservable<Subject | null>(null),
    alarms: {
      pendingIds: async () => [...system.pending.keys()],
      add: async (id, alert) => void system.pending.set(id, alert),
      cancel: async (id) => void system.pending.delete(id),
    },
    permission: async () => system.permission,
    async ask() {
      if (system.permission === 'unasked') system.permission = answer;
    },
    async openSettings() {
      system.permission = 'granted';
    },
    announce: (alert) => void system.announced.push(alert),
    clear: async () => system.pending.clear(),
  };
  return { ...notifier, system };
}
