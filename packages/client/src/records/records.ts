import type { Clock } from '@hair/core/calendar';
import {
  checkData,
  MALFORMED_RECORD,
  notingRemovedPhotos,
  type DataOf,
  type Kind,
  type RecordData,
  type Saved,
} from '@hair/core/records';
import { nextStamp, recordKey } from '@hair/core/sync';
import { idSchema } from '@hair/core/text';
import { v4 as newId } from 'uuid';
import { ReadableError } from '../errors';
import { getOrAdd } from '../getOrAdd';
import type { Observable } from '../observable';
import { createQueue } from '../queue';
import type { Records } from '../types';
import type { Rows } from './rows';
import { dirty, type Address } from './shards';
import { createView, type View } from './view';

const GONE = 'This has been deleted, maybe on another device, so the change wasn’t saved.';

/** Null for a deleted record, and undefined for one that never existed. */
type Held = RecordData | null | undefined;

interface Write extends Address {
  /** Runs again on the stored version, which another tab or a sync may have changed since she acted. */
  apply(held: Held): RecordData | null | ReadableError;
  failure?: Error;
}

function checked(kind: Kind, input: RecordData, held: RecordData | undefined): RecordData | ReadableError {
  const result = checkData(kind, input, held);
  if (!result.ok) return new ReadableError(result.reason);
  return held ? notingRemovedPhotos(kind, held, result.data) : result.data;
}

/** What she sees is the stored rows with her unstored writes laid over them, so undoing one is dropping it. */
export function createRecords(rows: Rows, clock: Clock): Records {
  const views = new Map<string, View>();
  const viewOf = (kind: string) => getOrAdd(views, kind, () => createView(rows.ofKind(kind)));
  const unstored = new Map<string, Write[]>();
  const queued: Write[] = [];
  const inTurn = createQueue();

  function latest(address: Address): Held {
    let held = rows.get(address)?.data;
    for (const write of unstored.get(recordKey(address)) ?? []) {
      const result = write.apply(held);
      if (!(result instanceof ReadableError)) held = result;
    }
    return held;
  }

  function show(addresses: readonly Address[]) {
    for (const address of addresses) views.get(address.kind)?.set(address.id, latest(address));
    for (const view of views.values()) view.publish();
  }
  rows.onVersions(show);

  /** Writes made while the store was busy share one transaction. */
  async function storeQueued() {
    const batch = queued.splice(0);
    if (batch.length === 0) return;
    try {
      await rows.change(batch, (draft) => {
        for (const write of batch) {
          const held = draft.get(write);
          const data = write.apply(held?.data);
          if (data instanceof ReadableError) write.failure = data;
          else draft.set(dirty({ ...write, data, stamp: nextStamp(clock.now(), held?.stamp, newId()) }));
        }
      });
    } catch (error) {
      for (const write of batch) write.failure = error as Error;
    }
    for (const key of batch.map(recordKey)) {
      const writes = unstored.get(key);
      writes?.shift();
      if (writes?.length === 0) unstored.delete(key);
    }
    show(batch);
  }

  async function save(write: Write) {
    if (!idSchema.safeParse(write.id).success) throw new ReadableError(MALFORMED_RECORD);
    const data = write.apply(latest(write));
    if (data instanceof ReadableError) throw data;
    getOrAdd(unstored, recordKey(write), () => []).push(write);
    queued.push(write);
    const stored = inTurn(storeQueued);
    const view = viewOf(write.kind);
    view.set(write.id, data);
    view.publish();
    await stored;
    if (write.failure) throw write.failure;
  }

  const put: Records['put'] = (kind, id, data) =>
    save({
      kind,
      id,
      apply: (held) => (held === null ? new ReadableError(GONE) : checked(kind, data, held)),
    });

  return {
    observe: <K extends Kind>(kind: K) => viewOf(kind).list as Observable<readonly Saved<DataOf<K>>[]>,
    get: <K extends Kind>(kind: K, id: string) => viewOf(kind).get(id) as Saved<DataOf<K>> | undefined,
    async create(kind, data) {
      const id = newId();
      await put(kind, id, data);
      return id;
    },
    put,
    async update(kind, id, changes) {
      const fields = Object.entries<unknown>(changes).filter(([, value]) => value !== undefined);
      // Saving an untouched form must not outrank an edit made on another device.
      if (fields.length === 0 && latest({ kind, id })) return;
      const apply = (held: Held) =>
        held ? checked(kind, { ...held, ...Object.fromEntries(fields) }, held) : new ReadableError(GONE);
      await save({ kind, id, apply });
    },
    remove: (kind, id) => save({ kind, id, apply: () => null }),
  };
}
