import { addDays } from '@hair/core/calendar';
import { planToLog } from '@hair/core/wash';
import { useState } from 'react';
import { useAccount } from '../../../services/account';
import { useRecords } from '../../../services/records';
import { useClock, useToday } from '../../../services/time';
import { useFeedback } from '../../../ui';
import { useRoutines } from '../useRoutines';
import { WashForm } from './WashForm';

export default function LogWashScreen() {
  const { records } = useAccount();
  const { toast } = useFeedback();
  const clock = useClock();
  const today = useToday();
  const shelf = useRecords('product');
  const { usual } = useRoutines();
  const [opened] = useState(() => ({
    ...planToLog(usual, shelf),
    date: addDays(today, -1),
    durationMin: null,
    result: null,
    note: '',
  }));
  return (
    <WashForm
      title="Log a past wash day"
      opened={opened}
      onSave={async (wash) => {
        await records.create('wash', { ...wash, logged: 'past', createdAt: clock.now() });
        toast('Wash day logged.');
      }}
    />
  );
}
