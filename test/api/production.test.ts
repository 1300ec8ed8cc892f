import { execFile, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { json } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { accountRoutes, authRoutes } from '@hair/core/accounts';
import { build } from 'vite';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { createCaller } from '../../dev/caller';
import { createDatabaseIfMissing, databaseUrl, dropDatabase } from '../../dev/postgres';

const name = `hair_test_${randomBytes(6).toString('hex')}`;
// Inside the checkout, where the bundle finds node_modules.
const cwd = path.resolve('.data', name);
const outDir = path.join(cwd, 'api/dist');
const { output } = await build({
  configFile: 'apps/api/vite.config.ts',
  logLevel: 'error',
  build: { outDir },
});
afterAll(() => Promise.all([dropDatabase(databaseUrl(name)), rm(cwd, { recursive: true })]));

const env = Object.fromEntries(Object.entries(process.env).filter(([key]) => /^(PG|HOME$)/.test(key)));
const run = ([entry, ...args], options) =>
  promisify(execFile)(process.execPath, [path.join(outDir, entry), ...args], { cwd, env, ...options });

async function start() {
  const child = spawn(process.execPath, [path.join(outDir, 'main.js')], {
    cwd,
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => child.kill('SIGKILL'));
  for await (const line of createInterface(child.stdout)) {
    const url = JSON.parse(line).msg.match(/listening at (.+)/)?.[1];
    if (url) return { child, url };
  }
  throw new Error('The server stopped before it listened.');
}

test('the bundle holds only the API and core', () => {
  const sources = output.flatMap((chunk) => chunk.moduleIds ?? []).filter((id) => !id.startsWith('\0'));
  const folders = sources.map((id) => path.relative('.', id).split(path.sep).slice(0, 2).join('/'));
  expect(new Set(folders)).toEqual(new Set(['apps/api', 'packages/core']));
});

test('missing and wrong settings stop the server, each by name', async () => {
  const failure = await run(['main.js'], { cwd: outDir, env: { PORT: 'http', TRUST_PROXY: 'true' } }).catch(
    (error) => error,
  );
  expect(failure.code).toBe(1);
  expect(failure.stderr).toMatch(
    /APP_SECRET must be 32.*PORT must be a whole.*TRUST_PROXY must be addresses/s,
  );
});

test('servers start together on an empty database, share sign-ins and finish requests on the way out', async () => {
  await createDatabaseIfMissing(databaseUrl(name));
  await mkdir(path.join(cwd, 'mobile/dist'), { recursive: true });
  await writeFile(path.join(cwd, 'mobile/dist/index.html'), 'the app');
  await writeFile(
    path.join(cwd, '.env'),
    `DATABASE_URL=${databaseUrl(name)}
     APP_SECRET=${randomBytes(32).toString('hex')}
     MEDIA_DIR=media
     SMTP_URL=smtp://mail.invalid
     MAIL_FROM=hello@example.com
     CONTACT_EMAIL=care@example.com
     PORT=0`,
  );
  const [first, second] = await Promise.all([start(), start()]);
  expect(await (await fetch(`${first.url}/shelf`)).text()).toBe('the app');

  // The server has this request's headers, and not yet its body, when it is told to stop.
  const signUp = request(`${first.url}/api${authRoutes.signUp.path}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', expect: '100-continue' },
  });
  await once(signUp, 'continue');
  const exit = once(first.child, 'exit');
  first.child.kill('SIGTERM');
  signUp.end(
    JSON.stringify({ displayName: 'Nia', email: 'nia@example.com', password: 'mini twists in march' }),
  );
  const { accessToken } = await json((await once(signUp, 'response'))[0]);
  expect(await exit).toEqual([0, null]);

  await run(['operator.js', 'set-role', 'nia@example.com', 'moderator']);
  expect(await createCaller(second.url, () => accessToken).call(accountRoutes.get)).toMatchObject({
    role: 'moderator',
  });
});
