export { createClient } from './client';
export * from './errors';
export * from './observable';
export * from './ports';
export type * from './types';
export { v4 as newId } from 'uuid';
