import type { Account } from '@hair/client';
import { PROFILE_ID } from '@hair/core/profile';
import { focusManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useSyncExternalStore, type ComponentProps } from 'react';
import type { Platform } from '../ports/platform';
import { accountService, useAccount, useService } from '../services/account';
import { usePlatform } from '../services/app';
import { ProfileContext, useRecord } from '../services/records';
import { prepareStyles, useTheme } from '../ui';
import { Navigator } from './Navigator';
import { features, screens } from './screens';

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

const WARM_UP_DELAY_MS = 500;

const anyScreenLoaded = () => screens.some(({ code }) => code.get());

function onScreenLoaded(listener: () => void) {
  const stops = screens.map(({ code }) => code.subscribe(listener));
  return () => stops.forEach((stop) => stop());
}

/** Loads one thing at a time, so that taps get their turn. Whatever fails here is tried again when she opens it. */
async function warmUp(account: Account, platform: Platform) {
  for (const screen of screens) if (screen.isTab || screen.early) await screen.code.load();
  for (const feature of features) await feature.warmUp?.(account, platform);
  for (const screen of screens) if (screen.stage === 'member' && !screen.role) await screen.code.load();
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
  const warmUpStyles = useEffectEvent(() => prepareStyles(theme));

  // The delay counts from her first screen's arrival, so that on a slow phone it is drawn first.
  const arrived = useSyncExternalStore(onScreenLoaded, anyScreenLoaded);
  useEffect(() => {
    if (!arrived) return;
    const timer = setTimeout(() => {
      void warmUp(account, platform)
        .then(() => warmUpStyles())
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
