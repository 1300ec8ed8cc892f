import type { ClientPorts } from '@hair/client';
import type { UiHost } from '../ui';
import type { DevicePorts } from './device';
import type { PaymentProvider } from './payments';
import type { PhotoPorts } from './photos';
import type { ReaderPorts } from './readers';
import type { Notifier } from './reminders';

/** Everything that differs between a phone, a browser and a test. An entry point hands it in. */
export interface Platform {
  client: ClientPorts;
  ui: UiHost;
  device: DevicePorts;
  readers: ReaderPorts;
  photos: PhotoPorts;
  notifier: Notifier;
  /** Without one, the app says that purchases are unavailable. */
  payments?: PaymentProvider;
}
