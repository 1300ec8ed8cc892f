export * from './anyWayUp';
export * from './faces';
export * from './geometry';
export * from './join';
export * from './readingOrder';
