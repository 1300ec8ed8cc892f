import type { PhotoPorts } from '../../../apps/mobile/src/ports/photos';

export const standInPhotos = (): PhotoPorts => ({});
