import { billingRoutes, PURCHASES_UNAVAILABLE } from '@hair/core/premium';
import type { Context } from '../../context';
import { HOUR } from '../../durations';
import { handle, Refusal, type Endpoint } from '../../http';
import type { RateLimit } from '../../rateLimiter';
import { toMember } from '../account/members';
import { signInEnded } from '../auth/authenticate';
import { readPurchases, recordTransaction } from './purchases';
import type { Transaction } from './verifier';

/** Each receipt costs a request to the store. */
const RECEIPTS: RateLimit = { name: 'receipts', max: 300, window: HOUR };

async function verify({ purchaseVerifier, log }: Context, receipt: string): Promise<Transaction> {
  if (!purchaseVerifier) throw new Refusal(409, 'purchases_unavailable', PURCHASES_UNAVAILABLE);
  const transaction = await purchaseVerifier.verify(receipt).catch((error: unknown) => {
    log.error({ err: error }, 'the store could not check a receipt');
    throw new Refusal(503, 'store_unavailable', 'We couldn’t reach the store. Try again in a moment.');
  });
  if (!transaction) throw new Refusal(400, 'bad_receipt', 'The store didn’t confirm that purchase.');
  return transaction;
}

async function readStatus({ db, purchaseVerifier }: Context, userId: string) {
  const purchases = await readPurchases(db, userId);
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(signInEnded);
  const [last] = purchases;
  return {
    member: toMember(user),
    available: purchaseVerifier !== undefined,
    trialUsed: purchases.some(({ trial }) => trial),
    subscription: last?.expiresAt ? { ...last, expiresAt: last.expiresAt.toISOString() } : null,
  };
}

export const routes = (context: Context): Endpoint[] => [
  handle(billingRoutes.status, ({ member }) => readStatus(context, member.id)),

  handle(billingRoutes.redeem, async ({ member, body }) => {
    await context.limits.take(RECEIPTS, member.id);
    const transaction = await verify(context, body.receipt);
    await context.transaction((tx) => recordTransaction(tx, member.id, transaction, context.clock.now()));
    return readStatus(context, member.id);
  }),
];
