export type { PaymentProvider } from '@hair/client/billing';
