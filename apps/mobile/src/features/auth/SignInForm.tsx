import { authRoutes } from '@hair/core/accounts';
import type { ComponentProps } from 'react';
import { useClient } from '../../services/app';
import { submitter, useZodForm } from '../../services/forms';
import { FormButton, FormText, Row, Screen, Stack, TextButton } from '../../ui';
import { EMAIL_FIELD, PASSWORD_FIELD } from '../../widgets/accountFields';

const schema = authRoutes.signIn.body.omit({ refreshIn: true });

interface Props extends Pick<ComponentProps<typeof Screen>, 'title' | 'subtitle' | 'onBack' | 'children'> {
  email?: string;
  onForgot: (email: string) => void;
}

export function SignInForm({ email = '', onForgot, children, ...screen }: Props) {
  const client = useClient();
  const form = useZodForm(schema, { email, password: '' });
  const submit = submitter(form, (values) => client.signIn(values));
  return (
    <Screen {...screen} footer={<FormButton control={form.control} label="Sign in" onPress={submit} />}>
      <Stack gap={16}>
        <FormText
          control={form.control}
          name="email"
          {...EMAIL_FIELD}
          onNext={() => form.setFocus('password')}
        />
        <FormText control={form.control} name="password" {...PASSWORD_FIELD} onDone={submit} />
      </Stack>
      <Row>
        <TextButton label="Forgot your password?" onPress={() => onForgot(form.getValues('email'))} />
      </Row>
      {children}
    </Screen>
  );
}
