import { runOf } from '@hair/client/reminders';
import type { Day } from '@hair/core/calendar';
import { nextWashDay } from '@hair/core/wash';
import { useAccount } from './account';
import { useObserved } from './app';
import { useRecords } from './records';

/** The wash in progress on this device. */
export const useRun = () => useObserved(runOf(useAccount()));

export const useNextWash = (today: Day) =>
  nextWashDay(
    { washes: useRecords('wash'), routines: useRecords('routine'), styles: useRecords('style') },
    today,
  );
