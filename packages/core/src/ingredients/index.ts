export * from './ingredient';
export * from './roles';
