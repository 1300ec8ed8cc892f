import type { Member } from '@hair/core/accounts';
import type { Clock } from '@hair/core/calendar';
import { createSigner, createVerifier } from 'fast-jwt';
import { MINUTE, SECOND } from '../../durations';
import type { Signer } from '../../signer';

const LIFETIME = 15 * MINUTE;

export interface AccessTokens {
  issue(member: Pick<Member, 'id' | 'role'>, signInId: string): string;
  /** Undefined for a token that has expired or is not ours. */
  read(token: string): { userId: string; signInId: string; expiresAt: number } | undefined;
}

// fast-jwt works on this thread. WebCrypto would queue every request behind password hashes and photos.
export function createAccessTokens(signer: Signer, clock: Clock): AccessTokens {
  const key = signer.sign('access-token', 'key');
  const sign = createSigner({ key, algorithm: 'HS256', expiresIn: LIFETIME });
  // Expiry is checked below, against the clock that was handed in. A device repeats one token for minutes, so
  // verified ones are remembered.
  const verify = createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true, cache: 10_000 });

  return {
    issue: ({ id, role }, signInId) =>
      sign({ sub: id, sid: signInId, role, iat: Math.floor(clock.now() / SECOND) }),
    read(token) {
      try {
        const { sub, sid, exp } = verify(token) as { sub: string; sid: string; exp: number };
        const expiresAt = exp * SECOND;
        return expiresAt > clock.now() ? { userId: sub, signInId: sid, expiresAt } : undefined;
      } catch {
        return undefined;
      }
    },
  };
}
