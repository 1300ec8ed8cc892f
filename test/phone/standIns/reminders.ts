import type { Notifier } from '../../../apps/mobile/src/ports/reminders';

export const standInNotifier = (): Notifier => ({});
