import { createObservable, type Observable } from '../observable';
import { accountKeys } from '../storage/keys';
import type { Storage } from '../storage/storage';
import { decodeState, stateIn, type AccountState, type Roster } from './roster';

/** What every part of an open account works with. */
export interface AccountScope {
  id: string;
  /** Refuses to write once the account has been wiped. */
  storage: Storage;
  state: Observable<AccountState>;
  closed: AbortSignal;
}

export function createScope(
  storage: Storage,
  roster: Observable<Roster>,
  initial: AccountState,
  closed: AbortSignal,
): AccountScope {
  const { id } = initial.member;
  const stateKey = accountKeys(id).state;
  const state = createObservable(initial);
  closed.addEventListener(
    'abort',
    roster.subscribe(() => state.set(stateIn(roster.get(), id) ?? state.get())),
  );
  const update: Storage['update'] = (keys, change) =>
    storage.update([stateKey, ...keys], (current) => {
      decodeState(current.get(stateKey));
      return change(current);
    });
  return { id, state, closed, storage: { ...storage, update } };
}
