export { createPhotos, type Photos } from './photos';
export type { PhotoData, PhotoFiles } from './store';
