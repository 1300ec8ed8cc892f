import { signedInDevice } from '../support/device';
import { daysAgo, sample } from '../support/samples';
import { button, expect, field, seen, signIn, test } from './support/fixtures';

const step = (title, kind, more = {}) => ({
  id: kind,
  title,
  kind,
  targetMinutes: null,
  productIds: [],
  ...more,
});

const records = [
  sample('product', { id: 'mask', name: 'Honey Hair Mask', category: 'deep_conditioner' }),
  sample('product', { id: 'oil', name: 'Jojoba Oil', category: 'oil' }),
  sample('routine', {
    id: 'reset',
    steps: [
      step('Pre-poo', 'pre_poo'),
      step('Co-wash', 'cowash'),
      step('Deep condition', 'deep_condition', { targetMinutes: 30, productIds: ['mask'] }),
      step('Style', 'style'),
    ],
  }),
];

const heading = (page) => page.getByRole('heading', { level: 1 });
const opener = (page, name) => page.getByRole('button', { name });

/** The second half of a double tap, landing just as the run appears. */
const tapAgainOnArrival = (page, point) =>
  page.evaluate(({ x, y }) => {
    new MutationObserver((_changes, observer) => {
      if (!document.querySelector('[role=timer]')) return;
      observer.disconnect();
      document.elementFromPoint(x, y).click();
    }).observe(document.body, { childList: true, subtree: true });
  }, point);

/** Her one wash, once it has reached the server. */
async function savedWash(api, member) {
  const phone = await signedInDevice(api, member);
  const washes = phone.records.observe('wash');
  await expect.poll(() => phone.sync().then(washes.get)).toHaveLength(1);
  phone.client.close();
  return washes.get()[0];
}

const outcomes = ({ stepsDone }) => stepsDone.map(({ title, status }) => `${title} ${status}`);

async function middleOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

test('removing one step and adding another saves four, and she can keep the change @acceptance-5', async ({
  page,
  api,
  newMember,
}) => {
  const member = await newMember({ records });
  await signIn(page, member);
  await button(page, 'Start wash day').click();
  await tapAgainOnArrival(page, await middleOf(button(page, 'Start')));
  await button(page, 'Start').click();
  await expect(heading(page)).toHaveText('Pre-poo');

  await button(page, 'Next: Co-wash').dblclick();
  await expect(heading(page)).toHaveText('Co-wash');
  await button(page, 'Remove').click();
  await button(page, 'Add step').click();
  await field(page, 'Step name').fill('Rice water rinse');
  await button(page, 'Save step').click();
  await button(page, 'Next: Rice water rinse').click();
  await button(page, 'Next: Style').click();
  await button(page, 'Finish wash day').click();
  await expect(heading(page)).toHaveText('Wash day done');

  const wash = await savedWash(api, member);
  expect(outcomes(wash)).toEqual([
    'Pre-poo done',
    'Deep condition done',
    'Rice water rinse done',
    'Style done',
  ]);
  expect(wash.durationMin).toBeGreaterThan(0);

  await button(page, 'Keep changes').click();
  await button(page, 'Done').click();
  await expect(seen(page, 'In 7 days')).toBeVisible();
  await button(page, 'Routines').click();
  await expect(seen(page, 'Pre-poo, Deep condition, Rice water rinse, Style')).toBeVisible();
});

test('a reload in the middle of a run loses nothing, and a run left open asks for its length', async ({
  page,
  api,
  newMember,
}) => {
  const member = await newMember({ records });
  await page.clock.install();
  await signIn(page, member);
  await button(page, 'Start wash day').click();
  await button(page, 'Start').click();
  await expect(heading(page)).toHaveText('Pre-poo');
  await page.clock.fastForward('20:00');
  await button(page, 'Next: Co-wash').click();
  await button(page, 'Skip').click();
  await opener(page, 'Honey Hair Mask').click();
  await page.getByRole('checkbox', { name: 'Jojoba Oil' }).click();
  await button(page, 'Done').click();
  await page.clock.fastForward('10:00');
  await button(page, 'Remove').click();
  await expect(heading(page)).toHaveText('Style');
  // Waits until she could tap again.
  await button(page, 'Remove').click({ trial: true });

  await page.reload();
  await button(page, 'Undo remove').click();
  await expect(heading(page)).toHaveText('Deep condition');
  await expect(page.getByRole('timer')).toHaveText(/^1[89]:\d\d$/);
  await expect(seen(page, /^3[01] min so far$/)).toBeVisible();
  await expect(seen(page, 'Honey Hair Mask and Jojoba Oil')).toBeVisible();

  await button(page, 'Back').click();
  await expect(seen(page, 'Step 3 of 4')).toBeVisible();
  await page.clock.fastForward('20:00');
  await expect(seen(page, 'Time’s up: Deep condition')).toBeVisible();
  await button(page, 'Resume wash day').click();
  await expect(page.getByRole('alert')).toHaveText('Time’s up');

  await button(page, 'Next: Style').click();
  await page.clock.fastForward('12:00:00');
  await button(page, 'Finish wash day').click();
  await expect(field(page, 'Minutes')).toHaveValue(/^5[12]$/);
  await field(page, 'Minutes').fill('1 hr 20');
  await button(page, 'Save wash day').click();

  const wash = await savedWash(api, member);
  expect(outcomes(wash)).toEqual(['Pre-poo done', 'Co-wash skipped', 'Deep condition done', 'Style done']);
  expect(wash.stepsDone[2].products.map(({ id }) => id)).toEqual(['mask', 'oil']);
  expect(wash.durationMin).toBe(80);
});

test('a wash logged for yesterday is next due in 6 days, even once its routine is gone @acceptance-6', async ({
  page,
  newMember,
}) => {
  await signIn(page, await newMember({ records }));
  await button(page, 'Log past wash day').click();
  await field(page, 'Date').fill(daysAgo(-1));
  await field(page, 'Minutes').fill('601');
  await button(page, 'Save wash day').click();
  await expect(seen(page, 'Pick today or an earlier date.')).toBeVisible();
  await expect(seen(page, 'Enter 0 to 600 minutes, or leave it empty.')).toBeVisible();

  await field(page, 'Date').fill(daysAgo(1));
  await field(page, 'Minutes').fill('45');
  await button(page, 'Save wash day').click();
  await expect(seen(page, 'In 6 days')).toBeVisible();

  await button(page, 'Routines').click();
  await opener(page, 'Moisture reset').click();
  await button(page, 'Days between washes: more').click();
  await button(page, 'Save routine').click();
  await opener(page, 'Every 8 days').click();
  await button(page, 'Delete routine').click();
  await button(page, 'Delete').click();
  await expect(heading(page)).toHaveText('Your routines');
  await button(page, 'Back').click();
  await expect(seen(page, 'In 7 days')).toBeVisible();

  await button(page, 'Wash history').click();
  await opener(page, '4 steps · 45 min').click();
  await button(page, 'Edit').click();
  await page.getByRole('checkbox', { name: 'Pre-poo' }).click();
  await button(page, 'Save wash day').click();
  await expect(seen(page, '3 of 4 steps · 45 min')).toBeVisible();
  await button(page, 'Delete wash day').click();
  await button(page, 'Delete').click();
  await expect(seen(page, 'No wash days yet')).toBeVisible();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('steps are dragged by mouse and finger, moved by button, renamed and deleted', async ({
    page,
    context,
    newMember,
  }) => {
    await signIn(page, await newMember({ records }));
    await button(page, 'Routines').click();
    await button(page, 'New routine').click();
    await button(page, 'Save routine').click();
    await expect(seen(page, 'A routine needs at least one step.')).toBeVisible();
    await button(page, 'Back').click();

    await opener(page, 'Moisture reset').click();
    const steps = page.getByTestId('routine-step');
    const handle = (title) => middleOf(page.getByTestId(`drag ${title}`));

    const [first, third] = [await handle('Pre-poo'), await handle('Deep condition')];
    await page.getByTestId('drag Pre-poo').hover();
    await page.mouse.down();
    await page.mouse.move(first.x, third.y + 20, { steps: 20 });
    await page.mouse.up();
    await expect(steps).toContainText(['Co-wash', 'Deep condition', 'Pre-poo', 'Style']);

    const cdp = await context.newCDPSession(page);
    const touch = (type, ...touchPoints) => cdp.send('Input.dispatchTouchEvent', { type, touchPoints });
    await page.getByTestId('drag Style').hover();
    const last = await handle('Style');
    await touch('touchStart', last);
    for (let y = last.y; y > first.y - 30; y -= 10) await touch('touchMove', { x: last.x, y });
    await touch('touchEnd');
    await expect(steps).toContainText(['Style', 'Co-wash', 'Deep condition', 'Pre-poo']);

    await button(page, 'Move Style down').click();
    await button(page, 'Co-wash').click();
    await field(page, 'Step name').fill('Rinse');
    await button(page, 'Save step').click();
    await button(page, 'Pre-poo').click();
    await button(page, 'Delete step').click();
    await button(page, 'Save routine').click();
    await expect(seen(page, 'Rinse, Style, Deep condition', { exact: true })).toBeVisible();
  });
});
