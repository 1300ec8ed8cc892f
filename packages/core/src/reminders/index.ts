export * from './photoDay';
export * from './schema';
