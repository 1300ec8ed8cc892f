export type PaymentProvider = object;
