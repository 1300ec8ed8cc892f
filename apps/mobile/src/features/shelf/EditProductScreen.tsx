import type { Saved } from '@hair/core/records';
import { awaitsList, productFormSchema, type Product } from '@hair/core/shelf';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { changedFields, submitter, useLeaveGuard, useZodForm } from '../../services/forms';
import { useRecord } from '../../services/records';
import { FormButton, Screen, useGoBack } from '../../ui';
import { Missing } from '../../widgets/Missing';
import { IngredientsField } from '../../widgets/products/entry/IngredientsField';
import { useListEntry } from '../../widgets/products/entry/useListEntry';
import { ProductFields, SharedWithEditors } from '../../widgets/products/ProductFields';
import { useProductUpdate } from '../../widgets/products/useProductUpdate';

export default function EditProductScreen({ id }: { id: string }) {
  const product = useRecord('product', id);
  return product ? <Editor key={id} product={product} /> : <Missing what="product" />;
}

function Editor({ product }: { product: Saved<Product> }) {
  const goBack = useGoBack();
  const update = useProductUpdate();
  const [opened] = useState(product);
  const form = useZodForm(productFormSchema, opened);
  const entry = useListEntry(form.control);
  const release = useLeaveGuard(form.formState.isDirty || entry.reading);

  const save = submitter(form, async (values) => {
    await update(product, changedFields(opened, values));
    release();
    goBack();
  });

  return (
    <Screen
      title="Edit product"
      footer={
        <>
          {awaitsList(product) && entry.text !== '' && <SharedWithEditors />}
          <FormButton control={form.control} label="Save" onPress={entry.onceRead(save)} />
        </>
      }
    >
      <FormProvider {...form}>
        <ProductFields />
      </FormProvider>
      <IngredientsField entry={entry} />
    </Screen>
  );
}
