import type { CatalogProduct } from '@hair/core/catalogue';
import { bottleOf, productFormSchema, type ProductForm } from '@hair/core/shelf';
import { useDeferredValue, useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useCatalogue } from '../../services/catalogue';
import { submitter, useLeaveGuard, useZodForm } from '../../services/forms';
import { Field, FormButton, Screen, useFeedback, useGoBack } from '../../ui';
import { Credit } from '../../widgets/products/Credit';
import { IngredientsField } from '../../widgets/products/entry/IngredientsField';
import { useListEntry } from '../../widgets/products/entry/useListEntry';
import { ProductFields } from '../../widgets/products/ProductFields';
import { ProductRow } from '../../widgets/products/ProductRow';
import { ShelfFull } from '../../widgets/products/ShelfFull';
import { useShelving } from '../../widgets/products/useShelving';

interface SuggestionProps {
  picked: CatalogProduct | undefined;
  onPick: (product: CatalogProduct) => void;
}

/** A product that the catalogue knows spares her the rest of the form. */
function Suggestions({ picked, onPick }: SuggestionProps) {
  const { search } = useCatalogue();
  const name = useDeferredValue(useWatch<ProductForm, 'name'>({ name: 'name' }));
  const found = name.trim().length < 3 || name === picked?.name ? [] : search(name, 3);
  if (found.length === 0) return null;
  return (
    <Field label="Is it one of these?">
      {found.map((product) => (
        <ProductRow key={product.id} product={bottleOf(product)} onPress={() => onPick(product)} />
      ))}
      <Credit catalogIds={found.map(({ id }) => id)} />
    </Field>
  );
}

export default function AddProductScreen() {
  const goBack = useGoBack();
  const { toast } = useFeedback();
  const { full, shelve } = useShelving();
  const form = useZodForm(productFormSchema, bottleOf({}));
  const entry = useListEntry(form.control);
  const release = useLeaveGuard(form.formState.isDirty || entry.reading);
  const [picked, setPicked] = useState<CatalogProduct>();

  function pick(product: CatalogProduct) {
    setPicked(product);
    // A list from her own bottle is newer than the catalogue's.
    const ingredientText = form.getValues('ingredientText') || product.ingredientText;
    form.reset({ ...product, ingredientText }, { keepDefaultValues: true });
  }

  const save = submitter(form, async (values) => {
    await shelve({
      ...values,
      ...(picked?.name === values.name && { barcode: picked.barcode, catalogId: picked.id }),
    });
    release();
    goBack();
    toast('Added to your shelf');
  });

  return (
    <Screen
      title="Add a product"
      subtitle="A name is enough. The rest can wait."
      footer={
        !full && <FormButton control={form.control} label="Save to shelf" onPress={entry.onceRead(save)} />
      }
    >
      {full && <ShelfFull />}
      <FormProvider {...form}>
        <ProductFields autoFocus={!full}>
          <Suggestions picked={picked} onPick={pick} />
        </ProductFields>
      </FormProvider>
      <IngredientsField entry={entry} />
      <Credit catalogIds={[picked?.id]} />
    </Screen>
  );
}
