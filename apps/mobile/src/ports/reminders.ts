export type { Notifier, Permission } from '@hair/client/reminders';
