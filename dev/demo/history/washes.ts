import { addDays, type Day } from '@hair/core/calendar';
import {
  planOfRoutine,
  STEP_NAMES,
  withStatus,
  type Routine,
  type StepKind,
  type Wash,
} from '@hair/core/wash';
import type { Random } from '../random';
import { eveningBefore, record, type DemoRecord } from './record';
import type { Staple } from './shelf';

const step = (kind: StepKind, targetMinutes: number | null, ...productIds: Staple[]) => ({
  id: kind,
  title: STEP_NAMES[kind],
  kind,
  targetMinutes,
  productIds,
});

const routine = (id: string, name: string, steps: Routine['steps']) =>
  record('routine', id, { name, intervalDays: 7, steps });

const COWASH = step('cowash', null, 'coWash');
const MASK = step('deep_condition', 30, 'aloeMask');
const FINISH = [step('leave_in', null, 'lightLeaveIn'), step('style', null, 'jelly')];

const RESET = routine('reset', 'Moisture reset', [step('pre_poo', 20), COWASH, MASK, ...FINISH]);
const CLARIFY = routine('clarify', 'Clarifying day', [step('shampoo', null, 'clarifier'), MASK, ...FINISH]);
const QUICK = routine('quick', 'Quick co-wash', [COWASH, ...FINISH]);

export const ROUTINES = [RESET, CLARIFY, QUICK];

/** A routine done in full. */
export function washOf(
  { id, data }: DemoRecord<'routine'>,
  shelf: readonly DemoRecord<'product'>[],
  {
    today,
    daysAgo,
    ...outcome
  }: { today: Day; daysAgo: number } & Pick<Wash, 'result' | 'note' | 'durationMin'>,
): Wash {
  const inUse = shelf.map((product) => ({ ...product.data, id: product.id, status: 'in_use' as const }));
  const plan = planOfRoutine({ ...data, id }, inUse);
  return {
    ...plan,
    ...outcome,
    stepsDone: withStatus(plan.stepsDone, 'done'),
    date: addDays(today, -daysAgo),
    logged: 'live',
    askedWhenDry: true,
    createdAt: eveningBefore(today, daysAgo),
  };
}

const NOTES = [
  ['Straw. Back into twists it goes.', 'Tangled at the roots and dry by morning.'],
  ['Stiff once it dried.', 'Took forever to detangle.', 'Dry ends by day two.'],
  ['Fine, a little frizzy at the crown.', 'Good on day one, tired by day three.', 'Rushed the last section.'],
  ['Soft, and it held until day four.', 'Hardly any shedding.', 'Smaller sections were worth it.'],
  [
    'So soft I kept touching it.',
    'Best twist-out in months.',
    'The comb slid right through.',
    'Still juicy on day five.',
  ],
];

const WITH_PROTEIN: readonly string[] = [
  'clarifier',
  'honeyConditioner',
  'shineConditioner',
  'coconutConditioner',
  'repairLeaveIn',
  'oliveGel',
  'smoothie',
  'custard',
  'milk',
] satisfies Staple[];

const WASHES_A_YEAR = 52;
const LAST_WASH_DAYS_AGO = 5;
const GAPS = [5, 5, 6, 6, 6, 7, 7, 7, 12, 13];
const LONG_GAP = 10;

/** Her latest stylers, which leave her with buildup and a run of protein for the app to notice. */
const LATEST_STYLERS: Staple[][] = [
  ['custard', 'shineOil'],
  ['milk', 'shineOil'],
  ['smoothie'],
  ['jelly', 'shineOil'],
];

/** What she reached for at each step, `back` washes before her latest. */
function choices(back: number, random: Random): Partial<Record<StepKind, Staple[]>> {
  const early = back > WASHES_A_YEAR * 0.7;
  const lately = back < WASHES_A_YEAR * 0.15;
  const otherMasks: Staple[] = lately
    ? ['honeyConditioner', 'shineConditioner']
    : early
      ? ['sheaMask', 'curlsConditioner', 'coconutConditioner']
      : ['sheaMask', 'sheaMask', 'honeyConditioner'];
  const styler = random.pick<Staple>(
    random.chance(0.25)
      ? ['oliveGel', 'smoothie', 'custard']
      : ['jelly', lately ? 'jelly' : 'souffle', early ? 'activator' : 'jelly'],
  );
  return {
    deep_condition: [random.chance(0.5) ? 'aloeMask' : random.pick(otherMasks)],
    leave_in: [random.chance(0.12) ? 'repairLeaveIn' : 'lightLeaveIn'],
    style: LATEST_STYLERS[back] ?? (random.chance(0.2) ? [styler, 'shineOil'] : [styler]),
  };
}

interface Plan {
  amount: number;
  days: number;
  today: Day;
  staples: DemoRecord<'product'>[];
  bygones: DemoRecord<'product'>[];
}

/** Latest first. Her hair likes the aloe mask, and likes neither protein nor a long wait. */
export function washes(
  { amount, days, today, staples, bygones }: Plan,
  random: Random,
): DemoRecord<'wash'>[] {
  const gaps = Array.from({ length: amount }, () => random.pick(GAPS));
  const stretch = (days - LAST_WASH_DAYS_AGO) / gaps.reduce((sum, gap) => sum + gap, 0);
  let elapsed = LAST_WASH_DAYS_AGO;

  return gaps.map((gap, back) => {
    const daysAgo = Math.round(elapsed);
    elapsed += gap * stretch;

    const usual = back % 7 === 4 ? CLARIFY : random.chance(0.15) ? QUICK : RESET;
    const chosen = choices(back, random);
    const era = Math.floor((bygones.length * (amount - 1 - back)) / (amount - WASHES_A_YEAR));
    const older = back < WASHES_A_YEAR ? [] : bygones.slice(Math.max(0, era - 12), era + 1);
    const steps = usual.data.steps.map((each) => ({
      ...each,
      productIds: older.length > 0 ? [random.pick(older).id] : (chosen[each.kind] ?? each.productIds),
    }));

    const used = steps.flatMap(({ productIds }) => productIds);
    const expected =
      4.2 +
      1.1 * Number(used.includes('aloeMask')) -
      1.0 * Number(used.some((id) => WITH_PROTEIN.includes(id))) -
      0.8 * Number(staples.some(({ id, data }) => data.status === 'retired' && used.includes(id))) -
      1.2 * Number(gap >= LONG_GAP);
    const result = random.rating(expected, 0.4);
    const wash = washOf({ ...usual, data: { ...usual.data, steps } }, [...staples, ...older], {
      today,
      daysAgo,
      result,
      note: random.chance(0.6) ? random.pick(NOTES[result - 1] ?? []) : '',
      durationMin: Math.round(steps.length * (18 + 8 * random.next())),
    });
    return record('wash', `wash-${back}`, wash);
  });
}
