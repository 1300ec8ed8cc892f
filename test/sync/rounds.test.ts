import { createObservable, UnreachableError } from '@hair/client';
import { accountRoutes } from '@hair/core/accounts';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { startTestApi, type TestApi, type TestMember } from '../support/api';
import { networks, signedInDevice, startDevice, type Device } from '../support/device';
import { daysAgo, sample } from '../support/samples';
import { product, shelfOf, shelve, until } from './helpers';

let api: TestApi, her: TestMember, phone: Device;
beforeAll(async () => void (api = await startTestApi()));
afterAll(() => api.close());
beforeEach(async () => {
  her = await api.signUp();
  phone = await signedInDevice(api, her);
});

const delays = () => [...phone.timers].map(({ delayMs }) => delayMs);
const busy =
  (status, headers = {}) =>
  async () =>
    Response.json({ code: 'busy', message: 'Busy.' }, { status, headers });

test('what she adds offline reaches a second device once the signal returns', async () => {
  phone.network = networks.offline;
  await shelve(phone, 'Gel');
  expect(await phone.sync()).toMatchObject({ phase: 'unreachable', waiting: 1 });

  phone.network = networks.online;
  phone.wake();
  expect(delays()).toEqual([0]);
  [...phone.timers][0].run();
  await until(phone.account.sync.status, ({ phase }) => phase === 'idle');
  expect(shelfOf(await signedInDevice(api, her))).toEqual(['Gel']);
});

test('only a reply from the API itself changes a row', async () => {
  await shelve(phone, 'Gel');
  for (const network of [
    networks.hotelWifi,
    networks.losingReplies,
    async () => new Response('Sign in to the proxy', { status: 401 }),
    async () => Response.json({}),
    async () => Response.json({ results: [], records: [], cursor: 9, remaining: 0, member: her.member }),
    busy(429),
    busy(503),
  ]) {
    phone.network = network;
    expect(await phone.sync()).toMatchObject({ phase: 'unreachable', waiting: 1, refused: [] });
  }
  phone.network = networks.online;
  expect(await phone.sync()).toMatchObject({ phase: 'idle', waiting: 0 });
});

test('rounds follow a write, back off after failures, and obey Retry-After', async () => {
  expect(delays()).toEqual([300_000]);
  await shelve(phone, 'Gel');
  expect(delays()).toEqual([300]);

  phone.network = networks.offline;
  for (const seconds of [2, 4, 8, 16, 32, 64, 128, 256, 300, 300]) {
    await phone.sync();
    expect(delays()[0]).toBeGreaterThanOrEqual(seconds * 500);
    expect(delays()[0]).toBeLessThanOrEqual(seconds * 1000);
  }
  phone.network = networks.online;
  await phone.sync();

  phone.network = busy(503, { 'retry-after': '30' });
  await phone.sync();
  await shelve(phone, 'Oil');
  expect(delays()).toEqual([30_000]);
  phone.client.close();
  expect(delays()).toEqual([]);
});

test('a refused record stays with its reason, blocks no other, and is offered again', async () => {
  await shelve(phone, 'Gel');
  await phone.sync();
  const setSize = (size) =>
    api.db.updateTable('recordTotals').set({ size }).where('userId', '=', her.id).execute();
  await setSize(50_000_000 - 1000);
  const id = await phone.records.create(
    'product',
    product({ name: 'Long', ingredientText: 'x'.repeat(2000) }),
  );
  await shelve(phone, 'Oil');
  await phone.sync();
  await phone.restart();

  const refused = [{ kind: 'product', id, reason: expect.stringContaining('Your account is full') }];
  expect(phone.status).toMatchObject({ waiting: 0, refused });
  expect(shelfOf(phone)).toEqual(['Gel', 'Long', 'Oil']);
  expect(shelfOf(await signedInDevice(api, her))).toEqual(['Gel', 'Oil']);

  await setSize(1000);
  expect(await phone.sync()).toMatchObject({ waiting: 0, refused: [] });
});

test('many and large records go up in batches and come down in pages, with progress', async () => {
  const checks = Array.from({ length: 1100 }, (_, n) => sample('habitCheck', { date: daysAgo(n) }));
  const scans = Array.from({ length: 20 }, () => sample('scan', { ingredientText: '水'.repeat(20_000) }));
  await Promise.all([...checks, ...scans].map(({ kind, id, data }) => phone.records.put(kind, id, data)));
  expect(await phone.sync()).toMatchObject({ phase: 'idle', waiting: 0 });

  const tablet = await startDevice(api);
  await tablet.signIn(her);
  const seen = [];
  tablet.account.sync.status.subscribe(() =>
    seen.push({ ...tablet.status, scans: tablet.records.observe('scan').get().length }),
  );
  await tablet.sync();

  expect(seen.find(({ progress }) => progress)).toMatchObject({
    progress: { done: 1000, total: 1120 },
    pulled: false,
  });
  expect(seen.find(({ pulled }) => pulled).scans).toBe(20);
  expect(tablet.status.progress).toBeNull();
});

test('a sync with nothing new is one request of under 1 kB, which brings the member up to date', async () => {
  await api.db
    .updateTable('users')
    .set({ role: 'editor', lifetime: true })
    .where('id', '=', her.id)
    .execute();
  const sizes = [];
  phone.network = async (send, { body }) => {
    const reply = await send();
    sizes.push(body.length + (await reply.clone().arrayBuffer()).byteLength);
    return reply;
  };
  await phone.sync();

  expect(sizes).toHaveLength(1);
  expect(sizes[0]).toBeLessThan(1000);
  const member = phone.account.member.get();
  expect(member).toMatchObject({ role: 'editor', lifetime: true });
  await phone.sync();
  expect(phone.account.member.get()).toBe(member);
});

test('a slow reply does not undo a newer member', async () => {
  const reply = phone.holdReply('/sync');
  const round = phone.sync();
  await reply.answered;
  await phone.account.setMember(
    await phone.account.api.call(accountRoutes.rename, { body: { displayName: 'Nia' } }),
  );
  reply.release();
  await round;
  expect(phone.account.member.get().displayName).toBe('Nia');
});

test('a failing job is counted and retried, and holds up no other', async () => {
  const other = vi.fn(async () => {});
  phone.account.sync.addJob({
    run: () => Promise.reject(new UnreachableError()),
    waiting: createObservable(2),
  });
  phone.account.sync.addJob({ run: other });
  await shelve(phone, 'Gel');

  expect(await phone.sync()).toMatchObject({ phase: 'unreachable', waiting: 2 });
  expect(other).toHaveBeenCalledOnce();
  expect(delays()[0]).toBeLessThanOrEqual(2000);
});

test('a record does not wait for a long upload', async () => {
  const uploads = createObservable(0);
  const finished = createObservable(false);
  phone.account.sync.addJob({
    run() {
      uploads.set(uploads.get() + 1);
      return until(finished, Boolean);
    },
  });
  void phone.sync();
  await until(uploads, Boolean);

  await shelve(phone, 'Gel');
  const second = phone.sync();
  await until(phone.account.sync.status, ({ waiting }) => waiting === 0);
  expect([uploads.get(), phone.status.phase]).toEqual([1, 'syncing']);

  finished.set(true);
  expect([(await second).phase, uploads.get()]).toEqual(['idle', 2]);
});
