import type { Profile } from '@hair/core/profile';
import type { DataOf, Kind, Saved } from '@hair/core/records';
import { createContext, useSyncExternalStore } from 'react';
import { useProvided } from '../ui';
import { useAccount } from './account';
import { useChanges } from './changes';

/** All her records of a kind, in no particular order. */
export function useRecords<K extends Kind>(kind: K) {
  const all = useAccount().records.observe(kind);
  return useSyncExternalStore(useChanges(all), all.get);
}

export function useRecord<K extends Kind>(
  kind: K,
  id: string | null | undefined,
): Saved<DataOf<K>> | undefined {
  const { records } = useAccount();
  return useSyncExternalStore(useChanges(records.observe(kind)), () =>
    id ? records.get(kind, id) : undefined,
  );
}

export const ProfileContext = createContext<Profile | null>(null);

/** For screens past onboarding, where she always has one. */
export const useProfile = (): Profile => useProvided(ProfileContext);
