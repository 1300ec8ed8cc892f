import type { PhotoPorts } from '../../../ports/photos';

export const webPhotos: PhotoPorts = {};
