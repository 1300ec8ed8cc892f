import type { Member } from '@hair/core/accounts';
import type { Insertable, Selectable, Updateable } from 'kysely';
import { isUniqueViolation, type Db } from '../../database';
import { notFound, Refusal } from '../../http';
import type { AccountTables } from './tables';

type Users = AccountTables['users'];
export type User = Selectable<Users>;

export const toMember = (user: Omit<User, 'passwordHash'>): Member => ({
  id: user.id,
  email: user.email,
  emailConfirmed: user.emailConfirmed,
  displayName: user.displayName,
  role: user.role,
  createdAt: user.createdAt.toISOString(),
  premiumUntil: user.premiumUntil?.toISOString() ?? null,
  lifetime: user.lifetime,
});

function refuseTakenEmail(error: unknown): never {
  if (!isUniqueViolation(error)) throw error;
  const message = 'There’s already an account with this email. Sign in to it, or use another address.';
  throw new Refusal(409, 'email_taken', message, { field: 'email' });
}

export const createAccount = (db: Db, user: Insertable<Users>): Promise<Member> =>
  db
    .insertInto('users')
    .values(user)
    .returningAll()
    .executeTakeFirstOrThrow()
    .then(toMember, refuseTakenEmail);

export const updateAccount = (db: Db, id: string, changes: Updateable<Users>): Promise<Member> =>
  db
    .updateTable('users')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow(() => notFound('This account no longer exists.'))
    .then(toMember, refuseTakenEmail);
