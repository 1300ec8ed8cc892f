import type { SyncRecord } from '@hair/core/sync';
import { sql } from 'kysely';
import type { Db } from '../../database';

/** Storing a page can rewrite much of what the device already holds, so pages grow as it fills. */
const pageRecords = (cursor: number) => Math.min(Math.max(cursor, 1000), 5000);
/** In characters of data, and well above the largest record, so a page is never empty. */
const PAGE_SIZE = 500_000;

interface Page {
  records: SyncRecord[];
  cursor: number;
  remaining: number;
}

export const upToDate = (cursor: number): Page => ({ records: [], cursor, remaining: 0 });

/** The records changed after `from`. `seq` is her counter, read before this. */
export async function pull(db: Db, userId: string, from: number, seq: number): Promise<Page> {
  if (from === seq) return upToDate(seq);
  const after = (cursor: number) =>
    db.selectFrom('records').where('userId', '=', userId).where('seq', '>', cursor);

  // A cursor beyond her counter dates from before a restore, and means nothing now.
  const candidates = after(from > seq ? 0 : from)
    .select(['kind', 'id', 'stamp', 'data', 'seq'])
    .select(sql<number>`sum(size) over (order by seq rows unbounded preceding)`.as('filled'))
    .orderBy('seq')
    .limit(pageRecords(from));
  const records = await db
    .selectFrom(candidates.as('page'))
    .select(['kind', 'id', 'stamp', 'data', 'seq'])
    .where('filled', '<=', PAGE_SIZE)
    .orderBy('seq')
    .execute();

  const cursor = records.at(-1)?.seq ?? seq;
  if (cursor >= seq) return { records, cursor, remaining: 0 };
  const { remaining } = await after(cursor)
    .select(sql<number>`count(*)::integer`.as('remaining'))
    .executeTakeFirstOrThrow();
  return { records, cursor, remaining };
}
