export * from './barcode';
export * from './scanning';
