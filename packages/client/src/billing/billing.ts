import type { ResponseOf } from '@hair/core/api';
import type { Clock } from '@hair/core/calendar';
import {
  billingRoutes,
  canBuy,
  hasPremium,
  PLANS,
  premiumStanding,
  PURCHASES_UNAVAILABLE,
  TRIAL_USED,
  type BillingStatus,
} from '@hair/core/premium';
import { ReadableError, RefusedError } from '../errors';
import type { Observable } from '../observable';
import { createQueue } from '../queue';
import type { Account } from '../types';
import type { Offer, PaymentProvider, PurchaseResult } from './provider';

const DAY_MS = 86_400_000;
/** How long a store may take to settle a purchase whose result the app never saw. */
const SETTLING_MS = 7 * DAY_MS;
const CHECK_EVERY_MS = 60_000;

export interface Billing {
  /** As last heard from the API, so it can be shown with no signal. */
  status: Observable<BillingStatus | undefined>;
  /** What she can buy, with a trial only where she would get one. Empty if purchases are unavailable. */
  offers: () => Promise<Offer[]>;
  /** `unconfirmed` means that she has paid and the API has yet to hear of it. Rejects if the store declines. */
  buy: (offer: Offer) => Promise<Exclude<PurchaseResult['outcome'], 'declined'> | 'unconfirmed'>;
  /** Resolves to whether the store had a purchase that gives her Premium. */
  restore: () => Promise<boolean>;
}

/** The API has judged the receipt itself, so sending it again would change nothing. */
const isFinal = (error: unknown): error is RefusedError =>
  error instanceof RefusedError && [400, 409].includes(error.status);

class StoreError extends ReadableError {}

function storeFailed(cause: unknown): never {
  throw new StoreError('We couldn’t reach the store. Check your signal and try again.', { cause });
}

export function createBilling(account: Account, clock: Clock, provider?: PaymentProvider): Billing {
  const status = account.value<BillingStatus>('billing');
  /** When she began a purchase that has not been seen to end. The store keeps the receipt meanwhile. */
  const begunAt = account.value<number>('purchase-begun');
  const inTurn = createQueue();
  let checkedAt = -Infinity;

  /** One request at a time, so that an older reply cannot replace a newer one. */
  const ask = (request: () => Promise<ResponseOf<typeof billingRoutes.status>>) =>
    inTurn(async () => {
      const { member, ...latest } = await request();
      await Promise.all([status.set(latest), account.setMember(member)]);
      return latest;
    });
  const refresh = () => ask(() => account.api.call(billingRoutes.status, {}));
  const redeem = (receipt: string) =>
    ask(() => account.api.call(billingRoutes.redeem, { body: { receipt } }));

  function store(): PaymentProvider {
    if (!provider) throw new ReadableError(PURCHASES_UNAVAILABLE);
    return provider;
  }

  async function offers() {
    const { available, trialUsed } = await refresh();
    if (!provider || !available) return [];
    return (await provider.getPlans().catch(storeFailed))
      .map((offer) => ({ ...offer, trial: offer.trial && !trialUsed }))
      .sort((one, other) => PLANS.indexOf(one.plan) - PLANS.indexOf(other.plan));
  }

  async function buy({ plan, trial }: Offer) {
    // Asked first, so that she pays for nothing that the API would refuse or that another device has bought.
    const { available, trialUsed, subscription } = await refresh();
    const standing = premiumStanding(account.member.get(), subscription, clock.now());
    if (!available) throw new ReadableError(PURCHASES_UNAVAILABLE);
    if (trial && trialUsed) throw new ReadableError(TRIAL_USED);
    if (!canBuy(plan, standing)) throw new ReadableError('You already have Premium.');

    const earlier = begunAt.get();
    await begunAt.set(clock.now());
    const result = await store().startPurchase(plan, { accountId: account.id, trial }).catch(storeFailed);
    checkedAt = -Infinity;
    if (result.outcome === 'pending') return result.outcome;
    if (result.outcome === 'purchased') {
      try {
        await redeem(result.receipt);
      } catch (error) {
        if (isFinal(error)) throw error;
        void account.sync.now();
        return 'unconfirmed';
      }
    }
    await begunAt.set(earlier);
    if (result.outcome === 'declined') throw new ReadableError(result.message);
    return result.outcome;
  }

  /** Offers the API each receipt that the store has. One that is refused holds up no other. */
  async function redeemAll() {
    const receipts = await store().restore().catch(storeFailed);
    const refusals: RefusedError[] = [];
    for (const receipt of receipts) {
      await redeem(receipt).catch((error: unknown) => {
        if (!isFinal(error)) throw error;
        refusals.push(error);
      });
    }
    return { accepted: receipts.length > refusals.length, refusal: refusals[0] };
  }

  async function restore() {
    const { accepted, refusal } = await redeemAll();
    if (refusal && !accepted) throw refusal;
    return accepted && hasPremium(account.member.get(), clock.now());
  }

  /** Completes an interrupted purchase, and picks up a renewal from a day before it is due. */
  async function catchUp() {
    const now = clock.now();
    const member = account.member.get();
    const begun = begunAt.get();
    const renewalDue = member.premiumUntil !== null && !hasPremium(member, now + DAY_MS);
    if ((begun === undefined && !renewalDue) || Math.abs(now - checkedAt) < CHECK_EVERY_MS) return;

    try {
      await redeemAll();
    } catch (error) {
      // A receipt that she is waiting on gets sync's quick retries. Anything else waits for the next round.
      if (begun !== undefined && !(error instanceof StoreError)) throw error;
      return;
    }
    checkedAt = now;
    if (begun !== undefined && begun === begunAt.get() && now - begun > SETTLING_MS)
      await begunAt.set(undefined);
  }

  if (provider) account.sync.addJob({ run: catchUp });

  return { status, offers, buy, restore };
}
