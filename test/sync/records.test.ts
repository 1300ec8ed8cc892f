import { ReadableError, StorageError } from '@hair/client';
import { syncRoute } from '@hair/core/sync';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { readRecords } from '../../apps/api/src/modules/sync';
import { startTestApi, type TestApi, type TestMember } from '../support/api';
import { networks, signedInDevice, type Device } from '../support/device';
import { sample } from '../support/samples';
import { product, shelfOf, shelve, stamp } from './helpers';

let api: TestApi, her: TestMember, phone: Device;
beforeAll(async () => void (api = await startTestApi()));
afterAll(() => api.close());
beforeEach(async () => {
  her = await api.signUp();
  phone = await signedInDevice(api, her);
});

test('a write shows at once, tells screens once, and leaves other records as they were', async () => {
  const other = phone.records.get('product', await shelve(phone, 'Gel'));
  const shelf = phone.records.observe('product');
  const told = vi.fn();
  shelf.subscribe(told);

  const saving = phone.records.put('product', `${other.id}-2`, product({ name: ' Oil ', id: 'x', stray: 1 }));
  const shown = shelf.get();
  expect(shown[1]).toEqual({ ...product({ name: 'Oil' }), id: `${other.id}-2` });
  await saving;
  await phone.sync();

  expect(shelf.get()).toBe(shown);
  expect(shown[0]).toBe(other);
  expect(told).toHaveBeenCalledOnce();
});

test('writes made without waiting apply in order', async () => {
  await Promise.all([
    phone.records.put('product', 'a', product()),
    phone.records.update('product', 'a', { slip: 2, hold: 1 }),
    phone.records.update('product', 'a', { slip: 5, hold: undefined }),
  ]);
  await phone.restart();
  expect(phone.records.get('product', 'a')).toMatchObject({ slip: 5, hold: 1 });
});

test('a write that breaks a rule is refused in her words', async () => {
  const id = await shelve(phone, 'Gel');
  const refusal = await phone.records.update('product', id, { name: '' }).catch((error) => error);
  expect(refusal).toBeInstanceOf(ReadableError);
  expect(refusal.message).toBe('Give the product a name.');
  await expect(phone.records.update('product', id, { slip: 9 })).rejects.toThrow(
    'isn’t in a form we can save',
  );
  await expect(phone.records.put('product', 'a/b', product())).rejects.toThrow(ReadableError);
  expect(shelfOf(phone)).toEqual(['Gel']);
});

test('a record deleted on another device cannot be edited or put back', async () => {
  const id = await shelve(phone, 'Gel');
  await phone.sync();
  const tablet = await signedInDevice(api, her);
  await tablet.records.remove('product', id);
  await tablet.sync();
  await phone.sync();

  await expect(phone.records.update('product', id, { slip: 3 })).rejects.toThrow('has been deleted');
  await expect(phone.records.put('product', id, product())).rejects.toThrow('has been deleted');
});

test('a full disk undoes the write, says so, and loses nothing', async () => {
  const id = await shelve(phone, 'Gel');
  const run = phone.account.value('run');
  await run.set({ step: 1 });
  await her.call(syncRoute, {
    body: { cursor: 0, changes: [{ ...sample('product', { name: 'Mask' }), stamp: stamp(1) }] },
  });

  phone.store.full = true;
  await expect(shelve(phone, 'Oil')).rejects.toThrow(StorageError);
  await expect(phone.records.remove('product', id)).rejects.toThrow(StorageError);
  await expect(run.set({ step: 2 })).rejects.toThrow(StorageError);
  expect(await phone.sync()).toMatchObject({ waiting: 1, problem: new StorageError().message });
  expect([shelfOf(phone), run.get()]).toEqual([['Gel'], { step: 1 }]);

  phone.store.full = false;
  expect(await phone.sync()).toMatchObject({ phase: 'idle', waiting: 0, problem: null });
  expect(shelfOf(phone)).toEqual(['Gel', 'Mask']);
});

test('a cold start with no signal opens everything and asks the network nothing', async () => {
  phone.network = networks.offline;
  await shelve(phone, 'Gel');
  await phone.account.value('run').set({ step: 2 });
  await phone.account.collection('lookups').write([
    ['a/b', 1],
    ['c', 2],
  ]);
  await phone.account.collection('lookups').write([['c', undefined]]);
  phone.requests.length = 0;
  await phone.restart();

  expect(shelfOf(phone)).toEqual(['Gel']);
  expect(phone.account.value('run').get()).toEqual({ step: 2 });
  expect(await phone.account.collection('lookups').readAll()).toEqual(new Map([['a/b', 1]]));
  expect(await phone.account.collection('lookups/a').readAll()).toEqual(new Map());
  expect(phone.status).toMatchObject({ waiting: 1, pulled: true });
  expect(phone.requests).toEqual([]);
});

test('what a newer app wrote survives an edit here, and is sent again to a server that lost it', async () => {
  const [step] = sample('routine').data.steps;
  const steps = [
    { ...step, id: 'one', heat: 'cap' },
    { ...step, id: 'two' },
  ];
  const routine = sample('routine', { steps, season: 'winter' });
  const visit = { kind: 'salonVisit', id: 'v', data: { stylist: { name: 'Ada' } } };
  const changes = [routine, visit].map((record) => ({ ...record, stamp: stamp(1) }));
  await her.call(syncRoute, { body: { cursor: 0, changes } });
  await phone.sync();

  const reordered = [
    { ...step, id: 'two' },
    { ...step, id: 'one', title: 'Steam' },
  ];
  await phone.records.update('routine', routine.id, { steps: reordered });
  await api.db.deleteFrom('records').where('userId', '=', her.id).execute();
  await phone.signIn(her);
  await phone.sync();

  expect(await readRecords(api.db, her.id)).toEqual([
    { ...routine, data: { ...routine.data, steps: [reordered[0], { ...reordered[1], heat: 'cap' }] } },
    visit,
  ]);
});
