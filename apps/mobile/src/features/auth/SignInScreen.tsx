import { authRoutes } from '@hair/core/accounts';
import { useClient } from '../../services/app';
import { submitter, useZodForm } from '../../services/forms';
import { useNav } from '../../services/navigation';
import { FormButton, FormText, Row, Screen, Stack, TextButton } from '../../ui';
import { EMAIL_FIELD, PASSWORD_FIELD } from '../../widgets/accountFields';

const schema = authRoutes.signIn.body.omit({ refreshIn: true });

export default function SignInScreen() {
  const client = useClient();
  const nav = useNav();
  const form = useZodForm(schema, { email: '', password: '' });
  const submit = submitter(form, (values) => client.signIn(values));
  return (
    <Screen
      title="Welcome back"
      footer={<FormButton control={form.control} label="Sign in" onPress={submit} />}
    >
      <Stack role="form" gap={16}>
        <FormText
          control={form.control}
          name="email"
          {...EMAIL_FIELD}
          onNext={() => form.setFocus('password')}
        />
        <FormText control={form.control} name="password" {...PASSWORD_FIELD} onDone={submit} />
      </Stack>
      <Row>
        <TextButton label="Forgot your password?" onPress={() => nav.navigate('ForgotPassword')} />
      </Row>
    </Screen>
  );
}
