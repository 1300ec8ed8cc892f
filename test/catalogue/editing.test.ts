import { randomUUID } from 'node:crypto';
import { barcodeRoute, catalogChangesRoute, submitProductRoute } from '@hair/core/catalogue';
import { editorRoutes } from '@hair/core/catalogue/editing';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { deleteAccount } from '../../apps/api/src/modules/account/deletion';
import { readSubmissions } from '../../apps/api/src/modules/catalogue';
import { currentReader } from '../../apps/api/src/modules/catalogue/ingredients';
import { startTestApi } from '../support/api';
import { signedInDevice } from '../support/device';
import { sample } from '../support/samples';
import { add, correct, LIST, lookUp, newBarcode, review, saveIngredient, submit } from './helpers';

let api, editor, member, other;

beforeAll(async () => {
  api = await startTestApi();
  [editor, member, other] = await Promise.all([api.signUp({ role: 'editor' }), api.signUp(), api.signUp()]);
});
beforeEach(async () => {
  await api.db.deleteFrom('catalogProducts').where('source', '<>', 'open_beauty_facts').execute();
});
afterAll(() => api.close());

const queue = async () => (await editor.call(editorRoutes.queue)).items;
const search = (query) => editor.call(editorRoutes.products, { query });

describe('lookup', () => {
  test('a new server finds a starter product by any spelling of its barcode', async () => {
    for (const code of ['858380002141', '0858380002141', '00858380002141', '8 58380 00214 1']) {
      expect(await lookUp(member, code)).toMatchObject({ brand: 'As I Am', name: 'Coconut Co-Wash' });
    }
  });

  test('it costs one indexed query beyond reading the sign-in', async () => {
    const { pool } = api.context;
    const spy = vi.spyOn(pool, 'query');
    await lookUp(member, newBarcode());
    const queries = spy.mock.calls.map(([query]) => query);
    spy.mockRestore();
    expect(queries).toHaveLength(2);

    // The planner would rightly scan a table this small.
    const text = queries[1].text.replace('$1', `'${newBarcode()}'`);
    const [, plan] = await pool.query(`set local enable_seqscan = off; explain ${text}`);
    expect(JSON.stringify(plan.rows)).toContain('Index Cond: (barcode =');
  });

  test('a miss is an ordinary answer, and a wrong check digit says so', async () => {
    const miss = await member.send(barcodeRoute, { params: { code: newBarcode() } });
    expect([miss.status, await miss.json()]).toEqual([200, { product: null }]);
    await expect(lookUp(member, '858380002142')).rejects.toThrow(/check digit/);
  });
});

describe('the queue', () => {
  test('no member hears of a product that was never approved', async () => {
    const [pending, rejected] = [await submit(member), await submit(member)];
    await correct(editor, pending, { name: 'Renamed' });
    await review(editor, rejected, 'pending', 'rejected');

    const pulled = JSON.stringify(await other.call(catalogChangesRoute));
    for (const { id, barcode } of [pending, rejected]) {
      expect(await lookUp(other, barcode)).toBeNull();
      expect(pulled).not.toContain(id);
    }
    for (const route of Object.values(editorRoutes)) {
      expect((await other.send(route, { params: pending })).status).toBe(403);
    }
  });

  test('duplicates are shown together, and approving one settles the rest', async () => {
    const first = await submit(member);
    const alone = await submit(member, { barcode: null });
    const alsoAlone = await submit(other, { barcode: null });
    const second = await submit(other, { barcode: `0${first.barcode}`, name: 'Curl Cream' });
    const groups = async () => (await queue()).map(({ submissions }) => submissions.map(({ id }) => id));
    expect(await groups()).toEqual([[first.id, second.id], [alone.id], [alsoAlone.id]]);
    expect(JSON.stringify(await queue())).not.toContain(member.id);

    await review(editor, second, 'pending', 'approved');
    await review(editor, alone, 'pending', 'approved');
    expect(await lookUp(member, first.barcode)).toMatchObject({ name: 'Curl Cream', source: 'member' });
    expect(await groups()).toEqual([[alsoAlone.id]]);
  });

  test('an approved product gives way only to an editor who knows of it', async () => {
    const current = await add(editor, { name: 'Old Formula' });
    const newer = await submit(member, { barcode: current.barcode });
    expect(await queue()).toMatchObject([{ current: { id: current.id }, waiting: 1 }]);

    await expect(review(editor, newer, 'pending', 'approved')).rejects.toThrow('“Old Formula” already has');
    await review(editor, newer, 'pending', 'approved', current.id);
    expect(await lookUp(member, current.barcode)).toMatchObject({ id: newer.id });
  });

  test('keeping the current version rejects its challengers, and correcting it does not', async () => {
    const current = await add(editor);
    await submit(member, { barcode: current.barcode });
    await correct(editor, current, { brand: 'Sample' });
    expect(await queue()).toHaveLength(1);
    await review(editor, current, 'approved', 'approved');
    expect(await queue()).toEqual([]);
    expect(await lookUp(member, current.barcode)).toMatchObject({ id: current.id });
  });

  test('an editor with an old queue cannot overturn a decision', async () => {
    const product = await submit(member);
    await review(editor, product, 'pending', 'approved');
    await review(editor, product, 'pending', 'approved');
    await expect(review(editor, product, 'pending', 'rejected')).rejects.toMatchObject({ status: 409 });
    expect(await lookUp(member, product.barcode)).not.toBeNull();
  });

  test('sending a product again adds nothing and changes nothing, whoever sends it', async () => {
    const { id, ...body } = await submit(member);
    await submit(member, body);
    await correct(editor, { id }, { name: 'Corrected' });
    for (const sender of [member, other]) await sender.call(submitProductRoute, { params: { id }, body });
    expect(await queue()).toMatchObject([{ submissions: [{ name: 'Corrected' }] }]);
  });

  test('deleting her account removes what was never approved, and unlinks the rest', async () => {
    const leaver = await api.signUp();
    const [approved, rejected] = [await submit(leaver), await submit(leaver), await submit(leaver)];
    await review(editor, approved, 'pending', 'approved');
    await review(editor, rejected, 'pending', 'rejected');
    const exported = await readSubmissions(api.db, leaver.id);
    expect(exported.map(({ status }) => status)).toEqual(['approved', 'rejected', 'pending']);

    await deleteAccount(api.context, { userId: leaver.id, erasePosts: false });
    const left = api.db
      .selectFrom('catalogProducts')
      .select(['id', 'submittedBy'])
      .where('source', '=', 'member');
    expect(await left.execute()).toEqual([{ id: approved.id, submittedBy: null }]);
  });
});

describe('products', () => {
  test('two approved products cannot share a barcode, even when added at once', async () => {
    const barcode = newBarcode();
    const results = await Promise.allSettled([add(editor, { barcode }), add(editor, { barcode })]);
    const taken = { status: 409, field: 'barcode' };
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([{ reason: taken }]);
    await expect(correct(editor, await add(editor), { barcode })).rejects.toMatchObject(taken);
  });

  test('editors search by words or barcode, with filters and in pages', async () => {
    const bare = await add(editor, { ingredientText: '' });
    await correct(editor, bare, { name: 'Zuri’s 100% Crème' });
    const removed = await add(editor);
    await review(editor, removed, 'approved', 'rejected');

    for (const query of [{ search: 'creme ZURIS 100%' }, { search: bare.barcode }, { show: 'no_list' }]) {
      expect(await search(query)).toMatchObject({ total: 1, items: [{ id: bare.id }] });
    }
    expect(await search({ show: 'rejected' })).toMatchObject({ items: [{ id: removed.id }] });
    const pages = [await search({}), await search({ offset: 20 })];
    expect(new Set(pages.flatMap(({ items }) => items.map(({ id }) => id))).size).toBe(40);
  });
});

describe('ingredients', () => {
  test('a name that is taken is refused, however it is written', async () => {
    await expect(saveIngredient(editor, 'glycerin', { addAliases: [' AQUA. '] })).rejects.toMatchObject({
      field: 'aliases',
      message: '“AQUA.” already belongs to Water.',
    });
    await expect(saveIngredient(editor, randomUUID(), { inciName: 'dimethicone' })).rejects.toMatchObject({
      field: 'inciName',
    });
    await expect(saveIngredient(editor, 'no-such', { tags: [] })).rejects.toMatchObject({ status: 404 });

    const race = ['water', 'glycerin'].map((id) => saveIngredient(editor, id, { addAliases: ['Dewdrop'] }));
    expect((await Promise.allSettled(race)).map(({ status }) => status).sort()).toEqual([
      'fulfilled',
      'rejected',
    ]);
  });

  test('each change keeps the others', async () => {
    await saveIngredient(editor, 'panthenol', { addAliases: ['Panthex', 'Panthix'], tags: ['hold'] });
    await saveIngredient(editor, 'panthenol', { removeAliases: ['Panthix'], families: ['waxes'] });
    const reader = await currentReader(api.db);
    expect(reader.find('Panthex')).toMatchObject({
      inciName: 'Panthenol',
      tags: ['hold'],
      families: ['waxes'],
    });
    expect(reader.find('Panthix')).toBeUndefined();
  });

  test('unrecognized names are counted from shared labels only, until they become aliases', async () => {
    const label = (names) => ({ ingredientText: `Aloe Vera, ${names}, ${LIST}` });
    for (const sender of [member, other]) await submit(sender, label('Zorblax, ZORBLAX'));
    const added = await add(editor, label('ZORBLAX'));
    await review(editor, await submit(member, label('Spamium')), 'pending', 'rejected');
    const phone = await signedInDevice(api, member);
    await phone.records.create('product', sample('product', label('Secretium')).data);
    await phone.sync();

    const { names } = await editor.call(editorRoutes.unrecognized);
    expect(names[0]).toMatchObject({ name: 'ZORBLAX', labels: 3 });
    expect(JSON.stringify(names)).not.toMatch(/Spamium|Secretium/);

    await saveIngredient(editor, 'glycerin', { addAliases: ['Zorblax'] });
    expect(JSON.stringify(await editor.call(editorRoutes.unrecognized))).not.toMatch(/zorblax/i);

    await correct(editor, added, label('ZORBLAX, Quuxite'));
    expect(JSON.stringify(await editor.call(editorRoutes.unrecognized))).toContain('Quuxite');
    await saveIngredient(editor, 'glycerin', { removeAliases: ['Zorblax'] });
    expect((await editor.call(editorRoutes.unrecognized)).names[0]).toEqual(names[0]);
  });
});
