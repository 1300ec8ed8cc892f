import type { Profile } from '@hair/core/profile';
import type { DataOf, Kind, Saved } from '@hair/core/records';
import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useCallback, useSyncExternalStore } from 'react';
import { useProvided } from '../ui';
import { useAccount } from './account';

const CATCH_UP_MS = 150;

/** A screen out of view hears of a change a moment later, so that the one she is using answers first. */
function useChanges(kind: Kind) {
  const { subscribe } = useAccount().records.observe(kind);
  const screen = use(NavigationContext);
  return useCallback(
    (redraw: () => void) => {
      if (!screen) return subscribe(redraw);
      let timer: ReturnType<typeof setTimeout> | undefined;
      const stopOnFocus = screen.addListener('focus', redraw);
      const stopOnChange = subscribe(() => {
        clearTimeout(timer);
        if (screen.isFocused()) redraw();
        else timer = setTimeout(redraw, CATCH_UP_MS);
      });
      return () => {
        clearTimeout(timer);
        stopOnFocus();
        stopOnChange();
      };
    },
    [subscribe, screen],
  );
}

/** All her records of a kind, in no particular order. */
export const useRecords = <K extends Kind>(kind: K) =>
  useSyncExternalStore(useChanges(kind), useAccount().records.observe(kind).get);

export function useRecord<K extends Kind>(
  kind: K,
  id: string | null | undefined,
): Saved<DataOf<K>> | undefined {
  const { records } = useAccount();
  return useSyncExternalStore(useChanges(kind), () => (id ? records.get(kind, id) : undefined));
}

export const ProfileContext = createContext<Profile | null>(null);

/** For screens past onboarding, where she always has one. */
export const useProfile = (): Profile => useProvided(ProfileContext);
