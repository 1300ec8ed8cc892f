import { accountRoutes } from '@hair/core/accounts';
import Crown from '@lucide/icons/icons/crown';
import Download from '@lucide/icons/icons/download';
import Store from '@lucide/icons/icons/store';
import { useController } from 'react-hook-form';
import { useAccount, useMember } from '../../services/account';
import { useClient } from '../../services/app';
import { submitter, useZodForm } from '../../services/forms';
import { useNav } from '../../services/navigation';
import {
  CheckRow,
  FormButton,
  FormText,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  Stack,
  useFeedback,
} from '../../ui';
import { PASSWORD_FIELD } from '../../widgets/accountFields';

const LAST_CHANCE = {
  title: 'Delete your account for good?',
  message: 'Nobody can bring it back, not even us.',
  confirm: 'Delete for good',
  cancel: 'Keep my account',
  destructive: true,
};

export default function DeleteAccountScreen() {
  const nav = useNav();
  const client = useClient();
  const account = useAccount();
  const { premiumUntil, lifetime } = useMember();
  const { confirm, toast, fail } = useFeedback();
  const form = useZodForm(accountRoutes.delete.body, { password: '', erasePosts: false });
  const {
    field: { value: erasePosts = false, onChange: setErasePosts },
  } = useController({ control: form.control, name: 'erasePosts' });

  const submit = submitter(form, async (body) => {
    if (!(await confirm(LAST_CHANCE))) return;
    try {
      await account.api.call(accountRoutes.delete, { body });
    } catch (error) {
      // If only the reply was lost, a sync learns that the account has gone and clears this device.
      void account.sync.now();
      throw error;
    }
    // This screen goes with the account, so the outcome is told in a toast.
    await client.signOut().then(() => toast('Your account is deleted. Take good care.'), fail);
  });

  return (
    <Screen
      title="Delete account"
      subtitle="This removes all your records and photos, including the images on your posts. Your other devices clear when they next connect."
      footer={
        <FormButton control={form.control} label="Delete my account" variant="danger" onPress={submit} />
      }
    >
      {premiumUntil !== null && (
        <Notice
          tone="caution"
          icon={Store}
          title="Cancel billing in the store"
          message="Deleting your account doesn’t end a subscription. Cancel it in the store where you bought it, or you’ll keep being billed."
        />
      )}
      {lifetime && (
        <Notice
          tone="caution"
          icon={Crown}
          message="Lifetime Premium ends with this account, and can’t move to a new one."
        />
      )}
      <RowGroup>
        <ListRow
          icon={Download}
          title="Export your data first"
          detail="Let the download finish before you delete"
          onPress={() => nav.navigate('Export')}
        />
      </RowGroup>
      <Stack>
        <RowGroup>
          <CheckRow
            title="Erase my posts and replies too"
            detail="Otherwise their text stays under “deleted member”, with nothing that links it to you."
            value={erasePosts}
            onChange={setErasePosts}
          />
        </RowGroup>
        <FormText
          control={form.control}
          name="password"
          {...PASSWORD_FIELD}
          hint="So we know it’s you."
          onDone={submit}
        />
      </Stack>
    </Screen>
  );
}
