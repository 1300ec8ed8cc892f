import type { Plan } from '@hair/core/premium';

export interface BillingTables {
  spentReceipts: { transactionId: string };
  /** One row for each transaction, so a subscription has one for each period. */
  purchases: {
    transactionId: string;
    userId: string;
    plan: Plan;
    trial: boolean;
    expiresAt: Date | null;
    createdAt: Date;
  };
}
