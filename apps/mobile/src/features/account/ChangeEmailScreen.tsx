import { ReadableError } from '@hair/client';
import { accountRoutes } from '@hair/core/accounts';
import { useState } from 'react';
import { useAccount, useLocalValue, useMember } from '../../services/account';
import { submitter, useLeaveGuard, useZodForm } from '../../services/forms';
import { FormButton, FormText, Screen, Stack, TextButton, useFeedback, useGoBack } from '../../ui';
import { EMAIL_FIELD, PASSWORD_FIELD } from '../../widgets/accountFields';
import { ConfirmEmail } from '../../widgets/ConfirmEmail';

export default function ChangeEmailScreen() {
  const { api, member } = useAccount();
  const { email } = useMember();
  const goBack = useGoBack();
  const { toast } = useFeedback();
  // Stored, because a phone may close the app while she reads her mail. Her password never is.
  const [sentTo, setSentTo] = useLocalValue<string>('new-email');
  const [password, setPassword] = useState<string>();

  const form = useZodForm(accountRoutes.changeEmail.body, { email: sentTo ?? '', password: '' });
  const release = useLeaveGuard(form.formState.isDirty && sentTo === undefined);
  const submit = submitter(form, async (body) => {
    await api.call(accountRoutes.changeEmail, { body });
    setPassword(body.password);
    await setSentTo(body.email);
  });

  async function resend(to: string) {
    if (password === undefined) {
      await setSentTo(undefined);
      throw new ReadableError('Enter your password to get a new code.');
    }
    await api.call(accountRoutes.changeEmail, { body: { email: to, password } });
  }

  function finish() {
    release();
    goBack();
    toast(`Your email is now ${member.get().email}.`);
    return setSentTo(undefined);
  }

  if (sentTo !== undefined) {
    return (
      <Screen title="Check your email">
        <ConfirmEmail change={{ email: sentTo, resend: () => resend(sentTo) }} onConfirmed={finish} />
        <TextButton label="Use a different email" onPress={() => setSentTo(undefined)} />
      </Screen>
    );
  }
  return (
    <Screen
      title="Change your email"
      subtitle={`We’ll send a code to the new one. Until you enter it, you still sign in with ${email}.`}
      footer={<FormButton control={form.control} label="Send code" onPress={submit} />}
    >
      <Stack gap={16}>
        <FormText
          control={form.control}
          name="email"
          {...EMAIL_FIELD}
          label="New email"
          autoComplete="email"
          onNext={() => form.setFocus('password')}
        />
        <FormText control={form.control} name="password" {...PASSWORD_FIELD} onDone={submit} />
      </Stack>
    </Screen>
  );
}
