import { readRecords } from '../../apps/api/src/modules/sync';
import { portrait } from '../photos/pictures';
import { daysAgo, sample } from '../support/samples';
import { button, expect, field, openTab, seen, signIn, test } from './support/fixtures';
import { addPhoto, photosOnDevice } from './support/photos';
import { heading, row } from './support/products';

const NEW_PASSWORD = 'flaxseed gel forever';
const ASKS_PASSWORD = 'Enter your password to keep syncing';

test.beforeEach(({ watch }) => watch.expectFailedRequests());

const cutApi = (page) => page.context().route('**/api/**', (route) => route.abort());

async function saveProduct(page, name) {
  await field(page, 'Product name').fill(name);
  await button(page, 'Save to shelf').click();
  await expect(seen(page, 'Added to your shelf')).toBeVisible();
}

async function addProduct(page, name) {
  await page.goto('/shelf/add');
  await saveProduct(page, name);
}

const onServer = async (api, id) => JSON.stringify(await readRecords(api.db, id));

test('a product added offline appears on a second device @acceptance-11', async ({
  page,
  context,
  api,
  newDevice,
  newMember,
}) => {
  const member = await newMember();
  const tablet = await newDevice();
  await Promise.all([signIn(page, member), signIn(tablet, member)]);
  await page.goto('/shelf/add');
  await expect(field(page, 'Product name')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await saveProduct(page, 'Aisle Find');
  expect(await onServer(api, member.id)).not.toContain('Aisle Find');

  await context.setOffline(false);
  await expect.poll(() => onServer(api, member.id)).toContain('Aisle Find');
  await tablet.goto('/shelf');
  await expect(seen(tablet, 'Aisle Find')).toBeVisible();
});

test('a new password pauses her other device, which resumes with nothing lost', async ({
  page,
  api,
  newDevice,
  newMember,
}) => {
  const member = await newMember();
  const tablet = await newDevice();
  await Promise.all([signIn(page, member), signIn(tablet, member)]);
  await page.goto('/me/account/password');
  await field(page, 'Current password').fill('not her password');
  await field(page, 'New password').fill(NEW_PASSWORD);
  await button(page, 'Save password').click();
  await expect(page.getByRole('alert')).toContainText('isn’t your current password');
  await field(page, 'Current password').fill(member.password);
  await button(page, 'Save password').click();
  await expect(seen(page, 'Password changed.')).toBeVisible();

  await addProduct(tablet, 'Saved Meanwhile');
  await button(tablet, ASKS_PASSWORD).click();
  await field(tablet, 'Password').fill(NEW_PASSWORD);
  await button(tablet, 'Sign in').click();
  await expect(tablet.getByRole('tab', { name: 'Today' })).toBeVisible();
  await expect(button(tablet, ASKS_PASSWORD)).toBeHidden();
  await expect.poll(() => onServer(api, member.id)).toContain('Saved Meanwhile');
});

test('she confirms and changes her email, and resets a forgotten password', async ({
  page,
  api,
  newMember,
}) => {
  const member = await newMember({ confirmed: false });
  const newEmail = `new-${member.email}`;
  await page.goto('/sign-in');
  await field(page, 'Email').fill(member.email);
  await button(page, 'Forgot your password?').click();
  await expect(page).toHaveURL('/forgot-password');
  await expect(button(page, 'Send code')).toBeVisible();
  await expect(field(page, 'Email')).toHaveValue(member.email);

  await signIn(page, member);
  await page.goto('/me/account');
  await button(page, 'Confirm my email').click();
  await button(page, 'Send me a code').click();
  await expect(field(page, '8-digit code')).toBeVisible();
  await field(page, '8-digit code').fill(await api.mailedCode(member.email));
  await button(page, 'Confirm email').click();
  await expect(seen(page, 'Your email is confirmed.')).toBeVisible();

  await row(page, 'Change email').click();
  await field(page, 'New email').fill(newEmail);
  await field(page, 'Password').fill(member.password);
  await button(page, 'Send code').click();
  await expect(field(page, '8-digit code')).toBeVisible();
  const code = await api.mailedCode(newEmail);
  await page.reload();
  await field(page, '8-digit code').fill(code);
  await button(page, 'Confirm email').click();
  await expect(seen(page, `Your email is now ${newEmail}.`)).toBeVisible();

  await api.db.deleteFrom('signIns').where('userId', '=', member.id).execute();
  await page.reload();
  await button(page, ASKS_PASSWORD).click();
  await button(page, 'Forgot your password?').click();
  await button(page, 'Send code').click();
  await field(page, 'New password').fill(NEW_PASSWORD);
  await field(page, '8-digit code').fill(await api.mailedCode(newEmail));
  await button(page, 'Save and sign in').click();
  await expect(seen(page, 'You’re syncing again.')).toBeVisible();
});

test('signing out warns of what is unsent and leaves nothing of hers, in any tab', async ({
  page,
  context,
  api,
  newMember,
}) => {
  const [member, sister] = await Promise.all([newMember(), newMember({ displayName: 'Zuri' })]);
  await signIn(page, member);
  const otherTab = await context.newPage();
  await cutApi(page);
  await addProduct(otherTab, 'Never Sent');
  await page.goto('/growth/new');
  await addPhoto(page, await portrait());
  await button(page, 'Save entry').click();
  await expect(seen(page, 'Entry saved.')).toBeVisible();

  await page.goto('/me/account');
  await button(page, 'Sign out').click();
  await expect(heading(page, '3 changes aren’t backed up')).toBeVisible();
  await button(page, 'Stay signed in').click();
  expect(await photosOnDevice(page)).toHaveLength(2);
  await button(page, 'Sign out').click();
  await button(page, 'Sign out anyway').click();
  for (const tab of [page, otherTab]) await expect(tab).toHaveURL('/welcome');

  await context.unrouteAll();
  await page.reload();
  await expect(async () => {
    const { cookies, origins } = await context.storageState({ indexedDB: true });
    const stores = origins.flatMap(({ indexedDB }) => indexedDB).flatMap((database) => database.stores);
    expect(stores).toHaveLength(2);
    expect([
      ...cookies,
      ...origins.flatMap(({ localStorage }) => localStorage),
      ...stores.flatMap(({ records }) => records).filter(({ key }) => !key.startsWith('values/')),
      ...(await page.evaluate(() => Object.keys(sessionStorage))),
    ]).toEqual([]);
  }).toPass({ timeout: 20_000 });

  await signIn(page, sister);
  await openTab(otherTab, 'Shelf');
  await expect(heading(otherTab, 'Your shelf')).toBeVisible();
  await expect(seen(otherTab, 'Never Sent')).toBeHidden();
  expect(await onServer(api, sister.id)).not.toContain('Never Sent');
});

test('refused records and photos are named with their reason, and she can settle each', async ({
  page,
  api,
  newMember,
}) => {
  const member = await newMember();
  const fillAccount = (size) =>
    api.db.updateTable('recordTotals').set({ size }).where('userId', '=', member.id).execute();
  await signIn(page, member);
  await page.route('**/api/**', (route) =>
    route.continue(route.request().headers()['content-type'] === 'image/jpeg' ? { postData: 'damaged' } : {}),
  );
  await page.goto('/growth/new');
  await addPhoto(page, await portrait());
  await button(page, 'Save entry').click();
  await expect(button(page, '1 change couldn’t be backed up')).toBeVisible();
  await fillAccount(50_000_000);
  await addProduct(page, 'Honey Mask');
  await addProduct(page, 'Old Gel');

  await button(page, '3 changes couldn’t be backed up').click();
  await expect(seen(page, /^Your account is full/)).toHaveCount(2);
  await expect(seen(page, /^Photo: Growth entry on/)).toBeVisible();
  await button(page, 'Open Honey Mask').click();
  await expect(page).toHaveURL(/\/products\//);
  await button(page, 'Back').click();
  await button(page, 'Delete Old Gel').click();
  await button(page, 'Delete').click();
  await expect(heading(page, 'Old Gel')).toBeHidden();

  await fillAccount(1000);
  await page.unrouteAll();
  await button(page, 'Sync now').click();
  await expect(heading(page, 'Everything is backed up')).toBeVisible();
  expect(await onServer(api, member.id)).toContain('Honey Mask');
});

test('when a restore loses her account, she signs up again and each device offers its records', async ({
  page,
  api,
  newDevice,
  newMember,
}) => {
  const member = await newMember({ records: [sample('product', { name: 'Holy Grail Gel' })] });
  const tablet = await newDevice();
  await Promise.all([signIn(page, member), signIn(tablet, member)]);
  await api.db.deleteFrom('users').where('id', '=', member.id).execute();
  await addProduct(tablet, 'Only On The Tablet');

  await page.reload();
  await button(page, ASKS_PASSWORD).click();
  await row(page, 'Sign up again').click();
  await field(page, 'Password').fill(NEW_PASSWORD);
  await button(page, 'Create account').click();
  await expect(seen(page, 'This device has 2 records')).toBeVisible();
  await button(page, 'Keep my records').click();
  await openTab(page, 'Shelf');
  await expect(seen(page, 'Holy Grail Gel')).toBeVisible();
  const { id } = await api.db
    .selectFrom('users')
    .select('id')
    .where('email', '=', member.email)
    .executeTakeFirst();
  await expect.poll(() => onServer(api, id)).toContain('Holy Grail Gel');

  await button(tablet, ASKS_PASSWORD).click();
  await field(tablet, 'Password').fill(NEW_PASSWORD);
  await button(tablet, 'Sign in').click();
  await button(tablet, 'Your earlier records are still here').click();
  await button(tablet, 'Keep my records').click();
  await expect.poll(() => onServer(api, id)).toContain('Only On The Tablet');
});

test('a new device shows how far its first sync has come', async ({ page, newMember }) => {
  const records = Array.from({ length: 1249 }, (_, day) => sample('habitCheck', { date: daysAgo(day) }));
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route('**/api/sync', async (route) => {
    if (route.request().postDataJSON().cursor > 0) await held;
    await route.continue();
  });
  await signIn(page, await newMember({ records }));
  const progress = button(page.getByRole('status'), 'Getting your records · 80%');
  await expect(progress).toBeVisible();
  release();
  await expect(progress).toBeHidden();
});
