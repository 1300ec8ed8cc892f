import type { Client, Observable } from '@hair/client';
import { createContext, useSyncExternalStore } from 'react';
import type { Platform } from '../ports/platform';
import { useProvided } from '../ui';

export const PlatformContext = createContext<Platform | null>(null);
export const ClientContext = createContext<Client | null>(null);

export const usePlatform = (): Platform => useProvided(PlatformContext);
export const useClient = (): Client => useProvided(ClientContext);

export const useObserved = <T>(source: Observable<T>): T =>
  useSyncExternalStore(source.subscribe, source.get);
