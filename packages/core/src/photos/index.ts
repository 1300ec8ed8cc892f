export * from './cover';
export * from './crop';
export * from './cutFaces';
export * from './files';
export * from './routes';
