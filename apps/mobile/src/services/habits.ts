import { createObservable, ReadableError } from '@hair/client';
import { dayOf, type Day } from '@hair/core/calendar';
import {
  checkableDays,
  doneDaysOf,
  habitChanges,
  habitCheckId,
  indexChecks,
  type DoneDays,
  type Habit,
} from '@hair/core/habits';
import { useSyncExternalStore } from 'react';
import { accountService, useService } from './account';
import { useRecords } from './records';

const REMOVALS_AT_ONCE = 100;

export const habitService = accountService(({ records }, { client: { clock } }) => {
  const checks = records.observe('habitCheck');
  const index = createObservable(indexChecks(checks.get()));
  // Put off, so that many writes in one breath are indexed once.
  checks.subscribe(() =>
    queueMicrotask(() => {
      if (checks.get() !== index.get().checks) index.set(indexChecks(checks.get(), index.get()));
    }),
  );

  return {
    index,
    async toggle(habitId: string, date: Day) {
      if (!checkableDays(dayOf(clock.now())).includes(date)) {
        throw new ReadableError('You can check off today and the two days before it.');
      }
      const id = habitCheckId(habitId, date);
      await records.put('habitCheck', id, { habitId, date, done: !records.get('habitCheck', id)?.done });
    },
    edit(habitId: string, edit: Partial<Habit>) {
      const habit = records.get('habit', habitId);
      return records.update('habit', habitId, habit ? habitChanges(habit, edit, dayOf(clock.now())) : edit);
    },
    /** The habit goes at once. Its checks follow a few at a time, so that years of them hold up no tap. */
    async remove(habitId: string) {
      await records.remove('habit', habitId);
      const left = checks.get().filter((check) => check.habitId === habitId);
      while (left.length > 0) {
        await Promise.all(left.splice(0, REMOVALS_AT_ONCE).map(({ id }) => records.remove('habitCheck', id)));
      }
    },
  };
});

/** Oldest first, so a row never moves under her thumb. */
export const useHabits = () =>
  [...useRecords('habit')].sort((a, b) => a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1));

export function useDoneDays(habitId: string): DoneDays {
  const { index } = useService(habitService);
  return useSyncExternalStore(index.subscribe, () => doneDaysOf(index.get(), habitId));
}
