import { productFormSchema, type ProductForm, type Scan } from '@hair/core/shelf';
import { useEffect } from 'react';
import { FormProvider } from 'react-hook-form';
import { submitter, useZodForm } from '../../services/forms';
import { FormButton, Sheet, Text } from '../../ui';
import { ProductFields, SharedWithEditors } from '../../widgets/products/ProductFields';
import { ShelfFull } from '../../widgets/products/ShelfFull';

interface Props {
  /** It stays mounted while closed, so that closing it loses nothing she typed. */
  open: boolean;
  scan: Scan;
  full: boolean;
  share: boolean;
  onAdd: (details: Omit<ProductForm, 'ingredientText'>) => Promise<void>;
  onClose: () => void;
}

/** What stands between a result and her shelf: a name, or room. */
export function AddSheet({ open, scan, full, share, onAdd, onClose }: Props) {
  const form = useZodForm(productFormSchema, scan);
  const { setValue } = form;
  useEffect(() => setValue('category', scan.category), [setValue, scan.category]);

  if (!open) return null;
  if (full) {
    return (
      <Sheet title="Add to your shelf" onClose={onClose}>
        <ShelfFull />
        <Text variant="small" color="quiet" center style={{ marginBottom: 8 }}>
          This result stays in your recent scans.
        </Text>
      </Sheet>
    );
  }
  const save = submitter(form, ({ name, brand, category }) => onAdd({ name, brand, category }));
  return (
    <Sheet
      title="Add to your shelf"
      onClose={onClose}
      footer={
        <>
          {share && <SharedWithEditors />}
          <FormButton control={form.control} label="Save to shelf" onPress={save} />
        </>
      }
    >
      <FormProvider {...form}>
        <ProductFields autoFocus={scan.name === ''} />
      </FormProvider>
    </Sheet>
  );
}
