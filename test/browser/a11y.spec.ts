import { createHistory, ONE_YEAR, sendHistory } from '../../dev/demo/history';
import { add, LIST, submit } from '../catalogue/helpers';
import { join, picture, reportBy } from '../community/helpers';
import { portrait } from '../photos/pictures';
import { daysAgo, sample, samplePath, sampleRecords } from '../support/samples';
import { audit } from './support/audit';
import { button, expect, field, openTab, seen, signIn, test } from './support/fixtures';
import { signUp } from './support/onboarding';
import { choosePicture, photoEditor } from './support/photos';
import { row } from './support/products';
import { screens } from './support/screens';

const WITH_THEIR_OWN_TOUR = ['catalogue', 'community', 'moderation', 'insights'];

const pathsOf = (wanted) => screens.filter(wanted).map(({ path }) => path);
const pathsIn = (...features) => pathsOf(({ feature }) => features.includes(feature));

async function memberOfAYear(api) {
  const member = await api.signUp({ premium: true });
  const { records, photos } = createHistory(daysAgo(0), { ...ONE_YEAR, checks: 60, photos: 3 });
  await sendHistory(member, {
    records: [
      ...records,
      ...sampleRecords.filter(({ id }) => id === 'sample'),
      sample('product', { id: 'other', ingredientText: LIST }),
    ],
    photos,
  });
  return member;
}

async function staff(api, role) {
  const member = await join(api, { role });
  await sendHistory(member, { records: [sample('profile')], photos: [] });
  return member;
}

/** Between them, these open every screen in the features' tables. */
const TOURS = {
  async 'joining and the first day'({ page, visit, check }) {
    await page.goto('/');
    await visit([...pathsOf(({ stage }) => stage === 'guest'), 'privacy']);
    await signUp(page);
    await page.waitForURL('/your-hair');
    await visit(pathsOf(({ stage }) => stage === 'setup'));
    for (const answer of ['4C', 'Low', 'Yes', 'Transitioning', 'Moisture']) {
      await page.locator('[aria-checked]:visible', { hasText: new RegExp(`^${answer}`) }).click();
      await check(`onboarding at ${answer}`);
      await button(page, 'Continue').click();
    }
    await check('onboarding at dislikes');
    await button(page, 'Finish').click();
    for (const tab of ['Today', 'Shelf', 'Growth']) {
      await openTab(page, tab);
      await check(`empty ${tab}`);
    }
    await visit(['premium', 'shelf/report', 'me']);
    await expect(page.getByRole('tab', { name: 'Me' })).toBeInViewport({ ratio: 0.99 });
  },

  async 'her own screens'({ page, api, visit }) {
    await signIn(page, await memberOfAYear(api));
    const paths = pathsOf(
      ({ feature, stage }) => stage === 'member' && !WITH_THEIR_OWN_TOUR.includes(feature),
    );
    expect(paths.length).toBeGreaterThan(45);
    for (const mode of ['barcode', 'type']) await visit(['scan'], { scan: `scan?mode=${mode}` });
    await visit(paths, {
      scan: 'scan?mode=label',
      'me/hair/:part': 'me/hair/journey',
      'shelf/compare': 'shelf/compare?first=sample&second=other',
    });
  },

  async 'what works, a wash in progress and sheets'({ page, api, open, visit, check, sheet }) {
    await signIn(page, await memberOfAYear(api));
    const addressBehind = async (words) => {
      await open('what-works');
      await row(page, words).first().click();
      await page.waitForURL('/what-works/*/*');
      return new URL(page.url()).pathname.slice(1);
    };
    await visit(pathsIn('insights'), {
      'what-works/patterns/:id': await addressBehind(/^Goes with/),
      'what-works/washes/:id': await addressBehind(/^Clarifying day/),
    });

    await open('scans/sample');
    await sheet(/Dimethicone/);
    await open('growth');
    await sheet(/^Goal/);

    await open('growth/entries/sample');
    await choosePicture(page, await portrait());
    await expect(button(photoEditor(page), 'Next')).toBeVisible();
    await check('cropping');
    await button(photoEditor(page), 'Next').click();
    await page.getByRole('switch', { name: 'Blur faces' }).check();
    await expect(photoEditor(page)).toContainText('1 face found');
    await check('blurring');
    await button(photoEditor(page), 'Cancel').click();

    await open('wash/start');
    await button(page, 'Start').click();
    await page.waitForURL('/wash/run');
    await check('a wash in progress');
    await sheet(/^Add step/);

    await open('habits/new');
    await page.getByRole('textbox').fill('Scalp massage');
    await sheet(/^Back/);
  },

  async 'the community and its moderation'({ page, api, open, visit, sheet }) {
    const [moderator, other] = [await staff(api, 'moderator'), await join(api, { displayName: 'Zuri' })];
    const post = await moderator.post({ pictures: [await picture()] });
    await other.reply(post);
    const [reported, hidden] = [await other.post({ title: 'Buy my oil' }), await other.post()];
    await Promise.all([reportBy(api, 3, reported), reportBy(api, 1, hidden)]);
    await moderator.decide(hidden, 'hide');
    await moderator.block(await (await join(api, { displayName: 'Maya' })).post());
    await signIn(page, moderator);
    const thread = `community/posts/${post.id}`;
    await visit(pathsIn('community', 'moderation'), {
      'community/posts/:id': thread,
      'community/posts/:id/edit': `${thread}/edit`,
    });
    await open(thread);
    await sheet(/^Post options/);
  },

  async 'the catalogue’s admin'({ page, api, visit }) {
    const editor = await staff(api, 'editor');
    const { barcode } = await submit(await api.signUp(), { name: 'Twist Butter' });
    await submit(await api.signUp(), { barcode, ingredientText: `${LIST}, Dimethicone` });
    const { id } = await add(editor, { ingredientText: `${LIST}, Moonflower Dew` });
    await signIn(page, editor);
    await visit(pathsIn('catalogue'), { 'catalogue/product/:id?': `catalogue/product/${id}` });
  },
};

function guide(page, options) {
  const check = (name) => audit(page, name, options);

  // As the browser's own Back and Forward do, which spares starting the app for each screen.
  async function open(address) {
    await expect(page.getByRole('heading').first()).toBeVisible();
    await page.evaluate((to) => {
      history.pushState(null, '', to);
      dispatchEvent(new PopStateEvent('popstate'));
    }, `/${address}`);
  }

  return {
    check,
    open,
    /** Opens each path on the sample records, or at the address given for it. */
    async visit(paths, addresses = {}) {
      for (const path of paths) {
        await open(addresses[path] ?? samplePath(path));
        await expect(page).toHaveTitle(
          `${screens.find((screen) => screen.path === path).title} · Natural Hair`,
        );
        await check(path);
        await expect.soft(page.getByRole('heading', { name: /didn’t open|isn’t here/ }), path).toBeHidden();
      }
    },
    async sheet(opener) {
      await row(page, opener).first().click();
      await expect(page.getByRole('dialog')).toBeVisible();
      await check(`the sheet behind ${opener}`);
      await page.keyboard.press('Escape');
      await expect(page.getByRole('dialog')).toBeHidden();
    },
  };
}

test.describe('at 320 points', () => {
  test.use({ viewport: { width: 320, height: 640 } });

  for (const [name, tour] of Object.entries(TOURS)) {
    test(`${name}: WCAG AA in light and dark, and nothing cut off @a11y`, async ({ page, api }) => {
      test.slow();
      await tour({ page, api, ...guide(page, { withAxe: true }) });
    });

    // The app reads her text size as it starts, so this takes a second tour.
    test(`${name}: nothing cut off with text at 200% @a11y`, async ({ page, api, context }) => {
      const browser = await context.newCDPSession(page);
      await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
      await tour({ page, api, ...guide(page, { withAxe: false }) });
      await expect(page.locator('html')).toHaveCSS('font-size', '32px');
    });
  }
});

test('joining, a habit, a label and a wash day take only a keyboard @a11y', async ({ page }) => {
  const { keyboard } = page;
  const named = (role, name) => page.getByRole(role, { name }).first();
  const expectToLandOn = (name) => expect(named('heading', name)).toBeFocused();

  async function tabTo(control) {
    await expect(control).toBeVisible();
    for (let presses = 0; presses < 60; presses++) {
      if (await control.evaluate((element) => element === document.activeElement)) break;
      await keyboard.press('Tab');
    }
    await expect(control).toBeFocused();
  }
  const press = (control, key = 'Enter') => tabTo(control).then(() => keyboard.press(key));
  const type = (label, text) => tabTo(field(page, label)).then(() => keyboard.insertText(text));

  await page.goto('/');
  await press(button(page, 'Create account'));
  await expectToLandOn('Create your account');
  await type('Display name', 'Nia');
  await type('Email', 'keyboard@example.com');
  await type('Password', 'deep condition fridays');
  await keyboard.press('Enter');
  for (const answer of [/^4C/, /^Low/, /^Yes/, /^Maintaining/]) {
    await press(named('radio', answer), 'Space');
    await press(button(page, 'Continue'));
    await expect(page.getByRole('heading', { level: 1 })).toBeFocused();
  }
  await press(named('checkbox', /^Moisture/), 'Space');
  await press(button(page, 'Continue'));
  await press(button(page, 'Finish'));

  await press(button(page, 'Add habit'));
  await expectToLandOn('Add a habit');
  await tabTo(page.getByRole('textbox'));
  await keyboard.insertText('Scalp massage');
  await press(button(page, 'Back'));
  await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  await keyboard.press('Escape');
  await expect(button(page, 'Back')).toBeFocused();
  await press(named('button', /^(Save|Add) habit/));
  await press(named('checkbox', 'Scalp massage'), 'Space');
  await expect(named('checkbox', 'Scalp massage')).toBeChecked();

  await press(named('tab', 'Today'), 'ArrowRight');
  await keyboard.press('Space');
  await press(button(page, 'Check a product'));
  await press(button(page, 'Back'));
  await expect(button(page, 'Check a product')).toBeFocused();
  await keyboard.press('Enter');
  await press(named('radio', 'Paste'));
  await type('Ingredients', 'water, hydrolyzed wheat protein, glycerin');
  await press(button(page, 'Check ingredients'));
  await press(button(page, 'Add to shelf'));
  await type('Product name', 'Repair Milk');
  await press(button(page, 'Save to shelf'));
  await expect(row(page, /^Repair Milk/)).toBeVisible();

  await press(named('tab', 'Today'));
  await press(button(page, 'Start wash day'));
  await press(button(page, 'Start'));
  await press(button(page, 'Add step'));
  await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  await keyboard.press('Escape');
  await expect(button(page, 'Add step')).toBeFocused();
  await press(named('button', /^Next/));
  await expect(seen(page, 'Step 2 of')).toBeVisible();
  await expect(named('button', /^Next/)).toBeFocused();
});
