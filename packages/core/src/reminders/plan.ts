import { addDays, instantOf, type Day } from '../calendar';
import { isDue, type Habit } from '../habits';
import type { Saved } from '../records';
import { listOf } from '../text';
import { currentStep, nextWashDay, stepTimer, type Run, type WashFacts } from '../wash';
import { nextPhotoDay } from './photoDay';
import { REMINDER_TYPES, type PlannedAlert, type Reminder, type ReminderType } from './schema';

/** iOS keeps this many pending notifications for an app. */
export const MAX_ALERTS = 64;
const HABIT_DAYS = 45;
const PHOTO_MONTHS = 6;

export interface ReminderFacts extends WashFacts {
  reminders: readonly Saved<Reminder>[];
  entries: readonly { date: Day }[];
  habits: readonly Saved<Habit>[];
  /** The ids of the habits that she has checked today. */
  doneToday: readonly string[];
  run: Run | undefined;
}

export interface Occasion {
  day: Day;
  title: string;
  body: string;
  recordId?: string;
}

const OCCASIONS: Record<ReminderType, (facts: ReminderFacts, today: Day) => Occasion[]> = {
  wash_day(facts, today) {
    const next = nextWashDay(facts, today);
    if (!next || facts.run?.date === next.date) return [];
    return [
      {
        day: next.date,
        title: 'It’s wash day',
        body: `${next.routineName || 'Your routine'} is ready when you are.`,
      },
    ];
  },

  progress_photo({ entries }, today) {
    let day = addDays(today, -1);
    return Array.from({ length: PHOTO_MONTHS }, () => {
      day = nextPhotoDay(entries, addDays(day, 1));
      return {
        day,
        title: 'Time for a progress photo',
        body: 'Same spot, same light. See what a month has done.',
      };
    });
  },

  habit: ({ habits, doneToday }, today) =>
    Array.from({ length: HABIT_DAYS }, (_day, offset) => addDays(today, offset)).flatMap((day) => {
      const left = habits
        .filter((habit) => isDue(habit, day) && !(day === today && doneToday.includes(habit.id)))
        .sort((a, b) => a.createdAt - b.createdAt);
      return left.length === 0
        ? []
        : { day, title: 'Today’s habits', body: listOf(left.map(({ title }) => title)) };
    }),

  takedown: ({ styles }) =>
    styles.flatMap(({ id, styleName, takedownDate, plannedTakedownDate: day }) =>
      takedownDate === null && day !== null
        ? { day, title: `Takedown day: ${styleName}`, body: 'Go slowly, with plenty of slip.', recordId: id }
        : [],
    ),
};

/** The days from today on that a reminder is for, soonest first, whether it is switched on or not. */
export const occasionsOf = (type: ReminderType, facts: ReminderFacts, today: Day): Occasion[] =>
  OCCASIONS[type](facts, today)
    .filter(({ day }) => day >= today)
    .sort((a, b) => (a.day < b.day ? -1 : 1));

function timerAlerts(run: Run | undefined): PlannedAlert[] {
  if (!run) return [];
  const [step, timer, next] = [currentStep(run), stepTimer(run), run.stepsDone[run.position + 1]];
  if (!step || !timer) return [];
  const body = next ? `Next: ${next.title}` : 'That was your last step.';
  return [{ at: timer.endsAt, title: `Time’s up: ${step.title}`, body, subject: { topic: 'step_timer' } }];
}

/** Every alert from the start of today on, soonest first, at her times in the device's present time zone. */
export function planAlerts(facts: ReminderFacts, today: Day): PlannedAlert[] {
  const reminders = REMINDER_TYPES.flatMap((topic) => {
    const setting = facts.reminders.find(({ id }) => id === topic);
    if (!setting?.enabled) return [];
    return occasionsOf(topic, facts, today).map(({ day, title, body, ...record }) => ({
      at: instantOf(day, setting.time),
      title,
      body,
      subject: { topic, ...record },
    }));
  });
  return [...timerAlerts(facts.run), ...reminders].sort((a, b) => a.at - b.at).slice(0, MAX_ALERTS);
}
