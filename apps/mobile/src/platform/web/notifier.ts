import type { Notifier } from '../../ports/reminders';

export const webNotifier = (): Notifier => ({});
