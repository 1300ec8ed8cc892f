export * from './presets';
export * from './schema';
export * from './summary';
export * from './worn';
