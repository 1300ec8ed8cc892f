import { PROFILE_ID } from '@hair/core/profile';
import { focusManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore, type ComponentProps } from 'react';
import { accountService, useAccount, useService } from '../services/account';
import { usePlatform } from '../services/app';
import { ProfileContext, useRecord } from '../services/records';
import { prepareStyles, useTheme } from '../ui';
import { Navigator } from './Navigator';
import { screens } from './screens';
import { warmUpService } from './warmUp';

// A request is always tried, and its own failure tells a screen that there is no connection.
const queryService = accountService(
  () =>
    new QueryClient({
      defaultOptions: {
        queries: { networkMode: 'always', retry: false },
        mutations: { networkMode: 'always' },
      },
    }),
);

const WARM_UP_DELAY_MS = 100;

const anyScreenLoaded = () => screens.some(({ code }) => code.get());

function onScreenLoaded(listener: () => void) {
  const stops = screens.map(({ code }) => code.subscribe(listener));
  return () => stops.forEach((stop) => stop());
}

export function SignedIn({ enter }: Pick<ComponentProps<typeof Navigator>, 'enter'>) {
  const account = useAccount();
  const platform = usePlatform();
  const profile = useRecord('profile', PROFILE_ID) ?? null;
  const stage = profile ? 'member' : 'setup';

  // By itself React Query listens to the browser's events, which a phone lacks.
  useEffect(
    () => focusManager.setEventListener((refetchStale) => platform.client.onWake(() => refetchStale())),
    [platform],
  );

  const theme = useTheme();
  useEffect(() => onScreenLoaded(() => prepareStyles(theme)), [theme]);

  // The delay counts from her first screen's arrival, so that on a slow phone it is drawn first.
  const arrived = useSyncExternalStore(onScreenLoaded, anyScreenLoaded);
  useEffect(() => {
    if (!arrived) return;
    const timer = setTimeout(() => {
      void warmUpService(account, platform)
        .load()
        .catch(() => undefined)
        .then(() => platform.offlineCopy?.fill());
    }, WARM_UP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [account, platform, arrived]);

  return (
    <QueryClientProvider client={useService(queryService)}>
      <ProfileContext value={profile}>
        <Navigator key={stage} stage={stage} enter={enter} />
      </ProfileContext>
    </QueryClientProvider>
  );
}
