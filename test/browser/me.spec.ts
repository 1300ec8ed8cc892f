import { readFile } from 'node:fs/promises';
import { accountRoutes } from '@hair/core/accounts';
import { communityRoutes } from '@hair/core/community';
import { strFromU8, unzipSync } from 'fflate';
import { redeem, transaction } from '../account/helpers';
import { inCommunity, join } from '../community/helpers';
import { sample } from '../support/samples';
import { button, expect, field, openTab, seen, signIn, test } from './support/fixtures';
import { choice, heading, row } from './support/products';

async function downloaded(page, control) {
  const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
  expect(download.suggestedFilename()).toMatch(/^natural-hair-care-[\d-]{10}\.zip$/);
  const files = unzipSync(await readFile(await download.path()));
  return JSON.parse(strFromU8(files['data/records.json']));
}

test('she sets her name, theme and units, and an export says what could not be sent @account', async ({
  page,
  newMember,
  watch,
}) => {
  watch.expectFailedRequests();
  const member = await newMember({ role: 'moderator', records: [sample('growthEntry', { lengthCm: 25.4 })] });
  await signIn(page, member);
  await openTab(page, 'Me');
  await button(page, 'Edit name').click();
  await field(page, 'Display name').fill(' ');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Choose a name');
  await field(page, 'Display name').fill('Zoë');
  await button(page, 'Save').click();
  await expect(heading(page, 'Zoë')).toBeVisible();
  expect(await member.call(accountRoutes.get)).toMatchObject({ displayName: 'Zoë' });

  await choice(page, 'Dark').click();
  await row(page, /^Privacy/).click();
  await expect(page.getByRole('main')).toContainText(/not sold.*ML Kit.*Open Beauty Facts.*CosIng/);
  await page.goto('/me');
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(27, 18, 20)');
  await expect(row(page, /Moderation queue|Catalogue admin/)).toHaveText([/Moderation queue/]);

  await page.route('**/api/sync', (route) => route.abort());
  await choice(page, 'Inches').click();
  await openTab(page, 'Growth');
  await expect(seen(page, '10 in', { exact: true }).first()).toBeVisible();
  await openTab(page, 'Me');
  await row(page, 'Export your data').click();
  await expect(button(page, 'Export everything')).toBeVisible();

  await page.route('**/api/**', (route) => route.abort());
  await button(page, 'Export everything').click();
  await expect(page.getByRole('alert')).toContainText('We couldn’t connect');
  await page.unroute('**/api/**');

  await button(page, 'Export everything').click();
  await expect(seen(page, '1 change on this device couldn’t be sent')).toBeVisible();
  expect(await downloaded(page, button(page, 'Export anyway'))).toMatchObject({
    profile: [{ units: 'cm' }],
    growthEntry: [{ lengthCm: 25.4 }],
  });

  await page.unroute('**/api/sync');
  expect(await downloaded(page, button(page, 'Export everything'))).toMatchObject({
    profile: [{ units: 'in' }],
  });
  await expect(seen(page, 'Your download has started')).toBeVisible();
});

test('deleting her account needs her password, and clears her other device @account', async ({
  page,
  api,
  newMember,
  newDevice,
  watch,
}) => {
  watch.expectFailedRequests();
  const member = inCommunity(await newMember({ records: [sample('product')] }));
  await redeem(member, transaction());
  await member.call(communityRoutes.acceptRules);
  const [post, reader] = [await member.post(), await join(api)];
  await reader.reply(post);
  const tablet = await newDevice();
  await Promise.all([signIn(page, member), signIn(tablet, member)]);

  await openTab(page, 'Me');
  await row(page, 'Delete account').click();
  await expect(seen(page, 'Cancel billing in the store')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Erase my posts' }).click();
  await row(page, 'Export your data first').click();
  await expect(heading(page, 'Export your data')).toBeVisible();
  await button(page, 'Back').click();

  async function deleteWith(password) {
    await field(page, 'Password').fill(password);
    await page.getByRole('button', { name: 'Delete my account' }).click();
    await button(page, 'Delete for good').click();
  }
  await deleteWith('not her password');
  await expect(page.getByRole('alert')).toContainText('That isn’t your current password');
  await deleteWith(member.password);
  await expect(seen(page, 'Your account is deleted')).toBeVisible();
  expect((await reader.thread(post)).post).toMatchObject({ author: null, body: '' });

  await tablet.reload();
  for (const device of [page, tablet]) {
    const stored = async () => JSON.stringify(await device.context().storageState({ indexedDB: true }));
    await expect.poll(stored).not.toMatch(new RegExp(`${member.id}|${member.email}`));
    await expect(device.getByRole('tab')).toHaveCount(0);
  }
});
