import type { Account } from '@hair/client';
import { communityRoutes } from '@hair/core/community';
import { useIsFocused } from '@react-navigation/native';
import { queryOptions, useQuery } from '@tanstack/react-query';
import { useAccount } from '../../services/account';
import { COMMUNITY } from '../../widgets/community/queries';

export const standingQuery = ({ api }: Account) =>
  queryOptions({ queryKey: [COMMUNITY, 'standing'], queryFn: () => api.call(communityRoutes.standing, {}) });

/** Undefined until it has loaded. No screen waits for it. */
export const useStanding = () => useQuery({ ...standingQuery(useAccount()), enabled: useIsFocused() }).data;
