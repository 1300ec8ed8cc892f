import type { PurchaseVerifier } from '@hair/api';

export const simulatedPurchaseVerifier: PurchaseVerifier | undefined = undefined;
