import type { Saved } from '../records';
import type { Category, Product } from '../shelf/schema';
import type { Routine, StepKind, Wash, WashStep } from './schema';

type Shelf = readonly Saved<Product>[];

/** What a wash sets out to do. A step stands as skipped until it is done. */
export type WashPlan = Pick<Wash, 'routineId' | 'routineName' | 'intervalDays' | 'stepsDone'>;

export const withStatus = (steps: readonly WashStep[], status: WashStep['status']): WashStep[] =>
  steps.map((step) => ({ ...step, status }));

/** The products that are still on her shelf, as a wash records them. */
export const namedProducts = (ids: readonly string[], shelf: Shelf): WashStep['products'] =>
  ids.flatMap((id) => shelf.filter((product) => product.id === id).map(({ name }) => ({ id, name })));

/** Leaves out products that she has since finished or retired, so that none is recorded as used by mistake. */
export function planOfRoutine(routine: Routine & { id: string | null }, shelf: Shelf): WashPlan {
  const inUse = shelf.filter(({ status }) => status === 'in_use');
  return {
    routineId: routine.id,
    routineName: routine.name,
    intervalDays: routine.intervalDays,
    stepsDone: routine.steps.map(({ id, title, kind, targetMinutes, productIds }) => ({
      stepId: id,
      title,
      kind,
      targetMinutes,
      products: namedProducts(productIds, inUse),
      status: 'skipped',
    })),
  };
}

/** To do a wash again: the steps that she did, with the same products. */
export function planOfWash({ routineId, routineName, intervalDays, stepsDone }: Wash): WashPlan {
  const done = stepsDone.filter(({ status }) => status === 'done');
  return {
    routineId,
    routineName,
    intervalDays,
    stepsDone: withStatus(done.length > 0 ? done : stepsDone, 'skipped'),
  };
}

const productsKey = ({ products }: WashStep) =>
  products
    .map(({ id }) => id)
    .sort()
    .join();

/** How a wash strayed from its routine, in words. Skipping a step is no change. */
export function changesFromRoutine(wash: Wash, routine: Saved<Routine>, shelf: Shelf): string[] {
  const planned = planOfRoutine(routine, shelf).stepsDone;
  const removed = planned.filter(({ stepId }) => !wash.stepsDone.some((step) => step.stepId === stepId));
  return [
    ...removed.map(({ title }) => `Removed ${title}`),
    ...wash.stepsDone.flatMap((step) => {
      const before = planned.find(({ stepId }) => stepId === step.stepId);
      if (!before) return `Added ${step.title}`;
      return productsKey(before) === productsKey(step) ? [] : `Changed the products for ${step.title}`;
    }),
  ];
}

/** The routine's steps with those changes made. A step that stays keeps the routine's own name and target. */
export const stepsWithChanges = (wash: Wash, routine: Routine, newId: () => string): Routine['steps'] =>
  wash.stepsDone.map(({ stepId, title, kind, targetMinutes, products }) => ({
    ...(routine.steps.find(({ id }) => id === stepId) ?? {
      id: stepId ?? newId(),
      title,
      kind,
      targetMinutes,
    }),
    productIds: products.map(({ id }) => id),
  }));

const USUAL_CATEGORIES: Record<StepKind, Category[]> = {
  pre_poo: ['oil', 'conditioner'],
  cowash: ['cowash', 'conditioner'],
  shampoo: ['shampoo'],
  deep_condition: ['deep_conditioner', 'conditioner'],
  leave_in: ['leave_in'],
  style: ['gel', 'cream', 'oil'],
  custom: [],
};

/** Her shelf for one step: what she has chosen, then what is in use, with the usual sorts of product first. */
export function productsForStep(
  shelf: Shelf,
  kind: StepKind,
  chosenIds: readonly string[],
): Saved<Product>[] {
  const rank = ({ id, status, category }: Saved<Product>) =>
    4 * Number(chosenIds.includes(id)) +
    2 * Number(status === 'in_use') +
    Number(USUAL_CATEGORIES[kind].includes(category));
  return [...shelf].sort((a, b) => rank(b) - rank(a) || b.addedAt - a.addedAt);
}
