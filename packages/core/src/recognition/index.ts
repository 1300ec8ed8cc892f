export * from './geometry';
export * from './join';
