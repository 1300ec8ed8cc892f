import type { Platform } from '../../ports/platform';
import { webClientPorts } from './client';
import { webDevice } from './device';
import { webNotifier } from './notifier';
import { webPhotos } from './photos';
import { webReaders } from './readers';
import { setPageScheme } from './scheme';
import { webUi } from './ui';

export const webPlatform = (): Platform => ({
  client: webClientPorts(),
  ui: webUi,
  device: webDevice,
  readers: webReaders,
  photos: webPhotos,
  notifier: webNotifier(),
  setScheme: setPageScheme,
});
