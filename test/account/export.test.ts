import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { Readable } from 'node:stream';
import { accountRoutes, authRoutes } from '@hair/core/accounts';
import { exportRoutes } from '@hair/core/export';
import { recordSchemas } from '@hair/core/records';
import { parse } from 'csv-parse/sync';
import { unzipSync } from 'fflate';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { startTestApi } from '../support/api';
import { sample } from '../support/samples';
import { memberWithEverything, push, uploadPhoto } from './helpers';

const api = await startTestApi({ settings: { logLevel: 'silent' } });
afterAll(api.close);
afterEach(() => vi.restoreAllMocks());

const linkFor = async (member) =>
  `${api.url}/api${(await member.call(exportRoutes.link, { body: { today: '2027-01-08' } })).path}`;

async function unpack(response) {
  const files = unzipSync(new Uint8Array(await response.arrayBuffer()));
  const bytes = (name) => Buffer.from(files[name]);
  return {
    names: Object.keys(files),
    bytes,
    json: (name) => JSON.parse(bytes(`data/${name}.json`)),
    table: (name) => parse(bytes(`tables/${name}.csv`), { bom: true, columns: true }),
  };
}

const exportOf = async (member) => unpack(await fetch(await linkFor(member)));

test('an export holds all of hers, and nothing of anyone else’s', async () => {
  const { her, other, photos } = await memberWithEverything(api, 'Folasade', 'Tamarillo');
  await push(other, [sample('product', { name: 'Not hers' })]);
  const response = await fetch(await linkFor(her));
  expect(response.headers.get('content-disposition')).toBe(
    'attachment; filename="natural-hair-care-2027-01-08.zip"',
  );
  expect(response.headers.get('cache-control')).toBe('no-store');
  const { names, bytes, json, table } = await unpack(response);

  expect(Object.keys(json('records')).sort()).toEqual([...Object.keys(recordSchemas), 'journal'].sort());
  expect(json('records').product).toMatchObject([{ name: 'Folasade’s crème' }]);
  expect(json('account')).toMatchObject({
    email: her.email,
    purchases: [{ trial: true }, { plan: 'lifetime' }],
  });
  expect(json('community')).toMatchObject({
    posts: [{ title: 'Tamarillo rinse' }],
    replies: [{ body: 'Tamarillo again' }],
    reports: [{ note: 'Folasade objects' }],
    submissions: [{ status: 'pending' }, { status: 'rejected' }, { status: 'approved' }],
  });

  const tables = names.flatMap((name) => name.match(/^tables\/(.+)\.csv$/)?.[1] ?? []);
  expect(tables.map((name) => table(name).length)).toEqual(Array(11).fill(1));
  expect(table('profile')).toMatchObject([{ Porosity: 'Low', Dislikes: 'Glycerin, Folasade' }]);
  expect(table('shelf')).toMatchObject([{ Name: 'Folasade’s crème', Status: 'In use', 'Holy grail': 'No' }]);
  const [entry] = table('growth');
  expect(entry).toMatchObject({ Date: '2026-03-01', 'Length (cm)': '23', Reaches: 'Shoulder' });

  const shown = [entry.Photo, table('styles')[0].Photos, table('posts')[0].Photos];
  expect(names.filter((name) => name.startsWith('photos/')).sort()).toEqual(shown.sort());
  expect(bytes(entry.Photo)).toEqual(
    await readFile(`${api.mediaDir}/users/${her.id}/progress/${photos.growth}.jpg`),
  );
  expect(names.map(bytes).join()).not.toMatch(new RegExp(`${other.id}|Not hers|Lovely|argon2`));
});

test('cells stay text in a spreadsheet, and JSON keeps her words exactly', async () => {
  const guarded = [
    '=1+1',
    '+1 for slip',
    '-2 in',
    '@home',
    '007',
    '3-4',
    '1/2',
    '1e5',
    '50%',
    'March 5',
    '5 PM',
    'TRUE',
  ];
  const plain = ['Crème "karité", 8 oz', '2-in-1', 'May', 'Marula 5', 'a;=1+1', '茶油'];
  const names = [...guarded, ...plain];
  const her = await api.signUp();
  await push(
    her,
    names.map((name, addedAt) => sample('product', { name, addedAt, barcode: '0123456789012' })),
  );
  await push(her, [sample('scan', { createdAt: Number.MAX_SAFE_INTEGER })]);

  const { table, json, bytes } = await exportOf(her);
  expect(table('shelf').map(({ Name }) => Name)).toEqual([...guarded.map((name) => `'${name}`), ...plain]);
  expect(table('shelf')[0].Barcode).toBe("'0123456789012");
  expect(bytes('tables/shelf.csv').toString()).toMatch(/^\uFEFF"Name",.*"a;=1\+1"/s);
  expect(json('records').product.map(({ name }) => name)).toEqual(names);
});

test('a link cannot be altered, and ends with time or with her sign-in', async () => {
  const [her, other] = await Promise.all([api.signUp(), api.signUp()]);
  const [link, theirs] = await Promise.all([her, other].map(linkFor));
  const statusOf = async (url) => (await fetch(url)).status;
  expect((await unpack(await fetch(link))).table('shelf')).toEqual([]);

  for (const [name, value] of [
    ['signIn', new URL(theirs).searchParams.get('signIn')],
    ['expires', '9999999999999'],
  ]) {
    const altered = new URL(link);
    altered.searchParams.set(name, value);
    expect(await statusOf(altered)).toBe(403);
  }
  await api.call(authRoutes.signOut, { body: { refreshToken: her.refreshToken } });
  expect(await statusOf(link)).toBe(403);
  api.clock.advance(5 * 60_000);
  expect(await statusOf(theirs)).toBe(403);
});

/** Begins a download that is too large for the buffers on its way, and reads none of it. */
async function stalledDownload() {
  const her = await api.signUp();
  const photoIds = [randomUUID(), randomUUID(), randomUUID()];
  await push(her, [sample('style', { photoIds })]);
  for (const id of photoIds) await uploadPhoto(her, id);

  const opened = [];
  const megabyte = Buffer.alloc(2 ** 20);
  vi.spyOn(api.context.files, 'open').mockImplementation(async () => {
    opened.push(Readable.from(Array(opened.length === 0 ? 48 : 1).fill(megabyte), { objectMode: false }));
    return { stream: opened.at(-1), size: 0 };
  });
  const response = await fetch(await linkFor(her));
  await vi.waitUntil(() => opened[0]?.isPaused(), { timeout: 10_000 });
  return { her, response, opened };
}

test('a slow reader holds one file and no connection, and leaving frees the file', async () => {
  const { response, opened } = await stalledDownload();
  const { pool } = api.context;
  await expect.poll(() => pool.totalCount - pool.idleCount).toBe(0);
  await response.body.cancel();
  await expect.poll(() => opened.map(({ destroyed }) => destroyed), { timeout: 10_000 }).toEqual([true]);
  expect(opened[0].readableEnded).toBe(false);
});

test.each([
  ['the disk fails', ({ opened }) => opened[0].destroy(new Error('EIO'))],
  [
    'her account is deleted',
    ({ her }) => her.call(accountRoutes.delete, { body: { password: her.password } }),
  ],
])('a download breaks, and does not look whole, if %s', async (_, interrupt) => {
  const download = await stalledDownload();
  await interrupt(download);
  await expect(download.response.arrayBuffer()).rejects.toThrow();
});
