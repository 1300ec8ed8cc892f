import { createClient, type Client } from '@hair/client';
import HardDrive from '@lucide/icons/icons/hard-drive';
import { useEffect, useState, type ComponentType, type ReactNode } from 'react';
import type { Platform } from '../ports/platform';
import { AccountContext } from '../services/account';
import { ClientContext, PlatformContext, useClient, useObserved } from '../services/app';
import { useChosenScheme } from '../services/appearance';
import { lazy } from '../services/lazy';
import { Button, EmptyState } from '../ui';
import { Appearance } from './Appearance';
import { createLinks } from './links';
import { Navigator } from './Navigator';
import { features } from './screens';
import { SignedIn } from './SignedIn';

interface AppProps {
  /** Drawn over the screens, inside the theme: a payment provider's own sheet, for instance. */
  children?: ReactNode;
}

export function createApp(platform: Platform): ComponentType<AppProps> {
  const opening = lazy(() => openClient(platform));

  return function App({ children }: AppProps) {
    const client = useObserved(opening);
    const [failed, setFailed] = useState(false);
    useEffect(() => {
      opening.load().catch((error: unknown) => {
        console.error(error);
        setFailed(true);
      });
    }, []);

    return (
      <PlatformContext value={platform}>
        {client ? (
          <ClientContext value={client}>
            <Opened>{children}</Opened>
          </ClientContext>
        ) : (
          failed && (
            <Appearance>
              <EmptyState
                icon={HardDrive}
                title="We couldn’t open your records"
                message="The app needs to store data on this device. Check that there is free space and that storage is allowed."
              >
                <Button label="Try again" onPress={opening.load} />
              </EmptyState>
            </Appearance>
          )
        )}
      </PlatformContext>
    );
  };
}

async function openClient(platform: Platform): Promise<Client> {
  const client = await createClient(platform.client);
  function startServices() {
    const account = client.account.get();
    if (account)
      for (const start of features.flatMap((feature) => feature.services ?? [])) start(account, platform);
  }
  startServices();
  client.account.subscribe(startServices);
  return client;
}

function Opened({ children }: AppProps) {
  const account = useObserved(useClient().account);
  const [chosen] = useChosenScheme();
  const [enter] = useState(createLinks);
  return (
    <Appearance chosen={chosen}>
      <AccountContext value={account}>
        {account ? <SignedIn key={account.id} enter={enter} /> : <Navigator stage="guest" enter={enter} />}
        {children}
      </AccountContext>
    </Appearance>
  );
}
