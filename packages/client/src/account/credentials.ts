import { authRoutes, UNAUTHORIZED, type SignedIn } from '@hair/core/accounts';
import { v4 as newId } from 'uuid';
import { RefusedError, StorageError, UnreachableError } from '../errors';
import type { Observable } from '../observable';
import type { ClientPorts } from '../ports';
import { createQueue, type Queue } from '../queue';
import { deviceKeys } from '../storage/keys';
import type { Storage } from '../storage/storage';
import type { Api } from '../types';
import { recordSignIn, signedInState, type AccountState, type Roster } from './roster';

/** A token lasts 15 minutes. Its age is counted from its arrival, so a wrong clock doesn't matter. */
const RENEW_AFTER_MS = 14 * 60_000;
const SIGN_OUT_TIMEOUT_MS = 5000;

export interface Access {
  token: string;
  signInId: string;
  receivedAt: number;
}

const signInEnded = () =>
  new RefusedError(401, { code: UNAUTHORIZED.signInEnded, message: 'Enter your password to keep syncing.' });

export type Credentials = ReturnType<typeof createCredentials>;

/** The device's one refresh token, and the access token that it last bought. */
export function createCredentials(
  ports: ClientPorts,
  storage: Storage,
  roster: Observable<Roster>,
  api: Api,
) {
  const { clock, tabs } = ports;
  const keychain = ports.refreshToken === 'cookie' ? undefined : ports.refreshToken;
  let access: Access | undefined;

  const inTurn = createQueue();
  /** Whoever uses or replaces the refresh token does so alone, and knowing whose it now is. */
  const exclusively: Queue = (work) =>
    tabs
      ? tabs.lock('credentials', async () => {
          const stored = await storage.read(deviceKeys.roster);
          await storage.reload([deviceKeys.current, ...roster.get().states.keys(), ...stored.keys()]);
          return work();
        })
      : inTurn(work);

  async function keep({ accessToken, refreshToken }: SignedIn, signInId: string): Promise<Access> {
    try {
      if (refreshToken !== undefined) await keychain?.write(refreshToken);
    } catch (error) {
      throw new StorageError(error);
    }
    return (access = { token: accessToken, signInId, receivedAt: clock.now() });
  }

  const revoke = (refreshToken: string | undefined) =>
    api.call(authRoutes.signOut, { body: { refreshToken } }, { timeoutMs: SIGN_OUT_TIMEOUT_MS });

  return {
    signIn: (request: (refreshIn: 'cookie' | 'body') => Promise<SignedIn>, isNewAccount: boolean) =>
      exclusively(async () => {
        const reply = await request(keychain ? 'body' : 'cookie');
        try {
          const { signInId } = await keep(reply, newId());
          await recordSignIn(storage, reply, signInId, isNewAccount);
        } catch (error) {
          // She is told that signing in failed, so no working token may stay behind.
          await revoke(reply.refreshToken).catch(() => undefined);
          throw error;
        }
      }),

    /** The access token in hand, if it is this sign-in's and still young. */
    held: ({ signInId }: AccountState): Access | undefined =>
      access?.signInId === signInId && Math.abs(clock.now() - access.receivedAt) < RENEW_AFTER_MS
        ? access
        : undefined,

    renew: (accountId: string, signal: AbortSignal) =>
      exclusively(async () => {
        const state = signedInState(roster.get());
        if (state?.member.id !== accountId) throw new UnreachableError();
        access = undefined;
        const refreshToken = await keychain?.read();
        // A backup restored to a new phone brings her records but not the keychain.
        if (keychain && refreshToken === undefined) throw signInEnded();
        const body = { refreshToken, cookieKey: state.cookieKey };
        const reply = await api.call(authRoutes.refresh, { body }, { signal });
        // Someone else's sign-in replaced the token, and was cut short before it was recorded.
        if (reply.member.id !== accountId) throw signInEnded();
        return keep(reply, state.signInId);
      }),

    /**
     * Ends a sign-in whose account has left the device: after a sign-out, or an uninstall, which the iOS
     * keychain outlives. Only the server can remove a cookie, so that stays owed until it has answered.
     */
    endLeftover: () =>
      exclusively(async () => {
        if (signedInState(roster.get())) return;
        access = undefined;
        const refreshToken = await keychain?.read();
        if (refreshToken === undefined && roster.get().currentId === undefined) return;
        await keychain?.clear();
        await revoke(refreshToken);
        await storage.update([], () => new Map([[deviceKeys.current, undefined]]));
      }),
  };
}
