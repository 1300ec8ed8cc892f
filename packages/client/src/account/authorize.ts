import { UNAUTHORIZED } from '@hair/core/accounts';
import type { Authorize } from '../api/api';
import { isRefusal } from '../errors';
import type { Access, Credentials } from './credentials';
import { changeState } from './roster';
import type { AccountScope } from './scope';

/** Gives an account's requests their token, and acts on what a 401 says about the account. */
export function createAuthorize(
  { id, storage, state, closed }: AccountScope,
  credentials: Credentials,
  onDeleted: () => void,
): Authorize {
  let renewing: Promise<Access> | undefined;

  /** Requests that find the token expired together share one renewal. */
  async function tokenOtherThan(expired?: string): Promise<string> {
    const held = credentials.held(state.get());
    if (held && held.token !== expired) return held.token;
    renewing ??= credentials.renew(id, closed).finally(() => (renewing = undefined));
    return (await renewing).token;
  }

  return async (attempt) => {
    const { signInId } = state.get();
    try {
      const token = await tokenOtherThan();
      return await attempt(token).catch(async (error: unknown) => {
        if (!isRefusal(error, UNAUTHORIZED.tokenExpired)) throw error;
        return attempt(await tokenOtherThan(token));
      });
    } catch (error) {
      if (isRefusal(error, UNAUTHORIZED.accountDeleted)) onDeleted();
      if (isRefusal(error, UNAUTHORIZED.signInEnded)) {
        // A late refusal of an older sign-in says nothing about the one that she has made since.
        await changeState(storage, id, (now) =>
          now.signInId === signInId ? { ...now, needsPassword: true } : now,
        );
      }
      throw error;
    }
  };
}
