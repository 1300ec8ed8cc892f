export * from './compare';
export * from './owned';
export * from './products';
export * from './report';
export * from './scans';
export * from './schema';
export * from './typing';
