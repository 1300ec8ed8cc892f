import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { deleteAccount } from '../../apps/api/src/modules/account/deletion';
import { readRecords } from '../../apps/api/src/modules/sync';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/postgres';
import { startTestApi, type TestApi } from '../support/api';
import { signedInDevice } from '../support/device';
import { shelfOf, shelve, until } from './helpers';

const run = promisify(execFile);

let api: TestApi, stayer, leaver, newcomer, decliner;

async function memberWith(...names: string[]) {
  const member = await api.signUp();
  const phone = await signedInDevice(api, member);
  const ids = await Promise.all(names.map((name) => shelve(phone, name)));
  await phone.sync();
  return { ...member, phone, ids };
}

// A backup is taken, life goes on, and then the operator restores it.
beforeAll(async () => {
  api = await startTestApi();
  stayer = await memberWith('Kept', 'To rename', 'To delete');
  leaver = await memberWith('Private');
  const dump = path.join(api.mediaDir, 'backup.dump');
  await run('pg_dump', ['--format=custom', '--file', dump, api.databaseUrl]);

  await stayer.phone.records.update('product', stayer.ids[1], { name: 'Renamed' });
  await stayer.phone.records.remove('product', stayer.ids[2]);
  await shelve(stayer.phone, 'Added');
  await stayer.phone.sync();
  await deleteAccount(api.context, { userId: leaver.id, erasePosts: false });
  newcomer = await memberWith('Gel', 'Oil');
  decliner = await memberWith('Unwanted');

  await api.stop();
  await dropDatabase(api.databaseUrl);
  await createDatabaseIfMissing(api.databaseUrl);
  await run('pg_restore', ['--exit-on-error', '--dbname', api.databaseUrl, dump]);
  const env = { ...process.env, ...api.environment };
  await run(process.execPath, ['--import=tsx', 'apps/api/src/operator.ts', 'after-restore'], { env });
  ({ db: api.db } = await api.startServer({ settings: { port: Number(new URL(api.url).port) } }));
});
afterAll(() => api.close());

async function signUpAgain({ phone, email, password }) {
  expect(await phone.sync()).toMatchObject({ phase: 'needs_password' });
  await phone.client.signUp({ displayName: 'Imani', email, password });
  const calls = [];
  phone.account.onEarlier({
    adopt: async (id) => void calls.push(['adopt', id]),
    discard: async (id) => void calls.push(['discard', id]),
  });
  return calls;
}

test('her phone puts back what the backup lacked', async () => {
  const tablet = await signedInDevice(api, stayer);
  expect(shelfOf(tablet)).toEqual(['Kept', 'To delete', 'To rename']);
  // This takes a number that the phone's old cursor has already passed.
  await shelve(tablet, 'Since');
  await tablet.sync();

  expect(await stayer.phone.sync()).toMatchObject({ phase: 'needs_password' });
  await stayer.phone.signIn(stayer);
  await stayer.phone.sync();
  await tablet.sync();
  for (const device of [stayer.phone, tablet])
    expect(shelfOf(device)).toEqual(['Added', 'Kept', 'Renamed', 'Since']);
});

test('an account deleted since the backup stays deleted', async () => {
  await leaver.phone.sync();
  await until(leaver.phone.client.account, (account) => account === null);
  expect(await readRecords(api.db, leaver.id)).toEqual([]);
});

test('a member whom the backup lacks signs up again and adopts her records', async () => {
  const { phone, id } = newcomer;
  const calls = await signUpAgain(newcomer);
  expect([shelfOf(phone), phone.account.earlier.get()]).toEqual([[], { accountId: id, count: 2 }]);

  await phone.account.adoptEarlier();
  await phone.sync();
  expect(calls).toEqual([
    ['adopt', id],
    ['discard', id],
  ]);
  expect(phone.account.earlier.get()).toBeNull();
  expect(shelfOf(await signedInDevice(api, newcomer))).toEqual(['Gel', 'Oil']);
});

test('or she discards them', async () => {
  const { phone, id } = decliner;
  const calls = await signUpAgain(decliner);
  await phone.account.discardEarlier();

  expect(calls).toEqual([['discard', id]]);
  expect([shelfOf(phone), phone.account.earlier.get()]).toEqual([[], null]);
  expect(JSON.stringify([...phone.store.entries])).not.toContain(id);
});
