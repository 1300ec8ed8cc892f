import type { RecordData, Saved } from '@hair/core/records';
import { createObservable, type Observable } from '../observable';
import { sameJson } from '../sameJson';
import type { Row } from './shards';

export type View = ReturnType<typeof createView>;

/** The live records of one kind, as screens read them. */
export function createView(rows: readonly Row[]) {
  const records = new Map<string, Saved<RecordData>>();
  for (const { id, data } of rows) if (data) records.set(id, { ...data, id });

  const revision = createObservable(0);
  let changes = 0;
  let listed: Saved<RecordData>[] | undefined;
  const list: Observable<readonly Saved<RecordData>[]> = {
    get: () => (listed ??= Array.from(records.values())),
    subscribe: revision.subscribe,
  };

  return {
    list,
    get: (id: string) => records.get(id),
    /** Equal data leaves the record's object, and the list, as they were. */
    set(id: string, data: RecordData | null | undefined) {
      const shown = records.get(id);
      const next = data ? { ...data, id } : undefined;
      if (shown && next ? sameJson(shown, next) : shown === next) return;
      if (next) records.set(id, next);
      else records.delete(id);
      listed = undefined;
      changes++;
    },
    /** Tells subscribers, if anything was changed. */
    publish: () => revision.set(changes),
  };
}
