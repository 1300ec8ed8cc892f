import { afterAll, afterEach, beforeAll, beforeEach, expect, test } from 'vitest';
import { readRecords } from '../../apps/api/src/modules/sync';
import { sample } from '../support/samples';
import { startClientPage } from './clientPage';

let site, her, profile, first, second;
beforeAll(async () => void (site = await startClientPage()));
afterAll(() => site.close());

async function openTab() {
  const tab = await profile.newPage();
  await tab.goto(site.api.url);
  await tab.evaluate(async () => void (await window.startClient()));
  return tab;
}

const eventually = (tab, read) => expect.poll(() => tab.evaluate(read), { timeout: 20_000 });
const accountId = () => window.client.account.get()?.id;
const sync = () => window.client.account.get().sync.now();
const signIn = (tab, { email, password }) =>
  tab.evaluate((input) => window.client.signIn(input), { email, password });

beforeEach(async () => {
  her = await site.api.signUp();
  profile = await site.browser.newContext();
  [first, second] = await Promise.all([openTab(), openTab()]);
  await signIn(first, her);
  await eventually(second, accountId).toBe(her.id);
});
afterEach(() => profile.close());

test('two tabs share writes and values, and lose none of each other’s', async () => {
  await profile.setOffline(true);
  // These ids all fall in one shard, which both tabs rewrite at once.
  const shelve = async ({ prefix, data }) => {
    for (let n = 0; n < 10; n++) await window.client.account.get().records.put('product', prefix + n, data);
  };
  const rate = (changes) => window.client.account.get().records.update('product', 'aa0', changes);
  const { data } = sample('product');
  await Promise.all([
    first.evaluate(shelve, { prefix: 'aa', data }),
    second.evaluate(shelve, { prefix: 'ab', data }),
  ]);
  for (const tab of [first, second]) {
    await eventually(tab, () => window.client.account.get().records.observe('product').get().length).toBe(20);
  }
  await Promise.all([first.evaluate(rate, { slip: 5 }), second.evaluate(rate, { hold: 2 })]);
  await first.evaluate(() => window.client.account.get().value('run').set({ step: 3 }));
  await eventually(second, () => window.client.account.get().value('run').get()).toEqual({ step: 3 });

  // Both then find their tokens expired, and rotate the one cookie.
  site.api.clock.advance(16 * 60_000);
  await profile.setOffline(false);
  for (const tab of [first, second]) {
    await eventually(tab, () => window.client.account.get().sync.status.get()).toMatchObject({
      phase: 'idle',
      waiting: 0,
    });
  }
  const stored = await readRecords(site.api.db, her.id);
  expect(stored).toHaveLength(20);
  expect(stored.find(({ id }) => id === 'aa0').data).toMatchObject({ slip: 5, hold: 2 });

  const sister = await site.api.signUp();
  await signIn(second, sister);
  await eventually(first, accountId).toBe(sister.id);
  expect(await first.evaluate(sync)).toMatchObject({ pulled: true, waiting: 0 });
  expect(await readRecords(site.api.db, sister.id)).toEqual([]);
});

test('signing out offline closes every tab, and the cookie, now useless, goes when the signal returns', async () => {
  expect(await profile.cookies()).toMatchObject([{ httpOnly: true }]);
  await profile.setOffline(true);
  await first.evaluate(() => window.client.signOut());
  await eventually(second, accountId).toBeUndefined();
  await Promise.all([first.close(), second.close()]);

  await profile.setOffline(false);
  expect(await profile.cookies()).toHaveLength(1);
  expect((await profile.request.post(`${site.api.url}/api/auth/refresh`, { data: {} })).status()).toBe(401);
  expect(await (await openTab()).evaluate(accountId)).toBeUndefined();
  await expect.poll(() => profile.cookies(), { timeout: 20_000 }).toEqual([]);
});
