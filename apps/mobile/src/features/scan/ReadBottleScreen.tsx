import { labelFormSchema, scanName } from '@hair/core/shelf';
import { useAccount } from '../../services/account';
import { submitter, useLeaveGuard, useZodForm } from '../../services/forms';
import { useNav } from '../../services/navigation';
import { useRecord } from '../../services/records';
import { FormButton, Screen } from '../../ui';
import { Missing } from '../../widgets/Missing';
import { IngredientsField } from '../../widgets/products/entry/IngredientsField';

export default function ReadBottleScreen({ id }: { id: string }) {
  const nav = useNav();
  const { records } = useAccount();
  const scan = useRecord('scan', id);
  const form = useZodForm(labelFormSchema, { ingredientText: '' });
  const release = useLeaveGuard(form.formState.isDirty);
  if (!scan) return <Missing what="scan" />;

  const check = submitter(form, async ({ ingredientText }) => {
    await records.update('scan', id, { ingredientText, source: 'label' });
    release();
    nav.popTo('Result', { id });
  });

  return (
    <Screen
      title="Read your bottle"
      subtitle={scanName(scan)}
      footer={<FormButton control={form.control} label="Check ingredients" onPress={check} />}
    >
      <IngredientsField leading control={form.control} />
    </Screen>
  );
}
