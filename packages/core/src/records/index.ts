export * from './check';
export * from './kinds';
export * from './photos';
