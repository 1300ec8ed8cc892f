import { createHash, randomBytes, randomUUID } from 'node:crypto';
import type { Member, SignedIn } from '@hair/core/accounts';
import type { Context } from '../../context';
import type { Db } from '../../database';
import { DAY } from '../../durations';
import type { Signer } from '../../signer';
import { toMember } from '../account/members';
import { explainMissingSignIn, signInEnded } from './authenticate';

/** A sign-in ends when it has gone unused for this long. */
export const SIGN_IN_LIFETIME = 180 * DAY;

export type Tokens = SignedIn & { refreshToken: string };

interface Ids {
  userId: string;
  signInId: string;
}

// A refresh token names her account, so that it can be told of a deletion, and is signed, so that
// a token we once issued can be told from a guess without keeping every old one.
function writeToken(signer: Signer, { userId, signInId }: Ids, secret: string): string {
  const content = `${userId}.${signInId}.${secret}`;
  return `${content}.${signer.sign('refresh-token', content)}`;
}

export function readToken(signer: Signer, token: string): Ids | undefined {
  const end = token.lastIndexOf('.');
  const [userId = '', signInId = ''] = token.split('.');
  return signer.verify('refresh-token', token.slice(0, end), token.slice(end + 1))
    ? { userId, signInId }
    : undefined;
}

const hashOf = (token: string) => createHash('sha256').update(token).digest('base64url');

export async function startSignIn(context: Context, db: Db, member: Member): Promise<Tokens> {
  const { signer, clock, accessTokens } = context;
  const id = randomUUID();
  const refreshToken = writeToken(
    signer,
    { userId: member.id, signInId: id },
    randomBytes(32).toString('base64url'),
  );
  const expiresAt = new Date(clock.now() + SIGN_IN_LIFETIME);
  await db
    .insertInto('signIns')
    .values({ id, userId: member.id, tokenHash: hashOf(refreshToken), expiresAt })
    .execute();
  return { member, refreshToken, accessToken: accessTokens.issue(member, id) };
}

/**
 * A token's successor is derived from it, so asking twice gives the same one and a lost reply signs
 * nobody out. Once the successor has been used, the token can only be a copy, and it ends the sign-in.
 */
export async function refreshSignIn(context: Context, token: string): Promise<Tokens> {
  const { db, signer, clock, accessTokens } = context;
  const ids = readToken(signer, token);
  if (!ids) throw signInEnded();

  const successor = writeToken(signer, ids, signer.sign('refresh-successor', token));
  const user = await context.transaction((tx) =>
    tx
      .updateTable('signIns')
      .from('users')
      .set({ tokenHash: hashOf(successor), expiresAt: new Date(clock.now() + SIGN_IN_LIFETIME) })
      .whereRef('users.id', '=', 'signIns.userId')
      .where('signIns.id', '=', ids.signInId)
      .where('tokenHash', 'in', [hashOf(token), hashOf(successor)])
      .where('expiresAt', '>', new Date(clock.now()))
      .returningAll('users')
      .executeTakeFirst(),
  );
  if (!user) {
    await endSignIn(context, token);
    throw await explainMissingSignIn(db, ids.userId);
  }
  const member = toMember(user);
  return { member, refreshToken: successor, accessToken: accessTokens.issue(member, ids.signInId) };
}

export async function endSignIn({ db, signer }: Context, token: string): Promise<void> {
  const ids = readToken(signer, token);
  if (ids) await db.deleteFrom('signIns').where('id', '=', ids.signInId).execute();
}
