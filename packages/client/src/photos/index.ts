export { createPhotos } from './photos';
export type { PhotoData, PhotoFiles } from './store';
