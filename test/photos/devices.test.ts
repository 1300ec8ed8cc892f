import { randomUUID } from 'node:crypto';
import { StorageError } from '@hair/client';
import { createPhotos } from '@hair/client/photos';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { startTestApi, type TestApi } from '../support/api';
import { networks, signedInDevice } from '../support/device';
import { sample } from '../support/samples';
import { style, until } from '../sync/helpers';
import { diskFull, namesOf, onDisk } from './helpers';
import { memoryFiles } from './memoryFiles';
import { plain } from './pictures';

const HOUR = 3_600_000;
let api: TestApi, jpeg: Buffer;

beforeAll(async () => {
  [api, jpeg] = await Promise.all([startTestApi({ settings: { logLevel: 'silent' } }), plain()]);
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => api.close());

const newPhoto = (bytes = jpeg) => ({
  id: randomUUID(),
  width: 60,
  height: 80,
  blurred: true,
  bytes,
  thumb: jpeg,
});
const onServer = ({ id }) => onDisk(api, `users/${id}/progress`);

async function phoneOf(member) {
  const device = await signedInDevice(api, member);
  const files = memoryFiles();
  const ports = {
    clock: { now: () => Date.now() + device.skew },
    fetch: (url, init) => device.network(() => fetch(url, init), { ...init, url }),
  };
  const phone = Object.assign(device, {
    files,
    photos: createPhotos(device.account, files, ports),
    /** After a restart or a change of account. */
    startPhotos: () => (phone.photos = createPhotos(device.account, files, ports)),
    names: async () => (await files.list(device.account.id)).sort(),
    comesToHold: (...ids) => expect.poll(phone.names, { timeout: 20_000 }).toEqual(namesOf(...ids)),
    async saveStyle(...photos) {
      for (const photo of photos) await phone.photos.keep(photo);
      return device.records.create('style', style({ photoIds: photos.map(({ id }) => id) }));
    },
  });
  return phone;
}

/** Two devices that both hold one style and its photo. */
async function inStep() {
  const member = await api.signUp();
  const [phone, tablet, photo] = [await phoneOf(member), await phoneOf(member), newPhoto()];
  const styleId = await phone.saveStyle(photo);
  await phone.sync();
  await tablet.sync();
  await tablet.comesToHold(photo.id);
  return { member, phone, tablet, photo, styleId };
}

test('a photo saved offline outlasts a restart and weeks apart, is retried 3 times, and then arrives', async () => {
  const member = await api.signUp();
  const [phone, photo] = [await phoneOf(member), newPhoto()];
  await phone.saveStyle(photo);
  await phone.restart();
  phone.startPhotos();
  phone.skew = 500 * HOUR;

  let attempts = 0;
  phone.network = (send, { method }) => (method === 'PUT' && ++attempts ? networks.offline() : send());
  expect(await phone.sync()).toMatchObject({ phase: 'unreachable', waiting: 1 });
  expect(attempts).toBe(4);

  const tablet = await phoneOf(member);
  await tablet.sync();
  expect(await tablet.photos.fetch(photo.id, 'thumb')).toBe(false);

  phone.network = networks.online;
  expect(await phone.sync()).toMatchObject({ phase: 'idle', waiting: 0 });
  tablet.network = (send, { url }) => (url.includes('/files/') ? networks.hotelWifi() : send());
  await expect(tablet.photos.fetch(photo.id, 'full')).rejects.toThrow('couldn’t connect');
  expect(await tablet.names()).toEqual([]);

  tablet.network = networks.online;
  await tablet.sync();
  await tablet.comesToHold(photo.id);
});

test('replacing and deleting remove files everywhere, and an idle sync asks nothing about photos', async () => {
  const { member, phone, tablet, styleId } = await inStep();
  const next = newPhoto();
  await phone.photos.keep(next);
  await phone.records.update('style', styleId, { photoIds: [next.id] });
  await phone.sync();
  await tablet.sync();
  await tablet.comesToHold(next.id);
  expect([await phone.names(), await onServer(member)]).toEqual([namesOf(next.id), namesOf(next.id)]);

  phone.requests.length = 0;
  await phone.sync();
  expect(phone.requests).toEqual(['/api/sync']);

  await tablet.records.remove('style', styleId);
  await tablet.sync();
  await phone.sync();
  expect([await phone.names(), await tablet.names(), await onServer(member)]).toEqual([[], [], []]);
});

test.for(['phone', 'tablet'])(
  'a later edit of the notes neither loses a new photo nor revives a removed one (%s syncs first)',
  async (first) => {
    const { member, phone, tablet, styleId } = await inStep();
    const next = newPhoto();
    await phone.photos.keep(next);
    await phone.records.update('style', styleId, { photoIds: [next.id] });
    tablet.skew = HOUR;
    await tablet.records.update('style', styleId, { notes: 'Held well' });

    const order = first === 'phone' ? [phone, tablet] : [tablet, phone];
    for (const device of [...order, ...order]) await device.sync();
    for (const device of order) {
      expect(device.records.get('style', styleId)).toMatchObject({ notes: 'Held well', photoIds: [next.id] });
      await device.comesToHold(next.id);
    }
    expect(await onServer(member)).toEqual(namesOf(next.id));
  },
);

test('a photo added while a later edit is on its way down is kept', async () => {
  const { member, phone, tablet, photo, styleId } = await inStep();
  tablet.skew = HOUR;
  await tablet.records.update('style', styleId, { notes: 'Held well' });
  await tablet.sync();

  const [added, reply] = [newPhoto(), phone.holdReply('/sync')];
  const round = phone.sync();
  await reply.answered;
  const photoIds = [photo.id, added.id];
  await phone.photos.keep(added);
  await phone.records.update('style', styleId, { photoIds });
  reply.release();
  expect(await round).toMatchObject({ waiting: 0 });
  expect(phone.records.get('style', styleId)).toMatchObject({ notes: 'Held well', photoIds });
  expect(await onServer(member)).toEqual(namesOf(...photoIds));
});

test('when two devices each give an entry a photo, the earlier gets an entry of its own, once', async () => {
  const member = await api.signUp();
  const [phone, tablet, earlier, later] = [
    await phoneOf(member),
    await phoneOf(member),
    newPhoto(),
    newPhoto(),
  ];
  const id = await phone.records.create('growthEntry', sample('growthEntry', { lengthCm: 20 }).data);
  await phone.sync();
  await tablet.sync();
  tablet.skew = HOUR;
  await Promise.all([phone.photos.keep(earlier), tablet.photos.keep(later)]);
  await phone.records.update('growthEntry', id, { photoId: earlier.id, blurred: true });
  await tablet.records.update('growthEntry', id, { photoId: later.id });

  await tablet.sync();
  phone.network = networks.losingReplies;
  await phone.sync();
  phone.network = networks.online;
  for (const device of [phone, tablet]) {
    await device.sync();
    const entries = device.records.observe('growthEntry').get();
    expect(entries.toSorted((a, b) => b.lengthCm - a.lengthCm)).toMatchObject([
      { id, photoId: later.id, lengthCm: 20, blurred: false },
      { photoId: earlier.id, lengthCm: null, blurred: true },
    ]);
  }
  expect(await onServer(member)).toEqual(namesOf(earlier.id, later.id));
});

test('after a restore, signing in again sends only what the server lost', async () => {
  const { member, phone, photo } = await inStep();
  const lost = newPhoto();
  await phone.saveStyle(lost);
  await phone.sync();
  await api.context.files.remove(`users/${member.id}/progress/${lost.id}.jpg`);

  phone.requests.length = 0;
  await phone.signIn(member);
  await phone.sync();
  expect(phone.requests.filter((path) => path.startsWith('/api/photos/'))).toEqual([
    `/api/photos/${lost.id}`,
  ]);
  expect(await onServer(member)).toEqual(namesOf(photo.id, lost.id));
});

test('a sync between keeping and saving removes nothing, and a photo never saved goes unsent', async () => {
  const member = await api.signUp();
  const [phone, saved, abandoned] = [await phoneOf(member), newPhoto(), newPhoto()];
  await Promise.all([phone.photos.keep(saved), phone.sync(), phone.photos.keep(abandoned)]);
  expect(await phone.sync()).toMatchObject({ waiting: 0 });
  await phone.records.create('style', style({ photoIds: [saved.id] }));

  phone.skew = 2 * HOUR;
  await phone.sync();
  expect([await phone.names(), await onServer(member)]).toEqual([namesOf(saved.id), namesOf(saved.id)]);
  expect(phone.photos.queued.get().size).toBe(0);
});

test('a full media folder says so and keeps the photo queued, and a damaged photo holds up no other', async () => {
  const member = await api.signUp();
  const [phone, damaged, photo] = [await phoneOf(member), newPhoto(Buffer.from('damaged')), newPhoto()];
  await phone.saveStyle(damaged, photo);
  const full = vi.spyOn(api.context.files, 'write').mockRejectedValue(diskFull());
  expect(await phone.sync()).toMatchObject({ waiting: 2, problem: expect.stringContaining('out of room') });
  expect(phone.photos.queued.get().get(photo.id).refusal).toContain('out of room');

  full.mockRestore();
  expect(await phone.sync()).toMatchObject({ waiting: 1, problem: expect.stringContaining('couldn’t read') });
  expect(await onServer(member)).toEqual(namesOf(photo.id));
});

test('a draft’s photos outlast a restart, are never sent, and go when no draft holds them', async () => {
  const member = await api.signUp();
  const [phone, first, second] = [await phoneOf(member), newPhoto(), newPhoto()];
  await phone.photos.hold('post', [first, second]);
  await phone.photos.hold('other', [second]);
  await phone.restart();
  phone.startPhotos();
  phone.skew = 500 * HOUR;
  expect(await phone.sync()).toMatchObject({ waiting: 0 });
  expect([await phone.photos.held('post'), await onServer(member)]).toEqual([[first, second], []]);

  await phone.photos.hold('post', []);
  expect([await phone.photos.held('other'), phone.files.entries.size]).toEqual([[second], 2]);
  phone.files.full = true;
  await expect(phone.photos.hold('other', [first])).rejects.toThrow(StorageError);
  expect(await phone.photos.held('other')).toEqual([second]);
});

test('signing out leaves no file, not even one that was on its way', async () => {
  const { tablet, photo } = await inStep();
  await tablet.photos.hold('post', [newPhoto()]);
  tablet.network = async (send, { url }) => {
    const reply = await send();
    if (!url.includes('/files/')) return reply;
    const body = await reply.arrayBuffer();
    await tablet.client.signOut();
    return new Response(body, reply);
  };
  await expect(tablet.photos.fetch(photo.id, 'full')).rejects.toThrow('signed out');
  expect(tablet.files.entries.size).toBe(0);
});

test('a member whom a backup lacked carries her photos into her new account', async () => {
  const { member, phone, photo } = await inStep();
  await api.db.deleteFrom('users').where('id', '=', member.id).execute();
  await phone.sync();
  await phone.client.signUp({ displayName: 'Imani', email: member.email, password: member.password });
  phone.startPhotos();
  await until(phone.account.earlier, Boolean);
  await phone.account.adoptEarlier();

  expect(await phone.sync()).toMatchObject({ waiting: 0 });
  expect(await onServer(phone.account)).toEqual(namesOf(photo.id));
  expect(await phone.files.list(member.id)).toEqual([]);
});
