export * from './compare';
export * from './length';
export * from './names';
export * from './schema';
export * from './trend';
