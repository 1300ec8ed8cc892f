import { newId } from '@hair/client';
import { changesFromRoutine, stepsWithChanges, type Wash } from '@hair/core/wash';
import Check from '@lucide/icons/icons/check';
import { useState } from 'react';
import { useAccount } from '../../../services/account';
import { useRecord, useRecords } from '../../../services/records';
import { Button, Notice } from '../../../ui';

/** Offers to carry what she changed during a wash into its routine. */
export function KeepChanges({ wash }: { wash: Wash }) {
  const { records } = useAccount();
  const routine = useRecord('routine', wash.routineId);
  const shelf = useRecords('product');
  const [kept, setKept] = useState(false);
  if (!routine || wash.stepsDone.length === 0) return null;
  if (kept) return <Notice tone="good" icon={Check} message={`${routine.name} is updated for next time.`} />;

  const changes = changesFromRoutine(wash, routine, shelf);
  if (changes.length === 0) return null;

  const keep = async () => {
    await records.update('routine', routine.id, { steps: stepsWithChanges(wash, routine, newId) });
    setKept(true);
  };
  return (
    <Notice title={`Keep these changes in ${routine.name}?`} message={changes.join('\n')}>
      <Button size="small" label="Keep changes" onPress={keep} />
    </Notice>
  );
}
