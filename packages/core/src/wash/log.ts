import { dayUpTo, type Day } from '../calendar';
import type { Saved } from '../records';
import type { Product } from '../shelf/schema';
import type { Routine } from './schema';
import { planOfRoutine, withStatus, type WashPlan } from './steps';
import { NO_ROUTINE } from './templates';

/** The date that a wash has already always passes: after flying west it can be ahead of today. */
export const washDateSchema = (today: Day, present: Day) =>
  dayUpTo(present > today ? present : today).refine((date) => date >= '2000', 'Check the year.');

/** Where logging starts: a routine with every step ticked or, without one, the usual steps with none ticked. */
export function planToLog(routine: Saved<Routine> | undefined, shelf: readonly Saved<Product>[]): WashPlan {
  const plan = planOfRoutine(routine ?? NO_ROUTINE, shelf);
  return routine ? { ...plan, stepsDone: withStatus(plan.stepsDone, 'done') } : plan;
}

/** With no routine, a step that she left unticked was never planned, so it was not skipped. */
export const withoutUnusedSteps = <Plan extends WashPlan>(plan: Plan): Plan =>
  plan.routineName === NO_ROUTINE.name
    ? { ...plan, stepsDone: plan.stepsDone.filter(({ status }) => status === 'done') }
    : plan;
