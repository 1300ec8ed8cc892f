import { dayOf, type Clock, type Day } from '@hair/core/calendar';
import { hasPremium } from '@hair/core/premium';
import { useCallback, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useMember } from './account';
import { usePlatform } from './app';

const MINUTE = 60_000;

export const useClock = (): Clock => usePlatform().client.clock;

/**
 * A plain value derived from the time, looked at again on each whole `period` and on returning
 * to the app. The component redraws only when the value differs.
 */
export function useTime<T extends string | number | boolean>(derive: (now: number) => T, period = MINUTE): T {
  const clock = useClock();
  const subscribe = useCallback(
    (listener: () => void) => {
      const wait = () =>
        setTimeout(
          () => {
            timer = wait();
            listener();
          },
          period - (clock.now() % period),
        );
      let timer = wait();
      const foreground = AppState.addEventListener('change', listener);
      return () => {
        clearTimeout(timer);
        foreground.remove();
      };
    },
    [clock, period],
  );
  return useSyncExternalStore(subscribe, () => derive(clock.now()));
}

export const useToday = (): Day => useTime(dayOf);

export function usePremium(): boolean {
  const member = useMember();
  return useTime((now) => hasPremium(member, now));
}
