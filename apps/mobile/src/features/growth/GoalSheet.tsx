import { typedLength } from '@hair/core/growth';
import { PROFILE_ID } from '@hair/core/profile';
import * as z from 'zod';
import { useAccount } from '../../services/account';
import { submitter, useZodForm } from '../../services/forms';
import { useProfile } from '../../services/records';
import { FormButton, FormText, Sheet } from '../../ui';
import { LENGTH_FIELD, lengthText } from './lengthField';

export function GoalSheet({ onClose }: { onClose: () => void }) {
  const { records } = useAccount();
  const { units, goalLengthCm } = useProfile();
  const form = useZodForm(z.object({ goal: typedLength(units) }), { goal: lengthText(goalLengthCm, units) });
  const { isDirty } = form.formState;
  const submit = submitter(form, async ({ goal }) => {
    if (isDirty) await records.update('profile', PROFILE_ID, { goalLengthCm: goal });
    onClose();
  });
  return (
    <Sheet
      title="Your goal"
      onClose={onClose}
      footer={<FormButton control={form.control} label="Save goal" onPress={submit} />}
    >
      <FormText
        control={form.control}
        name="goal"
        label={`Goal length (${units})`}
        hint="Leave it empty for no goal."
        {...LENGTH_FIELD}
        onDone={submit}
      />
    </Sheet>
  );
}
