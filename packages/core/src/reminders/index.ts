export * from './photoDay';
export * from './plan';
export * from './recurrence';
export * from './schema';
