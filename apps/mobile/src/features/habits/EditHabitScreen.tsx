import type { Habit } from '@hair/core/habits';
import type { Saved } from '@hair/core/records';
import { useState } from 'react';
import { useService } from '../../services/account';
import { changedFields, submitter, useLeaveGuard, useZodForm } from '../../services/forms';
import { habitService } from '../../services/habits';
import { useRecord } from '../../services/records';
import { FormButton, Screen, useGoBack } from '../../ui';
import { Missing } from '../../widgets/Missing';
import { HabitFields, habitFormSchema } from './HabitFields';

export default function EditHabitScreen({ id }: { id: string }) {
  const habit = useRecord('habit', id);
  return habit ? <Editor habit={habit} /> : <Missing what="habit" />;
}

function Editor({ habit: { id, title, goal, weekdays } }: { habit: Saved<Habit> }) {
  const habits = useService(habitService);
  const goBack = useGoBack();
  const [opened] = useState({ title, goal, weekdays });
  const form = useZodForm(habitFormSchema, opened);
  const release = useLeaveGuard(form.formState.isDirty);

  const save = submitter(form, async (values) => {
    await habits.edit(id, changedFields(opened, values));
    release();
    goBack();
  });

  return (
    <Screen
      title="Edit habit"
      footer={<FormButton control={form.control} label="Save habit" onPress={save} />}
    >
      <HabitFields control={form.control} />
    </Screen>
  );
}
