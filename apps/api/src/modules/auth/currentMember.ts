import type { Member } from '@hair/core/accounts';
import DataLoader from 'dataloader';
import type pg from 'pg';
import { toMember, type User } from '../account/members';

/** The member behind a sign-in as she is now, or undefined if it has ended. */
export type CurrentMember = (signInId: string) => Promise<Member | undefined>;

// The subquery hides the list's length, so each connection keeps one plan instead of making one for every list.
const CURRENT_MEMBERS = {
  name: 'current-members',
  text: `
    select s.id as "signInId", u.id, u.email, u.email_confirmed as "emailConfirmed",
      u.display_name as "displayName", u.role, u.created_at as "createdAt",
      u.premium_until as "premiumUntil", u.lifetime
    from sign_ins s join users u on u.id = s.user_id
    where s.id = any((select $1::uuid[])::uuid[])`,
};

/** Every signed-in request asks this, so those that arrive together share a query. Nothing is remembered. */
export function createCurrentMember(pool: pg.Pool): CurrentMember {
  async function readAll(signInIds: readonly string[]) {
    const { rows } = await pool.query<Omit<User, 'passwordHash'> & { signInId: string }>({
      ...CURRENT_MEMBERS,
      values: [signInIds],
    });
    const members = new Map(rows.map((row) => [row.signInId, toMember(row)]));
    return signInIds.map((id) => members.get(id));
  }
  const loader = new DataLoader(readAll, { cache: false, batchScheduleFn: setImmediate });
  return (signInId) => loader.load(signInId);
}
