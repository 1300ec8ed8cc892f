export * from './live';
export * from './moderation';
export * from './routes';
export * from './schema';
export * from './words';
