import { authRoutes } from '@hair/core/accounts';
import { useClient } from '../services/app';
import { submitter, useZodForm } from '../services/forms';
import { FormButton, FormText, Row, Screen, Stack, TextButton, useFeedback } from '../ui';
import { CODE_FIELD, NEW_PASSWORD_FIELD } from './accountFields';

const schema = authRoutes.resetPassword.body.pick({ code: true, password: true });

/** The second half of a password reset, once a code has been asked for. It ends with her signed in. */
export function ResetPassword({ email, onBack }: { email: string; onBack: () => void }) {
  const client = useClient();
  const { toast } = useFeedback();
  const form = useZodForm(schema, { code: '', password: '' });
  const submit = submitter(form, (values) => client.resetPassword({ email, ...values }));

  async function resend() {
    await client.api.call(authRoutes.forgotPassword, { body: { email } });
    toast('A new code is on its way.');
  }

  return (
    <Screen
      title="Check your email"
      subtitle={`If ${email} has an account, a code is on its way there.`}
      onBack={onBack}
      footer={<FormButton control={form.control} label="Save and sign in" onPress={submit} />}
    >
      <Stack gap={16}>
        <FormText
          control={form.control}
          name="code"
          {...CODE_FIELD}
          onNext={() => form.setFocus('password')}
        />
        <FormText control={form.control} name="password" {...NEW_PASSWORD_FIELD} onDone={submit} />
      </Stack>
      <Row>
        <TextButton label="Send a new code" onPress={resend} />
      </Row>
    </Screen>
  );
}
