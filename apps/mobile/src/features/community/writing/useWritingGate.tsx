import { communityRoutes } from '@hair/core/community';
import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount } from '../../../services/account';
import { Button, Sheet, Text } from '../../../ui';
import { ConfirmEmail } from '../../../widgets/ConfirmEmail';
import { ContactLink } from '../Contact';
import { Rules } from '../Rules';
import { standingQuery } from '../standing';

interface Asking {
  steps: ('rules' | 'email')[];
  contactEmail: string;
  answer: (passed: boolean) => void;
}

/** Asks in place for what her first post or reply needs. Render `gate` anywhere in the screen. */
export function useWritingGate() {
  const account = useAccount();
  const queries = useQueryClient();
  const [asking, ask] = useState<Asking>();
  const standing = standingQuery(account);

  /** False if she backs out. */
  async function mayWrite(): Promise<boolean> {
    const { rulesAccepted, contactEmail } = await queries.query({ ...standing, staleTime: 'static' });
    const steps: Asking['steps'] = [];
    if (!rulesAccepted) steps.push('rules');
    if (!account.member.get().emailConfirmed) steps.push('email');
    if (steps.length === 0) return true;
    return new Promise<boolean>((answer) => ask({ steps, contactEmail, answer })).finally(() =>
      ask(undefined),
    );
  }

  function next() {
    if (asking && asking.steps.length > 1) ask({ ...asking, steps: asking.steps.slice(1) });
    else asking?.answer(true);
  }

  async function accept() {
    await account.api.call(communityRoutes.acceptRules, {});
    queries.setQueryData(standing.queryKey, (old) => old && { ...old, rulesAccepted: true });
    next();
  }

  const onRules = asking?.steps[0] === 'rules';
  const gate = asking && (
    <Sheet
      title={onRules ? 'Community rules' : 'Confirm your email'}
      onClose={() => asking.answer(false)}
      footer={onRules && <Button label="I agree" onPress={accept} />}
    >
      {onRules ? (
        <>
          <Text color="quiet">Before you join in, here is how we treat each other.</Text>
          <Rules />
          <ContactLink email={asking.contactEmail} />
        </>
      ) : (
        <ConfirmEmail onConfirmed={next} />
      )}
    </Sheet>
  );

  return { mayWrite, gate };
}
