import type { Saved } from '@hair/core/records';
import { productFormSchema, type Product } from '@hair/core/shelf';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useAccount } from '../../services/account';
import { changedFields, submitter, useLeaveGuard, useZodForm } from '../../services/forms';
import { useRecord } from '../../services/records';
import { FormButton, Screen, useGoBack } from '../../ui';
import { Missing } from '../../widgets/Missing';
import { IngredientsField } from '../../widgets/products/entry/IngredientsField';
import { ProductFields } from '../../widgets/products/ProductFields';

export default function EditProductScreen({ id }: { id: string }) {
  const product = useRecord('product', id);
  return product ? <Editor key={id} product={product} /> : <Missing what="product" />;
}

function Editor({ product }: { product: Saved<Product> }) {
  const goBack = useGoBack();
  const { records } = useAccount();
  const [opened] = useState(product);
  const form = useZodForm(productFormSchema, opened);
  const release = useLeaveGuard(form.formState.isDirty);

  const save = submitter(form, async (values) => {
    await records.update('product', product.id, changedFields(opened, values));
    release();
    goBack();
  });

  return (
    <Screen title="Edit product" footer={<FormButton control={form.control} label="Save" onPress={save} />}>
      <FormProvider {...form}>
        <ProductFields />
      </FormProvider>
      <IngredientsField control={form.control} />
    </Screen>
  );
}
