import type { Account } from '@hair/client';
import { createContext } from 'react';
import type { Platform } from '../ports/platform';
import { useProvided } from '../ui';
import { useObserved, usePlatform } from './app';

export const AccountContext = createContext<Account | null>(null);

export const useAccount = (): Account => useProvided(AccountContext);
export const useMember = () => useObserved(useAccount().member);
export const useSyncStatus = () => useObserved(useAccount().sync.status);

/** A small value of hers that stays on this device and survives a restart, such as a draft. */
export function useLocalValue<T>(key: string): [T | undefined, (value: T | undefined) => Promise<void>] {
  const value = useAccount().value<T>(key);
  return [useObserved(value), value.set];
}

export type AccountService<T> = (account: Account, platform: Platform) => T;

/** Declares something that each open account has one of, made on first use. */
export function accountService<T>(create: AccountService<T>): AccountService<T> {
  const made = new WeakMap<Account, T>();
  return (account, platform) => {
    if (!made.has(account)) made.set(account, create(account, platform));
    return made.get(account) as T;
  };
}

export const useService = <T>(service: AccountService<T>): T => service(useAccount(), usePlatform());
