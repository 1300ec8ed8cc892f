export * from './merge';
export * from './routes';
