import { templatesFor, USUAL_INTERVAL_DAYS, type Routine } from '@hair/core/wash';
import { useAccount } from '../../../services/account';
import { useProfile } from '../../../services/records';
import { RoutineEditor } from './RoutineEditor';

const BLANK: Routine = { name: '', intervalDays: USUAL_INTERVAL_DAYS, steps: [] };

export default function NewRoutineScreen({ template }: { template?: string }) {
  const { records } = useAccount();
  const opened = templatesFor(useProfile()).find(({ id }) => id === template)?.routine ?? BLANK;
  return (
    <RoutineEditor
      title="New routine"
      opened={opened}
      onSave={(routine) => records.create('routine', routine)}
    />
  );
}
