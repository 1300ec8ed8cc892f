import { runOf, startAlerts } from '@hair/client/reminders';
import { instantOf } from '@hair/core/calendar';
import { applyMove } from '@hair/core/wash';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { standInNotifier } from '../phone/standIns/reminders';
import { startTestApi } from '../support/api';
import { signedInDevice } from '../support/device';
import { memoryPorts } from '../support/memoryPorts';
import { daysAgo, sample } from '../support/samples';
import { MINUTE, runFrom } from './helpers';

let api;
beforeAll(async () => void (api = await startTestApi()));
afterAll(() => api.close());
afterEach(() => vi.unstubAllEnvs());

/** A phone with the wash day reminder on, and a wash due in four days. */
async function openPhone(answer?) {
  const her = await api.signUp();
  const device = await signedInDevice(api, her);
  const notifier = standInNotifier(answer);
  let now = Date.now();
  let look;
  const timer = (run) => {
    look = run;
    return () => undefined;
  };
  const ports = memoryPorts({ clock: { now: () => now }, timer });
  const alerts = startAlerts(device.account, notifier, ports);
  await device.records.put('reminder', 'wash_day', { enabled: true, time: '09:00' });
  await device.records.create('wash', sample('wash', { date: daysAgo(3) }).data);
  await alerts.ask();
  const times = () => [...notifier.system.pending.values()].map(({ at }) => at).sort();
  return {
    her,
    device,
    notifier,
    alerts,
    now,
    due: instantOf(daysAgo(-4), '09:00'),
    wake: ports.wake,
    relaunch: () => startAlerts(device.account, notifier, ports),
    expectPending: (...instants) => expect.poll(times, { interval: 1 }).toEqual(instants),
    pass(minutes) {
      now += minutes * MINUTE;
      look();
    },
  };
}

test('the plan is replaced after a sync, a change and a flight', async () => {
  const { her, device, due, expectPending, pass } = await openPhone();
  const day = daysAgo(-7);
  await expectPending(due);

  const laptop = await signedInDevice(api, her);
  await laptop.records.create('wash', sample('wash', { date: daysAgo(0) }).data);
  await laptop.sync();
  await device.sync();
  await expectPending(instantOf(day, '09:00'));

  await device.records.update('reminder', 'wash_day', { time: '18:00' });
  await expectPending(instantOf(day, '18:00'));

  vi.stubEnv('TZ', 'Africa/Lagos');
  pass(1);
  await expectPending(Date.parse(`${day}T17:00Z`));

  await device.records.update('reminder', 'wash_day', { enabled: false });
  await expectPending();
});

test('a step’s timer is scheduled, follows the run, and is announced once', async () => {
  const { device, notifier, alerts, now, due, expectPending, pass } = await openPhone();
  const run = runOf(device.account);
  await run.set(runFrom(now));
  await expectPending(now + 30 * MINUTE, due);
  await run.set(applyMove(run.get(), { type: 'skip' }, now));
  await expectPending(due);
  await run.set(applyMove(run.get(), { type: 'undo' }, now));

  pass(30);
  await expect.poll(alerts.due.get).toMatchObject({ title: 'Time’s up: A', body: 'Next: B' });
  pass(1);
  await alerts.ask();
  expect(notifier.system.announced).toHaveLength(1);
});

test('reminders are scheduled when she comes back from allowing them in Settings', async () => {
  const { notifier, alerts, due, wake, expectPending } = await openPhone('denied');
  expect(alerts.permission.get()).toBe('denied');
  await expectPending();
  await notifier.openSettings('denied');
  wake();
  await expectPending(due);
});

test('each launch sets the alarms again, since a force stop drops them and still lists them', async () => {
  const { notifier, due, expectPending, relaunch } = await openPhone();
  await expectPending(due);
  const add = vi.spyOn(notifier.alarms, 'add');
  relaunch();
  await expect.poll(() => add.mock.calls.map(([, { at }]) => at)).toEqual([due]);
});

test('signing out cancels everything, even a plan still being handed over', async () => {
  const { device, notifier } = await openPhone();
  const { add } = notifier.alarms;
  notifier.alarms.add = (id, alert) => new Promise(setImmediate).then(() => add(id, alert));
  await device.records.create('habit', sample('habit').data);
  await device.records.put('reminder', 'habit', { enabled: true, time: '20:00' });
  await device.client.signOut();
  await new Promise(setImmediate);
  expect(notifier.system.pending.size).toBe(0);
});
