import { randomUUID } from 'node:crypto';
import { recordSchemas } from '@hair/core/records';
import { syncRoute } from '@hair/core/sync';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { photoIdsInUse, readRecords } from '../../apps/api/src/modules/sync';
import { startTestApi, type TestApi } from '../support/api';
import { product, stamp, style } from './helpers';

let api: TestApi;
beforeAll(async () => void (api = await startTestApi()));
afterAll(() => api.close());

const change = (id, data, time = 1, kind = 'product') => ({ kind, id, stamp: stamp(time), data });
const sync = (member, changes = [], cursor = 0) => member.call(syncRoute, { body: { cursor, changes } });
const statuses = (reply) => reply.results.map(({ status }) => status);

test('the higher stamp wins, and a deletion beats any stamp, in one push or several', async () => {
  const her = await api.signUp();
  await sync(her, [change('a', product({ name: 'New' }), 5), change('a', product({ name: 'Old' }), 4)]);
  await sync(her, [change('b', product(), 9), change('b', null, 1)]);
  const reply = await sync(her, [change('a', product({ name: 'Older' }), 3), change('b', product(), 99)]);

  expect(statuses(reply)).toEqual(['accepted', 'accepted']);
  expect(reply.records).toEqual([change('a', product({ name: 'New' }), 5), change('b', null, 1)]);
});

test('a push is not echoed, and repeating it changes nothing', async () => {
  const her = await api.signUp();
  const first = await sync(her, [change('a', product())]);
  expect(first).toMatchObject({ records: [], cursor: 1, remaining: 0 });
  expect(await sync(her, [change('a', product())])).toEqual(first);
});

test('two accounts that use one record id stay apart', async () => {
  const [imani, zora] = await Promise.all([api.signUp(), api.signUp()]);
  await sync(imani, [change('same', product({ name: 'Hers' }))]);
  await sync(zora, [change('same', null, 2)]);

  expect((await sync(imani)).records).toEqual([change('same', product({ name: 'Hers' }))]);
  expect(await readRecords(api.db, zora.id)).toEqual([]);
});

test('each bad record is refused by itself', async () => {
  const her = await api.signUp();
  const deep = JSON.parse('{"a":'.repeat(40) + '1' + '}'.repeat(40));
  const bad = [
    change('unnamed', product({ name: ' ' })),
    change('huge', product({ extra: 'x'.repeat(200_000) })),
    change('nul', product({ extra: 'a\0b' })),
    change('half-emoji', { '\ud83d': 1 }, 1, 'future'),
    change('deep', deep, 1, 'future'),
    change('bad\0id', null),
    change('bad-kind', {}, 1, 'a/b'),
    { ...change('bad-stamp', product()), stamp: 'tomorrow' },
  ];
  const reply = await sync(her, [...bad, change('good', product({ name: 'Gel\0\ud83d' }))]);

  expect(statuses(reply)).toEqual([...bad.map(() => 'refused'), 'accepted']);
  expect(reply.results[0].reason).toBe('Give the product a name.');
  expect(reply.results[1].reason).toMatch(/too large/);
  expect(await readRecords(api.db, her.id)).toEqual([
    { kind: 'product', id: 'good', data: product({ name: 'Gel' }) },
  ]);
});

test('every known kind has a table of its own, and other kinds share one', async () => {
  const her = await api.signUp();
  await sync(
    her,
    [...Object.keys(recordSchemas), 'constructor'].map((kind) => change('a', null, 1, kind)),
  );
  const { rows } = await api.context.pool.query('select kind from other_records where user_id = $1', [
    her.id,
  ]);
  expect(rows).toEqual([{ kind: 'constructor' }]);
});

test('a full account still takes deletions, and then what fits', async () => {
  const her = await api.signUp();
  const fill = (totals) =>
    api.db.updateTable('recordTotals').set(totals).where('userId', '=', her.id).execute();
  await sync(her, [change('a', product())]);

  await fill({ size: 50_000_000 });
  const reply = await sync(her, [change('b', product()), change('a', null, 2), change('b', product())]);
  expect(statuses(reply)).toEqual(['refused', 'accepted', 'accepted']);

  await fill({ size: 1000, count: 200_000 });
  expect(statuses(await sync(her, [change('c', product()), change('b', product(), 2)]))).toEqual([
    'refused',
    'accepted',
  ]);
});

test('pages are bounded in size, and say how many records follow', async () => {
  const her = await api.signUp();
  const long = product({ ingredientText: 'x'.repeat(20_000) });
  await sync(
    her,
    Array.from({ length: 40 }, (_, n) => change(`p${n}`, long)),
  );

  const first = await sync(her);
  const second = await sync(her, [], first.cursor);
  expect([first.records.length, first.remaining, second.records.length, second.remaining]).toEqual([
    24, 16, 16, 0,
  ]);
});

test('a reader misses nothing that parallel pushes to two servers commit', async () => {
  const her = await api.signUp();
  const callers = [her, (await api.startServer()).as(her)];
  let writing = true;
  const pushes = Array.from({ length: 40 }, (_, n) => sync(callers[n % 2], [change(`p${n}`, product())]));
  const written = Promise.all(pushes).finally(() => (writing = false));

  const seen = [];
  for (let cursor = 0, last = false; !last;) {
    last = !writing;
    const page = await sync(her, [], cursor);
    seen.push(...page.records);
    cursor = page.cursor;
  }
  await written;
  expect(seen).toHaveLength(40);
});

test('a cursor from before a restore starts over', async () => {
  const her = await api.signUp();
  await sync(her, [change('a', product())]);
  expect(await sync(her, [], 2 ** 40)).toMatchObject({ records: [{ id: 'a' }], cursor: 1 });
});

test('a photo keeper hears when the photos in use change, and only then', async () => {
  const heard = [];
  api.context.modules.push({ photosChanged: async (_context, _tx, use) => void heard.push(use) });
  onTestFinished(() => void api.context.modules.pop());
  const her = await api.signUp();
  const [own, shared] = [randomUUID(), randomUUID()];

  await sync(her, [
    change('a', style({ photoIds: [own, shared] }), 1, 'style'),
    change('b', style({ photoIds: [shared] }), 1, 'style'),
  ]);
  await sync(her, [change('b', style({ photoIds: [shared], notes: 'Kept well' }), 2, 'style')]);
  await sync(her, [change('a', null, 2, 'style')]);

  expect(heard).toEqual([
    { userId: her.id, inUse: new Set([own, shared]), released: [] },
    { userId: her.id, inUse: new Set([shared]), released: [own] },
  ]);
  expect(await photoIdsInUse(api.db, her.id)).toEqual(new Set([shared]));
});
