import type { Module } from '../../module';
import { commands } from './commands';
import { eraseAccount } from './deletion';
import { routes } from './routes';

export const accountModule: Module = { routes, jobs: [eraseAccount], commands };
