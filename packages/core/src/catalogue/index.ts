export * from './openBeautyFacts';
export * from './product';
export * from './productIndex';
export * from './routes';
