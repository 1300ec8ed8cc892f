export * from './cover';
export * from './crop';
export * from './files';
export * from './routes';
