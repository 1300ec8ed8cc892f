import type { Saved } from '@hair/core/records';
import { isFromCatalogue, labelFormSchema, scanName, type Scan } from '@hair/core/shelf';
import { useState } from 'react';
import { useAccount } from '../../services/account';
import { submitter, useLeaveGuard, useZodForm } from '../../services/forms';
import { useNav } from '../../services/navigation';
import { useRecord } from '../../services/records';
import { FormButton, Screen } from '../../ui';
import { Missing } from '../../widgets/Missing';
import { IngredientsField } from '../../widgets/products/entry/IngredientsField';
import { useListEntry } from '../../widgets/products/entry/useListEntry';

export default function EditScanScreen({ id }: { id: string }) {
  const scan = useRecord('scan', id);
  return scan ? <Editor key={id} scan={scan} /> : <Missing what="scan" />;
}

function Editor({ scan }: { scan: Saved<Scan> }) {
  const { id } = scan;
  const nav = useNav();
  const { records } = useAccount();
  const [afresh] = useState(isFromCatalogue(scan));
  const form = useZodForm(labelFormSchema, { ingredientText: afresh ? '' : scan.ingredientText });
  const entry = useListEntry(form.control);
  const release = useLeaveGuard(form.formState.isDirty || entry.reading);

  const check = submitter(form, async ({ ingredientText }) => {
    await records.update('scan', id, { ingredientText, source: afresh ? 'label' : undefined });
    release();
    nav.popTo('Result', { id });
  });

  return (
    <Screen
      title={afresh ? 'Read your bottle' : 'Edit the list'}
      subtitle={scanName(scan)}
      footer={<FormButton control={form.control} label="Check ingredients" onPress={entry.onceRead(check)} />}
    >
      <IngredientsField leading entry={entry} />
    </Screen>
  );
}
