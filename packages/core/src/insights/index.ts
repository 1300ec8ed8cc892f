export * from './aisle';
export * from './beforeWash';
export * from './clues';
export {
  averageResult,
  diaryOf,
  washResults,
  type Diary,
  type RatedWash,
  type Results,
  type Shelf,
} from './diary';
export * from './facts';
export * from './patterns';
export * from './summary';
export * from './words';
