import { authRoutes } from '@hair/core/accounts';
import { openAccount, type OpenAccount } from './account/account';
import { createCredentials, type Credentials } from './account/credentials';
import { signedInState, stateIn, watchRoster } from './account/roster';
import { createApi } from './api/api';
import { ReadableError } from './errors';
import { createObservable } from './observable';
import type { ClientPorts } from './ports';
import { createQueue } from './queue';
import { accountKeys, deviceKeys } from './storage/keys';
import { createStorage } from './storage/storage';
import { openValues } from './storage/values';
import type { Account, Client } from './types';

/** Resolves without any network, with the last account open. */
export async function createClient(ports: ClientPorts): Promise<Client> {
  const closing = new AbortController();
  const closed = closing.signal;
  const storage = createStorage(ports);
  const { tabs } = ports;
  // Listening starts before the first read, so that no write falls between the two.
  const stopListening = tabs?.listen((news) => void storage.reload(news));

  const api = createApi(ports, closed);
  const roster = await watchRoster(storage, closed);
  const value = await openValues(storage, deviceKeys.values, closed);
  const credentials = createCredentials(ports, storage, roster, api);

  const account = createObservable<Account | null>(null);
  const inTurn = createQueue();
  let open: OpenAccount | undefined;

  /** Makes the open account the one that the roster names, whichever tab changed it. */
  async function followRoster() {
    const leaving = open;
    if (leaving) {
      const { id } = leaving.account;
      if (id === signedInState(roster.get())?.member.id) return;
      open = undefined;
      leaving.close();
      if (!stateIn(roster.get(), id)) await leaving.runWipeHooks();
    }
    const state = signedInState(roster.get());
    try {
      if (!state) return;
      const onDeleted = () => void wipe(state.member.id).catch(console.error);
      open = await openAccount({ ports, storage, roster, credentials }, state, onDeleted);
      if (closed.aborted) open.close();
      ports.keepStorage?.();
    } finally {
      account.set(open?.account ?? null);
    }
  }

  /** With no signal this fails, and is tried again at each start and wake. */
  const endLeftoverSignIn = () => credentials.endLeftover().catch(() => undefined);

  /** The store is cleared last and at one stroke, so the app never looks signed out with her data still here. */
  async function wipe(id: string) {
    const complete = await inTurn(async () => {
      const leaving = open;
      if (leaving?.account.id !== id) return true;
      open = undefined;
      leaving.close();
      const hooksRan = await leaving.runWipeHooks();
      try {
        await storage.clear(accountKeys(id).everything);
      } finally {
        await followRoster();
      }
      return hooksRan;
    });
    await endLeftoverSignIn();
    if (!complete) {
      throw new ReadableError(
        'You’re signed out, but some photos or reminders couldn’t be removed from this device.',
      );
    }
  }

  async function enter(request: Parameters<Credentials['signIn']>[0], { isNewAccount = false } = {}) {
    await credentials.signIn(request, isNewAccount);
    await inTurn(followRoster);
  }

  roster.subscribe(() => void inTurn(followRoster));
  await inTurn(followRoster);
  if (!open) void endLeftoverSignIn();
  const stopWaking = ports.onWake(() => {
    // A tab that was asleep may have missed what the others announced.
    if (tabs) void storage.reload('everything');
    if (!open) void endLeftoverSignIn();
  });

  return {
    account,
    api,
    value,
    signUp: (input) =>
      enter((refreshIn) => api.call(authRoutes.signUp, { body: { ...input, refreshIn } }), {
        isNewAccount: true,
      }),
    signIn: (input) => enter((refreshIn) => api.call(authRoutes.signIn, { body: { ...input, refreshIn } })),
    resetPassword: (input) =>
      enter((refreshIn) => api.call(authRoutes.resetPassword, { body: { ...input, refreshIn } })),
    async signOut() {
      const leaving = account.get();
      if (leaving) await wipe(leaving.id);
    },
    close() {
      closing.abort();
      open?.close();
      stopListening?.();
      stopWaking();
    },
  };
}
