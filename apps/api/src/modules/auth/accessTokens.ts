import { subtle } from 'node:crypto';
import type { Member } from '@hair/core/accounts';
import type { Clock } from '@hair/core/calendar';
import { jwtVerify, SignJWT } from 'jose';
import { MINUTE, SECOND } from '../../durations';
import type { Signer } from '../../signer';

const LIFETIME = 15 * MINUTE;

export interface AccessTokens {
  issue(member: Pick<Member, 'id' | 'role'>, signInId: string): Promise<string>;
  /** Undefined for a token that has expired or is not ours. */
  read(token: string): Promise<{ userId: string; signInId: string; expiresAt: number } | undefined>;
}

export function createAccessTokens(signer: Signer, clock: Clock): AccessTokens {
  // Given bytes, jose would import the key again for every request.
  const bytes = Buffer.from(signer.sign('access-token', 'key'), 'base64url');
  const key = subtle.importKey('raw', bytes, { name: 'HMAC', hash: 'SHA-256' }, false, ['sign', 'verify']);

  return {
    async issue({ id, role }, signInId) {
      const now = clock.now();
      return new SignJWT({ sub: id, sid: signInId, role })
        .setProtectedHeader({ alg: 'HS256' })
        .setIssuedAt(new Date(now))
        .setExpirationTime(new Date(now + LIFETIME))
        .sign(await key);
    },
    async read(token) {
      const options = { algorithms: ['HS256'], currentDate: new Date(clock.now()) };
      return jwtVerify<{ sub: string; sid: string; exp: number }>(token, await key, options).then(
        ({ payload }) => ({ userId: payload.sub, signInId: payload.sid, expiresAt: payload.exp * SECOND }),
        () => undefined,
      );
    },
  };
}
