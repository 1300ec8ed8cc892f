export * from './errors';
export * from './observable';
export type * from './types';
export { v4 as newId } from 'uuid';
