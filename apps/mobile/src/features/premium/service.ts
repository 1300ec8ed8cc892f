import { createBilling } from '@hair/client/billing';
import { accountService } from '../../services/account';

export const billingService = accountService((account, { client, payments }) =>
  createBilling(account, client.clock, payments),
);
