import type { RecordData } from '@hair/core/records';
import type { SyncRecord } from '@hair/core/sync';

export type Address = Pick<SyncRecord, 'kind' | 'id'>;

/** A record as the device holds it. */
export interface Row extends SyncRecord {
  /** The number of the sign-in in which the server answered for this version, or 0 if it never has. */
  answeredIn: number;
  /** Its reason, if that answer was no. */
  refusal?: string;
}

export const dirty = ({ kind, id, stamp, data }: SyncRecord): Row => ({
  kind,
  id,
  stamp,
  data,
  answeredIn: 0,
});

/**
 * Rows are stored a hundred or so to a key, since opening ten years of single rows would hold up the start.
 * Ids that end in a day go by month, so that a pulled page touches few shards. Random ids spread evenly.
 */
export const shardOf = ({ kind, id }: Address): string =>
  `${kind}/${/:(\d{4}-\d\d)-\d\d$/.exec(id)?.[1] ?? id.charAt(0)}`;

type StoredRow = [id: string, stamp: string, data: RecordData | null, answeredIn: number, refusal?: string];

export function encodeShard(rows: Iterable<Row>): string {
  const stored = Array.from(rows, ({ id, stamp, data, answeredIn, refusal }): StoredRow =>
    refusal === undefined ? [id, stamp, data, answeredIn] : [id, stamp, data, answeredIn, refusal],
  );
  return JSON.stringify(stored);
}

export function decodeShard(shard: string, text = '[]'): Row[] {
  const kind = shard.slice(0, shard.indexOf('/'));
  // Indexed rather than destructured: this runs for every record before the first screen.
  return (JSON.parse(text) as StoredRow[]).map((row) => ({
    kind,
    id: row[0],
    stamp: row[1],
    data: row[2],
    answeredIn: row[3],
    refusal: row[4],
  }));
}
