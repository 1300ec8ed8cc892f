import { v4 as newId } from 'uuid';
import { createObservable, type Observable } from '../observable';
import type { Account } from '../types';

/** Undefined until `load` is first called, and from then on kept up to date. */
export interface Derived<T> extends Observable<T | undefined> {
  load: () => Promise<T>;
}

/** The device's copy of one of the server's tables. It is read only when something is derived from it. */
export function createTable<Row>(account: Account, name: string) {
  const rows = account.collection<Row>(name);
  // Other tabs hear of a value that changes, but not of a collection.
  const edition = account.value<string>(`${name}.edition`);
  let unpublished = false;

  return {
    async write(changes: [id: string, row: Row][], { replace }: { replace: boolean }) {
      const old = replace ? [...(await rows.readAll()).keys()] : [];
      if (old.length + changes.length === 0) return;
      await rows.write(new Map([...old.map((id): [string, Row | undefined] => [id, undefined]), ...changes]));
      unpublished = true;
    },

    /** Rebuilds what is derived from the table, once for any number of writes. */
    async publish() {
      if (unpublished) await edition.set(newId());
      unpublished = false;
    },

    derive<T>(build: (rows: Map<string, Row>) => Promise<T>): Derived<T> {
      const { get, set, subscribe } = createObservable<T | undefined>(undefined);
      let latest: Promise<T> | undefined;

      function rebuild() {
        const building = rows.readAll().then(build);
        latest = building;
        building.then(
          (value) => {
            if (latest === building) set(value);
          },
          () => {
            if (latest === building) latest = undefined;
          },
        );
        return building;
      }

      edition.subscribe(() => {
        if (latest ?? get()) void rebuild();
      });
      return { get, subscribe, load: () => latest ?? rebuild() };
    },
  };
}
