import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { describeError } from '../../services/errors';
import { Loading, Notice, TextButton } from '../../ui';
import { RemoteFailure } from '../../widgets/RemoteFailure';

interface Props {
  query: Pick<UseQueryResult, 'error' | 'isPending'> & { refetch: () => Promise<unknown> };
}

/** What a list from the API shows in place of items. `children` say that there really are none. */
export function NoItems({ query, children }: Props & { children: ReactElement }) {
  if (query.error)
    return <RemoteFailure what="Editing the catalogue" error={query.error} onRetry={query.refetch} />;
  return query.isPending ? <Loading /> : children;
}

/** For a list that has items, but could not fetch newer or further ones. */
export function OutOfDate({ query }: Props) {
  if (!query.error) return null;
  return (
    <Notice tone="caution" title="This list may be out of date" message={describeError(query.error)}>
      <TextButton label="Try again" color="caution" onPress={query.refetch} />
    </Notice>
  );
}
