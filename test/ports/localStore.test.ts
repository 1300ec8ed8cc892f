import 'fake-indexeddb/auto';
import { randomUUID } from 'node:crypto';
import type { LocalStore } from '@hair/client';
import initSqlite from '@sqlite.org/sqlite-wasm';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { sqliteStore } from '../../apps/mobile/src/platform/native/client/sqliteStore';
import { indexedDbStore } from '../../apps/mobile/src/platform/web/client/indexedDbStore';
import { createQueue } from '../../packages/client/src/queue';
import { memoryStore } from '../support/memoryPorts';

const sqlite = await initSqlite();
// It would print each failure that these tests cause on purpose.
sqlite.config.warn = () => {};
const TOO_MUCH = 'x'.repeat(500_000);

/** Each gives a store, and a way to leave it no room for `TOO_MUCH`. */
const stores = {
  memory() {
    const store = memoryStore();
    return { store, fill: () => (store.full = true) };
  },

  IndexedDB: () => ({
    store: indexedDbStore(randomUUID()),
    fill() {
      const { put } = IDBObjectStore.prototype;
      const spy = vi.spyOn(IDBObjectStore.prototype, 'put').mockImplementation(function (text, key) {
        if (text === TOO_MUCH) throw new DOMException('No room.', 'QuotaExceededError');
        return put.call(this, text, key);
      });
      onTestFinished(() => spy.mockRestore());
    },
  }),

  // Real SQLite, behind a connection that queues its work as nitro-sqlite's does.
  SQLite() {
    const database = new sqlite.oo1.DB();
    const inTurn = createQueue();
    const executeAsync = async (query, parameters = []) => ({
      rows: { _array: database.selectObjects(query, parameters.length > 0 ? parameters : undefined) },
    });
    const store = sqliteStore({
      executeAsync: (query, parameters) => inTurn(() => executeAsync(query, parameters)),
      transaction: (work) =>
        inTurn(async () => {
          database.exec('BEGIN');
          try {
            await work({ executeAsync });
            database.exec('COMMIT');
          } catch (error) {
            database.exec('ROLLBACK');
            throw error;
          }
        }),
    });
    return { store, fill: () => database.exec('PRAGMA max_page_count = 10') };
  },
};

describe.each(Object.keys(stores))('the %s store', (name) => {
  let store: LocalStore, fill: () => void;
  beforeEach(() => void ({ store, fill } = stores[name]()));

  const write = (entries) => store.update([], () => new Map(Object.entries(entries)));
  const read = async (folder) => Object.fromEntries(await store.read(folder));

  test('reads a folder at any depth, and none of its neighbors', async () => {
    const inside = { 'a/': '0', 'a/1': '1', 'a/b/2': '2', 'a/\u{1F451}': '3', "a/'; --%": '4' };
    await write({ ...inside, a: 'x', 'a.': 'x', a0: 'x', 'ab/1': 'x', 'A/1': 'x' });
    expect(await read('a/')).toEqual(inside);
    expect(await read('_/')).toEqual({});
  });

  test('keeps text exactly', async () => {
    const texts = {
      'a/empty': '',
      'a/digits': '007',
      'a/words': 'Crème “水” \u{1F451}\n',
      'a/long': TOO_MUCH,
    };
    await write(texts);
    expect(await read('a/')).toEqual(texts);
  });

  test('shows a change the present texts, then replaces and removes', async () => {
    await write({ 'a/1': 'one', 'a/2': 'two' });
    await store.update(
      ['a/1', 'a/none'],
      (current) =>
        new Map([
          ['a/1', `${current.get('a/1')} ${current.get('a/none')}`],
          ['a/2', undefined],
        ]),
    );
    expect(await read('a/')).toEqual({ 'a/1': 'one undefined' });
  });

  test('lets no update come between another’s read and write', async () => {
    const add = () =>
      store.update(['a/n'], (current) => new Map([['a/n', String(Number(current.get('a/n') ?? 0) + 1)]]));
    await Promise.all(Array.from({ length: 20 }, add));
    expect(await read('a/')).toEqual({ 'a/n': '20' });
  });

  test('writes nothing of an update that does not fit', async () => {
    await write({ 'a/1': 'one', 'a/2': 'two' });
    fill();
    await expect(write({ 'a/1': 'changed', 'a/2': undefined, 'a/3': TOO_MUCH })).rejects.toThrow();
    expect(await read('a/')).toEqual({ 'a/1': 'one', 'a/2': 'two' });
  });

  test('clears only the folders named', async () => {
    await write({ 'x/a/1': '1', 'x/a/b/2': '2', 'x/ab/3': '3', 'x/c/4': '4' });
    await store.clear(['x/a/', 'x/c/']);
    expect(await read('x/')).toEqual({ 'x/ab/3': '3' });
  });
});
