import { planOfRoutine, startRun } from '@hair/core/wash';
import { sample } from '../support/samples';

export const MINUTE = 60_000;
export const ZONES = ['America/Los_Angeles', 'Africa/Lagos', 'Pacific/Auckland'];

/** A sample record as the rules read it. */
export function saved(kind, changes = {}) {
  const { id, data } = sample(kind, changes);
  return { ...data, id };
}

export const shelf = [
  saved('product', { id: 'mask', name: 'Mask' }),
  saved('product', { id: 'empty', status: 'finished' }),
];

export const routine = saved('routine', {
  id: 'reset',
  steps: ['A', 'B', 'C', 'D'].map((title) => ({
    id: title,
    title,
    kind: 'custom',
    targetMinutes: title === 'A' ? 30 : null,
    productIds: title === 'A' ? ['mask', 'empty', 'deleted'] : [],
  })),
});

export const runFrom = (now: number) => startRun(planOfRoutine(routine, shelf), 'wash', now);
