import { readFile } from 'node:fs/promises';
import { daysAgo, sample } from '../support/samples';
import { button, expect, field, seen, signIn, test } from './support/fixtures';

/** Headless Chromium has no one to ask and nowhere to show a notification, so the page gets a stand-in. */
const standInNotifications = (page) =>
  page.addInitScript(() => {
    globalThis.Notification = class {
      static permission = 'default';
      static shown = [];
      static requestPermission = async () => (Notification.permission = 'denied');
      constructor(title) {
        this.title = title;
        Notification.shown.push(this);
      }
      close() {
        Notification.shown = Notification.shown.filter((other) => other !== this);
      }
    };
  });

const records = [sample('wash', { date: daysAgo(6), routineName: 'Wash, twist; done' })];

test('the wash day reminder recovers from a refusal, goes in her calendar, fires on time and opens its screen', async ({
  page,
  newMember,
}) => {
  await standInNotifications(page);
  await page.clock.install();
  await signIn(page, await newMember({ records }));
  await page.getByRole('button', { name: 'Choose your reminders' }).click();
  await expect(seen(page, 'A browser can only remind you while this app is open.')).toBeVisible();
  expect(await page.evaluate(() => Notification.permission)).toBe('default');

  await page.getByRole('switch', { name: 'Wash day' }).click();
  await expect(seen(page, 'Notifications are off')).toBeVisible();
  await page.evaluate(() => (Notification.permission = 'granted'));
  await button(page, 'Check again').click();
  await expect(seen(page, 'Notifications are off')).toHaveCount(0);

  await field(page, 'Wash day time').fill('07:30');
  await expect(seen(page, 'Next: Tomorrow, 7:30 AM')).toBeVisible();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Add to calendar').click(),
  ]);
  const calendar = await readFile(await download.path(), 'utf8');
  expect(calendar).toContain(`DTSTART:${daysAgo(-1).replaceAll('-', '')}T073000\r\n`);
  expect(calendar).toContain(String.raw`DESCRIPTION:Wash\, twist\; done is ready`);
  expect(calendar).toContain('BEGIN:VALARM');

  const due = new Date(`${daysAgo(-1)}T07:30`).getTime();
  await page.clock.fastForward(due - (await page.evaluate(() => Date.now())));
  await expect(seen(page, 'It’s wash day')).toBeVisible();
  expect(await page.evaluate(() => Notification.shown.map(({ title }) => title))).toEqual(['It’s wash day']);
  await page.evaluate(() => Notification.shown[0].onclick());
  await expect(page).toHaveURL('/wash/start');
});
