import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { plain } from '../photos/pictures';
import { daysAgo, sample } from '../support/samples';
import { button, expect, field, openTab, seen, signIn, test } from './support/fixtures';
import { addPhoto, photosOnDevice, photosOnServer } from './support/photos';

test('Compare shows both photos in date order, with the change @acceptance-9', async ({
  page,
  api,
  newMember,
}) => {
  const member = await newMember();
  await signIn(page, member);
  await openTab(page, 'Growth');
  for (const [length, date, color] of [
    ['23', daysAgo(0), 'blue'],
    ['20', daysAgo(120), 'red'],
  ]) {
    await button(page, 'New entry').click();
    await addPhoto(page, await plain(300, 400, color));
    await field(page, 'Date').fill(date);
    await field(page, 'Length (cm)').fill(length);
    await button(page, 'Save entry').click();
  }
  await button(page, 'Compare').click();
  await expect(seen(page, '+3 cm', { exact: true })).toBeVisible();
  await expect(seen(page, 'over 4 months')).toBeVisible();

  const shown = await page.getByRole('img', { name: 'beside' }).locator('img').getAttribute('src');
  const picture = Buffer.from(shown.split(',')[1], 'base64');
  const pixels = await sharp(picture).resize(8, 8, { fit: 'fill', kernel: 'nearest' }).raw().toBuffer();
  const colorAt = (column) =>
    [...pixels.subarray((16 + column) * 3, (17 + column) * 3)].map((value) => Math.round(value / 255));
  expect([colorAt(1), colorAt(6)]).toEqual([
    [1, 0, 0],
    [0, 0, 1],
  ]);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Save or share').click(),
  ]);
  expect((await readFile(await download.path())).equals(picture)).toBe(true);

  await button(page, 'Post as a length check').click();
  await expect(field(page, 'Title')).toHaveValue('+3 cm over 4 months');
  await expect(button(page, 'View photo 1')).toBeVisible();
  // Each in two sizes: her two photos, and on the device also the draft's.
  expect(await photosOnDevice(page)).toHaveLength(6);
  await expect.poll(() => photosOnServer(api, member)).toHaveLength(4);
});

test('a length is typed as she says it, edited without drift, and leads to a goal', async ({
  page,
  newMember,
}) => {
  await signIn(
    page,
    await newMember({ records: [sample('growthEntry', { id: 'first', date: daysAgo(61), lengthCm: 19 })] }),
  );
  await openTab(page, 'Growth');
  await button(page, 'New entry').click();
  await button(page, 'Save entry').click();
  await expect(page.getByRole('alert')).toHaveText('Add a photo, a length, or both.');
  await page.getByRole('radio', { name: 'Inches' }).click();
  await field(page, 'Length (in)').fill('8 1/2');
  await page.getByRole('radio', { name: 'Shoulder' }).click();
  await button(page, 'Save entry').click();
  await expect(seen(page, '8.5 in', { exact: true })).toBeVisible();
  await expect(seen(page, 'Growing about 0.5 in a month.')).toBeVisible();

  await button(page, 'Set a goal length').click();
  await field(page, 'Goal length (in)').fill('12');
  await button(page, 'Save goal').click();
  await expect(page.getByRole('button', { name: /Goal: 12 in Around \w+ \d{4}/ })).toBeVisible();

  await page.goto('/growth/entries/first');
  await expect(field(page, 'Length (in)')).toHaveValue('7.5');
  await field(page, 'Note').fill('Before the braids');
  await button(page, 'Save entry').click();
  await expect(seen(page, 'Entry saved.')).toBeVisible();
  await page.goto('/growth/entries/first');
  await page.getByRole('radio', { name: 'Centimeters' }).click();
  await expect(field(page, 'Length (cm)')).toHaveValue('19');
});

test('without Premium, older entries show only their date and can be deleted @account', async ({
  page,
  newMember,
}) => {
  const records = [11, 20, 21, 22].map((lengthCm, index) =>
    sample('growthEntry', { id: `e${index}`, lengthCm, date: daysAgo(120 - index * 30) }),
  );
  await signIn(page, await newMember({ records }));
  await page.goto('/growth/compare?one=e0&other=e3');
  await expect(seen(page, '+2 cm', { exact: true })).toBeVisible();
  await button(page, 'Change first').click();
  await expect(seen(page, /cm stretched/)).toHaveText([/^21/, /^20/]);
  await seen(page, '21 cm stretched').click();
  await expect(seen(page, '+1 cm', { exact: true })).toBeVisible();
  await page.goto('/growth/entries');
  await expect(seen(page, 'See your whole journey')).toBeVisible();
  await expect(seen(page, /cm stretched/)).toHaveText([/^22/, /^21/, /^20/]);
  await page.getByRole('button', { name: 'Delete the entry of' }).click();
  await button(page, 'Delete').click();
  await expect(seen(page, 'See your whole journey')).toBeHidden();
});
