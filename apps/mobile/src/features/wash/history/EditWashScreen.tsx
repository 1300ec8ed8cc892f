import type { Saved } from '@hair/core/records';
import type { Wash } from '@hair/core/wash';
import { useState } from 'react';
import { useAccount } from '../../../services/account';
import { changedFields } from '../../../services/forms';
import { useRecord } from '../../../services/records';
import { Missing } from '../../../widgets/Missing';
import { washFieldsSchema, WashForm } from './WashForm';

export default function EditWashScreen({ id }: { id: string }) {
  const wash = useRecord('wash', id);
  return wash ? <Editor wash={wash} /> : <Missing what="wash day" />;
}

function Editor({ wash }: { wash: Saved<Wash> }) {
  const { records } = useAccount();
  const [opened] = useState(() => washFieldsSchema.parse(wash));
  return (
    <WashForm
      title="Edit wash day"
      opened={opened}
      onSave={(saved) => records.update('wash', wash.id, changedFields(opened, saved))}
    />
  );
}
