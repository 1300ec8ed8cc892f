import type { Plan } from '@hair/core/premium';

/** One payment, or one free trial, in the store's own word. */
export interface Transaction {
  /** Unique across stores. Each renewal has its own. */
  transactionId: string;
  plan: Plan;
  trial: boolean;
  /** The end of the period. Null for lifetime, and only then. */
  expiresAt: Date | null;
  /** The account's UUID, as given to `startPurchase`. Null for a purchase made outside the app. */
  accountId: string | null;
}

/** Asks the store whether a receipt is real. */
export interface PurchaseVerifier {
  /** Null for a receipt that is forged, refunded or another app's. Rejects if the store cannot be asked. */
  verify(receipt: string): Promise<Transaction | null>;
}
