export * from './history';
export * from './log';
export * from './minutes';
export * from './run';
export * from './schema';
export * from './steps';
export * from './templates';
