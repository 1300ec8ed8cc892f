import CloudOff from '@lucide/icons/icons/cloud-off';
import { useAccount, useSyncStatus } from '../../services/account';
import { useNav } from '../../services/navigation';
import { Button, EmptyState, Loading, ProgressBar, Screen, Text } from '../../ui';
import { useSignOut } from '../../widgets/useSignOut';

const ONCE = 'This device needs to connect once. After that, it works with no signal.';

/** Shown on a new device until it knows whether she has a profile. */
export function FirstPull() {
  const nav = useNav();
  const signOut = useSignOut();
  const { sync } = useAccount();
  const { phase, progress, problem } = useSyncStatus();

  if (phase === 'unreachable' || phase === 'needs_password') {
    return (
      <Screen
        onBack={null}
        footer={
          <>
            {phase === 'unreachable' ? (
              <Button label="Try again" onPress={() => sync.now()} />
            ) : (
              <Button label="Enter your password" onPress={() => nav.navigate('SetupSignInAgain')} />
            )}
            <Button label="Sign out" variant="soft" onPress={signOut} />
          </>
        }
      >
        <EmptyState
          icon={CloudOff}
          title="We couldn’t get your records"
          message={`${problem ?? 'Your sign-in has ended.'} ${ONCE}`}
        />
      </Screen>
    );
  }
  return (
    <Screen onBack={null}>
      {progress ? (
        <EmptyState title="Getting your records" message={ONCE}>
          <ProgressBar label="Records received" fraction={progress.done / progress.total} />
          <Text variant="label" color="quiet">
            {progress.done} of {progress.total}
          </Text>
        </EmptyState>
      ) : (
        <Loading label="Getting things ready" />
      )}
    </Screen>
  );
}
