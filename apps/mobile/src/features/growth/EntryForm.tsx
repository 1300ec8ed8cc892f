import type { GrowthEntry } from '@hair/core/growth';
import type { Saved } from '@hair/core/records';
import { useLeaveGuard } from '../../services/forms';
import { FormButton, Screen, TextButton, useFeedback, useGoBack } from '../../ui';
import { EntryFields } from './EntryFields';
import { useDeleteEntry } from './useDeleteEntry';
import { useEntryForm } from './useEntryForm';

export function EntryForm({ entry }: { entry?: Saved<GrowthEntry> }) {
  const goBack = useGoBack();
  const { toast } = useFeedback();
  const deleteEntry = useDeleteEntry();
  const {
    form: { control, formState },
    unit,
    changeUnit,
    submitThen,
  } = useEntryForm(entry);
  const release = useLeaveGuard(formState.isDirty);

  function leave() {
    release();
    goBack();
  }

  const submit = submitThen(() => {
    toast('Entry saved.');
    leave();
  });

  return (
    <Screen
      title={entry ? 'Edit entry' : 'New entry'}
      subtitle={entry ? undefined : 'A photo, a length, or both.'}
      action={
        entry && <TextButton label="Delete entry" color="avoid" onPress={() => deleteEntry(entry, leave)} />
      }
      footer={<FormButton control={control} label="Save entry" onPress={submit} />}
    >
      <EntryFields control={control} unit={unit} onUnit={changeUnit} />
    </Screen>
  );
}
