import { ReadableError, systemTimer, type ClientPorts, type StoreNews, type Tabs } from '@hair/client';
import { systemClock } from '@hair/core/calendar';
import { indexedDbStore } from './indexedDbStore';

const NAME = 'hair';

function browserTabs(): Tabs {
  const channel = new BroadcastChannel(NAME);
  return {
    announce: (news) => channel.postMessage(news),
    listen(listener) {
      const onMessage = ({ data }: MessageEvent<StoreNews>) => listener(data);
      channel.addEventListener('message', onMessage);
      return () => channel.removeEventListener('message', onMessage);
    },
    async lock(name, work) {
      // Browsers offer locks only there, and signing in is the first thing that takes one.
      if (!isSecureContext) throw new ReadableError('Open the app at its https address to sign in.');
      return navigator.locks.request(`${NAME}/${name}`, work);
    },
  };
}

function onWake(listener: () => void) {
  const onVisibility = () => {
    if (document.visibilityState === 'visible') listener();
  };
  document.addEventListener('visibilitychange', onVisibility);
  window.addEventListener('online', listener);
  return () => {
    document.removeEventListener('visibilitychange', onVisibility);
    window.removeEventListener('online', listener);
  };
}

export function webClientPorts(): ClientPorts {
  return {
    serverUrl: location.origin,
    fetch: (url, init) => fetch(url, init),
    store: indexedDbStore(NAME),
    refreshToken: 'cookie',
    clock: systemClock,
    timer: systemTimer,
    onWake,
    tabs: browserTabs(),
    keepStorage: () => void navigator.storage.persist(),
  };
}
