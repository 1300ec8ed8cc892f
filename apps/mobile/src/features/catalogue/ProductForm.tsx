import { productFactsSchema, type ProductFacts } from '@hair/core/catalogue';
import { formatBarcode } from '@hair/core/barcodes';
import { CATEGORY_NAMES, MAX_LABEL_LENGTH } from '@hair/core/shelf';
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import type * as z from 'zod';
import { submitter, useLeaveGuard, useZodForm } from '../../services/forms';
import { useReader } from '../../services/reader';
import { FormButton, FormChoice, FormText, optionsOf, Screen, Stack, useFeedback, useGoBack } from '../../ui';
import { blankAsNull } from './fields';
import { Recognition } from './Recognition';

const schema = productFactsSchema.extend({ barcode: blankAsNull.pipe(productFactsSchema.shape.barcode) });

function LiveRecognition({ control }: { control: Control<z.input<typeof schema>, unknown, ProductFacts> }) {
  const reader = useReader();
  const text = useDeferredValue(useWatch({ control, name: 'ingredientText' }));
  const label = useMemo(() => reader?.read(text.slice(0, MAX_LABEL_LENGTH)), [reader, text]);
  return label && text !== '' && <Recognition label={label} />;
}

interface Props {
  title: string;
  opened: ProductFacts;
  submitLabel: string;
  onSave: (facts: ProductFacts) => Promise<void>;
  /** Above the fields. */
  children?: ReactNode;
}

export function ProductForm({ title, opened, submitLabel, onSave, children }: Props) {
  const goBack = useGoBack();
  const { toast } = useFeedback();
  const form = useZodForm(schema, {
    ...opened,
    barcode: opened.barcode ? formatBarcode(opened.barcode) : '',
  });
  const { control } = form;
  const release = useLeaveGuard(form.formState.isDirty);

  const submit = submitter(form, async (facts) => {
    await onSave(facts);
    toast(`Saved ${facts.name}`);
    release();
    goBack();
  });

  return (
    <Screen title={title} footer={<FormButton control={control} label={submitLabel} onPress={submit} />}>
      {children}
      <Stack gap={16}>
        <FormText
          control={control}
          name="name"
          label="Name"
          autoCapitalize="words"
          onNext={() => form.setFocus('brand')}
        />
        <FormText
          control={control}
          name="brand"
          label="Brand"
          autoCapitalize="words"
          onNext={() => form.setFocus('barcode')}
        />
        <FormText
          control={control}
          name="barcode"
          label="Barcode"
          inputMode="numeric"
          hint="Without one, members find it by name or brand."
        />
        <FormChoice control={control} name="category" label="Category" options={optionsOf(CATEGORY_NAMES)} />
        <FormText
          control={control}
          name="ingredientText"
          label="Ingredients"
          lines={7}
          autoCapitalize="none"
          autoCorrect={false}
          hint="As printed, in order. Without a list, a scan only fills in the name."
        />
        <LiveRecognition control={control} />
      </Stack>
    </Screen>
  );
}
