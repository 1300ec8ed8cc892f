import * as z from 'zod';
import { daySchema } from '../calendar';
import { idSchema, instantSchema, ratingSchema, requiredText, text } from '../text';

export const STEP_KINDS = [
  'pre_poo',
  'cowash',
  'shampoo',
  'deep_condition',
  'leave_in',
  'style',
  'custom',
] as const;
export type StepKind = (typeof STEP_KINDS)[number];

export const STEP_NAMES: Record<StepKind, string> = {
  pre_poo: 'Pre-poo',
  cowash: 'Co-wash',
  shampoo: 'Shampoo',
  deep_condition: 'Deep condition',
  leave_in: 'Leave-in',
  style: 'Style',
  custom: 'Something else',
};

export const MAX_STEPS = 60;
export const MAX_STEP_PRODUCTS = 20;
export const MAX_WASH_MINUTES = 600;
export const MAX_INTERVAL_DAYS = 30;
export const USUAL_INTERVAL_DAYS = 7;

const INTERVAL = `Choose 1 to ${MAX_INTERVAL_DAYS} days.`;
const MINUTES = `Enter 0 to ${MAX_WASH_MINUTES} minutes, or leave it empty.`;
const intervalDays = z.int(INTERVAL).min(1, INTERVAL).max(MAX_INTERVAL_DAYS, INTERVAL);

const step = {
  title: requiredText(80, 'Name this step.'),
  kind: z.enum(STEP_KINDS),
  targetMinutes: z.int().min(1).max(MAX_WASH_MINUTES).nullable(),
};

export const routineSchema = z.object({
  name: requiredText(80, 'Give the routine a name.'),
  intervalDays,
  /** In the order that she does them. */
  steps: z
    .array(z.object({ ...step, id: idSchema, productIds: z.array(idSchema).max(MAX_STEP_PRODUCTS) }))
    .min(1, 'A routine needs at least one step.')
    .max(MAX_STEPS, `A routine can have up to ${MAX_STEPS} steps.`),
});
export type Routine = z.infer<typeof routineSchema>;

/** A wash copies the names and interval that it needs, so it outlives its routine and products. */
export const washSchema = z.object({
  routineId: idSchema.nullable(),
  routineName: text(80),
  intervalDays,
  date: daySchema,
  stepsDone: z
    .array(
      z.object({
        ...step,
        stepId: idSchema.nullable(),
        status: z.enum(['done', 'skipped']),
        products: z.array(z.object({ id: idSchema, name: text(200) })).max(MAX_STEP_PRODUCTS),
      }),
    )
    .max(MAX_STEPS),
  durationMin: z.int(MINUTES).min(0, MINUTES).max(MAX_WASH_MINUTES, MINUTES).nullable(),
  logged: z.enum(['live', 'past']),
  /** How it turned out. */
  result: ratingSchema,
  /** She has answered, or waved away, the question that Today asks once her hair is dry. */
  askedWhenDry: z.boolean().optional(),
  note: text(2000),
  createdAt: instantSchema,
});
export type Wash = z.infer<typeof washSchema>;
export type WashStep = Wash['stepsDone'][number];
