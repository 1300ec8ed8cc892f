import type { CookieSerializeOptions } from '@fastify/cookie';
import type { SignedIn } from '@hair/core/accounts';
import { API_PREFIX } from '@hair/core/api';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../../context';
import { SECOND } from '../../durations';
import { signInEnded } from './authenticate';
import { readToken, SIGN_IN_LIFETIME, type Tokens } from './signIns';

const COOKIE = 'refresh_token';

const cookieOptions = ({ protocol, headers }: FastifyRequest): CookieSerializeOptions => ({
  path: `${API_PREFIX}/auth`,
  httpOnly: true,
  sameSite: 'strict',
  // The page's origin shows HTTPS even behind a proxy that the settings forgot to trust.
  secure: protocol === 'https' || headers.origin?.startsWith('https:'),
});

const signInOf = ({ signer }: Context, token: string) => readToken(signer, token)?.signInId ?? '';

/**
 * A page cannot remove an HttpOnly cookie, so the cookie refreshes only together with a key that the page
 * can. Signing out with no signal then leaves nothing that the browser's next user could sign in with.
 */
export function deliver(
  context: Context,
  reply: FastifyReply,
  refreshIn: 'cookie' | 'body',
  tokens: Tokens,
): SignedIn {
  if (refreshIn === 'body') return tokens;
  const { refreshToken, ...rest } = tokens;
  reply.setCookie(COOKIE, refreshToken, {
    ...cookieOptions(reply.request),
    maxAge: SIGN_IN_LIFETIME / SECOND,
  });
  return { ...rest, cookieKey: context.signer.sign('cookie-key', signInOf(context, refreshToken)) };
}

export const tokenInCookie = ({ cookies }: FastifyRequest): string => cookies[COOKIE] ?? '';

export function unlockCookie(context: Context, request: FastifyRequest, cookieKey = ''): string {
  const token = tokenInCookie(request);
  if (!context.signer.verify('cookie-key', signInOf(context, token), cookieKey)) throw signInEnded();
  return token;
}

export function clearCookie(reply: FastifyReply): void {
  reply.clearCookie(COOKIE, cookieOptions(reply.request));
}
