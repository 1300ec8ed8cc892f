export * from './checks';
export * from './schema';
export * from './streak';
export * from './suggested';
