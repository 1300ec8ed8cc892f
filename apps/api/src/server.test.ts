import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { brotliCompressSync } from 'node:zlib';
import { accountRoutes, authRoutes } from '@hair/core/accounts';
import { okSchema } from '@hair/core/api';
import { sql } from 'kysely';
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { startTestApi } from '../../../test/support/api';
import { startDatabaseProxy } from '../../../test/support/databaseProxy';
import { stoppedSmtp } from '../../../test/support/smtp';
import { smtpMailer } from './adapters/smtpMailer';
import { connectDatabase } from './database';
import { HOUR, MINUTE } from './durations';
import { FileReply, handle, handleUpload, OK } from './http';
import { modules } from './modules';

const upload = { method: 'PUT', path: '/test/file', access: 'member', response: okSchema };
const download = { ...upload, method: 'GET' };
const job = { name: 'test', run: vi.fn() };
modules.push({
  jobs: [job],
  routes: ({ files }) => [
    handleUpload(
      upload,
      ({ body }) => files.write('test/file', body).then(() => ({ ...OK, unnamed: 'column' })),
      { accepts: ['image/jpeg'], bodyLimit: 10 },
    ),
    handle(
      download,
      async () => new FileReply((await files.open('test/file')).stream, { 'content-type': 'image/jpeg' }),
    ),
  ],
});

const log = [];
const api = await startTestApi({
  settings: { logLevel: 'info' },
  logStream: { write: (line) => log.push(line) },
});
afterAll(api.close);
const { files, jobs } = api.context;
const her = await api.signUp();

describe('files', () => {
  const put = (body, type = 'image/jpeg') => her.send(upload, { body, headers: { 'content-type': type } });

  test('go up raw and come down as a stream, within the stated type and size', async () => {
    expect(await (await put('coils')).json()).toEqual({ ok: true });
    expect((await put('far too many bytes')).status).toBe(413);
    expect((await put('{}', 'application/json')).status).toBe(415);
    expect((await her.send(upload)).status).toBe(415);
    const response = await her.send(download);
    expect([response.headers.get('content-type'), await response.text()]).toEqual(['image/jpeg', 'coils']);
  });

  test('a full disk is named, and worth trying again', async () => {
    vi.spyOn(files, 'write').mockRejectedValueOnce(Object.assign(new Error('full'), { code: 'ENOSPC' }));
    const response = await put('coils');
    expect([response.status, (await response.json()).code]).toEqual([503, 'storage_full']);
  });

  test('the store stays inside its folder and leaves no half-written file', async () => {
    await expect(files.open('../outside')).rejects.toThrow('inside the media folder');
    await files.write('store/folder/file', Buffer.from('x'));
    await expect(files.write('store/folder', Buffer.from('x'))).rejects.toThrow();
    expect(await readdir(path.join(api.mediaDir, 'store'))).toEqual(['folder']);
    await files.remove('store');
    expect([await files.open('store/folder/file'), await files.list('store')]).toEqual([undefined, []]);
  });
});

test('the web app is served compressed, cached and under a content policy', async () => {
  await files.write('web/index.html', Buffer.from('<h1>Today</h1>'));
  await files.write('web/assets/app-1.js', Buffer.from('plain'));
  await files.write('web/assets/app-1.js.br', brotliCompressSync('packed'));
  await files.write('web/assets/model-1.wasm', Buffer.alloc(100_000));
  const { url, close } = await api.startServer({ webRoot: path.join(api.mediaDir, 'web') });
  onTestFinished(close);
  async function get(address) {
    const response = await fetch(url + address, { headers: { 'accept-encoding': 'br, gzip' } });
    return { status: response.status, text: await response.text(), ...Object.fromEntries(response.headers) };
  }

  for (const page of ['/', '/shelf/42?from=a.b', '/apiary']) {
    expect(await get(page)).toMatchObject({
      status: 200,
      text: '<h1>Today</h1>',
      'cache-control': 'no-cache',
      'content-security-policy': expect.stringContaining("script-src 'self' 'wasm-unsafe-eval';"),
    });
  }
  expect(await get('/assets/app-1.js')).toMatchObject({
    text: 'packed',
    'cache-control': expect.stringContaining('immutable'),
  });
  expect(await get('/assets/model-1.wasm')).toMatchObject({
    'content-type': 'application/wasm',
    'content-length': '100000',
  });
  for (const missing of ['/assets/app-0.js', '/old.js', '/api/nothing']) {
    expect(await get(missing)).toMatchObject({ status: 404, text: expect.stringContaining('not_found') });
  }
  for (const malformed of ['/%00', '/%E0%A4%A']) {
    expect(JSON.parse((await get(malformed)).text).code).toBe('invalid');
  }
});

test('logs name routes, and hold no token, code, email or signed address', async () => {
  await her.send(download, { query: { signature: 'signed-secret' } });
  await fetch(`${api.url}/api/nothing/signed-secret`);
  await once(new WebSocket(`${api.url}/api/health/live?signature=signed-secret`), 'close');
  await her.call(accountRoutes.sendConfirmation);
  const code = await api.mailedCode(her.email);
  await api.as(her).call(accountRoutes.confirmEmail, { body: { code } });

  expect(log.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ req: { method: 'POST', route: '/api/account/email/code' }, status: 200 }),
  );
  for (const secret of ['signed-secret', code, her.accessToken, her.email])
    expect(log.join('')).not.toContain(secret);
});

describe('when PostgreSQL goes away', () => {
  async function startBehindProxy() {
    const proxy = await startDatabaseProxy(api.databaseUrl);
    const server = await api.startServer({ settings: { databaseUrl: proxy.url } });
    onTestFinished(() => server.close().then(proxy.close));
    return { proxy, server };
  }

  test('requests get 503 with Retry-After, and recover unaided', async () => {
    const { proxy, server } = await startBehindProxy();
    const { send } = server.as(await api.signUp());
    const requests = () =>
      Promise.all([
        send(accountRoutes.get),
        send(authRoutes.refresh, { body: { refreshToken: her.refreshToken } }),
        send({ method: 'GET', path: '/health/ready' }),
      ]).then((responses) => responses.map(({ status, headers }) => [status, headers.get('retry-after')]));

    await requests();
    proxy.goDown();
    expect(await requests()).toEqual(Array(3).fill([503, '5']));
    expect((await send({ method: 'GET', path: '/health/live' })).status).toBe(200);
    proxy.comeBack();
    expect(await requests()).toEqual(Array(3).fill([200, null]));
  });

  test('a transaction outlasts a lost connection and a timeout, and applies once', async () => {
    const { proxy, server } = await startBehindProxy();
    const faults = [
      proxy.dropConnections,
      (tx) => sql`set local statement_timeout = 1; select pg_sleep(1)`.execute(tx),
    ];
    await server.context.transaction(async (tx) => {
      await sql`update users set display_name = display_name || '!' where id = ${her.id}`.execute(tx);
      await faults.shift()?.(tx);
      await sql`select 1`.execute(tx);
    });
    expect(faults).toEqual([]);
    expect((await her.call(accountRoutes.get)).displayName).toBe('Imani!');
  });

  test('both ends give up a connection that falls silent, so its locks and its half-done work go', async () => {
    const { id } = await api.signUp();
    const proxy = await startDatabaseProxy(api.databaseUrl);
    const database = connectDatabase(proxy.url, { poolSize: 1, statementTimeout: 400 });
    onTestFinished(() => database.close().then(proxy.close));
    const faults = [proxy.stall];
    const { rows } = await database.transaction(async (tx) => {
      await sql`update users set display_name = display_name || '!' where id = ${id}`.execute(tx);
      faults.shift()?.();
      return sql`select display_name from users where id = ${id}`.execute(tx);
    });
    expect(rows).toEqual([{ displayName: 'Imani!' }]);
  });

  test('a transaction is not repeated when its commit may have landed', async () => {
    const { proxy, server } = await startBehindProxy();
    const work = vi.fn(async () => proxy.dropConnections());
    await expect(server.context.transaction(work)).rejects.toThrow();
    expect(work).toHaveBeenCalledOnce();
  });
});

describe('jobs', () => {
  test('each runs once among several servers, and only if its transaction commits', async () => {
    const other = await api.startServer();
    job.run.mockReset();
    const undone = api.context.transaction((tx) =>
      jobs.enqueue(tx, job, { n: -1 }).then(() => Promise.reject(new Error('undo'))),
    );
    await expect(undone).rejects.toThrow('undo');
    const numbers = [...Array(10).keys()];
    for (const n of numbers) await jobs.enqueue(api.db, job, { n });

    await Promise.all([api.settle(), other.context.jobs.runDue().then(other.close)]);
    expect(job.run.mock.calls.map(([, { n }]) => n).sort()).toEqual(numbers);
  });

  test('another server takes over from one that has gone silent', async () => {
    const silent = await api.startServer();
    onTestFinished(silent.close);
    let release;
    job.run.mockReset().mockReturnValueOnce(new Promise((resolve) => (release = resolve)));
    void silent.context.jobs.runNow(await jobs.enqueue(api.db, job, {}));
    await vi.waitFor(() => expect(job.run).toHaveBeenCalled(), 10_000);

    await jobs.runDue();
    expect(job.run).toHaveBeenCalledTimes(1);
    api.clock.advance(2 * MINUTE);
    await vi.waitFor(() => jobs.runDue().then(() => expect(job.run).toHaveBeenCalledTimes(2)), 10_000);
    release();
  });

  test('mail outlasts a stopped mail server and a restart, and its code is good on arrival', async () => {
    const smtp = await stoppedSmtp();
    const mailer = smtpMailer({ url: smtp.url, from: 'Hair <hello@example.com>' });
    const before = await startTestApi({ mailer, settings: { logLevel: 'silent' } });
    onTestFinished(before.close);
    const { email } = await before.signUp();
    await before.call(authRoutes.forgotPassword, { body: { email } });
    await before.stop();

    onTestFinished(await smtp.start());
    before.clock.advance(2 * HOUR);
    const after = await before.startServer();
    await after.context.jobs.runDue();
    await after.context.jobs.idle();

    expect(smtp.received).toEqual([
      { to: email, message: expect.stringContaining('From: Hair <hello@example.com>') },
    ]);
    const body = { email, code: smtp.newestCode(), password: 'rice water rinse day' };
    expect((await after.call(authRoutes.resetPassword, { body })).member.email).toBe(email);
  });

  test('mail to an address that does not exist is given up, and the address is not logged', async () => {
    const smtp = await stoppedSmtp();
    onTestFinished(await smtp.start());
    const { send } = smtpMailer({ url: smtp.url, from: 'hello@example.com' });
    vi.spyOn(api.context.mailer, 'send').mockImplementationOnce(send);
    const { email, call } = await api.signUp({ email: 'unknown@example.com' });
    await call(accountRoutes.sendConfirmation);
    await api.settle();

    expect(await api.db.selectFrom('jobs').select('id').where('name', '=', 'mail-code').execute()).toEqual(
      [],
    );
    expect(log.join('')).toContain('refused a recipient with 550');
    expect(log.join('')).not.toContain(email);
  });
});
