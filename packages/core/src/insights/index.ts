export * from './aisle';
export * from './beforeWash';
export * from './clues';
export { averageResult, diaryOf, type Diary, type RatedWash, type Shelf } from './diary';
export * from './facts';
export * from './patterns';
export * from './summary';
export * from './words';
