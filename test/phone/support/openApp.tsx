import { createClient } from '@hair/client';
import type { Member } from '@hair/core/accounts';
import { render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { nativeNavigators } from '../../../apps/mobile/src/platform/native/navigators';
import { nativeUi } from '../../../apps/mobile/src/platform/native/ui';
import type { Platform } from '../../../apps/mobile/src/ports/platform';
import { createApp } from '../../../apps/mobile/src/shell/createApp';
import { memoryPorts } from '../../support/memoryPorts';
import type { sampleRecords } from '../../support/samples';
import { standInDevice } from '../standIns/device';
import { standInPhotos } from '../standIns/photos';
import { standInReaders } from '../standIns/readers';
import { standInNotifier } from '../standIns/reminders';
import { standInServer, type Reply } from '../standIns/server';

interface Options extends Partial<Omit<Platform, 'client'>> {
  /** The link that opens the app, after `naturalhair://`. */
  path?: string;
  /** Who is signed in, as changes to a free member. Nobody is, unless this is given. */
  member?: Partial<Member>;
  records?: typeof sampleRecords;
  /** Routes to answer besides signing up and sync. Any other has no signal. */
  replies?: Reply[];
}

/** Leaves an account in the store, as an earlier run of the app would. */
async function leaveSignedIn({ client: ports }: Platform, records: typeof sampleRecords) {
  const client = await createClient(ports);
  await client.signUp({ displayName: 'Imani', email: 'imani@example.com', password: 'satin bonnet sundays' });
  const account = client.account.get();
  for (const { kind, id, data } of records) await account.records.put(kind, id, data);
  client.close();
}

/** Starts the whole app, with stand-ins for whichever ports are not given. */
export async function openApp({ path, member, records = [], replies = [], ...ports }: Options = {}) {
  const server = standInServer(member, replies);
  const platform: Platform = {
    client: memoryPorts({ fetch: server.fetch }),
    ui: nativeUi,
    navigators: nativeNavigators,
    device: standInDevice(),
    readers: standInReaders(),
    photos: standInPhotos(),
    notifier: standInNotifier(),
    ...ports,
  };
  if (member) await leaveSignedIn(platform, records);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path === undefined ? null : `naturalhair://${path}`);

  const App = createApp(platform);
  await render(<App />);
  return { platform, server };
}
