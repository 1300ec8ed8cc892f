import type { ClientPorts } from '@hair/client';
import type { Scheme, UiHost } from '../ui';
import type { DevicePorts } from './device';
import type { Navigators } from './navigators';
import type { OfflineCopy } from './offlineCopy';
import type { PaymentProvider } from './payments';
import type { PhotoPorts } from './photos';
import type { ReaderPorts } from './readers';
import type { Notifier } from './reminders';

/** Everything that differs between a phone, a browser and a test. An entry point hands it in. */
export interface Platform {
  client: ClientPorts;
  ui: UiHost;
  navigators: Navigators;
  device: DevicePorts;
  readers: ReaderPorts;
  photos: PhotoPorts;
  notifier: Notifier;
  /** Gives her theme to what the system draws, such as dialogs and bars. Undefined follows the system. */
  setScheme?: (chosen: Scheme | undefined) => void;
  /** Only a browser needs one. */
  offlineCopy?: OfflineCopy;
  /** Without one, the app says that purchases are unavailable. */
  payments?: PaymentProvider;
}
