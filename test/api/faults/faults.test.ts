import { fork } from 'node:child_process';
import { once } from 'node:events';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { connectDatabase } from '@hair/api';
import { authRoutes } from '@hair/core/accounts';
import { recordKey, supersedes } from '@hair/core/sync';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { namesOf } from '../../photos/helpers';
import { startTestApi } from '../../support/api';
import { startDatabaseProxy } from '../../support/databaseProxy';
import { stoppedSmtp } from '../../support/smtp';
import { shelfOf } from '../../sync/helpers';
import { startWriter } from './writer';

const stopWriting = new AbortController();
let api, database, proxy, smtp, servers, origins, writers, writing, forgetful;

const eventually = (read) => expect.poll(read, { timeout: 45_000 });
const everyWriter = (holds) => eventually(() => writers.every(holds)).toBe(true);
const everyWriterIsTold = (words) => everyWriter(({ problems }) => [...problems].join().includes(words));

/** Resolves once the servers have acknowledged more of these to every writer. */
async function keepsFlowing(...sorts) {
  for (const sort of sorts) {
    const before = writers.map(({ acknowledged }) => acknowledged[sort].length);
    await everyWriter(({ acknowledged }, index) => acknowledged[sort].length > before[index]);
  }
}

// Three devices of two members write without a break, through two processes, while the tests run in order.
beforeAll(async () => {
  api = await startTestApi();
  const [her, sister] = await Promise.all([api.signUp(), api.signUp()]);
  forgetful = await api.signUp();
  await api.stop();
  database = connectDatabase(api.databaseUrl, { poolSize: 2, statementTimeout: 0 });
  [proxy, smtp] = await Promise.all([startDatabaseProxy(api.databaseUrl), stoppedSmtp()]);

  const settings = { ...api.environment, DATABASE_URL: proxy.url, SMTP_URL: smtp.url, LOG_LEVEL: 'silent' };
  const options = { env: { ...process.env, ...settings }, execArgv: ['--import=tsx'] };
  servers = [1, 2].map(() => fork(path.join(import.meta.dirname, 'server.ts'), options));
  origins = (await Promise.all(servers.map((server) => once(server, 'message')))).map(([url]) => url);

  writers = await Promise.all([her, her, sister].map((member) => startWriter(member, origins)));
  writing = Promise.all(writers.map((writer) => writer.writeUntil(stopWriting.signal)));
});

afterAll(async () => {
  stopWriting.abort();
  writers?.forEach(({ device }) => device.client.close());
  servers?.forEach((server) => server.kill('SIGKILL'));
  proxy?.close();
  await database?.close();
  await api.close();
});

/** Makes a fault strike while several writes are inside their transactions. */
const inMidWrite = (fault) =>
  database.transaction(async (tx) => {
    await tx.selectFrom('users').select('id').forNoKeyUpdate().execute();
    const blocked = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    await eventually(async () => (await blocked.execute(database.db)).rows.length).toBeGreaterThanOrEqual(
      writers.length,
    );
    await fault();
  });

test('PostgreSQL’s connections are cut', async () => {
  await keepsFlowing('records', 'photos');
  await inMidWrite(proxy.goDown);
  await everyWriterIsTold('trouble on our end');
  proxy.comeBack();
  await keepsFlowing('records', 'photos');
});

test('the media folder is full', async () => {
  const marker = path.join(api.mediaDir, 'full');
  await writeFile(marker, '');
  await everyWriterIsTold('out of room for photos');
  await keepsFlowing('records');
  await rm(marker);
  await keepsFlowing('photos');
});

test('the mail server is stopped', async () => {
  const { call } = writers[0].device.client.api;
  const { email } = forgetful;
  await call(authRoutes.forgotPassword, { body: { email } });
  // A job that has failed is due again long before the two minutes for which a process claims it.
  const failed = sql`select from jobs where name = 'mail-code' and attempts > 0 and run_at < now() + '1 minute'`;
  await eventually(async () => (await failed.execute(database.db)).rows).toHaveLength(1);
  await keepsFlowing('records');

  onTestFinished(await smtp.start());
  await eventually(smtp.newestCode).toBeDefined();
  const body = { email, code: smtp.newestCode(), password: 'rice water rinse day' };
  expect((await call(authRoutes.resetPassword, { body })).member.email).toBe(email);
});

test('a process is killed', async () => {
  await inMidWrite(() => servers[0].kill('SIGKILL') && once(servers[0], 'exit'));
  await everyWriterIsTold('couldn’t connect');
  // As a load balancer does once its health check fails.
  origins.shift();
  await keepsFlowing('records', 'photos');
});

test('no acknowledged write was lost, and every queue drains unaided', async () => {
  stopWriting.abort();
  await writing;
  await everyWriter(({ device: { status } }) => status.phase === 'idle' && status.waiting === 0);

  for (const { member, acknowledged, refusals } of writers) {
    const rows = await database.db
      .selectFrom('records')
      .selectAll()
      .where('userId', '=', member.id)
      .execute();
    const stored = new Map(rows.map((row) => [recordKey(row), row]));
    expect(acknowledged.records.filter((each) => supersedes(each, stored.get(recordKey(each))))).toEqual([]);
    // A device would hide the loss of a photo by sending it again.
    expect(acknowledged.photos).toEqual([...new Set(acknowledged.photos)]);
    expect(refusals).toEqual(new Set(['503 unavailable', '503 storage_full']));
  }

  const [phone, tablet] = writers;
  const newPhone = await startWriter(phone.member, origins);
  onTestFinished(() => newPhone.device.client.close());
  await phone.device.sync();
  expect(shelfOf(newPhone.device)).toEqual(shelfOf(phone.device));
  await eventually(async () => (await newPhone.files.list(phone.member.id)).sort()).toEqual(
    namesOf(...phone.acknowledged.photos, ...tablet.acknowledged.photos),
  );
});
