import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { starterProducts } from '../../packages/core/src/catalogue/starter';
import { chromiumPath } from '../../tools/chromium';
import { button, expect, field, seen, signIn, test } from './support/fixtures';
import { barcodePicture, labelPicture } from './support/packs';
import { choosePicture } from './support/photos';
import { choice, flagCards, heading, openScan } from './support/products';

const [known] = starterProducts();
const FEED = path.join(tmpdir(), `hair-camera-${process.pid}.mjpeg`);

test.use({
  launchOptions: {
    executablePath: chromiumPath(),
    args: [
      '--deny-permission-prompts',
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${FEED}`,
    ],
  },
});
test.beforeAll(async () => writeFile(FEED, await barcodePicture(known.barcode)));
test.afterAll(() => rm(FEED));

async function givePicture(page, opener, picture) {
  await choosePicture(page, await picture, button(page, opener));
  await button(page, 'Use photo').click();
}

test('the live camera reads a barcode with the API away', async ({ page, context, watch, newMember }) => {
  await signIn(page, await newMember());
  await openScan(page, 'Barcode');
  await expect(heading(page, 'The camera is off for this app')).toBeVisible();
  await expect(button(page, 'Type the list')).toBeVisible();
  await expect(button(page, 'Pick from gallery')).toBeVisible();
  await button(page, 'Paste the list').click();

  watch.expectFailedRequests();
  await context.route('**/api/**', (route) => route.abort());
  await context.grantPermissions(['camera']);
  await choice(page, 'Barcode').click();
  await expect(heading(page, known.name)).toBeVisible();
  await expect(seen(page, 'Formulas change')).toBeVisible();
});

test('with the API away, pictures of a new product give a verdict, and it is shared later', async ({
  page,
  context,
  browser,
  api,
  watch,
  newMember,
}) => {
  const member = await newMember();
  await signIn(page, member);
  watch.expectFailedRequests();
  await context.route('**/api/**', (route) => route.abort());
  await openScan(page, 'Barcode');
  await givePicture(page, 'Pick from gallery', barcodePicture('2001234567893'));
  await expect(field(page, 'Barcode')).toHaveValue('2001234567893');

  const lines = [
    'Directions: Apply to damp hair and style.',
    'Ingredients: Water, Glycerin, Cetearyl',
    'Alcohol, Shea Butter, Panthenol, Hydrolyzed',
    'Wheat Protein, Dimethicone, Citric Acid.',
  ];
  await givePicture(page, 'Photograph the ingredients', labelPicture(browser, lines.slice(0, 3), 90));
  await expect(page.getByRole('progressbar', { name: 'Reading the label' })).toBeVisible();
  await expect(field(page, 'Ingredients')).toHaveValue(/^Water, Glycerin, Cetearyl Alcohol/, {
    timeout: 60_000,
  });
  await givePicture(page, 'Add another photo', labelPicture(browser, lines.slice(2)));
  await expect(field(page, 'Ingredients')).toHaveValue(/Citric Acid/, { timeout: 60_000 });
  await field(page, 'Product name').fill('Aisle Find');
  await button(page, 'Save to shelf').click();

  await expect(seen(page, 'Recognized 8 of 8')).toBeVisible();
  await expect(flagCards(page)).toHaveText([/Protein.*6th on the label/, /Buildup.*7th on the label/]);

  await button(page, 'Go to shelf').click();
  await expect(seen(page, 'Saved on this device').first()).toBeVisible();

  await context.unrouteAll();
  await page.reload();
  const submitted = api.db.selectFrom('catalogProducts').select('name').where('submittedBy', '=', member.id);
  await expect.poll(() => submitted.execute()).toEqual([{ name: 'Aisle Find' }]);
});

test('a label photo becomes text that she can edit', async ({ page, browser, newMember }) => {
  await signIn(page, await newMember());
  await openScan(page, 'Label photo');
  await givePicture(
    page,
    'Take photo',
    labelPicture(browser, ['INGREDIENTS: AQUA, GLYCERIN,', 'PANTHENOL, PARFUM']),
  );
  await expect(field(page, 'Ingredients')).toHaveValue('AQUA, GLYCERIN, PANTHENOL, PARFUM', {
    timeout: 60_000,
  });
  await field(page, 'Ingredients').press('ControlOrMeta+End');
  await page.keyboard.insertText(', dimethicone');
  await button(page, 'Check ingredients').click();
  await expect(flagCards(page)).toHaveText([/Buildup.*5th on the label/]);
});
