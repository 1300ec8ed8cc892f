import type { Member, SignedIn } from '@hair/core/accounts';
import { ReadableError } from '../errors';
import { createObservable, type Observable } from '../observable';
import { accountKeys, deviceKeys } from '../storage/keys';
import type { Storage } from '../storage/storage';

/** What the device knows of an account, apart from its records. */
export interface AccountState {
  member: Member;
  signInId: string;
  /** In a browser. The cookie is useless without it, so wiping the account signs her out even with no signal. */
  cookieKey?: string;
  /** Counts her sign-ins here, from 1. A row is clean only if the server answered for it in this one. */
  signInNumber: number;
  needsPassword: boolean;
  cursor: number;
  pulled: boolean;
  lastSyncedAt: number | null;
}

/** The accounts that have data on this device. */
export interface Roster {
  /** Outlasts the account's state after a sign-out, until the server has been told. */
  currentId: string | undefined;
  states: ReadonlyMap<string, AccountState>;
}

export const stateIn = ({ states }: Roster, id: string | undefined) =>
  id === undefined ? undefined : states.get(accountKeys(id).state);

export const signedInState = (roster: Roster) => stateIn(roster, roster.currentId);

/** Throws for an account that has been wiped, perhaps by another tab, so nothing of it is written again. */
export function decodeState(text: string | undefined): AccountState {
  if (text === undefined) throw new ReadableError('You’ve signed out, so this wasn’t saved.');
  return JSON.parse(text) as AccountState;
}

export async function watchRoster(storage: Storage, closed: AbortSignal): Promise<Observable<Roster>> {
  const roster = createObservable<Roster>({ currentId: undefined, states: new Map() });
  await storage.watch(deviceKeys.roster, closed, (changed) => {
    let { currentId } = roster.get();
    const states = new Map(roster.get().states);
    for (const [key, text] of changed) {
      if (key === deviceKeys.current) currentId = text;
      else if (text === undefined) states.delete(key);
      else states.set(key, decodeState(text));
    }
    roster.set({ currentId, states });
  });
  return roster;
}

export function changeState(storage: Storage, id: string, change: (state: AccountState) => AccountState) {
  const key = accountKeys(id).state;
  return storage.update(
    [key],
    (current) => new Map([[key, JSON.stringify(change(decodeState(current.get(key))))]]),
  );
}

/** Makes her the current member. The new number and cursor have every record sent and pulled again. */
export async function recordSignIn(
  storage: Storage,
  { member, cookieKey }: SignedIn,
  signInId: string,
  isNewAccount: boolean,
) {
  const key = accountKeys(member.id).state;
  await storage.update([key], (current) => {
    const text = current.get(key);
    const before = text === undefined ? undefined : decodeState(text);
    const state: AccountState = {
      member,
      signInId,
      cookieKey,
      signInNumber: (before?.signInNumber ?? 0) + 1,
      needsPassword: false,
      cursor: 0,
      pulled: before?.pulled ?? isNewAccount,
      lastSyncedAt: before?.lastSyncedAt ?? null,
    };
    return new Map([
      [key, JSON.stringify(state)],
      [deviceKeys.current, member.id],
    ]);
  });
}
