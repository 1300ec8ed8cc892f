import { recordKey, syncRoute, type SyncRecord } from '@hair/core/sync';
import type { Context } from '../../context';
import { handle, type Endpoint } from '../../http';
import { pull, upToDate } from './pull';
import { push } from './push';
import { readTotals } from './queries';

const versionOf = (record: SyncRecord) => `${recordKey(record)}/${record.stamp}`;

export const routes = (context: Context): Endpoint[] => [
  handle(
    syncRoute,
    ({ body: { cursor, changes }, member }) =>
      context.transaction(async (tx) => {
        if (changes.length === 0) {
          const { seq } = await readTotals(tx, member.id);
          return { results: [], member, ...(await pull(tx, member.id, cursor, seq)) };
        }

        // The device is not sent back what it has just pushed.
        const { results, seqBefore, seq, rewrote } = await push(context, tx, member.id, changes);
        if (cursor === seqBefore && !rewrote) return { results, member, ...upToDate(seq) };
        const page = await pull(tx, member.id, cursor, seq);
        const pushed = new Set(changes.map(versionOf));
        return {
          results,
          member,
          ...page,
          records: page.records.filter((record) => !pushed.has(versionOf(record))),
        };
      }),
    { bodyLimit: 1_000_000 },
  ),
];
