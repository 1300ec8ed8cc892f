export { Photo } from './Photo';
export { PhotosField } from './PhotosField';
export { PhotoViewer } from './PhotoViewer';
