import { v4 as newId } from 'uuid';
import { createObservable } from '../observable';
import type { Account } from '../types';

export interface Queued {
  since: number;
  /** Why the API last turned it away. */
  refusal?: string;
}

export type Outbox = ReturnType<typeof openOutbox>;

/**
 * The photos that only this device has. An entry is written before its files and goes only on the API's word,
 * so a file without one is never the only copy of a photo that is about to be saved.
 */
export function openOutbox(account: Account) {
  const stored = account.collection<Queued>('photo-outbox');
  // Other tabs hear of a change to a value, but not of one to a collection.
  const revision = account.value<string>('photo-outbox-revision');
  const { get, subscribe, set } = createObservable<ReadonlyMap<string, Queued>>(new Map());

  async function read() {
    const entries = await stored.readAll();
    set(entries);
    return entries;
  }
  const refresh = () => void read().catch(console.error);
  revision.subscribe(refresh);
  refresh();

  return {
    get,
    subscribe,
    /** From the store itself, which may be ahead of what this tab has heard. */
    read,
    async write(ids: readonly string[], entry: Queued | undefined) {
      if (ids.length === 0) return;
      await stored.write(ids.map((id) => [id, entry]));
      await revision.set(newId());
      await read();
    },
  };
}
