export * from './assess';
export * from './notes';
