import { CATEGORY_NAMES, type ProductForm } from '@hair/core/shelf';
import { memo, useState, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import { FormChoice, FormText, Later, optionsOf, Text, useTextScale } from '../../ui';

export const CATEGORY_OPTIONS = optionsOf(CATEGORY_NAMES);

/** The brand and three rows of categories, on a phone with text of the usual size. */
const REST = { height: 244, upToWidth: 440 };

const AS_PRINTED = { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'off' } as const;

interface Props {
  autoFocus?: boolean;
  /** Under the name, for suggestions. */
  children?: ReactNode;
}

/** Name, brand and category, for the `FormProvider` around it. */
export const ProductFields = memo(function ProductFields({ autoFocus, children }: Props) {
  const { control, setFocus } = useFormContext<ProductForm>();
  const { width } = useWindowDimensions();
  const [heightKnown] = useState(useTextScale() === 1 && width <= REST.upToWidth);
  const rest = (
    <>
      <FormText control={control} name="brand" label="Brand" placeholder="Optional" {...AS_PRINTED} />
      <FormChoice control={control} name="category" label="Category" options={CATEGORY_OPTIONS} />
    </>
  );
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
      {heightKnown ? <Later height={REST.height}>{rest}</Later> : rest}
    </>
  );
});

/** Goes right above the button that does it. */
export const SharedWithEditors = () => (
  <Text variant="small" color="quiet" center>
    What you save here is shared with our editors.
  </Text>
);
