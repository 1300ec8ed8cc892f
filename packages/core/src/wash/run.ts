import { dayOf, type Day } from '../calendar';
import { MINUTE_MS } from './minutes';
import { MAX_WASH_MINUTES, type Wash, type WashStep } from './schema';
import type { WashPlan } from './steps';

interface Place {
  stepsDone: WashStep[];
  /** The index of the current step. It is one past the end once she has left the last. */
  position: number;
  stepStartedAt: number;
  /** Added to the current step's target, for this once. */
  extraMinutes: number;
}

/** A wash in progress. It holds instants and no counters, so it can be put down and picked up at any time. */
export interface Run extends WashPlan, Place {
  /** Chosen at the start, so finishing twice saves one wash. */
  washId: string;
  date: Day;
  startedAt: number;
  lastMove: { type: Move['type'] | 'start'; at: number };
  past: (Place & { left: Undoable })[];
}

export type Move =
  | { type: 'next' | 'skip' | 'remove' | 'restart' | 'extend' }
  | { type: 'add'; step: Omit<WashStep, 'status'> }
  | { type: 'products'; products: WashStep['products'] }
  | { type: 'undo' };
export type Undoable = Exclude<Move['type'], 'undo'>;

export const EXTRA_MINUTES = 5;
const UNDO_DEPTH = 20;
/** The two halves of a double tap fall within this. */
export const BLINK_MS = 250;
const LONG_RUN_MINUTES = 240;

export const startRun = (plan: WashPlan, washId: string, now: number): Run => ({
  ...plan,
  washId,
  date: dayOf(now),
  startedAt: now,
  position: 0,
  stepStartedAt: now,
  extraMinutes: 0,
  lastMove: { type: 'start', at: now },
  past: [],
});

export const currentStep = (run: Run): WashStep | undefined => run.stepsDone[run.position];

/** A wet finger lands twice. Another button, however soon, is meant. */
export const isDoubleTap = ({ lastMove }: Run, type: Move['type'], now: number): boolean =>
  lastMove.type === type && Math.abs(now - lastMove.at) < BLINK_MS;

function changeOf(run: Run, move: Exclude<Move, { type: 'undo' }>, now: number): Partial<Place> {
  const { stepsDone, position, extraMinutes } = run;
  const freshTimer = { stepStartedAt: now, extraMinutes: 0 };
  const edited = (change: Partial<WashStep>) =>
    stepsDone.map((step, at) => (at === position ? { ...step, ...change } : step));
  const onward = Math.min(position + 1, stepsDone.length);
  switch (move.type) {
    case 'next':
      return { ...freshTimer, position: onward, stepsDone: edited({ status: 'done' }) };
    case 'skip':
      return { ...freshTimer, position: onward };
    case 'remove':
      return { ...freshTimer, stepsDone: stepsDone.filter((_step, at) => at !== position) };
    case 'restart':
      return freshTimer;
    case 'extend': {
      // Once time is up, the extra minutes count from now.
      const overrun = Math.max(0, Math.round((now - (stepTimer(run)?.endsAt ?? now)) / MINUTE_MS));
      return { extraMinutes: extraMinutes + overrun + EXTRA_MINUTES };
    }
    case 'products':
      return { stepsDone: edited({ products: move.products }) };
    case 'add':
      return {
        ...(onward === position && freshTimer),
        stepsDone: [
          ...stepsDone.slice(0, onward),
          { ...move.step, status: 'skipped' },
          ...stepsDone.slice(onward),
        ],
      };
  }
}

export function applyMove(run: Run, move: Move, now: number): Run {
  if (isDoubleTap(run, move.type, now)) return run;
  const lastMove = { type: move.type, at: now };
  if (move.type === 'undo')
    return { ...run, ...placeOf(run.past.at(-1) ?? run), lastMove, past: run.past.slice(0, -1) };
  const past = [...run.past, { ...placeOf(run), left: move.type }].slice(-UNDO_DEPTH);
  return { ...run, ...changeOf(run, move, now), lastMove, past };
}

const placeOf = ({ stepsDone, position, stepStartedAt, extraMinutes }: Place): Place => ({
  stepsDone,
  position,
  stepStartedAt,
  extraMinutes,
});

/** The current step's countdown, if it has a target. */
export function stepTimer(run: Run): { minutes: number; endsAt: number } | undefined {
  const target = currentStep(run)?.targetMinutes;
  if (!target) return undefined;
  const minutes = target + run.extraMinutes;
  return { minutes, endsAt: run.stepStartedAt + minutes * MINUTE_MS };
}

/** Rounded up, and never 0, even if the clock was set back. */
export const runMinutes = ({ startedAt }: Run, now: number): number =>
  Math.max(1, Math.ceil((now - startedAt) / MINUTE_MS));

/** She may have walked away and left it running. */
export const isLongRun = (run: Run, now: number): boolean => runMinutes(run, now) > LONG_RUN_MINUTES;

/** For a run left open: the time up to her last tap before the first long silence, if there was such a tap. */
export function likelyMinutes(run: Run): number | null {
  const taps = [...run.past, run].map(({ stepStartedAt }) => stepStartedAt);
  const last = taps.reduce(
    (busy, at) => (at - busy > LONG_RUN_MINUTES * MINUTE_MS ? busy : at),
    run.startedAt,
  );
  const minutes = runMinutes(run, last);
  return last > run.startedAt && minutes <= MAX_WASH_MINUTES ? minutes : null;
}

export const washOfRun = (run: Run, now: number): Wash => ({
  routineId: run.routineId,
  routineName: run.routineName,
  intervalDays: run.intervalDays,
  stepsDone: run.stepsDone,
  date: run.date,
  durationMin: Math.min(runMinutes(run, now), MAX_WASH_MINUTES),
  logged: 'live',
  result: null,
  note: '',
  createdAt: now,
});
