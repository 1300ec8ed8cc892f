export * from './clock';
export * from './day';
export * from './format';
