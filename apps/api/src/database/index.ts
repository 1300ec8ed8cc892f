export * from './connect';
export * from './errors';
export * from './migrate';
export type * from './tables';
