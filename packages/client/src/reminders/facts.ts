import type { Day } from '@hair/core/calendar';
import { habitCheckId } from '@hair/core/habits';
import type { Kind } from '@hair/core/records';
import type { ReminderFacts } from '@hair/core/reminders';
import type { Run } from '@hair/core/wash';
import type { Unsubscribe } from '../observable';
import type { Account } from '../types';

const KINDS: Kind[] = ['reminder', 'wash', 'routine', 'style', 'growthEntry', 'habit', 'habitCheck'];

/** The wash in progress, which stays on this device. */
export const runOf = (account: Account) => account.value<Run>('wash-run');

export function readFacts(account: Account, today: Day): ReminderFacts {
  const { records } = account;
  const all = <K extends Kind>(kind: K) => records.observe(kind).get();
  const habits = all('habit');
  return {
    reminders: all('reminder'),
    washes: all('wash'),
    routines: all('routine'),
    styles: all('style'),
    entries: all('growthEntry'),
    habits,
    doneToday: habits
      .map(({ id }) => id)
      .filter((id) => records.get('habitCheck', habitCheckId(id, today))?.done),
    run: runOf(account).get(),
  };
}

export const watchFacts = (account: Account, listener: () => void): Unsubscribe[] =>
  [runOf(account), ...KINDS.map((kind) => account.records.observe(kind))].map(({ subscribe }) =>
    subscribe(listener),
  );
