export * from './checks';
export * from './schedule';
export * from './schema';
export * from './streak';
export * from './suggested';
