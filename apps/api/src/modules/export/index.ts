import type { Module } from '../../module';
import { routes } from './routes';

export const exportModule: Module = { routes };
