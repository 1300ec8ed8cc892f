import { Appearance } from 'react-native';
import type { Platform } from '../../ports/platform';
import { nativeClientPorts } from './client';
import { nativeDevice } from './device';
import { nativeNavigators } from './navigators';
import { nativeNotifier } from './notifier';
import { nativePhotos } from './photos';
import { nativeReaders } from './readers';
import { nativeUi } from './ui';

export const nativePlatform = (serverUrl: string): Platform => ({
  client: nativeClientPorts(serverUrl),
  ui: nativeUi,
  navigators: nativeNavigators,
  device: nativeDevice,
  readers: nativeReaders,
  photos: nativePhotos,
  notifier: nativeNotifier(),
  setScheme: (chosen) => Appearance.setColorScheme(chosen ?? 'auto'),
});
