import { CATEGORY_NAMES, type ProductForm } from '@hair/core/shelf';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { ChipChoice, FormText, Notice, optionsOf } from '../../ui';

export type ProductFormHandle = UseFormReturn<ProductForm, unknown, ProductForm>;

export const CATEGORY_OPTIONS = optionsOf(CATEGORY_NAMES);

interface Props {
  form: ProductFormHandle;
  autoFocus?: boolean;
  /** Under the name, for suggestions. */
  children?: ReactNode;
}

/** Name, brand and category. */
export function ProductFields({ form, autoFocus, children }: Props) {
  const { control } = form;
  const category = useController({ control, name: 'category' }).field;
  const asPrinted = { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'off' } as const;
  return (
    <>
      <FormText
        control={control}
        name="name"
        label="Product name"
        autoFocus={autoFocus}
        onNext={() => form.setFocus('brand')}
        {...asPrinted}
      />
      {children}
      <FormText control={control} name="brand" label="Brand" placeholder="Optional" {...asPrinted} />
      <ChipChoice
        label="Category"
        options={CATEGORY_OPTIONS}
        value={category.value}
        onChange={category.onChange}
      />
    </>
  );
}

export const SharedWithEditors = () => (
  <Notice
    icon={Users}
    message="The barcode, name, brand and ingredients are shared with our editors, so the next person to scan it finds it. Your ratings stay private."
  />
);
