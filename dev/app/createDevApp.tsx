import type { ComponentType } from 'react';
import type { Platform } from '../../apps/mobile/src/ports/platform';
import { useObserved } from '../../apps/mobile/src/services/app';
import { createApp } from '../../apps/mobile/src/shell/createApp';
import { PurchaseSheet } from './PurchaseSheet';
import { createSimulatedStore } from './simulatedStore';

/** The app with the development stand-ins handed in. */
export function createDevApp(platform: Platform): ComponentType {
  const store = createSimulatedStore(platform.client);
  const App = createApp({ ...platform, payments: store.payments });

  function StoreSheet() {
    const checkout = useObserved(store.checkout);
    return checkout && <PurchaseSheet {...checkout} />;
  }

  return function DevApp() {
    return (
      <App>
        <StoreSheet />
      </App>
    );
  };
}
