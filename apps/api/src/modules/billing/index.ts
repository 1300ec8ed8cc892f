import type { Module } from '../../module';
import { commands } from './commands';
import { routes } from './routes';

export { readPurchases } from './purchases';

export const billingModule: Module = { routes, commands };
