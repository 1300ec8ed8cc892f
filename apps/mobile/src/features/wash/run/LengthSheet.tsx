import {
  likelyMinutes,
  runMinutes,
  typedMinutes,
  washDateSchema,
  type Run,
  type Wash,
} from '@hair/core/wash';
import * as z from 'zod';
import { submitter, useZodForm } from '../../../services/forms';
import { useTime, useToday } from '../../../services/time';
import { FormButton, FormDate, FormText, Sheet, Text } from '../../../ui';
import { TapCover } from './TapCover';

interface Props {
  run: Run;
  onConfirm: (confirmed: Pick<Wash, 'date' | 'durationMin'>) => Promise<void>;
  onClose: () => void;
}

export function LengthSheet({ run, onConfirm, onClose }: Props) {
  const today = useToday();
  const hours = useTime((now) => Math.floor(runMinutes(run, now) / 60));
  const form = useZodForm(z.object({ date: washDateSchema(today, run.date), durationMin: typedMinutes(1) }), {
    date: run.date,
    durationMin: String(likelyMinutes(run) ?? ''),
  });
  const save = submitter(form, onConfirm);
  return (
    <Sheet
      title="How long did it take?"
      onClose={onClose}
      footer={
        <TapCover>
          <FormButton control={form.control} label="Save wash day" onPress={save} />
        </TapCover>
      }
    >
      <Text color="quiet">
        This wash has been open for {hours} hours, so the timer may have run on without you.
      </Text>
      <FormText
        control={form.control}
        name="durationMin"
        label="Minutes"
        hint="Leave it empty if you’re not sure."
        inputMode="numeric"
        onDone={save}
      />
      {run.date < today && (
        <FormDate control={form.control} name="date" label="Date" min={run.date} max={today} />
      )}
    </Sheet>
  );
}
