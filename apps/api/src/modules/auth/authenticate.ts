import { UNAUTHORIZED, type Member } from '@hair/core/accounts';
import type { Context } from '../../context';
import type { Db } from '../../database';
import { Refusal } from '../../http';
import { markerOf } from '../account/marker';
import { toMember, type User } from '../account/members';

export interface Caller {
  /** As she is now, whatever role her token names. */
  member: Member;
  signInId: string;
}

// Every signed-in request runs this, so each connection plans it once.
const CURRENT_MEMBER = {
  name: 'current-member',
  text: `
    select u.id, u.email, u.email_confirmed as "emailConfirmed", u.display_name as "displayName", u.role,
      u.created_at as "createdAt", u.premium_until as "premiumUntil", u.lifetime
    from sign_ins s join users u on u.id = s.user_id
    where s.id = $1`,
};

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
export async function authenticate({ accessTokens, pool, db }: Context, token: string): Promise<Caller> {
  const claims = accessTokens.read(token);
  if (!claims) throw new Refusal(401, UNAUTHORIZED.tokenExpired, 'Sign in to continue.');

  const { rows } = await pool.query<Omit<User, 'passwordHash'>>({
    ...CURRENT_MEMBER,
    values: [claims.signInId],
  });
  if (!rows[0]) throw await explainMissingSignIn(db, claims.userId);
  return { member: toMember(rows[0]), signInId: claims.signInId };
}
