import { recordKey, syncRoute, type SyncRecord } from '@hair/core/sync';
import type { Context } from '../../context';
import type { Db } from '../../database';
import { handle, type Endpoint } from '../../http';
import { pull, upToDate } from './pull';
import { push } from './push';
import { readSeq } from './queries';

const versionOf = (record: SyncRecord) => `${recordKey(record)}/${record.stamp}`;

async function onlyPull({ pool, transaction }: Context, userId: string, cursor: number) {
  const seq = await readSeq(pool, userId);
  const page = cursor === seq ? upToDate(seq) : await transaction((tx) => pull(tx, userId, cursor, seq));
  return { results: [], ...page };
}

/** The device is not sent back what it has just pushed. */
async function pushAndPull(context: Context, tx: Db, userId: string, cursor: number, changes: SyncRecord[]) {
  const { results, seqBefore, seq, rewrote } = await push(context, tx, userId, changes);
  if (cursor === seqBefore && !rewrote) return { results, ...upToDate(seq) };
  const page = await pull(tx, userId, cursor, seq);
  const pushed = new Set(changes.map(versionOf));
  return { results, ...page, records: page.records.filter((record) => !pushed.has(versionOf(record))) };
}

export const routes = (context: Context): Endpoint[] => [
  handle(
    syncRoute,
    async ({ body: { cursor, changes }, member }) => {
      const outcome =
        changes.length === 0
          ? await onlyPull(context, member.id, cursor)
          : await context.transaction((tx) => pushAndPull(context, tx, member.id, cursor, changes));
      return { member, ...outcome };
    },
    { bodyLimit: 1_000_000 },
  ),
];
