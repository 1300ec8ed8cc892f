export { CameraDeniedError, type PhotoSource } from '../../ports/photos';
export { Photo } from './Photo';
export { PhotosField } from './PhotosField';
export { PhotoViewer } from './PhotoViewer';
export { useLabelPhoto, type LabelPhoto } from './useLabelPhoto';
export { usePhotoEditor } from './usePhotoEditor';
