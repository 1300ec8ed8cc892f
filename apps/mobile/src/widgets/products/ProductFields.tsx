import { CATEGORY_NAMES, type ProductForm } from '@hair/core/shelf';
import { memo, type ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { ChipChoice, FormText, optionsOf, Text } from '../../ui';

export const CATEGORY_OPTIONS = optionsOf(CATEGORY_NAMES);

const AS_PRINTED = { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'off' } as const;

interface Props {
  autoFocus?: boolean;
  /** Under the name, for suggestions. */
  children?: ReactNode;
}

/** Name, brand and category, for the `FormProvider` around it. */
export const ProductFields = memo(function ProductFields({ autoFocus, children }: Props) {
  const { control, setFocus } = useFormContext<ProductForm>();
  const { value, onChange } = useController({ control, name: 'category' }).field;
  return (
    <>
      <FormText
        control={control}
        name="name"
        label="Product name"
        autoFocus={autoFocus}
        onNext={() => setFocus('brand')}
        {...AS_PRINTED}
      />
      {children}
      <FormText control={control} name="brand" label="Brand" placeholder="Optional" {...AS_PRINTED} />
      <ChipChoice label="Category" options={CATEGORY_OPTIONS} value={value} onChange={onChange} />
    </>
  );
});

/** Goes right above the button that does it. */
export const SharedWithEditors = () => (
  <Text variant="small" color="quiet" center>
    What you save here is shared with our editors.
  </Text>
);
