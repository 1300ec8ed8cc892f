export * from './any-way-up';
export * from './faces';
export * from './geometry';
export * from './join';
export * from './reading-order';
