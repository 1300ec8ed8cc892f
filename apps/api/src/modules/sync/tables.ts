import type { SyncRecord } from '@hair/core/sync';

export interface Totals {
  /** Counts her accepted changes. A cursor is a value that it once had. */
  seq: number;
  /** Deleted records included. */
  count: number;
  /** In characters of JSON. */
  size: number;
}

export type StoredRecord = SyncRecord & Pick<Totals, 'seq' | 'size'>;

/** Tables and columns are camelCase here and snake_case in SQL. */
export interface SyncTables {
  records: StoredRecord & { userId: string };
  recordTotals: Totals & { userId: string };
}
