export * from './products';
export * from './schema';
