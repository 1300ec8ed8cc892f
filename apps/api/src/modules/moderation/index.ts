import type { Module } from '../../module';
import { eraseReports } from './reports';
import { routes } from './routes';

export const moderationModule: Module = {
  routes,
  erase: (_context, tx, erasure) => eraseReports(tx, erasure),
};
