import type { PhotoPorts } from '../../../ports/photos';

export const nativePhotos: PhotoPorts = {};
