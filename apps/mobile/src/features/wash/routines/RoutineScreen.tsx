import type { Saved } from '@hair/core/records';
import { latestWash, routineSchema, type Routine } from '@hair/core/wash';
import { useState } from 'react';
import { useAccount } from '../../../services/account';
import { changedFields } from '../../../services/forms';
import { useRecord } from '../../../services/records';
import { Missing } from '../../../widgets/Missing';
import { RoutineEditor } from './RoutineEditor';

export default function RoutineScreen({ id }: { id: string }) {
  const routine = useRecord('routine', id);
  return routine ? <Editor routine={routine} /> : <Missing what="routine" />;
}

function Editor({ routine }: { routine: Saved<Routine> }) {
  const { records } = useAccount();
  const [opened] = useState(() => routineSchema.parse(routine));
  const { id, intervalDays } = routine;

  async function remove() {
    // She may have changed the interval since that wash, and her next wash day must not move.
    const last = latestWash(records.observe('wash').get());
    if (last?.routineId === id) await records.update('wash', last.id, changedFields(last, { intervalDays }));
    await records.remove('routine', id);
  }

  return (
    <RoutineEditor
      title="Edit routine"
      opened={opened}
      onSave={(saved) => records.update('routine', id, changedFields(opened, saved))}
      onDelete={remove}
    />
  );
}
