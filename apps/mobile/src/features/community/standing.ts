import type { Account } from '@hair/client';
import { communityRoutes } from '@hair/core/community';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { useAccount } from '../../services/account';
import { useInView } from '../../services/navigation';
import { COMMUNITY } from '../../widgets/community/queries';

export const standingQuery = ({ api }: Account) =>
  queryOptions({ queryKey: [COMMUNITY, 'standing'], queryFn: () => api.call(communityRoutes.standing, {}) });

/** Undefined until it has loaded. No screen waits for it. */
export const useStanding = () => useQuery({ ...standingQuery(useAccount()), enabled: useInView() }).data;
