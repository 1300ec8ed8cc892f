import { authRoutes } from '@hair/core/accounts';
import { useState } from 'react';
import { useClient } from '../../services/app';
import { submitter, useZodForm } from '../../services/forms';
import { FormButton, FormText, Screen } from '../../ui';
import { EMAIL_FIELD } from '../../widgets/accountFields';
import { ResetPassword } from '../../widgets/ResetPassword';

export function ForgotPasswordForm({ email, onBack }: { email: string; onBack?: () => void }) {
  const { api } = useClient();
  const [sentTo, setSentTo] = useState<string>();
  const form = useZodForm(authRoutes.forgotPassword.body, { email });
  const submit = submitter(form, async (body) => {
    await api.call(authRoutes.forgotPassword, { body });
    setSentTo(body.email);
  });

  if (sentTo) return <ResetPassword email={sentTo} onBack={() => setSentTo(undefined)} />;
  return (
    <Screen
      title="Reset your password"
      subtitle="Enter the email you signed up with, and we’ll send you a code."
      onBack={onBack}
      footer={<FormButton control={form.control} label="Send code" onPress={submit} />}
    >
      <FormText control={form.control} name="email" {...EMAIL_FIELD} onDone={submit} />
    </Screen>
  );
}
