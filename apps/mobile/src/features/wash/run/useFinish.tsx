import { runOf } from '@hair/client/reminders';
import { count } from '@hair/core/text';
import { isLongRun, washOfRun, type Run, type Wash } from '@hair/core/wash';
import { useState } from 'react';
import { useAccount } from '../../../services/account';
import { useNav } from '../../../services/navigation';
import { useClock } from '../../../services/time';
import { useFeedback } from '../../../ui';
import { LengthSheet } from './LengthSheet';

function doubtAbout({ stepsDone, position }: Run) {
  if (!stepsDone.some(({ status }) => status === 'done')) {
    return { title: 'Finish with no steps done?', message: 'It will still count as a wash day.' };
  }
  const left = stepsDone.length - position;
  return left > 0
    ? {
        title: 'Finish early?',
        message: `${count(left, 'step')} will be recorded as skipped, starting with this one.`,
      }
    : undefined;
}

/** Saves a run as a wash, first asking whatever is in doubt. Render `lengthSheet` anywhere in the screen. */
export function useFinish() {
  const nav = useNav();
  const account = useAccount();
  const clock = useClock();
  const { confirm } = useFeedback();
  const [long, setLong] = useState<Run>();

  async function save(run: Run, confirmed?: Partial<Wash>) {
    await account.records.put('wash', run.washId, { ...washOfRun(run, clock.now()), ...confirmed });
    nav.replace('WashFinished', { id: run.washId });
    await runOf(account).set(undefined);
  }

  async function finish(run: Run) {
    const doubt = doubtAbout(run);
    if (doubt && !(await confirm({ ...doubt, confirm: 'Finish', cancel: 'Keep going' }))) return;
    if (isLongRun(run, clock.now())) setLong(run);
    else await save(run);
  }

  const lengthSheet = long && (
    <LengthSheet
      run={long}
      onConfirm={(confirmed) => save(long, confirmed)}
      onClose={() => setLong(undefined)}
    />
  );
  return { finish, lengthSheet };
}
