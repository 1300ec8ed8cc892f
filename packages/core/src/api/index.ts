export * from './replies';
export * from './route';
