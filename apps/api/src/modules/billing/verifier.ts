/** Asks the store whether a receipt is real. */
export interface PurchaseVerifier {
  verify(receipt: string): Promise<unknown>;
}
