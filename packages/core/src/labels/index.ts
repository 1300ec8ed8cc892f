export type * from './label';
export * from './reader';
