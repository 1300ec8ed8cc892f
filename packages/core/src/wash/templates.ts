import type { Profile } from '../profile';
import { STEP_KINDS, STEP_NAMES, USUAL_INTERVAL_DAYS, type Routine, type StepKind } from './schema';

export interface Template {
  id: string;
  why: string;
  routine: Routine;
}

type Line = [kind: StepKind, targetMinutes?: number | null, title?: string];

const routine = (name: string, intervalDays: number, lines: Line[]): Routine => ({
  name,
  intervalDays,
  steps: lines.map(([kind, targetMinutes = null, title = STEP_NAMES[kind]], index) => ({
    id: `step-${index + 1}`,
    title,
    kind,
    targetMinutes,
    productIds: [],
  })),
});

/** The most particular come first. */
const TEMPLATES: (Template & { suits: (profile: Profile) => boolean })[] = [
  {
    id: 'two-textures',
    why: 'Extra slip and patience where new growth meets relaxed ends.',
    suits: ({ journey }) => journey === 'transitioning',
    routine: routine('Two textures', 7, [
      ['pre_poo', 20],
      ['custom', null, 'Detangle in sections'],
      ['shampoo'],
      ['deep_condition', 30],
      ['leave_in'],
      ['style'],
    ]),
  },
  {
    id: 'twa',
    why: 'Short and often, to keep a TWA soft.',
    suits: ({ journey }) => journey === 'big_chop',
    routine: routine('TWA refresh', 5, [['cowash'], ['deep_condition', 15], ['leave_in'], ['style']]),
  },
  {
    id: 'warm-and-light',
    why: 'A real cleanse, warmth and light layers, for low porosity.',
    suits: ({ porosity }) => porosity === 'low',
    routine: routine('Warm and light', 7, [
      ['shampoo'],
      ['deep_condition', 30, 'Deep condition with heat'],
      ['leave_in'],
      ['style'],
    ]),
  },
  {
    id: 'soak-and-seal',
    why: 'Layers that hold water in, for high porosity.',
    suits: ({ porosity }) => porosity === 'high',
    routine: routine('Soak and seal', 7, [
      ['pre_poo', 30],
      ['shampoo'],
      ['deep_condition', 20],
      ['leave_in'],
      ['custom', null, 'Seal with oil or butter'],
      ['style'],
    ]),
  },
  {
    id: 'wash-and-go',
    why: 'Quick, with styler on soaking wet hair for definition.',
    suits: ({ curlPattern }) => curlPattern.startsWith('3'),
    routine: routine('Wash and go', 5, [
      ['shampoo'],
      ['custom', 5, 'Condition and detangle'],
      ['leave_in'],
      ['style'],
    ]),
  },
  {
    id: 'moisture-reset',
    why: 'The classic five steps, for hair that drinks it all up.',
    suits: () => true,
    routine: routine('Moisture reset', 7, [
      ['pre_poo', 20],
      ['cowash'],
      ['deep_condition', 30],
      ['leave_in'],
      ['style'],
    ]),
  },
  {
    id: 'clarify',
    why: 'For now and then, when products stop sinking in.',
    suits: () => true,
    routine: routine('Clarifying day', 7, [
      ['shampoo', null, 'Clarifying shampoo'],
      ['deep_condition', 30],
      ['leave_in'],
      ['style'],
    ]),
  },
];

/** Those that suit her, best first. */
export const templatesFor = (profile: Profile): Template[] => TEMPLATES.filter(({ suits }) => suits(profile));

/** Every usual step, for her to tick when she logs a wash that followed no routine. */
export const NO_ROUTINE = {
  id: null,
  ...routine(
    '',
    USUAL_INTERVAL_DAYS,
    STEP_KINDS.filter((kind) => kind !== 'custom').map((kind) => [kind]),
  ),
};
