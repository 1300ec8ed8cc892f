import CloudCheck from '@lucide/icons/icons/cloud-check';
import UserPlus from '@lucide/icons/icons/user-plus';
import Users from '@lucide/icons/icons/users';
import { useState } from 'react';
import { useMember, useSyncStatus } from '../../services/account';
import { EmptyState, ListRow, RowGroup, Screen } from '../../ui';
import { ForgotPasswordForm } from './ForgotPasswordForm';
import { SignInForm } from './SignInForm';
import { SignUpForm } from './SignUpForm';
import { useLeaveOnSignIn } from './useLeaveOnSignIn';

/** Every way on from a sign-in that has ended. None of them signs out, so none erases anything. */
export default function SignInAgainScreen() {
  const { displayName, email } = useMember();
  const { phase } = useSyncStatus();
  const [way, setWay] = useState<'same' | 'other' | 'new'>('same');
  const [forgotten, setForgotten] = useState<string>();
  const back = () => setWay('same');
  useLeaveOnSignIn('You’re syncing again.');

  if (phase !== 'needs_password') {
    return (
      <Screen title="You’re signed in">
        <EmptyState
          icon={CloudCheck}
          title="No password needed"
          message={`This device syncs with ${email}.`}
        />
      </Screen>
    );
  }
  if (forgotten !== undefined) {
    return <ForgotPasswordForm email={forgotten} onBack={() => setForgotten(undefined)} />;
  }
  if (way === 'new') {
    return (
      <SignUpForm
        subtitle="Keep the same email, and we’ll offer you the records that are on this device."
        displayName={displayName}
        email={email}
        onBack={back}
      />
    );
  }
  if (way === 'other') {
    return (
      <SignInForm
        key="other"
        title="Use another account"
        subtitle={`${displayName}’s records stay on this device, out of sight, until she signs in again.`}
        onForgot={setForgotten}
        onBack={back}
      />
    );
  }
  return (
    <SignInForm
      title="Enter your password"
      subtitle="Your sign-in on this device has ended, perhaps because your password changed. Everything you’ve saved is still here."
      email={email}
      onForgot={setForgotten}
    >
      <RowGroup>
        <ListRow
          icon={Users}
          title="Sign in as someone else"
          detail="Nothing of yours is erased."
          onPress={() => setWay('other')}
        />
        <ListRow
          icon={UserPlus}
          title="Sign up again"
          detail="If your password fails and no reset code comes. Your records can come with you."
          onPress={() => setWay('new')}
        />
      </RowGroup>
    </SignInForm>
  );
}
