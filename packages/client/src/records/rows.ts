import { decodeState, type AccountState } from '../account/roster';
import type { AccountScope } from '../account/scope';
import { getOrAdd } from '../getOrAdd';
import { createObservable, type Observable } from '../observable';
import type { Entries } from '../ports';
import { accountKeys } from '../storage/keys';
import { decodeShard, encodeShard, shardOf, type Address, type Row } from './shards';

/** Rows and state as they are in the store right now, which another tab may just have changed. */
export interface Draft {
  state: AccountState;
  get(address: Address): Row | undefined;
  set(row: Row): void;
}

/** The rows that the server does not have. */
interface Outbox {
  dirty: readonly Row[];
  refused: readonly Row[];
}

/** An account's stored rows, mirrored in memory. */
export interface Rows {
  get(address: Address): Row | undefined;
  ofKind(kind: string): Row[];
  outbox: Observable<Outbox>;
  /** One transaction, in which `edit` may read and write the state and the rows at `addresses`. */
  change(addresses: readonly Address[], edit: (draft: Draft) => void): Promise<void>;
  /** Reports the records of which another version has been stored. */
  onVersions(listener: (addresses: readonly Address[]) => void): void;
}

const byId = (rows: readonly Row[]) => new Map(rows.map((row) => [row.id, row]));

function differences(before: readonly Row[], after: readonly Row[]): readonly Row[] {
  if (before.length === 0) return after;
  const gone = byId(before);
  const changed = after.filter((row) => {
    const stamp = gone.get(row.id)?.stamp;
    gone.delete(row.id);
    return stamp !== row.stamp;
  });
  return [...changed, ...gone.values()];
}

export async function openRows({ id, storage, state, closed }: AccountScope): Promise<Rows> {
  const { records: folder, state: stateKey } = accountKeys(id);
  const shards = new Map<string, { rows: Row[]; unsent: Row[] }>();
  const outbox = createObservable<Outbox>({ dirty: [], refused: [] });
  let { signInNumber } = state.get();
  let reportVersions: ((addresses: readonly Address[]) => void) | undefined;

  const isDirty = (row: Row) => row.answeredIn !== signInNumber;

  function hold(shard: string, rows: Row[]) {
    shards.set(shard, { rows, unsent: rows.filter((row) => isDirty(row) || row.refusal !== undefined) });
  }

  function fillOutbox() {
    const unsent = [...shards.values()].flatMap((shard) => shard.unsent);
    outbox.set({ dirty: unsent.filter(isDirty), refused: unsent.filter((row) => !isDirty(row)) });
  }

  state.subscribe(() => {
    if (signInNumber === state.get().signInNumber) return;
    ({ signInNumber } = state.get());
    for (const [shard, { rows }] of shards) hold(shard, rows);
    fillOutbox();
  });

  await storage.watch(folder, closed, (changed) => {
    const versions = [...changed].map(([key, text]) => {
      const shard = key.slice(folder.length);
      const before = shards.get(shard)?.rows ?? [];
      const after = decodeShard(shard, text);
      hold(shard, after);
      return differences(before, after);
    });
    reportVersions?.(versions.flat());
    fillOutbox();
  });

  function applyEdit(current: Entries, edit: (draft: Draft) => void): Entries {
    const opened = new Map<string, Map<string, Row>>();
    const edited = new Set<string>();
    const open = (shard: string) =>
      getOrAdd(opened, shard, () => byId(decodeShard(shard, current.get(folder + shard))));
    const stateBefore = decodeState(current.get(stateKey));
    const draft: Draft = {
      state: stateBefore,
      get: (address) => open(shardOf(address)).get(address.id),
      set(row) {
        const shard = shardOf(row);
        open(shard).set(row.id, row);
        edited.add(shard);
      },
    };
    edit(draft);
    const written = new Map([...edited].map((shard) => [folder + shard, encodeShard(open(shard).values())]));
    if (draft.state !== stateBefore) written.set(stateKey, JSON.stringify(draft.state));
    return written;
  }

  return {
    get: (address) => shards.get(shardOf(address))?.rows.find((row) => row.id === address.id),
    ofKind: (kind) => [...shards.values()].flatMap(({ rows }) => (rows[0]?.kind === kind ? rows : [])),
    outbox,
    change(addresses, edit) {
      const keys = new Set(addresses.map((address) => folder + shardOf(address)));
      return storage.update([...keys], (current) => applyEdit(current, edit));
    },
    onVersions: (listener) => void (reportVersions = listener),
  };
}
