import { expect, test } from '@playwright/test';
import { spawnSync } from 'node:child_process';
import sharp from 'sharp';
import { withReadersPage } from '../../tools/read-photos/readersPage';
import { barcodePicture, labelPicture } from './support/packs';

test('a tilted, upside-down label reads on a second try after its model failed to load', async ({
  browser,
}) => {
  const lines = ['Water, Glycerin, Shea Butter,', 'Panthenol, Citric Acid'];
  const buffer = await labelPicture(browser, lines, 200);

  await withReadersPage(async (page) => {
    const read = () => page.evaluate(() => window.readChosenPhoto('labels'));
    await page.getByLabel('Photo').setInputFiles({ name: 'label.jpg', mimeType: 'image/jpeg', buffer });
    await page.route('**/*.onnx', (route) => route.fulfill({ status: 503 }));
    expect(await read()).toEqual({ error: expect.stringContaining('did not load') });
    await page.unrouteAll();
    expect(await read()).toEqual({ text: lines.join('\n') });
  });
});

test('read-photos reports bad files and still reads the rest', async () => {
  const photo = test.info().outputPath('slanted.jpg');
  await sharp(await barcodePicture('0854818000116'))
    .rotate(40)
    .withMetadata({ orientation: 6 })
    .toFile(photo);

  const command = ['run', '-s', 'read-photos', '--', 'barcodes', 'missing.jpg', 'package.json', photo];
  const { status, stdout } = spawnSync('npm', command, { encoding: 'utf8' });
  expect(
    stdout
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toEqual([
    { file: 'missing.jpg', code: null, error: 'There is no such file.' },
    { file: 'package.json', code: null, error: expect.stringContaining('not a picture') },
    { file: photo, code: '854818000116' },
  ]);
  expect(status).toBe(1);
});
