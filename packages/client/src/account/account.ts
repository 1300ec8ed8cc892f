import { createApi } from '../api/api';
import { createObservable, type Observable } from '../observable';
import type { ClientPorts } from '../ports';
import { createRecords } from '../records/records';
import { openRows } from '../records/rows';
import { sameJson } from '../sameJson';
import { accountKeys } from '../storage/keys';
import type { Storage } from '../storage/storage';
import { createCollection, openValues } from '../storage/values';
import { createSync } from '../sync/sync';
import type { Account } from '../types';
import { createAuthorize } from './authorize';
import type { Credentials } from './credentials';
import { offerEarlier } from './earlier';
import { changeState, type AccountState, type Roster } from './roster';
import { createScope } from './scope';

interface Device {
  ports: ClientPorts;
  storage: Storage;
  roster: Observable<Roster>;
  credentials: Credentials;
}

export interface OpenAccount {
  account: Account;
  close(): void;
  /** Runs each `onWipe` once. Resolves to whether all of them succeeded. */
  runWipeHooks(): Promise<boolean>;
}

/** A part of `source` that changes only when its content does. */
function select<T, Part>(source: Observable<T>, pick: (value: T) => Part): Observable<Part> {
  const part = createObservable(pick(source.get()));
  source.subscribe(() => {
    const next = pick(source.get());
    if (!sameJson(next, part.get())) part.set(next);
  });
  return part;
}

export async function openAccount(
  device: Device,
  initial: AccountState,
  onDeleted: () => void,
): Promise<OpenAccount> {
  const { ports, roster, credentials } = device;
  const closing = new AbortController();
  const scope = createScope(device.storage, roster, initial, closing.signal);
  const { id, storage, state, closed } = scope;
  const keys = accountKeys(id);

  const authorize = createAuthorize(scope, credentials, onDeleted);
  const api = createApi(ports, closed, authorize);
  const rows = await openRows(scope);
  const value = await openValues(storage, keys.values, closed);
  const offer = await offerEarlier(scope, roster, rows);
  const wipeHooks: (() => Promise<void>)[] = [];
  let wiped = false;

  return {
    account: {
      id,
      member: select(state, ({ member }) => member),
      setMember: (member) => changeState(storage, id, (now) => ({ ...now, member })),
      signInId: select(state, ({ signInId }) => signInId),
      api,
      accessToken: () => authorize((token) => Promise.resolve(token)),
      records: createRecords(rows, ports.clock),
      sync: createSync(scope, ports, rows, api),
      value,
      collection: (name) => createCollection(storage, keys.collection(name)),
      closed,
      onWipe(clear) {
        // Word of a deletion can arrive before a part of the app has loaded.
        if (wiped) clear().catch(console.error);
        else wipeHooks.push(clear);
      },
      ...offer,
    },
    close: () => closing.abort(),
    async runWipeHooks() {
      wiped = true;
      const results = await Promise.allSettled(wipeHooks.splice(0).map(async (clear) => clear()));
      return results.every(({ status }) => status === 'fulfilled');
    },
  };
}
