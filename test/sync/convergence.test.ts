import { startSignIn } from '@hair/api';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { readRecords } from '../../apps/api/src/modules/sync';
import { startTestApi, type TestApi } from '../support/api';
import { networks, startDevice, type Device } from '../support/device';
import { product } from './helpers';

const SCHEDULES = Number(process.env.SYNC_SCHEDULES ?? 32);
/** Each lane has its own seed. They run side by side, since much of a schedule is spent waiting. */
const LANES = [1, 2, 3, 4];
const IDS = ['a1', 'a2', 'b1'];
const YEAR = 365 * 86_400_000;

const device = fc.nat(2);
const weighted = <T>(choices: [number, fc.Arbitrary<T>][]) =>
  fc.oneof(...choices.map(([weight, arbitrary]) => ({ weight, arbitrary })));
const stepOf = (type: string, fields = {}) => fc.record({ type: fc.constant(type), device, ...fields });

const write = weighted([
  [9, stepOf('edit', { id: fc.constantFrom(...IDS) })],
  [1, stepOf('remove', { id: fc.constantFrom(...IDS) })],
]);
const upset = fc.oneof(stepOf('restart'), stepOf('signInAgain'));
const step = weighted([
  [10, write],
  [4, stepOf('sync')],
  [2, stepOf('syncLosingReply')],
  [
    2,
    stepOf('syncSlowly', {
      meanwhile: fc.array(
        weighted([
          [4, write],
          [1, upset],
        ]),
        { minLength: 1, maxLength: 3 },
      ),
    }),
  ],
  [1, stepOf('syncOnFullDisk')],
  [1, stepOf('syncAllAtOnce')],
  [2, stepOf('setClock', { skew: fc.constantFrom(-30 * YEAR, -60_000, 0, 60_000, 30 * YEAR) })],
  [1, upset],
]);

/** Three devices of one member, and a record of what she did on them that knows nothing of stamps. */
async function startWorld(api: TestApi) {
  const { member } = await api.signUp();
  const devices = await Promise.all([0, 1, 2].map(() => startDevice(api)));
  /** Every value written, with the value that it replaced on her screen. */
  const writes = new Map<string, { id: string; replaced: string | undefined }>();
  const deleted = new Set<string>();
  const shown = (on: Device, id: string) => on.records.get('product', id)?.name;
  const history = new Map(
    devices.map((on) => [on, new Map(IDS.map((id) => [id, [] as (string | undefined)[]]))]),
  );
  const ancestors = (name?: string) => (name ? [name, ...ancestors(writes.get(name).replaced)] : []);

  async function over(network, on: Device, work) {
    on.network = network;
    await work();
    on.network = networks.online;
  }

  const actions = {
    async edit(on: Device, { id }) {
      const [name, replaced] = [`v${writes.size}`, shown(on, id)];
      try {
        await (replaced
          ? on.records.update('product', id, { name })
          : on.records.put('product', id, product({ name })));
        writes.set(name, { id, replaced });
      } catch (error) {
        if (replaced || !deleted.has(id)) throw error;
      }
    },
    async remove(on: Device, { id }) {
      if (!shown(on, id)) return;
      await on.records.remove('product', id);
      deleted.add(id);
    },
    sync: (on: Device) => on.sync(),
    syncLosingReply: (on: Device) => over(networks.losingReplies, on, on.sync),
    async syncSlowly(on: Device, { meanwhile }) {
      const reply = on.holdReply('/sync');
      const round = on.sync();
      await reply.answered;
      for (const inner of meanwhile) await actions[inner.type](on, inner);
      watch();
      reply.release();
      await round;
    },
    async syncOnFullDisk(on: Device) {
      on.store.full = true;
      await on.sync();
      on.store.full = false;
    },
    syncAllAtOnce: () => Promise.all(devices.map((on) => on.sync())),
    setClock: (on: Device, { skew }) => void (on.skew = skew),
    restart: (on: Device) => on.restart(),
    // A real sign-in, handed to the device without the cost of checking a password.
    signInAgain: (on: Device) =>
      over(
        async () => Response.json(await startSignIn(api.context, api.db, member)),
        on,
        () => on.signIn({ email: member.email, password: '' }),
      ),
  };

  /** No screen ever goes back to a value that it has moved past, or shows again what it saw deleted. */
  function watch() {
    for (const [on, byId] of history) {
      for (const [id, before] of byId) {
        const now = shown(on, id);
        if (now === before.at(-1)) continue;
        expect(before, `${id} came back`).not.toContain(undefined);
        if (now) expect(before.flatMap(ancestors), `${id} went back`).not.toContain(now);
        else expect(deleted, `${id} vanished`).toContain(id);
        before.push(now);
      }
    }
  }

  async function expectAgreement() {
    // The third device pushes last, so only the other two need to pull again.
    for (const index of [0, 1, 2, 0, 1]) await devices[index].sync();
    watch();
    const onServer = await readRecords(api.db, member.id);
    for (const on of devices) expect(on.status).toMatchObject({ phase: 'idle', waiting: 0, refused: [] });
    const replaced = [...writes.values()].map((written) => written.replaced);
    for (const id of IDS) {
      const final = onServer.find((record) => record.id === id)?.data.name;
      for (const on of devices) expect(shown(on, id)).toBe(final);
      const latest = [...writes.keys()].filter(
        (name) => writes.get(name).id === id && !replaced.includes(name),
      );
      expect(deleted.has(id) || latest.length === 0 ? [undefined] : latest).toContain(final);
    }
  }

  for (const on of devices) await actions.signInAgain(on);
  return {
    async perform(next) {
      await actions[next.type](devices[next.device], next);
      watch();
    },
    expectAgreement,
  };
}

let api: TestApi;
beforeAll(async () => void (api = await startTestApi()));
afterAll(() => api.close());

test.concurrent.for(LANES)(
  'three devices agree, drain, keep every last edit and revive nothing (seed %i)',
  { timeout: 60_000 + SCHEDULES * 1000 },
  async (seed) => {
    const schedules = fc.array(step, { minLength: 8, maxLength: 30, size: 'max' });
    const holds = fc.asyncProperty(schedules, async (schedule) => {
      const world = await startWorld(api);
      for (const next of schedule) await world.perform(next);
      await world.expectAgreement();
    });
    await fc.assert(holds, { seed, numRuns: Math.ceil(SCHEDULES / LANES.length) });
  },
);
