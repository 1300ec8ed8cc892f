export * from './names';
export * from './schema';
