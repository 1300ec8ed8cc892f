import { authRoutes } from '@hair/core/accounts';
import type { Context } from '../../context';
import { HOUR } from '../../durations';
import { handle, networkOf, OK, Refusal, type Endpoint } from '../../http';
import type { RateLimit } from '../../rateLimiter';
import { createAccount, toMember, updateAccount } from '../account/members';
import { checkCode, requestCode, spendCode } from './codes';
import { clearCookie, deliver, tokenInCookie, unlockCookie } from './cookie';
import { checkPassword, forgetWrongGuesses, whilePasswordHolds } from './passwordCheck';
import { hashPassword, refuseCommonPassword } from './passwords';
import { endSignIn, refreshSignIn, startSignIn } from './signIns';

// A campus, a hair show or a mobile carrier can put many members behind one address.
const SIGN_UPS: RateLimit = {
  name: 'sign-up',
  max: 300,
  window: HOUR,
  message: 'A lot of accounts were just made from this network.',
};

export const routes = (context: Context): Endpoint[] => [
  handle(authRoutes.signUp, async ({ body: { displayName, email, password, refreshIn }, request, reply }) => {
    await context.limits.take(SIGN_UPS, networkOf(request));
    await refuseCommonPassword(password, email);
    const passwordHash = await hashPassword(password);
    const createdAt = new Date(context.clock.now());

    const signedIn = await context.transaction(async (tx) =>
      startSignIn(context, tx, await createAccount(tx, { displayName, email, passwordHash, createdAt })),
    );
    return deliver(context, reply, refreshIn, signedIn);
  }),

  handle(authRoutes.signIn, async ({ body: { email, password, refreshIn }, request, reply }) => {
    const user = await checkPassword(context, email, password, networkOf(request));
    if (!user) {
      const message = 'That email and password don’t match. Check them and try again.';
      throw new Refusal(400, 'wrong_password', message, { field: 'password' });
    }
    const signedIn = await whilePasswordHolds(context, user, (tx) =>
      startSignIn(context, tx, toMember(user)),
    );
    return deliver(context, reply, refreshIn, signedIn);
  }),

  handle(authRoutes.refresh, async ({ body: { refreshToken, cookieKey }, request, reply }) => {
    const signedIn = await refreshSignIn(context, refreshToken ?? unlockCookie(context, request, cookieKey));
    return deliver(context, reply, refreshToken === undefined ? 'cookie' : 'body', signedIn);
  }),

  handle(authRoutes.signOut, async ({ body: { refreshToken }, request, reply }) => {
    await endSignIn(context, refreshToken ?? tokenInCookie(request));
    if (refreshToken === undefined) clearCookie(reply);
    return OK;
  }),

  handle(authRoutes.forgotPassword, async ({ body: { email }, request }) => {
    await requestCode(context, { purpose: 'reset', email, network: networkOf(request) }, email);
    return OK;
  }),

  handle(authRoutes.resetPassword, async ({ body, request, reply }) => {
    const { email, password, refreshIn } = body;
    const network = networkOf(request);
    await refuseCommonPassword(password, email);
    const code = await checkCode(context, { purpose: 'reset', email, network }, body.code);
    const passwordHash = await hashPassword(password);
    await forgetWrongGuesses(context, email, network);

    const signedIn = await context.transaction(async (tx) => {
      await spendCode(tx, code);
      await tx.deleteFrom('signIns').where('userId', '=', code.userId).execute();
      const member = await updateAccount(tx, code.userId, { passwordHash, emailConfirmed: true });
      return startSignIn(context, tx, member);
    });
    return deliver(context, reply, refreshIn, signedIn);
  }),
];
