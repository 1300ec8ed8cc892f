import { dayUpTo, type Day } from '@hair/core/calendar';
import { MAX_STYLE_PHOTOS, styleSchema, type Style } from '@hair/core/lookbook';
import type { Saved } from '@hair/core/records';
import { useState } from 'react';
import { Controller, useController } from 'react-hook-form';
import { useAccount, useService } from '../../services/account';
import { submitter, useLeaveGuard, useZodForm } from '../../services/forms';
import { photoService, photoSlotsSchema } from '../../services/photos';
import { saveEdit } from '../../services/photos/saveEdit';
import { useRecord } from '../../services/records';
import { useToday } from '../../services/time';
import { FormButton, FormDate, FormText, PickerField, RatingInput, Screen, Stack, useGoBack } from '../../ui';
import { Missing } from '../../widgets/Missing';
import { PhotosField } from '../../widgets/photos';
import { StyleSuggestions } from './StyleSuggestions';
import { TakedownPlan } from './TakedownPlan';

export default function StyleFormScreen({ id }: { id?: string }) {
  const style = useRecord('style', id);
  return id !== undefined && !style ? <Missing what="style" /> : <StyleForm key={id} style={style} />;
}

const formSchema = (today: Day) =>
  styleSchema.safeExtend({
    photos: photoSlotsSchema,
    installDate: dayUpTo(today),
    takedownDate: dayUpTo(today).nullable(),
  });

const newStyle = (installDate: Day): Style => ({
  styleName: '',
  installDate,
  takedownDate: null,
  plannedTakedownDate: null,
  pausesWashDay: false,
  photoIds: [],
  notes: '',
  keepRating: null,
});

function StyleForm({ style }: { style?: Saved<Style> }) {
  const today = useToday();
  const goBack = useGoBack();
  const { records } = useAccount();
  const photoStore = useService(photoService);
  const [opened] = useState<Style>(style ?? newStyle(today));
  const form = useZodForm(() => formSchema(today), { ...opened, photos: opened.photoIds });
  const { control } = form;
  const takedown = useController({ control, name: 'takedownDate' });
  const plan = useController({ control, name: 'plannedTakedownDate' });
  const pause = useController({ control, name: 'pausesWashDay' });
  const release = useLeaveGuard(form.formState.isDirty);

  const submit = submitter(form, async ({ photos, ...values }) => {
    const saved = { ...values, photoIds: await photoStore.keepAll(photos) };
    await (style
      ? saveEdit(records, 'style', { ...opened, id: style.id }, saved)
      : records.create('style', saved));
    release();
    goBack();
  });

  function takeDownOn(day: Day) {
    // The plan's fields are hidden from here on, so they must not hold an error.
    plan.field.onChange(null);
    takedown.field.onChange(day);
  }

  return (
    <Screen
      title={style ? 'Edit style' : 'Log a style'}
      footer={<FormButton control={control} label="Save style" onPress={submit} />}
    >
      <FormText
        control={control}
        name="styleName"
        label="Style"
        placeholder="Pick one, or type your own"
        autoComplete="off"
      />
      <Controller
        control={control}
        name="styleName"
        render={({ field }) => <StyleSuggestions typed={field.value} onPick={field.onChange} />}
      />
      <Stack gap={20}>
        <FormDate
          control={control}
          name="installDate"
          deps={['takedownDate', 'plannedTakedownDate']}
          label="Install date"
          max={today}
        />
        <PickerField
          mode="date"
          label="Takedown date"
          hint="Leave it empty while the style is still in."
          max={today}
          value={takedown.field.value}
          onChange={takeDownOn}
          onClear={() => takedown.field.onChange(null)}
          error={takedown.fieldState.error?.message}
        />
        {takedown.field.value === null && (
          <TakedownPlan
            plannedTakedownDate={plan.field.value}
            pausesWashDay={pause.field.value}
            error={plan.fieldState.error?.message}
            onPlan={plan.field.onChange}
            onPause={pause.field.onChange}
          />
        )}
        <Controller
          control={control}
          name="photos"
          render={({ field }) => (
            <PhotosField
              label="Photos"
              max={MAX_STYLE_PHOTOS}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="keepRating"
          render={({ field }) => (
            <RatingInput label="How well it kept" value={field.value} onChange={field.onChange} />
          )}
        />
        <FormText
          control={control}
          name="notes"
          label="Notes"
          placeholder="Products, who did it, what you’d change"
          lines={3}
        />
      </Stack>
    </Screen>
  );
}
