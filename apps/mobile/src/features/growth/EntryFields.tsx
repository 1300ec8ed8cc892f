import { MEASURED_NAMES, UNIT_NAMES, type Unit } from '@hair/core/growth';
import { memo } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useToday } from '../../services/time';
import { ChipChoice, FormChoice, FormDate, FormText, Later, optionsOf, Stack, SwitchRow } from '../../ui';
import { PhotosField } from '../../widgets/photos';
import { LENGTH_FIELD } from './lengthField';
import { PointPicker } from './PointPicker';
import type { useEntryForm } from './useEntryForm';

interface Props {
  control: ReturnType<typeof useEntryForm>['form']['control'];
  unit: Unit;
  onUnit: (unit: Unit) => void;
}

export const EntryFields = memo(function EntryFields({ control, unit, onUnit }: Props) {
  const today = useToday();
  const hasLength = useWatch({ control, name: 'lengthCm', compute: (typed) => typed.trim() !== '' });
  return (
    <Stack gap={20}>
      <Controller
        control={control}
        name="photos"
        render={({ field }) => (
          <PhotosField label="Photo" max={1} value={field.value} onChange={field.onChange} />
        )}
      />
      <FormDate control={control} name="date" label="Date" max={today} />
      <Later>
        <Stack>
          <FormText
            control={control}
            name="lengthCm"
            label={`Length (${unit})`}
            hint="Measure the same section each time. In braids? Leave it empty."
            {...LENGTH_FIELD}
          />
          <ChipChoice label="Unit" hideLabel options={optionsOf(UNIT_NAMES)} value={unit} onChange={onUnit} />
        </Stack>
        {hasLength && (
          <>
            <FormChoice
              control={control}
              name="measured"
              label="How did you measure?"
              hint="Coils can shrink by half or more, so we chart the two apart."
              options={optionsOf(MEASURED_NAMES)}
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
  );
});
