import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Loading } from '../../ui';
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
