import { createServer } from '@hair/api';
import { accountRoutes } from '@hair/core/accounts';
import { billingRoutes, hasPremium } from '@hair/core/premium';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { productionDependencies } from '../../apps/api/src/production';
import { createCaller } from '../../dev/caller';
import { startTestApi } from '../support/api';
import { runOperator } from '../support/operator';
import { DAY, inDays, redeem, transaction } from './helpers';

const api = await startTestApi();
afterAll(api.close);

const FREE = { premiumUntil: null, lifetime: false };
const lifetime = (changes = {}) => transaction({ plan: 'lifetime', expiresAt: null, ...changes });
const current = (member) => member.call(accountRoutes.get);
const codesOf = async (requests) =>
  (await Promise.allSettled(requests)).map(({ reason }) => reason?.code ?? 'ok').sort();

test('a renewal extends Premium, and an older receipt never shortens it', async () => {
  const her = await api.signUp();
  const [trial, first, second] = [7, 37, 67].map((days) =>
    transaction({ trial: days === 7, expiresAt: inDays(days) }),
  );
  expect(await redeem(her, trial)).toMatchObject({
    trialUsed: true,
    subscription: { plan: 'monthly', trial: true },
    member: { premiumUntil: trial.expiresAt.toISOString(), lifetime: false },
  });
  for (const bought of [second, first, trial, second]) {
    expect(await redeem(her, bought)).toMatchObject({
      subscription: { trial: false, expiresAt: second.expiresAt.toISOString() },
      member: { premiumUntil: second.expiresAt.toISOString() },
    });
  }
  expect(
    await api.db.selectFrom('purchases').select('plan').where('userId', '=', her.id).execute(),
  ).toHaveLength(3);

  const grace = { ...second, expiresAt: inDays(80) };
  expect((await redeem(her, grace)).member.premiumUntil).toBe(grace.expiresAt.toISOString());
  expect((await redeem(her, lifetime())).member.lifetime).toBe(true);
});

test('of trials that race across two servers, one is granted', async () => {
  const her = await api.signUp();
  const elsewhere = (await api.startServer()).as(her);
  const trials = [her, elsewhere, her, elsewhere].map((caller) =>
    redeem(caller, transaction({ trial: true })),
  );
  expect(await codesOf(trials)).toEqual(['ok', 'trial_used', 'trial_used', 'trial_used']);
});

test('a receipt serves one account, however often and by whomever it is sent', async () => {
  const members = await Promise.all([api.signUp(), api.signUp()]);
  const bought = lifetime();
  const requests = [...members, ...members].map((member) => redeem(member, bought));
  expect(await codesOf(requests)).toEqual(['ok', 'ok', 'receipt_spent', 'receipt_spent']);
  expect((await Promise.all(members.map(current))).filter((member) => member.lifetime)).toHaveLength(1);
});

test('a purchase that names her cannot be claimed before she records it', async () => {
  const [her, sister] = await Promise.all([api.signUp(), api.signUp()]);
  const bought = lifetime({ accountId: her.id.toUpperCase() });
  await expect(redeem(sister, bought)).rejects.toMatchObject({ code: 'receipt_spent' });
  expect((await redeem(her, bought)).member.lifetime).toBe(true);
});

test('a deleted account’s receipt stays spent, and a later payment goes to her new account', async () => {
  const before = await api.signUp();
  const bought = transaction({ accountId: before.id });
  await redeem(before, bought);
  await before.call(accountRoutes.delete, { body: { password: before.password } });

  const after = await api.signUp({ email: before.email });
  await expect(redeem(after, bought)).rejects.toMatchObject({ code: 'receipt_spent' });
  expect(await current(after)).toMatchObject(FREE);
  expect((await redeem(after, transaction({ accountId: before.id }))).member.premiumUntil).not.toBeNull();
});

test('the client’s word unlocks nothing', async () => {
  const her = await api.signUp();
  const claim = { receipt: 'paid in full', plan: 'lifetime', lifetime: true };
  await expect(her.call(billingRoutes.redeem, { body: claim })).rejects.toMatchObject({
    code: 'bad_receipt',
  });
  expect(await her.call(accountRoutes.rename, { body: { displayName: 'Nia', ...claim } })).toMatchObject(
    FREE,
  );
});

test('a store that cannot be reached is no verdict on the receipt', async () => {
  const her = await api.signUp();
  const purchaseVerifier = { verify: () => Promise.reject(new Error('timed out')) };
  const cutOff = await api.startServer({ purchaseVerifier, settings: { logLevel: 'silent' } });
  const bought = lifetime();
  await expect(redeem(cutOff.as(her), bought)).rejects.toMatchObject({ status: 503 });
  expect((await redeem(her, bought)).member.lifetime).toBe(true);
});

test('the production server refuses a simulated receipt', async () => {
  for (const [name, value] of Object.entries(api.environment)) vi.stubEnv(name, value);
  onTestFinished(() => void vi.unstubAllEnvs());
  const dependencies = await productionDependencies();
  const { app } = await createServer(dependencies);
  onTestFinished(() => app.close().then(dependencies.database.close));

  const member = await api.signUp();
  const her = createCaller(await app.listen({ host: '127.0.0.1', port: 0 }), member.freshToken);
  await expect(redeem(her, lifetime())).rejects.toMatchObject({ code: 'purchases_unavailable' });
  expect(await her.call(billingRoutes.status)).toMatchObject({ available: false, member: FREE });
});

test('the operator grants Premium on top of what she has, and ends it', async () => {
  const log = vi.spyOn(console, 'log').mockImplementation(() => undefined);
  onTestFinished(() => log.mockRestore());
  const her = await api.signUp();
  const bought = transaction();
  await redeem(her, bought);

  await runOperator(api, 'grant-premium', ` ${her.email.toUpperCase()}`, '10');
  expect(Date.parse((await current(her)).premiumUntil)).toBe(bought.expiresAt.getTime() + 10 * DAY);
  await runOperator(api, 'grant-premium', her.email, 'lifetime');
  expect((await current(her)).lifetime).toBe(true);

  await runOperator(api, 'end-premium', her.email);
  expect(hasPremium((await redeem(her, bought)).member, Date.now())).toBe(false);
  await expect(runOperator(api, 'grant-premium', 'nobody@example.com', '10')).rejects.toThrow(
    'No account has',
  );
});
