import { addDays } from '@hair/core/calendar';
import {
  planToLog,
  typedMinutes,
  washDateSchema,
  washSchema,
  withoutUnusedSteps,
  type WashPlan,
} from '@hair/core/wash';
import { Controller, useWatch } from 'react-hook-form';
import type * as z from 'zod';
import { submitter, useLeaveGuard, useZodForm } from '../../../services/forms';
import { useRecords } from '../../../services/records';
import { useToday } from '../../../services/time';
import {
  ChipChoice,
  FormButton,
  FormChoice,
  FormDate,
  FormText,
  RatingInput,
  Screen,
  useGoBack,
} from '../../../ui';
import { IntervalField } from '../IntervalField';
import { useRoutines } from '../useRoutines';
import { StepsDoneField } from './StepsDoneField';

export const washFieldsSchema = washSchema.omit({ logged: true, createdAt: true, askedWhenDry: true });
type WashFields = z.infer<typeof washFieldsSchema>;

const PLAN_FIELDS = ['routineId', 'routineName', 'intervalDays', 'stepsDone'] satisfies (keyof WashPlan)[];

interface Props {
  title: string;
  opened: WashFields;
  onSave: (wash: WashFields) => Promise<unknown>;
}

export function WashForm({ title, opened, onSave }: Props) {
  const goBack = useGoBack();
  const today = useToday();
  const shelf = useRecords('product');
  const { routines } = useRoutines();
  const form = useZodForm(
    () => washFieldsSchema.extend({ date: washDateSchema(today, opened.date), durationMin: typedMinutes(0) }),
    { ...opened, durationMin: String(opened.durationMin ?? '') },
  );
  const { control } = form;
  const release = useLeaveGuard(form.formState.isDirty);
  const routineId = useWatch({ control, name: 'routineId' });
  const routineOf = (wanted: string | null) => routines.find(({ id }) => id === wanted);

  const deleted = opened.routineId !== null && !routineOf(opened.routineId);
  const routineOptions = [
    ...routines.map(({ id, name }) => ({ value: id, label: name })),
    ...(deleted ? [{ value: opened.routineId, label: opened.routineName }] : []),
    { value: null, label: 'No routine' },
  ];
  const nearDays = [
    { value: today, label: 'Today' },
    { value: addDays(today, -1), label: 'Yesterday' },
  ];

  function follow(id: string | null) {
    if (id === routineId) return;
    const plan = id === opened.routineId ? opened : planToLog(routineOf(id), shelf);
    for (const name of PLAN_FIELDS) form.setValue(name, plan[name], { shouldDirty: true });
  }

  const save = submitter(form, async (wash) => {
    await onSave(withoutUnusedSteps(wash));
    release();
    goBack();
  });

  return (
    <Screen title={title} footer={<FormButton control={control} label="Save wash day" onPress={save} />}>
      <FormDate control={control} name="date" label="Date" max={today} />
      <FormChoice hideLabel control={control} name="date" label="Recent days" options={nearDays} />
      {routineOptions.length > 1 && (
        <ChipChoice label="Routine" options={routineOptions} value={routineId} onChange={follow} />
      )}
      <Controller
        control={control}
        name="stepsDone"
        render={({ field }) => <StepsDoneField value={field.value} onChange={field.onChange} />}
      />
      {!routineOf(routineId) && (
        <Controller
          control={control}
          name="intervalDays"
          render={({ field }) => <IntervalField value={field.value} onChange={field.onChange} />}
        />
      )}
      <FormText
        control={control}
        name="durationMin"
        label="Minutes"
        hint="Optional. How long it took, start to finish."
        inputMode="numeric"
      />
      <Controller
        control={control}
        name="result"
        render={({ field }) => (
          <RatingInput label="How it turned out" value={field.value} onChange={field.onChange} />
        )}
      />
      <FormText control={control} name="note" label="Note" lines={3} />
    </Screen>
  );
}
