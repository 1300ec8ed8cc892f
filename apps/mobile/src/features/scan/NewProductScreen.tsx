import { barcodeSchema } from '@hair/core/barcodes';
import { CATEGORIES, labelFormSchema, productFormSchema, type Bottle } from '@hair/core/shelf';
import { useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import * as z from 'zod';
import { useAccount } from '../../services/account';
import { submitter, useLeaveGuard, useZodForm } from '../../services/forms';
import { useNav, useReturnToTab, type Routes } from '../../services/navigation';
import { useRecords } from '../../services/records';
import { Button, FieldError, FormText, Row, Screen, useFeedback } from '../../ui';
import { Credit } from '../../widgets/products/Credit';
import { IngredientsField } from '../../widgets/products/entry/IngredientsField';
import { useListEntry } from '../../widgets/products/entry/useListEntry';
import { ProductFields, SharedWithEditors } from '../../widgets/products/ProductFields';
import { ShelfFull } from '../../widgets/products/ShelfFull';
import { useShelving } from '../../widgets/products/useShelving';
import { useSaveScan } from '../../widgets/products/useSaveScan';

const schema = productFormSchema.extend({ barcode: barcodeSchema.or(z.literal('')) });

const codeOf = (digits: string) => barcodeSchema.safeParse(digits).data ?? null;

/** For a product whose list nobody knows yet. Checking needs only the list, and saving only the name. */
export default function NewProductScreen({
  barcode = '',
  name = '',
  brand = '',
  category,
  catalogId,
}: Routes['NewProduct']) {
  const nav = useNav();
  const returnToTab = useReturnToTab();
  const { toast } = useFeedback();
  const saveScan = useSaveScan();
  const { full, shelve } = useShelving();
  const products = useRecords('product');
  // She saved it once without its list. The result will offer to fill that in.
  const [owned] = useState(() => {
    const code = codeOf(barcode);
    return code === null ? undefined : products.find((product) => product.barcode === code);
  });
  const { sync } = useAccount();
  // With no signal the catalogue was never asked, and may well know it.
  const [unknown] = useState(() =>
    barcode && sync.status.get().phase === 'unreachable' ? 'No signal to look it up' : 'This one’s new to us',
  );
  const form = useZodForm(schema, {
    name: owned?.name ?? name,
    brand: owned?.brand ?? brand,
    category: owned?.category ?? CATEGORIES.find((each) => each === category) ?? 'other',
    ingredientText: '',
    barcode,
  });
  const entry = useListEntry(form.control);
  const release = useLeaveGuard(form.formState.isDirty || entry.reading);
  const hasBarcode = useWatch({ control: form.control, name: 'barcode' }) !== '';
  const canSave = !full && !owned;

  async function check() {
    const values = form.getValues();
    const { data, error } = labelFormSchema.safeParse(values);
    if (error) {
      form.setError('ingredientText', { message: error.issues[0]?.message }, { shouldFocus: true });
      return;
    }
    const id = await saveScan({ ...values, ...data, barcode: codeOf(values.barcode) }, 'label');
    // It is all in the scan now, so leaving loses nothing.
    form.reset(values);
    nav.navigate('Result', { id });
  }

  const save = submitter(form, async (values) => {
    const bottle: Partial<Bottle> = { ...values, barcode: values.barcode || null };
    await shelve(bottle, { share: true });
    toast(hasBarcode ? 'Added to your shelf, and shared with our editors' : 'Added to your shelf');
    release();
    if (values.ingredientText === '') returnToTab('Shelf');
    else nav.replace('Result', { id: await saveScan(bottle, 'label') });
  });

  return (
    <Screen
      title={owned || (barcode && name) ? 'We just need its list' : unknown}
      subtitle="One photo of the list gets you a verdict."
      footer={
        <>
          <FieldError message={form.formState.errors.root?.message} />
          {canSave && hasBarcode && <SharedWithEditors />}
          <Row wrap>
            <Button
              grow
              label={canSave ? 'Just check' : 'Check ingredients'}
              variant={canSave ? 'soft' : 'primary'}
              onPress={entry.onceRead(check)}
            />
            {canSave && <Button grow label="Save to shelf" onPress={entry.onceRead(save)} />}
          </Row>
        </>
      }
    >
      <FormProvider {...form}>
        <IngredientsField leading entry={entry} />
        <FormText
          control={form.control}
          name="barcode"
          label="Barcode"
          placeholder="Optional"
          inputMode="numeric"
        />
        <ProductFields />
      </FormProvider>
      {full && !owned && <ShelfFull />}
      <Credit catalogIds={[catalogId]} />
    </Screen>
  );
}
