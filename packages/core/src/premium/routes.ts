import * as z from 'zod';
import { memberSchema } from '../accounts';
import { route } from '../api';
import { PLANS } from './plans';

const billingStatusSchema = z.object({
  /** False on a server that cannot check receipts, so the app must not take her money. */
  available: z.boolean(),
  trialUsed: z.boolean(),
  /** The period of a subscription that ends last, whether or not it is over. */
  subscription: z.object({ plan: z.enum(PLANS), trial: z.boolean(), expiresAt: z.iso.datetime() }).nullable(),
});
export type BillingStatus = z.infer<typeof billingStatusSchema>;

const response = billingStatusSchema.extend({ member: memberSchema });

export const PURCHASES_UNAVAILABLE = 'Purchases aren’t available here.';
export const TRIAL_USED = 'This account has already had its free trial.';

export const billingRoutes = {
  status: route({
    method: 'GET',
    path: '/billing',
    access: 'member',
    summary: 'Her subscription, whether she has had her trial, and whether purchases can be recorded',
    response,
  }),
  redeem: route({
    method: 'POST',
    path: '/billing/receipts',
    access: 'member',
    summary: 'Check a receipt with the store and record its transaction. Repeating it changes nothing',
    body: z.object({ receipt: z.string().min(1).max(50_000) }),
    response,
  }),
};
