import { sample } from '../support/samples';
import { painted } from './support/audit';
import { button, expect, field, openTab, signIn, test } from './support/fixtures';
import { choice, heading, row } from './support/products';

test.use({ hasTouch: true, isMobile: true });

async function finger(page) {
  const browser = await page.context().newCDPSession(page);
  // A whole touch bears the time of its start, so that a busy machine cannot make a long press of it.
  let timestamp;
  const touch = (type, touchPoints) =>
    browser.send('Input.dispatchTouchEvent', { type, touchPoints, timestamp });
  return {
    down(point) {
      timestamp = Date.now() / 1000;
      return touch('touchStart', [point]);
    },
    moveTo: (point) => touch('touchMove', [point]),
    up: () => touch('touchEnd', []),
  };
}

/** Resolves to a function that lists who has made each click since. */
async function watchClicks(page) {
  await page.evaluate(() => {
    window.clicks = [];
    addEventListener('click', ({ isTrusted }) => window.clicks.push(isTrusted ? 'browser' : 'app'), true);
  });
  return () => page.evaluate(() => window.clicks);
}

test('a tap acts once, leaves no caret behind, and may open the photo picker', async ({
  page,
  newMember,
}) => {
  await signIn(page, await newMember());
  await page.getByRole('tab', { name: 'Shelf' }).tap();
  await button(page, 'Check a product').tap();
  await choice(page, 'Paste').tap();
  await field(page, 'Ingredients').fill('Water, Honey');
  // A second press would land on Add to shelf.
  await button(page, 'Check ingredients').tap();
  await expect(heading(page, 'Good for your hair')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect.poll(() => page.evaluate(() => getSelection().rangeCount)).toBe(0);

  await page.goto('/growth/new');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Choose photo').tap()]);
  expect(chooser.isMultiple()).toBe(false);
});

test('a drag, or a touch on a list that is moving, is left for the browser to judge', async ({
  page,
  newMember,
}) => {
  const records = Array.from({ length: 20 }, (_, n) =>
    sample('product', { id: `p${n}`, name: `Cream ${n}` }),
  );
  await signIn(page, await newMember({ records }));
  await openTab(page, 'Shelf');
  const first = row(page, /^Cream/).first();
  const box = await first.boundingBox();
  const point = { x: box.x + 100, y: box.y + box.height / 2 };
  const { down, moveTo, up } = await finger(page);
  const clicks = await watchClicks(page);

  await down(point);
  await expect(first).toHaveCSS('opacity', '0.7');
  await moveTo({ ...point, x: point.x - 60 });
  await expect(first).toHaveCSS('opacity', '1');
  await up();
  await expect(heading(page, 'Your shelf')).toBeVisible();
  expect(await clicks()).toEqual([]);

  await first.evaluate(async (element) => {
    const list = element.closest('main > [tabindex]');
    let step = 0;
    setInterval(() => list.scrollBy(0, ++step % 8 < 4 ? 1 : -1), 10);
    await new Promise((resolve) => list.addEventListener('scroll', resolve));
  });
  await down(point);
  await up();
  await expect.poll(clicks).toEqual(['browser']);
});

test('a sheet rings what has the focus for a keyboard, and not for a finger', async ({ page, newMember }) => {
  await signIn(page, await newMember());
  await page.goto('/routines/new');
  await field(page, 'Routine name').fill('Reset');
  await button(page, 'Back').tap();
  const focused = page.getByRole('dialog').locator(':focus');
  await expect(focused).toHaveCSS('outline-style', 'none');

  await page.keyboard.press('Tab');
  await expect(focused).toHaveCSS('outline-style', 'solid');
});

test('a tap does nothing if its screen goes out of view while her finger is down', async ({
  page,
  newMember,
}) => {
  await signIn(page, await newMember());
  await openTab(page, 'Shelf');
  const { x, y } = await button(page, 'Check a product').boundingBox();
  const { down, up } = await finger(page);

  await down({ x: x + 100, y: y + 20 });
  await page.getByRole('tab', { name: 'Growth' }).dispatchEvent('click');
  await expect(heading(page, 'Your growth')).toBeVisible();
  const clicks = await watchClicks(page);
  await up();
  await page.getByRole('tab', { name: 'Shelf' }).tap();
  await expect(heading(page, 'Your shelf')).toBeVisible();
  expect(await clicks()).toEqual(['app']);
});

test.describe('with a mouse', () => {
  test.use({ hasTouch: false, isMobile: false });

  test('a drag selects text, though it began by leaving a field', async ({ page, newMember }) => {
    await signIn(page, await newMember());
    await page.goto('/shelf/add');
    await field(page, 'Brand').click();
    const { x, y, width } = await page.getByText(/^A name is enough/).boundingBox();
    await page.mouse.move(x + 1, y + 10);
    await page.mouse.down();
    await painted(page);
    await page.mouse.move(x + width - 1, y + 10, { steps: 4 });
    await page.mouse.up();
    expect(await page.evaluate(() => String(getSelection()))).toContain('A name is enough');
  });
});
