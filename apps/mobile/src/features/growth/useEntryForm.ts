import { dayUpTo } from '@hair/core/calendar';
import {
  growthEntrySchema,
  PHOTO_OR_LENGTH,
  typedLength,
  type GrowthEntry,
  type Unit,
} from '@hair/core/growth';
import { PROFILE_ID } from '@hair/core/profile';
import type { Saved } from '@hair/core/records';
import { useCallback, useState } from 'react';
import * as z from 'zod';
import { useAccount, useService } from '../../services/account';
import { submitter, useZodForm } from '../../services/forms';
import { useGrowthEntries } from '../../services/growth';
import { photoService, photoSlotsSchema } from '../../services/photos';
import { saveEdit } from '../../services/photos/saveEdit';
import { useProfile } from '../../services/records';
import { useClock, useToday } from '../../services/time';
import { lengthText } from './lengthField';

const { point, measured, trimmed, note } = growthEntrySchema.shape;

const formSchema = (unit: Unit, lastDay: string) =>
  z
    .object({
      photos: photoSlotsSchema,
      date: dayUpTo(lastDay),
      lengthCm: typedLength(unit),
      point,
      measured,
      trimmed,
      note,
    })
    .refine(({ photos, lengthCm }) => photos.length > 0 || lengthCm !== null, PHOTO_OR_LENGTH);

export function useEntryForm(entry: Saved<GrowthEntry> | undefined) {
  const { records } = useAccount();
  const photoStore = useService(photoService);
  const { units } = useProfile();
  const today = useToday();
  const clock = useClock();
  const { open } = useGrowthEntries();
  const [unit, setUnit] = useState(units);

  const [opened] = useState<GrowthEntry>(() => {
    const last = open.filter(({ lengthCm }) => lengthCm !== null).at(-1);
    return (
      entry ?? {
        date: today,
        photoId: null,
        blurred: false,
        lengthCm: null,
        point: last?.point ?? null,
        measured: last?.measured ?? 'stretched',
        trimmed: false,
        note: '',
        createdAt: clock.now(),
      }
    );
  });

  // An entry made in a later time zone stays editable.
  const form = useZodForm(() => formSchema(unit, opened.date > today ? opened.date : today), {
    ...opened,
    photos: opened.photoId ? [opened.photoId] : [],
    lengthCm: lengthText(opened.lengthCm, unit),
  });

  // The stored length is kept unless she types another, so converting it for display never changes it.
  const lengthUntouched = useCallback(
    () => form.getValues('lengthCm') === lengthText(opened.lengthCm, unit),
    [form, opened, unit],
  );

  const changeUnit = useCallback(
    (next: Unit) => {
      if (lengthUntouched()) form.setValue('lengthCm', lengthText(opened.lengthCm, next));
      form.clearErrors('lengthCm');
      setUnit(next);
    },
    [form, opened, lengthUntouched],
  );

  const submitThen = (done: () => void) =>
    submitter(form, async ({ photos, ...values }) => {
      const [photo] = photos;
      const [photoId = null] = await photoStore.keepAll(photos);
      const saved: GrowthEntry = {
        ...values,
        photoId,
        blurred: typeof photo === 'string' ? opened.blurred : (photo?.blurred ?? false),
        lengthCm: lengthUntouched() ? opened.lengthCm : values.lengthCm,
        point: values.lengthCm === null ? null : values.point,
        createdAt: opened.createdAt,
      };
      if (unit !== units) await records.update('profile', PROFILE_ID, { units: unit });
      await (entry
        ? saveEdit(records, 'growthEntry', { ...opened, id: entry.id }, saved)
        : records.create('growthEntry', saved));
      done();
    });

  return { form, unit, changeUnit, submitThen };
}
