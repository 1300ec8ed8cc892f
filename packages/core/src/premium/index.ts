export * from './entitlement';
export * from './plans';
export * from './routes';
export * from './standing';
