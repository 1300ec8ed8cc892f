import { recordKey, type SyncRecord } from '@hair/core/sync';
import { sql, type NotNull } from 'kysely';
import type { Database, Db } from '../../database';
import type { StoredRecord, Totals } from './tables';

/** Her live records, in the order of their last change. Without `kinds`, unknown kinds are included. */
export function readRecords(db: Db, userId: string, kinds?: readonly string[]) {
  const live = db
    .selectFrom('records')
    .select(['kind', 'id', 'data'])
    .where('userId', '=', userId)
    .where('data', 'is not', null)
    .orderBy('seq')
    .$narrowType<{ data: NotNull }>();
  return (kinds ? live.where('kind', 'in', kinds) : live).execute();
}

// Most syncs find nothing new and run only this, so each connection plans it once.
const CURRENT_SEQ = { name: 'current-seq', text: 'select seq from record_totals where user_id = $1' };

export async function readSeq(pool: Database['pool'], userId: string): Promise<number> {
  const { rows } = await pool.query<Pick<Totals, 'seq'>>({ ...CURRENT_SEQ, values: [userId] });
  return rows[0]?.seq ?? 0;
}

export async function readTotals(db: Db, userId: string): Promise<Totals> {
  const totals = await db
    .selectFrom('recordTotals')
    .select(['seq', 'count', 'size'])
    .where('userId', '=', userId)
    .executeTakeFirst();
  return totals ?? { seq: 0, count: 0, size: 0 };
}

/** The versions that `changes` would replace, by `recordKey`. */
export async function readHeld(
  db: Db,
  userId: string,
  changes: SyncRecord[],
): Promise<Map<string, StoredRecord>> {
  if (changes.length === 0) return new Map();
  const rows = await db
    .selectFrom('records')
    .select(['kind', 'id', 'seq', 'stamp', 'size', 'data'])
    .where('userId', '=', userId)
    .where('kind', 'in', [...new Set(changes.map(({ kind }) => kind))])
    .where('id', '=', sql<string>`any(${changes.map(({ id }) => id)})`)
    .execute();
  return new Map(rows.map((row) => [recordKey(row), row]));
}

export async function writeRecords(
  tx: Db,
  userId: string,
  records: StoredRecord[],
  totals: Totals,
): Promise<void> {
  await sql`
    insert into records (user_id, kind, id, seq, stamp, size, data)
    select ${userId}, * from json_to_recordset(${JSON.stringify(records)})
      as pushed (kind text, id text, seq integer, stamp text, size integer, data json)
    on conflict (user_id, kind, id) do update
      set seq = excluded.seq, stamp = excluded.stamp, size = excluded.size, data = excluded.data
  `.execute(tx);
  await tx
    .insertInto('recordTotals')
    .values({ userId, ...totals })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(totals))
    .execute();
}
