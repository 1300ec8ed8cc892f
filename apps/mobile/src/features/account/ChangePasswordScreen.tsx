import { accountRoutes } from '@hair/core/accounts';
import { useAccount } from '../../services/account';
import { submitter, useLeaveGuard, useZodForm } from '../../services/forms';
import { useNav } from '../../services/navigation';
import { FormButton, FormText, Row, Screen, Stack, TextButton, useFeedback, useGoBack } from '../../ui';
import { NEW_PASSWORD_FIELD, PASSWORD_FIELD } from '../../widgets/accountFields';

export default function ChangePasswordScreen() {
  const { api } = useAccount();
  const nav = useNav();
  const goBack = useGoBack();
  const { toast } = useFeedback();
  const form = useZodForm(accountRoutes.changePassword.body, { currentPassword: '', password: '' });
  const release = useLeaveGuard(form.formState.isDirty);
  const submit = submitter(form, async (body) => {
    await api.call(accountRoutes.changePassword, { body });
    release();
    goBack();
    toast('Password changed.');
  });

  function reset() {
    release();
    nav.replace('ResetMyPassword');
  }

  return (
    <Screen
      title="Change your password"
      subtitle="Your other devices will ask for the new one before they sync again. Nothing on them is lost."
      footer={<FormButton control={form.control} label="Save password" onPress={submit} />}
    >
      <Stack gap={16}>
        <FormText
          control={form.control}
          name="currentPassword"
          {...PASSWORD_FIELD}
          label="Current password"
          onNext={() => form.setFocus('password')}
        />
        <FormText control={form.control} name="password" {...NEW_PASSWORD_FIELD} onDone={submit} />
      </Stack>
      <Row>
        <TextButton label="Forgot your password?" onPress={reset} />
      </Row>
    </Screen>
  );
}
