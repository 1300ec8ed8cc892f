import type { Notifier } from '../../ports/reminders';

export const nativeNotifier = (): Notifier => ({});
