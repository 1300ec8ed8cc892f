import type { PurchaseVerifier } from '@hair/api';
import { readReceipt } from './simulatedReceipt';

export const simulatedPurchaseVerifier: PurchaseVerifier = {
  verify: (receipt) => Promise.resolve(readReceipt(receipt)),
};
