import { randomUUID } from 'node:crypto';
import { photoRoutes } from '@hair/core/photos';
import { syncRoute } from '@hair/core/sync';
import { sql } from 'kysely';
import sharp from 'sharp';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { deleteAccount } from '../../apps/api/src/modules/account/deletion';
import { postAlbum, removePhotos, signPhoto, storePhoto } from '../../apps/api/src/modules/media';
import { startTestApi, type TestApi } from '../support/api';
import { runOperator } from '../support/operator';
import { stamp, style } from '../sync/helpers';
import { namesOf, onDisk } from './helpers';
import { fromCamera, metadataIn, plain, sizeOf } from './pictures';

let api: TestApi, jpeg: Buffer;

beforeAll(async () => {
  [api, jpeg] = await Promise.all([startTestApi(), plain()]);
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => api.close());

/** Replaces her style with a new one that shows these photos. */
function show(member, photoIds) {
  const version = (id, data) => ({ kind: 'style', id, stamp: stamp(1), data });
  const gone = version(member.styleId ?? 'none', null);
  member.styleId = randomUUID();
  const changes = [gone, version(member.styleId, style({ photoIds }))];
  return member.call(syncRoute, { body: { cursor: 0, changes } });
}
const upload = (member, id, body = jpeg, type = 'image/jpeg') =>
  member.call(photoRoutes.upload, { params: { id }, body, headers: { 'content-type': type } });
const linksTo = async (member, id) => (await member.call(photoRoutes.links, { params: { id } })).links;
const open = (link) => fetch(`${api.url}/api${link}`);
const statusOf = async (link) => (await open(link)).status;
const bytesOf = async (link) => Buffer.from(await (await open(link)).arrayBuffer());
const filesOf = (member) => onDisk(api, `users/${member.id}/progress`);

async function memberAwaiting() {
  const [member, id] = [await api.signUp(), randomUUID()];
  await show(member, [id]);
  return { member, id };
}

async function postPhoto(member, postId = randomUUID()) {
  const photo = { ...postAlbum(postId), id: randomUUID() };
  await storePhoto(api.context, { ...photo, userId: member.id, bytes: jpeg, admit: async () => undefined });
  return photo;
}

test('an upload is stored upright, scaled and without tags, and repeating it changes nothing', async () => {
  const { member, id } = await memberAwaiting();
  expect(await member.call(photoRoutes.inventory)).toEqual({ stored: [], awaited: [id] });
  expect(await linksTo(member, id)).toBeNull();

  const original = await fromCamera(await plain(600, 2400));
  await Promise.all([upload(member, id, original), upload(member, id, original)]);
  await upload(member, id, jpeg);

  const links = await linksTo(member, id);
  const files = [await bytesOf(links.full), await bytesOf(links.thumb)];
  expect(await Promise.all(files.map(sizeOf))).toEqual([
    [512, 2048],
    [160, 640],
  ]);
  expect(await Promise.all(files.map(metadataIn))).toEqual([[], []]);
  expect((await open(links.full)).headers.get('cache-control')).toBe('no-store');
  expect(await filesOf(member)).toEqual(namesOf(id));
  expect(await member.call(photoRoutes.inventory)).toEqual({ stored: [id], awaited: [] });
});

test('what is not a photo, is too large or belongs to no record is refused and leaves nothing', async () => {
  const { member, id } = await memberAwaiting();
  const vast = Buffer.from(jpeg);
  // The height and width in the frame header.
  vast.writeUInt32BE(0x2000_2000, vast.indexOf(Buffer.of(0xff, 0xc0)) + 5);
  const refusals = [
    [await sharp(jpeg).png().toBuffer(), 'unreadable_photo'],
    [jpeg.subarray(0, jpeg.length - 20), 'unreadable_photo'],
    [Buffer.alloc(0), 'unreadable_photo'],
    [vast, 'too_large'],
  ];
  for (const [body, code] of refusals) await expect(upload(member, id, body)).rejects.toMatchObject({ code });
  await expect(upload(member, id, jpeg, 'image/svg+xml')).rejects.toMatchObject({ status: 415 });
  await expect(upload(member, '../other')).rejects.toMatchObject({ status: 400 });
  await expect(upload(member, randomUUID())).rejects.toMatchObject({ code: 'photo_unused' });
  expect(await filesOf(member)).toEqual([]);
});

test('past her total a photo is refused, until she makes room', async () => {
  const { member, id } = await memberAwaiting();
  await upload(member, id);
  await api.db.updateTable('photos').set({ bytes: 2e9 }).where('id', '=', id).execute();
  const next = randomUUID();
  await show(member, [id, next]);
  await expect(upload(member, next)).rejects.toMatchObject({
    code: 'photo_limit',
    message: expect.stringContaining('2 GB'),
  });

  await show(member, [next]);
  await upload(member, next);
  expect(await filesOf(member)).toEqual(namesOf(next));
});

test('a link is given to her alone, works only as it was given, and expires', async () => {
  const { member, id } = await memberAwaiting();
  await upload(member, id);
  const other = await api.signUp();
  await show(other, [id]);
  expect(await linksTo(other, id)).toBeNull();

  await upload(other, id, await plain(10, 10));
  const [hers, theirs] = [await linksTo(member, id), await linksTo(other, id)];
  expect(await sizeOf(await bytesOf(hers.full))).toEqual([60, 80]);
  expect(await statusOf(theirs.full.replaceAll(other.id, member.id))).toBe(403);
  expect(await statusOf(hers.thumb.replace('/thumb', '/full'))).toBe(403);
  expect(await statusOf(hers.full.replace('expires=', 'expires=1'))).toBe(403);

  api.clock.advance(9 * 60_000);
  expect(await statusOf(hers.full)).toBe(200);
  api.clock.advance(6 * 60_000);
  expect(await statusOf(hers.full)).toBe(403);
});

test('removing a photo ends its links at once, and one that comes back is not swept away', async () => {
  const { member, id } = await memberAwaiting();
  await upload(member, id);
  const links = await linksTo(member, id);
  const paused = vi.spyOn(api.context.jobs, 'runDue').mockResolvedValue();
  await show(member, []);
  expect(await statusOf(links.full)).toBe(404);

  await show(member, [id]);
  await upload(member, id);
  paused.mockRestore();
  expect(await filesOf(member)).toEqual(namesOf(id));
});

test('a post’s photo is served only while its viewer may see the post', async () => {
  const [author, reader] = [await api.signUp(), await api.signUp()];
  const photo = await postPhoto(author);
  let viewers = [author.id, reader.id];
  const gate = {
    maySeePost: async (_, postId, viewerId) => postId === photo.albumId && viewers.includes(viewerId),
  };
  const modules = [gate, ...api.context.modules];
  vi.spyOn(api.context, 'modules', 'get').mockReturnValue(modules);
  const statuses = () =>
    Promise.all([author, reader].map(({ id }) => statusOf(signPhoto(api.context, photo, id).thumb)));

  expect(await onDisk(api, `posts/${photo.albumId}`)).toEqual(namesOf(photo.id));
  expect(await statuses()).toEqual([200, 200]);
  viewers = [author.id];
  expect(await statuses()).toEqual([200, 404]);
  await api.context.transaction((tx) => removePhotos(api.context, tx, photo));
  expect(await statuses()).toEqual([404, 404]);
  expect(await onDisk(api, 'posts')).not.toContain(photo.albumId);
});

test('deleting her account removes every photo, even one that is being written', async () => {
  const { member, id } = await memberAwaiting();
  const posted = await postPhoto(member);
  const { write } = api.context.files;
  const blocked = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  let deleting;
  vi.spyOn(api.context.files, 'write').mockImplementationOnce(async (key, bytes) => {
    deleting = deleteAccount(api.context, { userId: member.id, erasePosts: false });
    await vi.waitUntil(async () => (await blocked.execute(api.db)).rows.length > 0, { timeout: 9000 });
    await write(key, bytes);
  });

  await upload(member, id);
  await deleting;
  await expect(postPhoto(member)).rejects.toMatchObject({ status: 401 });
  expect(await onDisk(api, 'users')).not.toContain(member.id);
  expect(await onDisk(api, 'posts')).not.toContain(posted.albumId);
});

test('after a restore, the files of posts, images and members that the backup lacked are removed', async () => {
  const [her, newcomer] = [await memberAwaiting(), await memberAwaiting()];
  for (const { member, id } of [her, newcomer]) await upload(member, id);
  const [kept, lostPost] = [await postPhoto(her.member), await postPhoto(her.member)];
  const lostImage = await postPhoto(her.member, kept.albumId);
  await api.db.deleteFrom('photos').where('id', 'in', [lostPost.id, lostImage.id, newcomer.id]).execute();
  await api.db.deleteFrom('users').where('id', '=', newcomer.member.id).execute();

  vi.spyOn(console, 'log').mockReturnValue();
  await runOperator(api, 'after-restore');
  expect(await onDisk(api, 'users')).not.toContain(newcomer.member.id);
  expect(await onDisk(api, 'posts')).not.toContain(lostPost.albumId);
  expect(await onDisk(api, `posts/${kept.albumId}`)).toEqual(namesOf(kept.id));
  expect(await filesOf(her.member)).toEqual(namesOf(her.id));
});
