import type { ResponseOf } from '@hair/core/api';
import type { Clock } from '@hair/core/calendar';
import { reunitePhotos } from '@hair/core/records';
import { MAX_PUSH_RECORDS, supersedes, syncRoute, type SyncRecord } from '@hair/core/sync';
import type { AccountState } from '../account/roster';
import { UnreachableError } from '../errors';
import type { Draft, Rows } from '../records/rows';
import { dirty, type Row } from '../records/shards';
import { sameJson } from '../sameJson';
import type { Api } from '../types';

/** In characters. Small enough for a weak signal, and under the API's 1 MB at three bytes each. */
const PUSH_SIZE = 250_000;
const TIMEOUT_MS = 60_000;

type Reply = ResponseOf<typeof syncRoute>;

/** As many of `rows`, from the first, as fit in one request. */
export function nextPush(rows: readonly Row[]): SyncRecord[] {
  const changes: SyncRecord[] = [];
  let size = 0;
  for (const { kind, id, stamp, data } of rows.slice(0, MAX_PUSH_RECORDS)) {
    const change = { kind, id, stamp, data };
    size += JSON.stringify(change).length;
    if (size > PUSH_SIZE && changes.length > 0) break;
    changes.push(change);
  }
  return changes;
}

function mergeReply(draft: Draft, changes: readonly SyncRecord[], { results, records }: Reply) {
  const answeredIn = draft.state.signInNumber;
  changes.forEach((change, index) => {
    // A row that she edited while the request was out stays dirty.
    if (draft.get(change)?.stamp !== change.stamp) return;
    const result = results[index];
    draft.set({ ...change, answeredIn, refusal: result?.status === 'refused' ? result.reason : undefined });
  });
  for (const record of records) {
    const held = draft.get(record);
    if (held && supersedes(held, record)) continue;
    // An edit of photos is sent even though it has lost. The server answers with a version that takes it in.
    const hasPhotoNews = held && reunitePhotos(record.kind, record.data, held.data);
    draft.set(hasPhotoNews ? dirty(held) : { ...record, answeredIn });
  }
}

/** One request: pushes `changes`, then stores their results, a pulled page and its cursor together. */
export async function exchange(
  { api, rows, clock }: { api: Api; rows: Rows; clock: Clock },
  before: AccountState,
  changes: SyncRecord[],
): Promise<Reply> {
  const reply = await api.call(
    syncRoute,
    { body: { cursor: before.cursor, changes } },
    { timeoutMs: TIMEOUT_MS },
  );
  if (reply.results.length !== changes.length) throw new UnreachableError();

  await rows.change([...changes, ...reply.records], (draft) => {
    const { state } = draft;
    // She signed in again meanwhile, and that sign-in starts from the beginning.
    if (state.signInId !== before.signInId) return;
    mergeReply(draft, changes, reply);
    draft.state = {
      ...state,
      cursor: reply.cursor,
      needsPassword: false,
      // A member that another route returned meanwhile, such as after a purchase, may be the newer one.
      member: sameJson(state.member, before.member) ? reply.member : state.member,
      ...(reply.remaining === 0 && { pulled: true, lastSyncedAt: clock.now() }),
    };
  });
  return reply;
}
