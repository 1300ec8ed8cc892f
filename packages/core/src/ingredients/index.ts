export * from './ingredient';
