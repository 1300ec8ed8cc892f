import { PLANS } from '@hair/core/premium';
import * as z from 'zod';

const schema = z
  .object({
    transactionId: z.string().regex(/^[\w.-]{1,100}$/),
    plan: z.enum(PLANS),
    trial: z.boolean(),
    expiresAt: z.coerce.date().nullable(),
    accountId: z.uuid().nullable(),
  })
  .refine(({ plan, expiresAt }) => (plan === 'lifetime') === (expiresAt === null));
export type SimulatedTransaction = z.infer<typeof schema>;

/** Unsigned, so anyone can write one. Only the simulated verifier believes it. */
export const writeReceipt = (transaction: SimulatedTransaction): string => JSON.stringify(transaction);

export function readReceipt(receipt: string): SimulatedTransaction | null {
  try {
    return schema.parse(JSON.parse(receipt));
  } catch {
    return null;
  }
}
