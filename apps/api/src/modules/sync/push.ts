import { randomUUID } from 'node:crypto';
import { checkData, MALFORMED_RECORD, photoIdsOf, reunitePhotos } from '@hair/core/records';
import {
  isStamp,
  recordKey,
  stampJustAfter,
  supersedes,
  type PushResult,
  type SyncRecord,
} from '@hair/core/sync';
import { idSchema } from '@hair/core/text';
import type { Context } from '../../context';
import type { Db } from '../../database';
import { lockCaller } from '../account/lock';
import { announcePhotos } from './photos';
import { readHeld, readTotals, writeRecords } from './queries';
import type { StoredRecord, Totals } from './tables';

// Each is about ten times what ten years of daily use come to.
const MAX_COUNT = 200_000;
const MAX_SIZE = 50_000_000;

const TOO_MANY =
  'Your account has reached its limit of entries, so this one is only on this device. Contact us for help.';
const NO_ROOM = 'Your account is full. Delete products or scans you no longer need, then sync again.';

type Refused = Extract<PushResult, { status: 'refused' }>;
type Checked = Omit<StoredRecord, 'seq'>;

const refused = (reason: string): Refused => ({ status: 'refused', reason });
const isName = (text: string) => idSchema.safeParse(text).success;

function check(change: SyncRecord): Checked | Refused {
  const { kind, id, stamp, data } = change;
  if (!isName(kind) || !isName(id) || !isStamp(stamp)) return refused(MALFORMED_RECORD);
  if (data === null) return { ...change, size: 0 };
  const result = checkData(kind, data, data);
  return result.ok ? { ...change, data: result.data, size: result.size } : refused(result.reason);
}

function photosMoved(before: SyncRecord | undefined, after: SyncRecord): string[] {
  const had = photoIdsOf(after.kind, before?.data ?? null);
  const has = photoIdsOf(after.kind, after.data);
  return [...had, ...has].filter((id) => had.includes(id) !== has.includes(id));
}

/** What to store for a change: itself if it wins, or a new version if the winner would undo an edit of photos. */
function versionsFor(change: Checked, held: StoredRecord | undefined): (Checked | Refused)[] {
  if (!held) return [change];
  const [winner, loser] = supersedes(change, held) ? [change, held] : [held, change];
  const reunited = reunitePhotos(change.kind, winner.data, loser.data);
  if (!reunited) return winner === change ? [change] : [];
  const { data, overflow } = reunited;
  const version = { kind: change.kind, id: change.id, stamp: stampJustAfter(winner.stamp), data };
  return [version, ...(overflow ? [{ ...version, id: randomUUID(), data: overflow }] : [])].map(check);
}

/** Decides each change in turn, on top of those before it. */
function merge(changes: (Checked | Refused)[], stored: Map<string, StoredRecord>, totalsBefore: Totals) {
  const winners = new Map<string, StoredRecord>();
  const heldFor = (record: SyncRecord) => winners.get(recordKey(record)) ?? stored.get(recordKey(record));
  let totals = totalsBefore;
  let rewrote = false;
  const results = changes.map((change): PushResult => {
    if ('status' in change) return change;
    const accepted: StoredRecord[] = [];
    let next = totals;
    for (const version of versionsFor(change, heldFor(change))) {
      if ('status' in version) return version;
      const held = heldFor(version);
      const growth = version.size - (held?.size ?? 0);
      if (!held && next.count >= MAX_COUNT) return refused(TOO_MANY);
      if (growth > 0 && next.size + growth > MAX_SIZE) return refused(NO_ROOM);
      next = { seq: next.seq + 1, count: next.count + (held ? 0 : 1), size: next.size + growth };
      accepted.push({ ...version, seq: next.seq });
      rewrote ||= version !== change;
    }
    totals = next;
    for (const version of accepted) winners.set(recordKey(version), version);
    return { status: 'accepted' };
  });
  return { results, winners: [...winners.values()], totals, rewrote };
}

/** Resolves to a result for each change, her counter before and after, and whether any was stored altered. */
export async function push(context: Context, tx: Db, userId: string, changes: SyncRecord[]) {
  const checked = changes.map(check);

  // Under this lock her changes commit in the order of their numbers, so a cursor can skip none.
  await lockCaller(tx, userId);

  const before = await readTotals(tx, userId);
  const stored = await readHeld(
    tx,
    userId,
    checked.filter((change) => 'stamp' in change),
  );
  const { results, winners, totals, rewrote } = merge(checked, stored, before);
  if (winners.length > 0) {
    await writeRecords(tx, userId, winners, totals);
    const moved = winners.flatMap((winner) => photosMoved(stored.get(recordKey(winner)), winner));
    await announcePhotos(context, tx, userId, new Set(moved));
  }
  return { results, seqBefore: before.seq, seq: totals.seq, rewrote };
}
