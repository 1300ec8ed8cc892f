import { parseBarcode } from '@hair/core/barcodes';
import { CATEGORIES, labelFormSchema, productFormSchema, type ProductForm } from '@hair/core/shelf';
import { submitter, useLeaveGuard, useZodForm } from '../../services/forms';
import { useNav, type Routes } from '../../services/navigation';
import { Button, FieldError, Row, Screen, TextField, useFeedback } from '../../ui';
import { IngredientsField } from '../../widgets/products/entry/IngredientsField';
import { ProductFields, SharedWithEditors } from '../../widgets/products/ProductFields';
import { ShelfFull } from '../../widgets/products/ShelfFull';
import { useShelving } from '../../widgets/products/useShelving';
import { useSaveScan } from './useSaveScan';

/** For a product whose list nobody knows yet. Checking needs only the list, and saving only the name. */
export default function NewProductScreen({
  barcode: digits = '',
  name = '',
  brand = '',
  category,
}: Routes['NewProduct']) {
  const nav = useNav();
  const { toast } = useFeedback();
  const saveScan = useSaveScan();
  const { full, shelve } = useShelving();
  const form = useZodForm(productFormSchema, {
    name,
    brand,
    category: CATEGORIES.find((each) => each === category) ?? 'other',
    ingredientText: '',
  });
  const release = useLeaveGuard(form.formState.isDirty);
  const parsed = parseBarcode(digits);
  const barcode = parsed.ok ? parsed.code : null;

  async function showResult(values: ProductForm) {
    const id = await saveScan({ ...values, barcode }, 'label');
    release();
    nav.replace('Result', { id });
  }

  async function justCheck() {
    const values = form.getValues();
    const { error } = labelFormSchema.safeParse(values);
    if (error) form.setError('ingredientText', { message: error.issues[0]?.message }, { shouldFocus: true });
    else await showResult(values);
  }

  const save = submitter(form, async (values) => {
    await shelve({ ...values, barcode }, { share: true });
    toast(barcode ? 'On your shelf, and shared with our editors' : 'Added to your shelf');
    release();
    if (values.ingredientText === '') nav.popTo('Home', { screen: 'Shelf' });
    else await showResult(values);
  });

  return (
    <Screen
      title={barcode && name ? 'We just need its list' : 'This one’s new to us'}
      subtitle="One photo of the ingredients gets you your verdict."
      footer={
        <>
          <FieldError message={form.formState.errors.root?.message} />
          <Row wrap>
            <Button grow label="Just check" variant={full ? 'primary' : 'soft'} onPress={justCheck} />
            {!full && <Button grow label="Save to shelf" onPress={save} />}
          </Row>
        </>
      }
    >
      <IngredientsField leading control={form.control} />
      {barcode && <TextField readOnly label="Barcode" value={digits} />}
      <ProductFields form={form} />
      {full ? <ShelfFull /> : barcode && <SharedWithEditors />}
    </Screen>
  );
}
