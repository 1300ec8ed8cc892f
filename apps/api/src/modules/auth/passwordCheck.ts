import type { Context } from '../../context';
import type { Db } from '../../database';
import { MINUTE } from '../../durations';
import { Refusal } from '../../http';
import type { RateLimit } from '../../rateLimiter';
import type { User } from '../account/members';
import { passwordMatches } from './passwords';

const window = 15 * MINUTE;
const BY_PAIR: RateLimit = { name: 'password-pair', max: 10, window };
const BY_NETWORK: RateLimit = { name: 'password-network', max: 200, window };
const BY_ACCOUNT: RateLimit = { name: 'password-account', max: 50, window };

/** Her row, if this is her password. Wrong guesses are throttled whether or not the email has an account. */
export async function checkPassword(
  { db, limits }: Context,
  email: string,
  password: string,
  network: string,
): Promise<User | undefined> {
  // Counted beforehand, so parallel guesses cannot slip through, and narrowest first, so one stranger
  // is stopped long before he has used up her account's allowance.
  await limits.take(BY_PAIR, `${email} ${network}`);
  await limits.take(BY_NETWORK, network);
  await limits.take(BY_ACCOUNT, email);

  const user = await db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
  if (!(await passwordMatches(user?.passwordHash, password))) return undefined;

  await limits.reset(BY_PAIR, `${email} ${network}`);
  await limits.giveBack(BY_NETWORK, network);
  await limits.giveBack(BY_ACCOUNT, email);
  return user;
}

/** Lets her straight back in once she has shown that the mailbox is hers. */
export async function forgetWrongGuesses({ limits }: Context, email: string, network: string): Promise<void> {
  await limits.reset(BY_PAIR, `${email} ${network}`);
  await limits.reset(BY_ACCOUNT, email);
}

/** A transaction that goes ahead only if the password just checked has not been changed meanwhile. */
export const whilePasswordHolds = <T>(
  context: Context,
  user: User,
  work: (tx: Db) => Promise<T>,
): Promise<T> =>
  context.transaction(async (tx) => {
    await tx
      .selectFrom('users')
      .select('id')
      .where('id', '=', user.id)
      .where('passwordHash', '=', user.passwordHash)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(
        () =>
          new Refusal(400, 'wrong_password', 'Your password was just changed. Try again with the new one.'),
      );
    return work(tx);
  });
