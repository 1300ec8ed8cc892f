export * from './schema';
export * from './worn';
