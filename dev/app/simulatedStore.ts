import { createObservable, newId, type ClientPorts } from '@hair/client';
import type { Offer, Order, PaymentProvider } from '@hair/client/billing';
import { PLANS, TRIAL_DAYS, type Plan } from '@hair/core/premium';
import { writeReceipt, type SimulatedTransaction } from '../simulatedReceipt';

const PRICES: Record<Plan, string> = { annual: '$34.99', monthly: '$4.99', lifetime: '$79.99' };

/** Outside any account's data. Like a real store's records, purchases outlast a sign-out. */
const FOLDER = 'simulated-store/';

interface Purchase extends Order {
  id: string;
  plan: Plan;
  boughtAt: number;
  renews: boolean;
}

type Answer = { choice: 'buy'; renews: boolean } | { choice: 'decline' } | { choice: 'cancel' };

/** A purchase sheet that is waiting for her answer. */
export interface Checkout extends Offer {
  answer: (answer: Answer) => void;
}

function endOfPeriod({ plan, trial, boughtAt }: Purchase, renewals: number): Date {
  const end = new Date(boughtAt);
  if (trial) end.setDate(end.getDate() + TRIAL_DAYS);
  const paidPeriods = trial ? renewals : renewals + 1;
  end.setMonth(end.getMonth() + paidPeriods * (plan === 'annual' ? 12 : 1));
  return end;
}

function latestTransaction(purchase: Purchase, now: number): SimulatedTransaction {
  const { id, plan, trial, accountId, renews } = purchase;
  if (plan === 'lifetime') return { transactionId: id, plan, trial: false, expiresAt: null, accountId };
  let renewals = 0;
  while (renews && endOfPeriod(purchase, renewals).getTime() <= now) renewals++;
  const expiresAt = endOfPeriod(purchase, renewals);
  return { transactionId: `${id}.${renewals}`, plan, trial: trial && renewals === 0, expiresAt, accountId };
}

/** A store that takes no money. Whoever watches `checkout` plays the purchase sheet. */
export function createSimulatedStore({ store, clock }: Pick<ClientPorts, 'store' | 'clock'>) {
  const checkout = createObservable<Checkout | null>(null);

  const payments: PaymentProvider = {
    getPlans: () =>
      Promise.resolve(PLANS.map((plan) => ({ plan, price: PRICES[plan], trial: plan !== 'lifetime' }))),

    async startPurchase(plan, order) {
      const answer = await new Promise<Answer>((resolve) => {
        checkout.set({ plan, price: PRICES[plan], trial: order.trial, answer: resolve });
      });
      checkout.set(null);
      if (answer.choice === 'cancel') return { outcome: 'cancelled' };
      if (answer.choice === 'decline') {
        return { outcome: 'declined', message: 'Your payment was declined, and you haven’t been charged.' };
      }

      const purchase: Purchase = {
        ...order,
        id: newId(),
        plan,
        boughtAt: clock.now(),
        renews: answer.renews,
      };
      // One subscription replaces another, as plans of one group do in a real store.
      const key = `${FOLDER}${order.accountId}-${plan === 'lifetime' ? plan : 'subscription'}`;
      await store.update([], () => new Map([[key, JSON.stringify(purchase)]]));
      return { outcome: 'purchased', receipt: writeReceipt(latestTransaction(purchase, clock.now())) };
    },

    async restore() {
      const now = clock.now();
      return [...(await store.read(FOLDER)).values()]
        .map((text) => latestTransaction(JSON.parse(text) as Purchase, now))
        .filter(({ expiresAt }) => expiresAt === null || expiresAt.getTime() > now)
        .map(writeReceipt);
    },
  };

  return { payments, checkout };
}
