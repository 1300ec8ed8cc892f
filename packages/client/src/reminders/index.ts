export { startAlerts } from './alerts';
export { readFacts, runOf } from './facts';
export type * from './notifier';
