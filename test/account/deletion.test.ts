import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { accountRoutes } from '@hair/core/accounts';
import { exportRoutes } from '@hair/core/export';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { markerOf } from '../../apps/api/src/modules/account/marker';
import { startTestApi } from '../support/api';
import { networks, signedInDevice } from '../support/device';
import { sample } from '../support/samples';
import { DAY, memberWithEverything } from './helpers';

let api;
beforeEach(async () => void (api = await startTestApi({ settings: { logLevel: 'silent' } })));
afterEach(() => api.close());

/** The tables, out of all that the catalog lists, in which some row matches. */
async function tablesWith(...traces) {
  const { pool } = api.context;
  const { rows: tables } = await pool.query(`
    select format('%I.%I', schemaname, tablename) as address, tablename as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`);
  const found = [];
  for (const { address, name } of tables) {
    const { rowCount } = await pool.query(`select from ${address} entire where entire::text ~* $1`, [
      traces.join('|'),
    ]);
    if (rowCount > 0) found.push(name);
  }
  return found.sort();
}

async function tablesThatNameUsers() {
  const { rows } = await api.context.pool.query(
    `select distinct conrelid::regclass::text as name from pg_constraint where confrelid = 'users'::regclass`,
  );
  return rows.map(({ name }) => name);
}

async function media() {
  const entries = await readdir(api.mediaDir, { recursive: true });
  return entries.filter((entry) => entry.includes(path.sep));
}

test.each([
  { erasePosts: false, interrupted: false, writing: ['posts', 'replies'] },
  { erasePosts: true, interrupted: true, writing: [] },
])(
  'deletion leaves nothing of hers (erasePosts: $erasePosts, interrupted: $interrupted)',
  async ({ erasePosts, interrupted, writing }) => {
    const { her, other, post, photos, receipts } = await memberWithEverything(api, 'Folasade', 'Tamarillo');
    await her.call(exportRoutes.link, { body: { today: '2027-01-08' } });
    const images = (await other.thread(post)).post.images.map(({ id }) => id);
    const traces = [her.id, 'Folasade', ...Object.values(photos), ...images];

    const stale = await signedInDevice(api, her);
    stale.network = networks.offline;
    await stale.records.create('product', sample('product', { name: 'Folasade offline' }).data);

    // A new table that refers to users fails here until she has a row in it.
    const used = await tablesWith(...traces);
    expect((await tablesThatNameUsers()).filter((name) => !used.includes(name))).toEqual([]);
    expect((await media()).filter((file) => file.endsWith('.jpg'))).toHaveLength(8);

    const server = await api.startServer();
    if (interrupted) vi.spyOn(server.context.files, 'remove').mockRejectedValue(new Error('EIO'));
    await server.as(her).call(accountRoutes.delete, { body: { password: her.password, erasePosts } });
    await server.close();
    if (interrupted) expect((await media()).join()).toContain(photos.growth);
    api.clock.advance(DAY);
    await api.settle();

    stale.network = networks.online;
    await stale.sync();
    await expect.poll(() => stale.client.account.get()).toBeNull();
    stale.client.close();

    expect(await tablesWith(...traces)).toEqual([]);
    expect(await tablesWith('Tamarill')).toEqual(writing);
    expect(await tablesWith(...receipts.map(({ transactionId }) => transactionId))).toEqual([
      'spent_receipts',
    ]);
    expect(await tablesWith(markerOf(her.id))).toEqual(['deleted_accounts']);
    expect(await media()).toEqual([expect.stringContaining(path.join('deleted-accounts', markerOf(her.id)))]);
  },
);
