import type { Platform } from '../../ports/platform';
import { webClientPorts } from './client';
import { webDevice } from './device';
import { webNavigators } from './navigators';
import { webNotifier } from './notifier';
import { keepOfflineCopy } from './offlineCopy';
import { webPhotos } from './photos';
import { webReaders } from './readers';
import { setPageScheme } from './scheme';
import { webUi } from './ui';

export function webPlatform(): Platform {
  const client = webClientPorts();
  // Vite's dev server has no service worker, and a browser offers one only over HTTPS or on localhost.
  const canKeepCopy = import.meta.env.PROD && 'serviceWorker' in navigator;
  return {
    client,
    ui: webUi,
    navigators: webNavigators,
    device: webDevice,
    readers: webReaders,
    photos: webPhotos,
    notifier: webNotifier(),
    setScheme: setPageScheme,
    offlineCopy: canKeepCopy ? keepOfflineCopy(client.onWake) : undefined,
  };
}
