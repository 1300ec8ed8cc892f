import { readRecords } from '../../apps/api/src/modules/sync';
import { starterProducts } from '../../packages/core/src/catalogue/starter';
import { portrait } from '../photos/pictures';
import { samplePath, sampleRecords } from '../support/samples';
import { button, expect, field, openTab, seen, signIn } from './support/fixtures';
import { cachedPaths, takeUpdate, test, waitForOfflineCopy, writeNextVersion } from './support/offline';
import { barcodePicture, labelPicture } from './support/packs';
import { addPhoto, choosePicture, expectBlurredPortrait, photosOnServer } from './support/photos';
import { heading, row } from './support/products';
import { screens } from './support/screens';

const NEED_A_SIGNAL = ['auth', 'catalogue', 'community', 'moderation'];

const privatePaths = screens
  .filter(({ feature }) => !NEED_A_SIGNAL.includes(feature))
  .map(({ path }) => samplePath(path));

test('with no signal and an expired token, every private screen opens cold, and her saves arrive later', async ({
  page: online,
  api,
  signal,
  newMember,
}) => {
  test.slow();
  const member = await newMember({ premium: true, records: sampleRecords });
  await signIn(online, member);
  await waitForOfflineCopy(online);
  const browser = await online.context().newCDPSession(online);
  const { errors, data } = await browser.send('Page.getAppManifest');
  expect([errors, JSON.parse(data).display]).toEqual([[], 'standalone']);

  const page = await signal.loseAndQuit();
  api.clock.advance(60 * 60_000);
  await page.clock.setSystemTime(api.clock.now());
  expect(privatePaths.length).toBeGreaterThan(40);
  for (const path of privatePaths) {
    await page.goto(`/${path}`);
    await expect(page.getByRole('heading').first(), path).toBeVisible();
    await expect(seen(page, 'This screen didn’t open'), path).toBeHidden();
  }

  await page.goto('/shelf/add');
  await field(page, 'Product name').fill('Aisle Find');
  await button(page, 'Save to shelf').click();
  await page.getByRole('checkbox', { name: 'Moisturize' }).click();
  await openTab(page, 'Me');
  await row(page, member.email).click();
  await row(page, 'Backup and sync Saved on this device · 2 changes waiting').click();
  await expect(page).toHaveURL('/me/sync');
  await page.reload();
  await expect(heading(page, 'Saved on this device')).toBeVisible();
  await expect(seen(page, '2 changes', { exact: true })).toBeVisible();

  await signal.regain();
  await expect(heading(page, 'Everything is backed up')).toBeVisible();
  expect(JSON.stringify(await readRecords(api.db, member.id))).toContain('Aisle Find');
  expect((await cachedPaths(page)).filter((path) => path.startsWith('/api'))).toEqual([]);
});

test('a barcode, a label and a face blur work offline, although she never used them online', async ({
  page: online,
  api,
  browser,
  signal,
  newMember,
}) => {
  const [known] = starterProducts();
  const label = await labelPicture(browser, ['INGREDIENTS: AQUA, GLYCERIN,', 'PANTHENOL, PARFUM']);
  const member = await newMember();
  await signIn(online, member);
  await waitForOfflineCopy(online);
  const page = await signal.loseAndQuit();

  await page.goto('/scan?mode=barcode');
  await choosePicture(page, await barcodePicture(known.barcode), button(page, 'Pick from gallery'));
  await button(page, 'Use photo').click();
  await expect(heading(page, known.name)).toBeVisible();

  await page.goto('/scan?mode=label');
  await choosePicture(page, label, button(page, 'Take photo'));
  await button(page, 'Use photo').click();
  await expect(field(page, 'Ingredients')).toHaveValue('AQUA, GLYCERIN, PANTHENOL, PARFUM', {
    timeout: 60_000,
  });
  await button(page, 'Check ingredients').click();
  await expect(seen(page, 'Recognized 4 of 4')).toBeVisible();

  await page.goto('/growth/new');
  await expectBlurredPortrait(await addPhoto(page, await portrait(), { blur: true }));
  await button(page, 'Save entry').click();
  await expect(seen(page, 'Entry saved.')).toBeVisible();
  await signal.regain();
  await expect(async () => expect(await photosOnServer(api, member)).toHaveLength(2)).toPass();
});

test('two tabs share her records, and a new version takes no form or code from either', async ({
  page: writing,
  context,
  api,
  signal,
  newMember,
}) => {
  const script = (tab) => tab.locator('script[type="module"]');
  await signIn(writing, await newMember());
  await waitForOfflineCopy(writing);
  const oldCode = (await cachedPaths(writing)).filter((path) => path.endsWith('.js'));
  await writing.goto('/shelf/add');
  await field(writing, 'Product name').fill('Half Typed');

  await api.serve(await writeNextVersion(test.info().outputPath('next')));
  const other = await context.newPage();
  await other.goto('/shelf');
  await takeUpdate(other);
  await expect(script(other)).toHaveAttribute('src', /-next\.js$/);

  await (await context.newCDPSession(writing)).send('Network.clearBrowserCache');
  await context.setOffline(true);
  await expect(script(writing)).not.toHaveAttribute('src', /-next\.js$/);
  await button(writing, 'Save to shelf').click();
  await expect(seen(other, 'Half Typed')).toBeVisible();
  await waitForOfflineCopy(other);
  // Asked from the new tab: after a test has stopped a worker, Chromium can leave an older tab cut off from it.
  const lost = await other.evaluate(async (paths) => {
    const failed = [];
    for (const path of paths)
      await fetch(path).then(
        (file) => file.text(),
        () => failed.push(path),
      );
    return failed;
  }, oldCode);
  expect(lost).toEqual([]);

  const page = await signal.loseAndQuit();
  await waitForOfflineCopy(page);
  await expect(script(page)).toHaveAttribute('src', /-next\.js$/);
  await expect
    .poll(async () => (await cachedPaths(page)).filter((path) => oldCode.includes(path)))
    .toEqual([]);
});
