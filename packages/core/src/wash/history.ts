import { addDays, dayOf, daysBetween, type Day } from '../calendar';
import type { Style } from '../lookbook/schema';
import { wornStyle } from '../lookbook/worn';
import type { Saved } from '../records';
import type { Routine, Wash } from './schema';

export const newestWashFirst = (a: Wash, b: Wash): number =>
  Number(a.date < b.date) - Number(a.date > b.date) || b.createdAt - a.createdAt;

export const latestWash = <W extends Wash>(washes: readonly W[]): W | undefined =>
  washes.reduce<W | undefined>(
    (latest, wash) => (latest && newestWashFirst(latest, wash) <= 0 ? latest : wash),
    undefined,
  );

export const washName = ({ routineName }: Pick<Wash, 'routineName'>): string => routineName || 'Wash day';

export interface WashFacts {
  washes: readonly Wash[];
  routines: readonly Saved<Routine>[];
  styles: readonly Saved<Style>[];
}

export interface NextWash {
  date: Day;
  routineName: string;
  /** The date is a planned takedown, and the style is still in, so she is not overdue even once it has passed. */
  awaitsTakedown: boolean;
}

/** Her latest wash plus its routine's interval, or the takedown of a style that pauses wash day if that is later. */
export function nextWashDay({ washes, routines, styles }: WashFacts, today: Day): NextWash | undefined {
  const last = latestWash(washes);
  const routine = routines.find(({ id }) => id === last?.routineId);
  const routineName = routine?.name ?? last?.routineName ?? '';
  // Among these alone, so that a wig logged over her cornrows does not end their pause.
  const pausing = styles.filter((style) => style.pausesWashDay && style.plannedTakedownDate !== null);
  const due =
    last &&
    pausing.reduce(
      (day, { takedownDate }) =>
        takedownDate !== null && takedownDate > day && takedownDate <= today ? takedownDate : day,
      addDays(last.date, (routine ?? last).intervalDays),
    );

  const worn = wornStyle(pausing, today);
  const takedown = worn && (worn.takedownDate ?? worn.plannedTakedownDate);
  if (takedown && takedown >= (due ?? takedown)) return { date: takedown, routineName, awaitsTakedown: true };
  return due === undefined ? undefined : { date: due, routineName, awaitsTakedown: false };
}

const ASK_FOR_DAYS = 2;

/** The wash to ask about again, now that her hair is dry. One that she rated in hindsight needs no asking. */
export function washToReview<W extends Wash>(washes: readonly W[], today: Day): W | undefined {
  const wash = latestWash(washes);
  if (!wash || wash.askedWhenDry) return undefined;
  const savedOn = dayOf(wash.createdAt);
  const ratedDry = wash.logged === 'past' && savedOn > wash.date && wash.result !== null;
  const age = daysBetween(wash.date, today);
  return !ratedDry && savedOn < today && age >= 1 && age <= ASK_FOR_DAYS ? wash : undefined;
}
