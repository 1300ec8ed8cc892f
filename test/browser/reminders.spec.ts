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

const skipTo = async (page, time) =>
  page.clock.fastForward(Date.parse(time) - (await page.evaluate(() => Date.now())));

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

  await skipTo(page, `${daysAgo(-1)}T07:30`);
  await expect(seen(page, 'It’s wash day')).toBeVisible();
  expect(await page.evaluate(() => Notification.shown.map(({ title }) => title))).toEqual(['It’s wash day']);
  await page.evaluate(() => Notification.shown[0].onclick());
  await expect(page).toHaveURL('/wash/start');
});

test.describe('in a phone’s browser', () => {
  test.use({ serviceWorkers: 'allow' });

  /** Resolves to what the worker did. Only a real tap lets it focus or open a window, so those are stand-ins. */
  const tap = (worker, data) =>
    worker.evaluate(
      (data) =>
        new Promise((resolve) => {
          WindowClient.prototype.focus = () => resolve('focused');
          clients.openWindow = resolve;
          const notification = { data, close() {} };
          dispatchEvent(Object.assign(new Event('notificationclick'), { notification, waitUntil() {} }));
        }),
      data,
    );

  test('a tap on the takedown reminder opens the style, with the app open or closed', async ({
    page,
    context,
    newMember,
  }) => {
    await page.addInitScript(() => {
      // As on a phone, `new Notification` throws.
      globalThis.Notification = { permission: 'granted' };
      ServiceWorkerRegistration.prototype.showNotification = (_title, { data }) => (globalThis.shown = data);
    });
    await page.clock.install({ time: new Date(`${daysAgo(0)}T08:00`) });
    const started = context.waitForEvent('serviceworker', { timeout: 0 });
    const style = sample('style', { id: 'twists', plannedTakedownDate: daysAgo(0) });
    await signIn(
      page,
      await newMember({ records: [style, sample('reminder', { id: 'takedown', enabled: true })] }),
    );
    const worker = await started;
    await page.evaluate(() => navigator.serviceWorker.ready);
    await skipTo(page, `${daysAgo(0)}T09:00`);
    const data = await (await page.waitForFunction(() => globalThis.shown)).jsonValue();

    expect(await tap(worker, data)).toBe('focused');
    await expect(page).toHaveURL(/\/twists$/);

    const next = await context.newPage();
    await page.close();
    await expect
      .poll(() => worker.evaluate(() => clients.matchAll({ includeUncontrolled: true })))
      .toEqual([]);
    await next.goto(await tap(worker, data));
    await expect(next).toHaveURL(/\/twists$/);
  });
});
