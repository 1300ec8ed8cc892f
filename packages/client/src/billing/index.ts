export * from './billing';
export type * from './provider';
