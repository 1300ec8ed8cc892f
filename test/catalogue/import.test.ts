import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { catalogChangesRoute } from '@hair/core/catalogue';
import { starterProducts } from '@hair/core/catalogue/starter';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { importProducts } from '../../apps/api/src/modules/catalogue/import/importProducts';
import { startTestApi } from '../support/api';
import { runOperator } from '../support/operator';
import { add, correct, LIST, lookUp, newBarcode, review } from './helpers';

let api, editor;

beforeAll(async () => {
  api = await startTestApi();
  editor = await api.signUp({ role: 'editor' });
});
afterAll(() => api.close());

const HEADER = 'code\turl\tproduct_name\tbrands\tcategories_tags\tingredients_text';

const row = ({ code = newBarcode(), name = 'Curl Shampoo', brand = 'Sample', tags = '', list = LIST } = {}) =>
  [code, '', name, brand, tags, list].join('\t');

const exportOf = (rows) => `${[HEADER, ...rows].join('\n')}\n`;

async function saved(content, name = 'products.csv') {
  const file = path.join(api.mediaDir, name);
  await writeFile(file, content);
  return file;
}

const importFile = async (content, name?) =>
  importProducts(api.context, await saved(content, name), () => {});
const importRows = async (...rows) => (await importFile(exportOf(rows))).outcomes;

test('the command accounts for every row of a gzipped export', async () => {
  const code = newBarcode();
  const rows = [
    row({ code }),
    row({ code: `0${code}`, name: 'Later Shampoo' }),
    row({ list: '' }),
    row({ code: starterProducts()[0].barcode }),
    row({ name: 'Toothpaste' }),
    row({ code: '0858380002142' }),
    row({ code: '2000000003579' }),
    row({ name: '', tags: 'en:shampoos' }),
    'cut\tshort',
  ];
  const log = vi.spyOn(console, 'log').mockImplementation(() => {});
  await runOperator(api, 'import-catalogue', await saved(gzipSync(exportOf(rows)), 'products.csv.gz'));
  const [[printed]] = log.mock.calls;
  log.mockRestore();

  expect(printed.split(/\n */)).toEqual([
    'Rows read: 9',
    '2 added',
    '0 updated',
    '0 unchanged',
    '1 skipped: an editor or the starter file has settled this barcode',
    '1 skipped: not a hair product',
    '2 skipped: the barcode is not valid, or is for use inside one shop',
    '1 skipped: an earlier row has the same barcode',
    '1 skipped: no name, or one of over 200 characters',
    '1 skipped: the wrong number of columns, or text that is not UTF-8',
    'Imported by name only, for want of a usable ingredient list: 1',
  ]);
  expect(await lookUp(editor, code)).toMatchObject({
    name: 'Curl Shampoo',
    category: 'shampoo',
    ingredientText: LIST,
  });
});

test('escapes are undone, and a stray quotation mark swallows nothing', async () => {
  const codes = [newBarcode(), newBarcode(), newBarcode()];
  const names = ['"Big Shampoo', 'Cr&egrave;me &amp; &quot;Curl&quot; Shampoo', '"Shampoo, ""Mild"""'];
  const text = exportOf(codes.map((code, index) => row({ code, name: names[index] })));
  await importFile(`\uFEFF${text.replaceAll('\n', '\r\n\r\n')}`);
  const found = await Promise.all(codes.map((code) => lookUp(editor, code)));
  expect(found.map(({ name }) => name)).toEqual([
    '"Big Shampoo',
    'Crème & "Curl" Shampoo',
    'Shampoo, "Mild"',
  ]);
});

test.each(['\n', '\r\n', '\r'])('lines may end in %j', async (ending) => {
  const { outcomes } = await importFile(exportOf([row(), row()]).replaceAll('\n', ending));
  expect(outcomes).toEqual({ added: 2 });
});

test('an import notes the names that it did not recognize', async () => {
  const code = newBarcode();
  await importRows(row({ code, list: `${LIST}, Zorblax, Honey` }));
  const stored = api.db.selectFrom('catalogProducts').select('unrecognized').where('barcode', '=', code);
  expect(await stored.execute()).toEqual([{ unrecognized: ['Zorblax'] }]);
});

test.each([
  ['a scrap', 'Curl Shampoo', 'Aqua', false],
  ['directions', 'Curl Shampoo', 'Massage into wet hair, lather, rinse well.', false],
  ['an endless text', 'Curl Shampoo', `${LIST}, `.repeat(400), false],
  ['selling points', 'Leave-In Cream', 'Shea Butter, Coconut Oil, Olive Oil, Jojoba Oil, Argan Oil', false],
  ['a pure oil', 'Castor Hair Oil', 'Ricinus Communis Seed Oil', true],
])('%s as the list of a %s', async (_, name, list, kept) => {
  const code = newBarcode();
  await importRows(row({ code, name, list }));
  expect(await lookUp(editor, code)).toMatchObject({ name, ingredientText: kept ? list : '' });
});

test('importing again sends devices only what changed', async () => {
  const [same, code] = [row(), newBarcode()];
  await importRows(same, row({ code }));
  const { cursor } = await editor.call(catalogChangesRoute);
  expect(await importRows(same, row({ code, name: 'Renamed Shampoo' }))).toEqual({
    unchanged: 1,
    updated: 1,
  });
  const { products } = await editor.call(catalogChangesRoute, { query: { cursor } });
  expect(products).toMatchObject([{ barcode: code, name: 'Renamed Shampoo' }]);
});

test('an import undoes nothing that an editor did', async () => {
  const codes = [newBarcode(), newBarcode(), newBarcode()];
  await importRows(...codes.map((code) => row({ code })));
  const [renamed, removed, moved] = await Promise.all(codes.map((code) => lookUp(editor, code)));
  const barcode = newBarcode();
  await correct(editor, renamed, { name: 'Corrected' });
  await review(editor, removed, 'approved', 'rejected');
  await correct(editor, moved, { barcode });
  codes.push(barcode, (await add(editor)).barcode);

  const catalogue = () => Promise.all(codes.map((code) => lookUp(editor, code)));
  const before = await catalogue();
  expect(await importRows(...codes.map((code) => row({ code, name: 'Newer Shampoo' })))).toEqual({
    curated: 5,
  });
  expect(await catalogue()).toEqual(before);
});

test.each([
  [
    'with commas',
    exportOf([row()]).replaceAll('\t', ','),
    'a.csv',
    /lacks these columns: code.*tab-separated/,
  ],
  ['that is empty', '', 'a.csv', /is empty/],
  ['with no line breaks', 'x'.repeat(1_100_000), 'a.csv', /over 1 MB/],
  ['that is half downloaded', gzipSync(exportOf([row()])).subarray(0, 40), 'a.csv.gz', /cut short/],
])('a file %s is refused with the reason', async (_, content, name, reason) => {
  await expect(importFile(content, name)).rejects.toThrow(reason);
});
