import { MEASURED_NAMES, UNIT_NAMES, type GrowthEntry } from '@hair/core/growth';
import type { Saved } from '@hair/core/records';
import { Controller, useWatch } from 'react-hook-form';
import { useLeaveGuard } from '../../services/forms';
import { useToday } from '../../services/time';
import {
  ChipChoice,
  FormButton,
  FormText,
  Later,
  optionsOf,
  PickerField,
  Screen,
  Stack,
  SwitchRow,
  TextButton,
  useFeedback,
  useGoBack,
} from '../../ui';
import { PhotosField } from '../../widgets/photos';
import { LENGTH_FIELD } from './lengthField';
import { PointPicker } from './PointPicker';
import { useDeleteEntry } from './useDeleteEntry';
import { useEntryForm } from './useEntryForm';

export function EntryForm({ entry }: { entry?: Saved<GrowthEntry> }) {
  const today = useToday();
  const goBack = useGoBack();
  const { toast } = useFeedback();
  const deleteEntry = useDeleteEntry();
  const {
    form: { control, formState },
    unit,
    changeUnit,
    submitThen,
  } = useEntryForm(entry);
  const hasLength = useWatch({ control, name: 'lengthCm', compute: (typed) => typed.trim() !== '' });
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
      <Stack gap={20}>
        <Controller
          control={control}
          name="photos"
          render={({ field }) => (
            <PhotosField label="Photo" max={1} value={field.value} onChange={field.onChange} />
          )}
        />
        <Controller
          control={control}
          name="date"
          render={({ field, fieldState }) => (
            <PickerField
              mode="date"
              label="Date"
              max={today}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
        <Later>
          <Stack>
            <FormText
              control={control}
              name="lengthCm"
              label={`Length (${unit})`}
              hint="Measure the same section each time. In braids? Leave it empty."
              {...LENGTH_FIELD}
            />
            <ChipChoice
              label="Unit"
              hideLabel
              options={optionsOf(UNIT_NAMES)}
              value={unit}
              onChange={changeUnit}
            />
          </Stack>
          {hasLength && (
            <>
              <Controller
                control={control}
                name="measured"
                render={({ field }) => (
                  <ChipChoice
                    label="How did you measure?"
                    hint="Coils can shrink by half or more, so we chart the two apart."
                    options={optionsOf(MEASURED_NAMES)}
                    value={field.value}
                    onChange={field.onChange}
                  />
                )}
              />
              <Controller
                control={control}
                name="point"
                render={({ field }) => <PointPicker value={field.value} onChange={field.onChange} />}
              />
            </>
          )}
          <Controller
            control={control}
            name="trimmed"
            render={({ field }) => (
              <SwitchRow
                title="I had a trim"
                detail="Since the entry before this one"
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
          <FormText control={control} name="note" label="Note" lines={3} />
        </Later>
      </Stack>
    </Screen>
  );
}
