import { CATEGORY_NAMES, type ProductForm } from '@hair/core/shelf';
import { memo, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { FormChoice, FormText, Later, optionsOf, Text } from '../../ui';

export const CATEGORY_OPTIONS = optionsOf(CATEGORY_NAMES);

/** Of the brand and three rows of categories, as on most phones. */
const REST_HEIGHT = 244;

const AS_PRINTED = { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'off' } as const;

interface Props {
  autoFocus?: boolean;
  /** Under the name, for suggestions. */
  children?: ReactNode;
}

/** Name, brand and category, for the `FormProvider` around it. */
export const ProductFields = memo(function ProductFields({ autoFocus, children }: Props) {
  const { control, setFocus } = useFormContext<ProductForm>();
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
      <Later height={REST_HEIGHT}>
        <FormText control={control} name="brand" label="Brand" placeholder="Optional" {...AS_PRINTED} />
        <FormChoice control={control} name="category" label="Category" options={CATEGORY_OPTIONS} />
      </Later>
    </>
  );
});

/** Goes right above the button that does it. */
export const SharedWithEditors = () => (
  <Text variant="small" color="quiet" center>
    What you save here is shared with our editors.
  </Text>
);
