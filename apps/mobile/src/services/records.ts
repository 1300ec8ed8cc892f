import type { Profile } from '@hair/core/profile';
import type { DataOf, Kind, Saved } from '@hair/core/records';
import { createContext, useSyncExternalStore } from 'react';
import { useProvided } from '../ui';
import { useAccount } from './account';
import { useObserved } from './app';

/** All her records of a kind, in no particular order. */
export const useRecords = <K extends Kind>(kind: K) => useObserved(useAccount().records.observe(kind));

export function useRecord<K extends Kind>(
  kind: K,
  id: string | null | undefined,
): Saved<DataOf<K>> | undefined {
  const { records } = useAccount();
  return useSyncExternalStore(records.observe(kind).subscribe, () =>
    id ? records.get(kind, id) : undefined,
  );
}

export const ProfileContext = createContext<Profile | null>(null);

/** For screens past onboarding, where she always has one. */
export const useProfile = (): Profile => useProvided(ProfileContext);
