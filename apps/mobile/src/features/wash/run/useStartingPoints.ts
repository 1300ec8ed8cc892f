import { formatDay, formatShortDay } from '@hair/core/calendar';
import { planOfRoutine, planOfWash, templatesFor, type Routine, type WashPlan } from '@hair/core/wash';
import { useProfile, useRecord, useRecords } from '../../../services/records';
import { useToday } from '../../../services/time';
import type { Option } from '../../../ui';
import { useRoutines } from '../useRoutines';
import { describeRoutine } from '../words';

export interface StartingPoint extends Option<string> {
  about: string;
  plan: WashPlan;
  /** Becomes her first routine when she starts. */
  template?: Routine;
}

/** What she can start from, likeliest first: a wash to repeat, her routines or, if she has none, templates. */
export function useStartingPoints(washId: string | undefined): StartingPoint[] {
  const today = useToday();
  const profile = useProfile();
  const shelf = useRecords('product');
  const wash = useRecord('wash', washId);
  const { routines, usual } = useRoutines();

  const points: StartingPoint[] = usual
    ? [usual, ...routines.filter((routine) => routine !== usual)].map((routine) => ({
        value: `routine ${routine.id}`,
        label: routine.name,
        about: describeRoutine(routine),
        plan: planOfRoutine(routine, shelf),
      }))
    : templatesFor(profile).map(({ id, routine, why }) => ({
        value: `template ${id}`,
        label: routine.name,
        about: `${why} We’ll save it as your first routine, to change as you like.`,
        plan: planOfRoutine({ ...routine, id: null }, shelf),
        template: routine,
      }));

  if (!wash || wash.stepsDone.length === 0) return points;
  const repeat = {
    value: 'repeat',
    label: `Repeat ${formatShortDay(wash.date, today)}`,
    about: `The steps and products you used on ${formatDay(wash.date, today)}.`,
    plan: planOfWash(wash),
  };
  return [repeat, ...points];
}
