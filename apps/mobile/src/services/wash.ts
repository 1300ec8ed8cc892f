import { runOf } from '@hair/client/reminders';
import type { Day } from '@hair/core/calendar';
import { nextWashDay } from '@hair/core/wash';
import { useSyncExternalStore } from 'react';
import { useAccount } from './account';
import { useChanges } from './changes';
import { useRecords } from './records';

/** The wash in progress on this device. */
export function useRun() {
  const run = runOf(useAccount());
  return useSyncExternalStore(useChanges(run), run.get);
}

export const useNextWash = (today: Day) =>
  nextWashDay(
    { washes: useRecords('wash'), routines: useRecords('routine'), styles: useRecords('style') },
    today,
  );
