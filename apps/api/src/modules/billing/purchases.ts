import { TRIAL_USED } from '@hair/core/premium';
import { sql } from 'kysely';
import type { Db } from '../../database';
import { Refusal } from '../../http';
import { lockCaller } from '../account/lock';
import type { Transaction } from './verifier';

/** Her purchases: subscription periods from the one that ends last, then lifetime. */
export const readPurchases = (db: Db, userId: string) =>
  db
    .selectFrom('purchases')
    .select(['transactionId', 'plan', 'trial', 'expiresAt', 'createdAt'])
    .where('userId', '=', userId)
    .orderBy('expiresAt', (order) => order.desc().nullsLast())
    .execute();

/** Gives her Premium until then, or for life if `until` is null. It never shortens what she has. */
export const extendPremium = (db: Db, userId: string, until: Date | null) =>
  db
    .updateTable('users')
    .set(until ? { premiumUntil: sql<Date>`greatest(premium_until, ${until})` } : { lifetime: true })
    .where('id', '=', userId)
    .execute();

const notHers = () =>
  new Refusal(
    409,
    'receipt_spent',
    'That purchase belongs to another account, or to one that was deleted. If the account is still yours, sign in to it.',
  );

/** A subscription that outlives its account can pay for her next one, from its next renewal. */
async function refuseIfBoughtForAnother(tx: Db, userId: string, accountId: string | null) {
  const owner = await tx
    .selectFrom('users')
    .select('id')
    .where('id', '=', accountId ?? userId)
    .executeTakeFirst();
  if (owner && owner.id !== userId) throw notHers();
}

/** Records a verified transaction once, for one account, and gives her what it paid for. */
export async function recordTransaction(
  tx: Db,
  userId: string,
  { accountId, transactionId, plan, trial, expiresAt }: Transaction,
  now: number,
): Promise<void> {
  // Her receipts take turns here, so two trials cannot both find that she has had none.
  await lockCaller(tx, userId);

  const purchases = await readPurchases(tx, userId);
  const known = purchases.find((purchase) => purchase.transactionId === transactionId);
  if (known) {
    // A store can lengthen a period, as it does while it retries a failed payment.
    if (!expiresAt || !known.expiresAt || expiresAt <= known.expiresAt) return;
    await tx.updateTable('purchases').set({ expiresAt }).where('transactionId', '=', transactionId).execute();
  } else {
    await refuseIfBoughtForAnother(tx, userId, accountId);
    await tx
      .insertInto('spentReceipts')
      .values({ transactionId })
      .onConflict((conflict) => conflict.doNothing())
      .returning('transactionId')
      .executeTakeFirstOrThrow(notHers);
    if (trial && purchases.some((purchase) => purchase.trial))
      throw new Refusal(409, 'trial_used', TRIAL_USED);
    await tx
      .insertInto('purchases')
      .values({ transactionId, userId, plan, trial, expiresAt, createdAt: new Date(now) })
      .execute();
  }
  await extendPremium(tx, userId, expiresAt);
}
