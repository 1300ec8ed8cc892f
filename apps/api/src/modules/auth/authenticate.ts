import { UNAUTHORIZED, type Member } from '@hair/core/accounts';
import type { Context } from '../../context';
import type { Db } from '../../database';
import { Refusal } from '../../http';
import { markerOf } from '../account/marker';

export interface Caller {
  /** As she is now, whatever role her token names. */
  member: Member;
  signInId: string;
}

export const signInEnded = () =>
  new Refusal(401, UNAUTHORIZED.signInEnded, 'Sign in again to pick up where you left off.');

/** Only the marker clears a device. An account that is merely missing may have been lost in a restore. */
export async function explainMissingSignIn(db: Db, userId: string): Promise<Refusal> {
  const deleted = await db
    .selectFrom('deletedAccounts')
    .select('marker')
    .where('marker', '=', markerOf(userId))
    .executeTakeFirst();
  return deleted ? new Refusal(401, UNAUTHORIZED.accountDeleted, 'This account was deleted.') : signInEnded();
}

/** Who holds this access token. Throws the 401 that tells the app what to do next. */
export async function authenticate(
  { accessTokens, currentMember, db }: Context,
  token: string,
): Promise<Caller> {
  const claims = accessTokens.read(token);
  if (!claims) throw new Refusal(401, UNAUTHORIZED.tokenExpired, 'Sign in to continue.');

  const member = await currentMember(claims.signInId);
  if (!member) throw await explainMissingSignIn(db, claims.userId);
  return { member, signInId: claims.signInId };
}
