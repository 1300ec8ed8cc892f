import { accountRoutes } from '@hair/core/accounts';
import { useState } from 'react';
import { useAccount, useMember } from '../services/account';
import { submitter, useZodForm } from '../services/forms';
import { Button, FormButton, FormText, Stack, Text, TextButton, useFeedback } from '../ui';
import { CODE_FIELD } from './accountFields';

interface Props {
  /** For a change of email: the new address that a code has already gone to, and how to send another. */
  change?: { email: string; resend: () => Promise<unknown> };
  onConfirmed?: () => unknown;
}

/** Confirms her email by a mailed code, inside whatever screen or sheet she is on. */
export function ConfirmEmail({ change, onConfirmed }: Props) {
  const account = useAccount();
  const member = useMember();
  const { toast } = useFeedback();
  const [hasCode, setHasCode] = useState(change !== undefined);
  const { email } = change ?? member;

  const form = useZodForm(accountRoutes.confirmEmail.body, { code: '' });
  const submit = submitter(form, async (body) => {
    await account.setMember(await account.api.call(accountRoutes.confirmEmail, { body }));
    await onConfirmed?.();
  });

  async function send() {
    await (change ? change.resend() : account.api.call(accountRoutes.sendConfirmation, {}));
    if (hasCode) toast('A new code is on its way.');
    setHasCode(true);
  }

  if (!hasCode) {
    return (
      <Stack>
        <Text>We’ll send a code to {email}, to check that it’s yours.</Text>
        <Button label="Send me a code" onPress={send} />
        {/* A phone may close the app while she reads her mail, and a new code would replace that one. */}
        <TextButton label="I already have a code" onPress={() => setHasCode(true)} />
      </Stack>
    );
  }
  return (
    <Stack>
      <Text>Enter the code that we sent to {email}.</Text>
      <FormText autoFocus control={form.control} name="code" {...CODE_FIELD} onDone={submit} />
      <FormButton control={form.control} label="Confirm email" onPress={submit} />
      <TextButton label="Send a new code" onPress={send} />
    </Stack>
  );
}
