import { WEEKDAYS } from '@hair/core/calendar';
import { habitSchema } from '@hair/core/habits';
import { GOAL_NAMES, type Goal } from '@hair/core/profile';
import { Controller, type Control } from 'react-hook-form';
import type * as z from 'zod';
import { ChipMultiChoice, FormChoice, FormText, optionsOf, type Option } from '../../ui';

export const habitFormSchema = habitSchema.pick({ title: true, goal: true, weekdays: true });

const GOAL_OPTIONS: Option<Goal | null>[] = [{ value: null, label: 'No goal' }, ...optionsOf(GOAL_NAMES)];
const DAY_OPTIONS = WEEKDAYS.map((name, value) => ({ value, label: name.slice(0, 3) }));

interface Props {
  control: Control<z.infer<typeof habitFormSchema>>;
}

export function HabitFields({ control }: Props) {
  return (
    <>
      <FormText control={control} name="title" label="Habit name" placeholder="Oil my ends" />
      <FormChoice control={control} name="goal" label="Goal it helps" options={GOAL_OPTIONS} />
      <Controller
        control={control}
        name="weekdays"
        render={({ field, fieldState }) => (
          <ChipMultiChoice
            label="Days it’s due"
            hint="A day off never breaks your streak."
            error={fieldState.error?.message}
            options={DAY_OPTIONS}
            value={field.value}
            onChange={(days) => field.onChange(days.sort((a, b) => a - b))}
          />
        )}
      />
    </>
  );
}
