import { authRoutes } from '@hair/core/accounts';
import type { ReactNode } from 'react';
import { useClient } from '../../services/app';
import { submitter, useZodForm } from '../../services/forms';
import { FormButton, FormText, Screen, Stack } from '../../ui';
import { DISPLAY_NAME_FIELD, EMAIL_FIELD, NEW_PASSWORD_FIELD } from '../../widgets/accountFields';

const schema = authRoutes.signUp.body.omit({ refreshIn: true });

interface Props {
  subtitle: string;
  displayName?: string;
  email?: string;
  onBack?: () => void;
  children?: ReactNode;
}

export function SignUpForm({ displayName = '', email = '', children, ...screen }: Props) {
  const client = useClient();
  const form = useZodForm(schema, { displayName, email, password: '' });
  const submit = submitter(form, (values) => client.signUp(values));
  return (
    <Screen
      title="Create your account"
      {...screen}
      footer={<FormButton control={form.control} label="Create account" onPress={submit} />}
    >
      <Stack gap={16}>
        <FormText
          control={form.control}
          name="displayName"
          {...DISPLAY_NAME_FIELD}
          onNext={() => form.setFocus('email')}
        />
        <FormText
          control={form.control}
          name="email"
          {...EMAIL_FIELD}
          onNext={() => form.setFocus('password')}
        />
        <FormText
          control={form.control}
          name="password"
          {...NEW_PASSWORD_FIELD}
          label="Password"
          onDone={submit}
        />
      </Stack>
      {children}
    </Screen>
  );
}
