import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { createCatalogue } from '@hair/client/catalogue';
import { openBeautyFactsProduct } from '@hair/core/catalogue';
import { starterProducts } from '@hair/core/catalogue/starter';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { DAY, HOUR } from '../../apps/api/src/durations';
import { readSubmissions } from '../../apps/api/src/modules/catalogue';
import { storeBatch } from '../../apps/api/src/modules/catalogue/import/store';
import { revise } from '../../apps/api/src/modules/catalogue/revisions';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/postgres';
import { startTestApi } from '../support/api';
import { networks, signedInDevice } from '../support/device';
import { sample } from '../support/samples';
import { add, correct, facts, LIST, newBarcode, review, saveIngredient, submit } from './helpers';

const starter = starterProducts();
let api, editor;

beforeAll(async () => {
  api = await startTestApi();
  editor = await api.signUp({ role: 'editor' });
});
afterAll(() => api.close());

/** A new member's phone. Its catalogue's clock and lookup timeout move only when a test moves them. */
async function newPhone() {
  const member = await api.signUp();
  const device = await signedInDevice(api, member);
  const open = () =>
    createCatalogue(device.account, {
      clock: { now: () => phone.elapsed },
      timer(run, delay) {
        if (delay === 0) run();
        else phone.timeOut = run;
        return () => {};
      },
      onWake: () => () => {},
    });
  const phone = Object.assign(device, {
    member,
    elapsed: 0,
    catalogue: open(),
    pull: () => phone.catalogue.refresh({ force: true }),
    find: async (query) => (await phone.catalogue.index.load()).search(query, 5000).map(({ name }) => name),
    async reopen(network) {
      phone.network = network;
      await phone.restart();
      phone.catalogue = open();
    },
  });
  return phone;
}

const imported = (count, name) =>
  Array.from({ length: count }, () => openBeautyFactsProduct(facts({ name })));

describe('lookup', () => {
  test('the device answers for what it has, and asks the API for the rest', async () => {
    const phone = await newPhone();
    const added = await add(editor);
    phone.requests.length = 0;
    expect(await phone.catalogue.lookup(starter[0].barcode.slice(1))).toEqual(starter[0]);
    expect(await phone.catalogue.lookup('not a barcode')).toBeNull();
    expect(phone.requests).toEqual([]);

    expect(await phone.catalogue.lookup(added.barcode)).toMatchObject(added);
    expect(await phone.catalogue.lookup(newBarcode())).toBeNull();
  });

  test('no signal, a hotel’s page and a slow server are all misses', async () => {
    const phone = await newPhone();
    const { barcode } = await add(editor);
    const slow = phone.holdReply(barcode);
    const answer = phone.catalogue.lookup(barcode);
    await slow.answered;
    phone.timeOut();
    expect(await answer).toBeNull();
    slow.release();

    for (const network of [networks.offline, networks.hotelWifi]) {
      phone.network = network;
      expect(await phone.catalogue.lookup(barcode)).toBeNull();
    }
  });

  test('a late answer fills only what she left empty', async () => {
    const phone = await newPhone();
    const { id: catalogId, barcode } = await add(editor);
    phone.network = networks.offline;
    const blank = sample('product', {
      barcode,
      name: 'Mine',
      brand: '',
      category: 'gel',
      ingredientText: '',
    }).data;
    const ids = await Promise.all([1, 2, 3].map(() => phone.records.create('product', blank)));
    for (const id of ids) await phone.catalogue.lookUpLater(barcode, id);
    const [typed, untouched, deleted] = ids;
    await phone.records.remove('product', deleted);

    await phone.reopen(networks.online);
    const reply = phone.holdReply(barcode);
    const syncing = phone.sync();
    await reply.answered;
    await phone.records.update('product', typed, { ingredientText: 'Water, Honey' });
    reply.release();
    await syncing;

    const filled = { catalogId, name: 'Mine', brand: 'Sample Naturals', category: 'gel' };
    expect(phone.records.get('product', typed)).toMatchObject({ ...filled, ingredientText: 'Water, Honey' });
    expect(phone.records.get('product', untouched)).toMatchObject({ ...filled, ingredientText: LIST });
    expect(await phone.sync()).toMatchObject({ phase: 'idle', waiting: 0 });
  });
});

describe('submissions', () => {
  test('one made offline is counted, outlasts a restart and a lost reply, and arrives once', async () => {
    const phone = await newPhone();
    phone.network = networks.offline;
    const product = facts();
    await phone.catalogue.submit(sample('product', { ...product, holyGrail: true }).data);
    await expect(phone.catalogue.submit(facts({ name: ' ' }))).rejects.toThrow('Give the product a name.');
    expect(await phone.sync()).toMatchObject({ waiting: 1 });

    let sent;
    await phone.reopen((send, { method, body }) => {
      if (method !== 'PUT') return send();
      sent = JSON.parse(body);
      return networks.losingReplies(send);
    });
    expect(await phone.sync()).toMatchObject({ waiting: 1 });
    expect(sent).toEqual(product);
    phone.network = networks.online;
    expect(await phone.sync()).toMatchObject({ waiting: 0 });
    expect(await readSubmissions(api.db, phone.member.id)).toMatchObject([{ ...product, status: 'pending' }]);
  });

  test('past a hundred in a day they wait for tomorrow, and sync carries on', async () => {
    const phone = await newPhone();
    await Promise.all(Array.from({ length: 100 }, () => submit(phone.member)));
    await phone.catalogue.submit(facts());
    expect(await phone.sync()).toMatchObject({ phase: 'idle', waiting: 1 });
    api.clock.advance(DAY);
    expect(await phone.sync()).toMatchObject({ waiting: 0 });
  });
});

describe('pulling', () => {
  test('corrections, removals, additions and ingredient changes all work offline', async () => {
    const phone = await newPhone();
    await phone.pull();
    await phone.catalogue.reader.load();
    const [, corrected, removed] = starter;
    await correct(editor, corrected, { name: 'Quince Rinse' });
    await review(editor, removed, 'approved', 'rejected');
    await add(editor, { name: 'Quince Butter' });
    await saveIngredient(editor, 'dimethicone', { addAliases: ['Slickium'] });
    await phone.pull();
    await expect.poll(() => phone.catalogue.reader.get().find('Slickium')?.id).toBe('dimethicone');

    await phone.reopen(networks.offline);
    expect(await phone.find('quince')).toEqual(['Quince Rinse', 'Quince Butter']);
    expect(await phone.catalogue.lookup(removed.barcode)).toBeNull();
    const { items } = (await phone.catalogue.reader.load()).read('Water, Slickium');
    expect(items[1].tags).toContain('buildup_silicone');
  });

  test('it keeps a rhythm of its own, and a pull with nothing new rebuilds nothing', async () => {
    const phone = await newPhone();
    await phone.catalogue.refresh();
    const index = await phone.catalogue.index.load();
    phone.requests.length = 0;
    await phone.sync();
    await phone.catalogue.refresh();
    expect(phone.requests).toEqual(['/api/sync']);

    phone.elapsed += HOUR;
    await Promise.all([phone.catalogue.refresh(), phone.catalogue.refresh()]);
    expect(phone.requests).toEqual(['/api/sync', '/api/catalog/changes']);
    expect(await phone.catalogue.index.load()).toBe(index);
  });

  test('a change that commits late is not skipped', async () => {
    const phone = await newPhone();
    let second;
    await revise(api.context, async (tx) => {
      await storeBatch(tx, imported(1, 'Tardy First'));
      second = add(editor, { name: 'Tardy Second' });
      const waiting = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
      await expect
        .poll(async () => (await api.context.pool.query(waiting)).rowCount, { timeout: 8000 })
        .toBe(1);
      await phone.pull();
    });
    await second;
    await phone.pull();
    expect(await phone.find('tardy')).toEqual(['Tardy First', 'Tardy Second']);
  });

  test('a long pull goes on from where a lost signal or a full device stopped it', async () => {
    const phone = await newPhone();
    await revise(api.context, (tx) => storeBatch(tx, imported(1100, 'Plentiful')));
    phone.network = (send) => ((phone.network = networks.offline), send());
    await phone.pull();
    expect((await phone.find('plentiful')).length).toBeGreaterThan(300);

    phone.network = networks.online;
    phone.store.full = true;
    await phone.pull();
    phone.store.full = false;
    phone.requests.length = 0;
    await phone.catalogue.refresh();
    expect(phone.requests).toHaveLength(2);
    expect(await phone.find('plentiful')).toHaveLength(1100);
  });

  test('after a restore the device matches the server again, though its numbers were given out twice', async () => {
    const run = promisify(execFile);
    const phone = await newPhone();
    const dump = path.join(api.mediaDir, 'backup.dump');
    await run('pg_dump', ['--format=custom', '--file', dump, api.databaseUrl]);
    await add(editor, { name: 'Epoch Lost' });
    await saveIngredient(editor, 'water', { addAliases: ['Lostium'] });
    await phone.pull();

    await api.stop();
    await dropDatabase(api.databaseUrl);
    await createDatabaseIfMissing(api.databaseUrl);
    await run('pg_restore', ['--exit-on-error', '--dbname', api.databaseUrl, dump]);
    await api.startServer({ settings: { port: Number(new URL(api.url).port) } });
    const names = ['Epoch 1', 'Epoch 2', 'Epoch 3'];
    for (const name of names) await add(editor, { name });

    await phone.pull();
    expect(await phone.find('epoch')).toEqual(names);
    expect((await phone.catalogue.reader.load()).find('Lostium')).toBeUndefined();
  });
});
