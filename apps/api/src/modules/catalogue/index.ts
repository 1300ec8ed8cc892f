import type { Module } from '../../module';
import { adminRoutes } from './adminRoutes';
import { commands } from './import/command';
import { memberRoutes } from './memberRoutes';
import { eraseSubmissions } from './submissions';

export { readSubmissions } from './submissions';

export const catalogueModule: Module = {
  routes: (context) => [...memberRoutes(context), ...adminRoutes(context)],
  erase: eraseSubmissions,
  commands,
};
