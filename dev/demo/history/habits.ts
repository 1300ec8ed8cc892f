import { addDays, weekdayOf, type Day } from '@hair/core/calendar';
import { habitCheckId } from '@hair/core/habits';
import type { Goal } from '@hair/core/profile';
import type { Random } from '../random';
import { eveningBefore, record, type DemoRecord } from './record';

const DAILY = [0, 1, 2, 3, 4, 5, 6];

/** A streak is counted in due days, up to yesterday. */
const HABITS: { title: string; goal: Goal | null; weekdays: number[]; streak: number }[] = [
  { title: 'Moisturize', goal: 'moisture', weekdays: DAILY, streak: 12 },
  { title: 'Silk bonnet', goal: 'length', weekdays: DAILY, streak: 31 },
  { title: 'Scalp care', goal: 'scalp_health', weekdays: [1, 3, 5], streak: 6 },
  { title: 'Water', goal: 'moisture', weekdays: DAILY, streak: 3 },
  { title: 'Seal my ends', goal: 'length', weekdays: DAILY, streak: 8 },
  { title: 'Hands out of my hair', goal: null, weekdays: DAILY, streak: 2 },
];

const MOST_KEPT = 0.9;

/** As many habits as it takes to hold `checks` checks over the days before today, which is left for her. */
export function habits(checks: number, days: number, today: Day, random: Random): DemoRecord[] {
  const past = Array.from({ length: days }, (_, index) => addDays(today, -1 - index));
  const kept: DemoRecord[] = [];
  const chances: { habitId: string; date: Day; rank: number }[] = [];

  for (const [index, { streak, ...habit }] of HABITS.entries()) {
    if (chances.length * MOST_KEPT >= checks) break;
    const habitId = `habit-${index}`;
    kept.push(
      record('habit', habitId, { ...habit, active: true, createdAt: eveningBefore(today, days) + index }),
    );
    past
      .filter((date) => habit.weekdays.includes(weekdayOf(date)))
      .forEach((date, back) => {
        if (back !== streak) chances.push({ habitId, date, rank: back < streak ? 0 : random.next() });
      });
  }
  const done = chances.sort((a, b) => a.rank - b.rank).slice(0, checks);
  return [
    ...kept,
    ...done.map(({ habitId, date }) =>
      record('habitCheck', habitCheckId(habitId, date), { habitId, date, done: true }),
    ),
  ];
}
