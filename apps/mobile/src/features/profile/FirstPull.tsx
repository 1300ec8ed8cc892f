import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useAccount, useSyncStatus } from '../../services/account';
import { useClient } from '../../services/app';
import { Button, EmptyState, Loading, ProgressBar, Screen } from '../../ui';

/** Shown on a new device until it knows whether she has a profile. */
export function FirstPull() {
  const client = useClient();
  const { sync } = useAccount();
  const { phase, progress } = useSyncStatus();

  if (phase === 'unreachable' || phase === 'needs_password') {
    return (
      <Screen
        onBack={null}
        footer={
          <>
            {phase === 'unreachable' && <Button label="Try again" onPress={() => sync.now()} />}
            <Button label="Back to sign in" variant="soft" onPress={() => client.signOut()} />
          </>
        }
      >
        <EmptyState
          icon={CloudOff}
          title="We couldn’t get your records"
          message="This device needs to connect once. After that, it works with no signal."
        />
      </Screen>
    );
  }
  return (
    <Screen
      onBack={null}
      footer={progress && <ProgressBar label="Records received" fraction={progress.done / progress.total} />}
    >
      <Loading label="Getting things ready" />
    </Screen>
  );
}
