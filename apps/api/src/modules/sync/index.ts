import type { Module } from '../../module';
import { routes } from './routes';

export { photoIdsInUse, type PhotoKeeper } from './photos';
export { readRecords } from './queries';

export const syncModule: Module = { routes };
