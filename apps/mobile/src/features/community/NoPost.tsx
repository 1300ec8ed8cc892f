import { isRefusal } from '@hair/client';
import { EmptyState, Loading, Screen } from '../../ui';
import { RemoteFailure } from '../../widgets/RemoteFailure';

export const NoPost = () => (
  <Screen>
    <EmptyState
      title="This post isn’t available"
      message="It may have been deleted, or be waiting for review."
    />
  </Screen>
);

/** Stands in for a post that is loading, or failed to. */
export function PostPending({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  if (isRefusal(error, 'not_found')) return <NoPost />;
  return (
    <Screen>
      {error ? <RemoteFailure what="The community" error={error} onRetry={onRetry} /> : <Loading />}
    </Screen>
  );
}
