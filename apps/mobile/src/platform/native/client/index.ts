// Hermes has no crypto.getRandomValues, which ids and stamps need.
import 'react-native-get-random-values';
import { systemTimer, type ClientPorts } from '@hair/client';
import { systemClock } from '@hair/core/calendar';
import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { open } from 'react-native-nitro-sqlite';
import { keychain } from './keychain';
import { sqliteStore } from './sqliteStore';

function onWake(listener: () => void) {
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  // NetInfo starts by reporting the present connection, which is no news.
  let last: string | undefined;
  const stopWatchingNetwork = NetInfo.addEventListener(({ isConnected, type }) => {
    const connection: string = isConnected ? type : 'none';
    if (isConnected && last !== undefined && last !== connection) listener();
    last = connection;
  });
  return () => {
    foreground.remove();
    stopWatchingNetwork();
  };
}

/** Call once: nitro-sqlite refuses to open a database twice. */
export function nativeClientPorts(serverUrl: string): ClientPorts {
  // Left on, NetInfo polls a Google address from iPhones to see whether the internet is there.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    serverUrl,
    fetch: (url, init) => fetch(url, { ...init, credentials: 'omit' }),
    store: sqliteStore(open({ name: 'hair.sqlite' })),
    refreshToken: keychain,
    clock: systemClock,
    timer: systemTimer,
    onWake,
  };
}
