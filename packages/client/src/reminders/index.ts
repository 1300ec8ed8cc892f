export type * from './notifier';
