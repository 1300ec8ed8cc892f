export * from './address';
export * from './handle';
export * from './refusal';
