import { setMaxListeners } from 'node:events';
import { ReadableError, StorageError } from '@hair/client';
import { accountRoutes } from '@hair/core/accounts';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { deleteAccount } from '../../apps/api/src/modules/account/deletion';
import { readRecords } from '../../apps/api/src/modules/sync';
import { startTestApi, type TestApi, type TestMember } from '../support/api';
import { networks, signedInDevice, startDevice, type Device } from '../support/device';
import { memoryKeychain } from '../support/memoryPorts';
import { shelfOf, shelve, until } from './helpers';

const PAST_EXPIRY = 16 * 60_000;

let api: TestApi, her: TestMember, phone: Device, keychain;
beforeAll(async () => void (api = await startTestApi()));
afterAll(() => api.close());
beforeEach(async () => {
  her = await api.signUp();
  await endSignIns();
  keychain = memoryKeychain();
  phone = await signedInDevice(api, her, { refreshToken: keychain });
});

const endSignIns = () => api.db.deleteFrom('signIns').where('userId', '=', her.id).execute();
const signIns = () => api.db.selectFrom('signIns').select('id').where('userId', '=', her.id).execute();
const refreshes = () => phone.requests.filter((path) => path.endsWith('/refresh')).length;

test('ten requests that find the token expired share one refresh', async () => {
  setMaxListeners(20, phone.account.closed);
  api.clock.advance(PAST_EXPIRY);
  const members = await Promise.all(
    Array.from({ length: 10 }, () => phone.account.api.call(accountRoutes.get, {})),
  );
  expect(members).toEqual(Array(10).fill(her.member));
  expect(refreshes()).toBe(1);
});

test('the token for a socket is renewed before it expires', async () => {
  await phone.account.accessToken();
  expect(refreshes()).toBe(0);
  phone.skew = 14.5 * 60_000;
  await phone.account.accessToken();
  expect(refreshes()).toBe(1);
});

test('a lost refresh reply, or a page in its place, signs nobody out', async () => {
  await shelve(phone, 'Gel');
  await phone.restart();
  for (const network of [networks.losingReplies, networks.losingReplies, networks.hotelWifi]) {
    phone.network = network;
    expect(await phone.sync()).toMatchObject({ phase: 'unreachable', waiting: 1 });
  }
  phone.network = networks.online;
  expect(await phone.sync()).toMatchObject({ phase: 'idle', waiting: 0 });
  expect(refreshes()).toBe(4);
});

test('an ended sign-in asks for her password, erases nothing, and resumes', async () => {
  await endSignIns();
  await shelve(phone, 'Gel');
  await phone.sync();
  await phone.restart();
  await shelve(phone, 'Oil');
  expect(phone.status).toMatchObject({ phase: 'needs_password', waiting: 2 });

  const { account } = phone;
  const signInId = account.signInId.get();
  await phone.signIn(her);
  expect(phone.account).toBe(account);
  expect(account.signInId.get()).not.toBe(signInId);
  expect(await phone.sync()).toMatchObject({ phase: 'idle', waiting: 0 });
  expect(await readRecords(api.db, her.id)).toHaveLength(2);
});

test('a late refusal of the old sign-in does not end the new one', async () => {
  await endSignIns();
  const reply = phone.holdReply('/sync');
  const round = phone.sync();
  await reply.answered;
  await phone.signIn(her);
  reply.release();
  expect((await round).phase).not.toBe('needs_password');
});

test('switching account during a sync shows and sends nothing of hers, and keeps what was unsent', async () => {
  const tablet = await signedInDevice(api, her);
  await shelve(tablet, 'In the reply');
  await tablet.sync();
  const reply = phone.holdReply('/sync');
  const round = phone.sync();
  await reply.answered;
  await shelve(phone, 'Unsent');
  await phone.account.value('run').set('hers');
  const hers = phone.account;

  const sister = await api.signUp();
  await phone.signIn(sister);
  reply.release();
  await Promise.all([round, hers.sync.now(), phone.sync()]);

  await expect(hers.api.call(accountRoutes.get, {})).rejects.toThrow(ReadableError);
  expect([shelfOf(phone), phone.account.value('run').get(), phone.account.earlier.get()]).toEqual([
    [],
    undefined,
    null,
  ]);
  expect(await readRecords(api.db, sister.id)).toEqual([]);

  await phone.client.signOut();
  await phone.signIn(her);
  await phone.sync();
  await tablet.sync();
  expect(shelfOf(tablet)).toEqual(['In the reply', 'Unsent']);
});

test('signing out ends the sign-in and leaves only the settings of the device, even on a full disk', async () => {
  const { account } = phone;
  const clearPhotos = vi.fn(async () => {});
  account.onWipe(clearPhotos);
  await shelve(phone, 'Gel');
  await account.collection('lookups').write([['a', 1]]);
  await phone.client.value('theme').set('dark');

  phone.store.full = true;
  await phone.client.signOut();
  phone.store.full = false;

  await expect(shelve(account, 'Late')).rejects.toThrow('signed out');
  await expect(account.value('late').set(1)).rejects.toThrow('signed out');
  expect([...phone.store.entries.values()]).toEqual(['"dark"']);
  expect([phone.client.account.get(), account.closed.aborted, await signIns()]).toEqual([null, true, []]);
  expect(clearPhotos).toHaveBeenCalledOnce();
});

test('signing out with no signal leaves nothing to resume with, and tells of files left behind', async () => {
  phone.network = networks.offline;
  phone.account.onWipe(() => Promise.reject(new Error('EIO')));
  await expect(phone.client.signOut()).rejects.toThrow('couldn’t be removed');
  await phone.restart();
  expect([phone.client.account.get(), await keychain.read()]).toEqual([null, undefined]);

  phone.network = networks.online;
  phone.wake();
  await expect.poll(() => phone.store.entries.size, { timeout: 20_000 }).toBe(0);
});

test('a keychain that outlived an uninstall is cleared, and its sign-in ended', async () => {
  const reinstalled = await startDevice(api, { refreshToken: keychain });
  expect(reinstalled.client.account.get()).toBeNull();
  await expect.poll(signIns, { timeout: 20_000 }).toEqual([]);
  expect(await keychain.read()).toBeUndefined();
});

test('records restored to a phone without the keychain wait for her password', async () => {
  await shelve(phone, 'Gel');
  await keychain.clear();
  await phone.restart();
  expect(await phone.sync()).toMatchObject({ phase: 'needs_password', waiting: 1 });
});

test('a sign-in that cannot be stored is ended', async () => {
  await phone.client.signOut();
  phone.store.full = true;
  await expect(phone.signIn(her)).rejects.toThrow(StorageError);
  expect(await signIns()).toEqual([]);
});

test('an account deleted elsewhere is wiped from the device', async () => {
  const clearPhotos = vi.fn(async () => {});
  await shelve(phone, 'Gel');
  await phone.restart();
  const deleted = phone.account;
  deleted.onWipe(clearPhotos);
  await deleteAccount(api.context, { userId: her.id, erasePosts: false });

  await phone.sync();
  await until(phone.client.account, (account) => account === null);
  expect(clearPhotos).toHaveBeenCalledOnce();
  deleted.onWipe(clearPhotos);
  expect(clearPhotos).toHaveBeenCalledTimes(2);
  await expect.poll(() => phone.store.entries.size, { timeout: 20_000 }).toBe(0);
});
