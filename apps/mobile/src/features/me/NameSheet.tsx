import { accountRoutes } from '@hair/core/accounts';
import { useAccount } from '../../services/account';
import { submitter, useZodForm } from '../../services/forms';
import { FormButton, FormText, Sheet, useFeedback } from '../../ui';
import { DISPLAY_NAME_FIELD } from '../../widgets/accountFields';

const DISCARD = {
  title: 'Leave your name as it was?',
  confirm: 'Leave',
  cancel: 'Keep editing',
  destructive: true,
};

export function NameSheet({ displayName, onClose }: { displayName: string; onClose: () => void }) {
  const account = useAccount();
  const { confirm } = useFeedback();
  const form = useZodForm(accountRoutes.rename.body, { displayName });
  const { isDirty } = form.formState;

  const save = submitter(form, async (body) => {
    await account.setMember(await account.api.call(accountRoutes.rename, { body }));
    onClose();
  });

  async function leave() {
    if (!isDirty || (await confirm(DISCARD))) onClose();
  }

  return (
    <Sheet
      title="Your name"
      onClose={() => void leave()}
      footer={<FormButton control={form.control} label="Save" onPress={save} />}
    >
      <FormText control={form.control} name="displayName" {...DISPLAY_NAME_FIELD} autoFocus onDone={save} />
    </Sheet>
  );
}
