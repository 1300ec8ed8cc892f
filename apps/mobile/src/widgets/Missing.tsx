import { EmptyState, Screen } from '../ui';

/** For a link to a record that is not on this device. */
export function Missing({ what }: { what: string }) {
  return (
    <Screen>
      <EmptyState
        title={`This ${what} isn’t here`}
        message="It may have been deleted, or it hasn’t reached this device yet."
      />
    </Screen>
  );
}
