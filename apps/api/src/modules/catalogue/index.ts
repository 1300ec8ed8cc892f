import type { Module } from '../../module';
import { routes } from './routes';
import { eraseSubmissions } from './submissions';

export { readSubmissions } from './submissions';

export const catalogueModule: Module = { routes, erase: eraseSubmissions };
