import type { Plan } from '@hair/core/premium';

export interface Offer {
  plan: Plan;
  /** As the store words it for her country, such as "$4.99". */
  price: string;
  /** The store would start this plan with a trial. It may know of an earlier one that the API does not. */
  trial: boolean;
}

export interface Order {
  /** For the store to keep with the purchase, so that no other account can claim it. */
  accountId: string;
  trial: boolean;
}

export type PurchaseResult =
  | { outcome: 'purchased'; receipt: string }
  /** `message` is shown to her. */
  | { outcome: 'declined'; message: string }
  | { outcome: 'cancelled' }
  /** The store is waiting for a bank or a parent. If it goes through, `restore` will list it. */
  | { outcome: 'pending' };

/** A store, as the app sees it. Only the API's `PurchaseVerifier` reads a receipt. */
export interface PaymentProvider {
  getPlans(): Promise<Offer[]>;
  /** Shows the store's purchase sheet. */
  startPurchase(plan: Plan, order: Order): Promise<PurchaseResult>;
  /** The latest receipt of each purchase that is in force. It also runs unasked, so it must not prompt. */
  restore(): Promise<string[]>;
}
