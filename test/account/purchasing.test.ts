import { createBilling } from '@hair/client/billing';
import { premiumStanding } from '@hair/core/premium';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { createSimulatedStore } from '../../dev/app/simulatedStore';
import { startTestApi } from '../support/api';
import { networks, signedInDevice } from '../support/device';
import { memoryStore } from '../support/memoryPorts';
import { DAY, redeem, transaction } from './helpers';

const api = await startTestApi();
afterAll(api.close);

const TRIAL = { plan: 'monthly', price: '$4.99', trial: true };
const LIFETIME = { plan: 'lifetime', price: '$79.99', trial: false };

async function newPhone(server = api) {
  const member = await api.signUp();
  const device = await signedInDevice(server, member);
  onTestFinished(() => device.client.close());
  const clock = { now: () => Date.now() + device.skew };
  const { payments, checkout } = createSimulatedStore({ store: memoryStore(), clock });
  const phone = {
    member,
    device,
    payments,
    billing: createBilling(device.account, clock, payments),
    /** Stands for her at the purchase sheet. */
    atSheet: vi.fn(() => ({ choice: 'buy', renews: true })),
    reopen: () => (phone.billing = createBilling(device.account, clock, payments)),
    standing: () =>
      premiumStanding(
        device.account.member.get(),
        phone.billing.status.get()?.subscription ?? null,
        clock.now(),
      ),
    receiptsSent: () => device.requests.filter((path) => path.endsWith('/receipts')).length,
  };
  checkout.subscribe(() => checkout.get()?.answer(phone.atSheet()));
  return phone;
}

test('a trial becomes a subscription unasked, even after months away', async () => {
  const phone = await newPhone();
  expect((await phone.billing.offers()).map(({ trial }) => trial)).toEqual([true, true, false]);
  expect(await phone.billing.buy(TRIAL)).toBe('purchased');
  expect((await phone.billing.offers()).map(({ trial }) => trial)).toEqual([false, false, false]);
  await phone.device.sync();
  expect([phone.standing().kind, phone.receiptsSent()]).toEqual(['trial', 1]);

  for (const days of [8, 200]) {
    phone.device.skew = days * DAY;
    expect(phone.standing().kind).toBe('lapsed');
    await phone.device.sync();
    expect(phone.standing()).toMatchObject({ kind: 'subscribed', plan: 'monthly' });
  }
  await phone.billing.buy(LIFETIME);
  expect(phone.standing()).toEqual({ kind: 'lifetime', alsoSubscribed: true });
});

test('a decline or a cancel sends and unlocks nothing', async () => {
  const phone = await newPhone();
  phone.atSheet.mockReturnValueOnce({ choice: 'decline' }).mockReturnValueOnce({ choice: 'cancel' });
  await expect(phone.billing.buy(TRIAL)).rejects.toThrow('declined');
  expect(await phone.billing.buy(TRIAL)).toBe('cancelled');
  expect(await phone.billing.restore()).toBe(false);
  expect([phone.standing().kind, phone.receiptsSent()]).toEqual(['free', 0]);
});

test.each(['offline', 'losingReplies', 'hotelWifi'])(
  'a purchase completes after the network was %s',
  async (network) => {
    const phone = await newPhone();
    phone.atSheet.mockImplementation(() => {
      phone.device.network = networks[network];
      return { choice: 'buy' };
    });
    expect(await phone.billing.buy(LIFETIME)).toBe('unconfirmed');
    expect(phone.standing().kind).toBe('free');
    phone.device.network = networks.online;
    await phone.device.sync();
    expect(phone.standing().kind).toBe('lifetime');
  },
);

test('a purchase completes after the app was killed at the sheet', async () => {
  const phone = await newPhone();
  const { startPurchase } = phone.payments;
  await new Promise((paid) => {
    phone.payments.startPurchase = (...order) => new Promise(() => paid(startPurchase(...order)));
    void phone.billing.buy(LIFETIME);
  });
  await phone.device.restart();
  phone.reopen();
  await phone.device.sync();
  expect(phone.standing().kind).toBe('lifetime');
});

test('a purchase that the store approves days later completes, and a store that is down spoils no sync', async () => {
  const phone = await newPhone();
  vi.spyOn(phone.payments, 'startPurchase').mockResolvedValueOnce({ outcome: 'pending' });
  vi.spyOn(phone.payments, 'restore').mockRejectedValueOnce(new Error('no store'));
  expect(await phone.billing.buy(LIFETIME)).toBe('pending');
  expect(await phone.device.sync()).toMatchObject({ phase: 'idle' });

  await phone.payments.startPurchase('lifetime', { accountId: phone.member.id, trial: false });
  phone.device.skew = 30 * DAY;
  await phone.device.sync();
  expect(phone.standing().kind).toBe('lifetime');
});

test('a sync that began before the purchase does not take Premium back', async () => {
  const phone = await newPhone();
  const held = phone.device.holdReply('/sync');
  const syncing = phone.device.sync();
  await held.answered;
  await phone.billing.buy(LIFETIME);
  held.release();
  await syncing;
  expect(phone.standing().kind).toBe('lifetime');
});

test('the sheet stays shut when the API would not honor the purchase', async () => {
  const phone = await newPhone();
  await redeem(phone.member, transaction({ trial: true }));
  await expect(phone.billing.buy(TRIAL)).rejects.toThrow('already had its free trial');
  await expect(phone.billing.buy({ ...TRIAL, trial: false })).rejects.toThrow('already have Premium');

  const unserved = await newPhone(await api.startServer({ purchaseVerifier: undefined }));
  expect(await unserved.billing.offers()).toEqual([]);
  await expect(unserved.billing.buy(LIFETIME)).rejects.toThrow('aren’t available');
  for (const { atSheet } of [phone, unserved]) expect(atSheet).not.toHaveBeenCalled();
});

test('on a shared phone, Restore gives her only her own purchase', async () => {
  const phone = await newPhone();
  await phone.billing.buy(LIFETIME);
  await phone.device.client.signOut();
  await phone.device.signIn(await api.signUp());
  phone.reopen();
  await expect(phone.billing.restore()).rejects.toThrow('belongs to another account');

  await phone.payments.startPurchase('annual', { accountId: phone.device.account.id, trial: false });
  expect(await phone.billing.restore()).toBe(true);
  expect(phone.standing()).toMatchObject({ kind: 'subscribed', plan: 'annual' });
});
