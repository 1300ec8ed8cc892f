import { createHistory, ONE_YEAR, sendHistory } from '../../dev/demo/history';
import { daysAgo, sample } from '../support/samples';
import { button, expect, openTab, seen, signIn, test } from './support/fixtures';
import { checkList, choice, heading, openScan, row } from './support/products';

const back = (page) => button(page, 'Back').click();

test('rated washes become a pattern, and a scan mentions it @insights', async ({ page, newMember }) => {
  const product = (name, ingredientText, more) =>
    sample('product', { name, ingredientText, category: 'deep_conditioner', ...more });
  const shelf = [
    product('Honey Hair Mask', 'Water, Honey, Mango Butter, Cetearyl Alcohol', {
      moisture: 5,
      holyGrail: true,
    }),
    product('Plain Gel', 'Water, Carbomer'),
  ];
  const [mask, gel] = shelf.map(({ id, data }) => ({ id, name: data.name }));
  const [step] = sample('wash').data.stepsDone;
  const washes = [null, 3, 5, 2, 4, 3, 5, 2].map((result, weeks) =>
    sample('wash', {
      result,
      date: daysAgo(5 + 7 * weeks),
      stepsDone: [{ ...step, products: weeks % 2 ? [gel] : [mask, gel] }],
    }),
  );
  await signIn(page, await newMember({ records: [...shelf, ...washes] }));

  await button(page, 'What works').click();
  await expect(seen(page, 'Rate at least 1 more wash')).toBeVisible();
  await button(page, 'Rate your last wash').click();
  await choice(page, '4 stars').click();
  await back(page);

  const sentence = 'Washes with Honey Hair Mask average 4.5 (4 washes); without it, 2.5 (4).';
  await expect(row(page, sentence)).toContainText('Goes with better results');
  await row(page, sentence).click();
  await expect(row(page, '5 of 5 stars')).toHaveCount(2);
  await choice(page, 'Without it (4)').click();
  await row(page, '2 of 5 stars').first().click();
  await expect(choice(page, '2 stars')).toBeChecked();

  await page.goto('/');
  await openScan(page, 'Paste');
  await checkList(page, 'Water, Honey, Mango Butter, Glycerin, Dimethicone');
  await expect(heading(page, 'From your history')).toBeVisible();
  await expect(row(page, 'holy grails')).toContainText('You gave it 5 for moisture.');
  await expect(row(page, sentence)).toContainText('This is a lot like your Honey Hair Mask.');
  await expect(seen(page, 'Caution for your hair')).toBeVisible();
  await expect(seen(page, 'Open Beauty Facts')).toHaveCount(1);

  await page.goto('/scan?mode=paste');
  await checkList(page, shelf[0].data.ingredientText);
  await expect(row(page, sentence)).toContainText('This has the same list as your Honey Hair Mask.');
  await expect(seen(page, 'You gave it 5 for moisture.')).toBeVisible();
  await expect(seen(page, /holy grail/i)).toHaveCount(1);
});

test('the demo year shows every part @insights', async ({ page, context, api }) => {
  const member = await api.signUp({ premium: true });
  await sendHistory(member, createHistory(daysAgo(0), { ...ONE_YEAR, photos: 2 }));
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(page, member);
  await openTab(page, 'Growth');
  await button(page, 'What works').click();

  await expect(page.getByRole('img', { name: /^Results from/ })).toBeVisible();
  await expect(row(page, /^Goes with/)).toHaveCount(3);
  await expect(row(page, /^Clarifying day/)).toContainText('7 rated washes');
  await button(page, 'All 18 products').click();
  await row(page, /^Fructis Aloe Vera Hair Food/).click();
  await expect(seen(page, /^Averages 4\.\d over \d+ rated washes/)).toBeVisible();
  await back(page);
  await back(page);

  await button(page, 'Add to dislikes: Silicones').click();
  await expect(seen(page, 'In your dislikes')).toHaveCount(1);

  await button(page, 'For your stylist').click();
  await page.getByRole('checkbox', { name: 'My growth' }).click();
  await button(page, 'Share as text').click();
  await expect(seen(page, 'Copied')).toBeVisible();
  const summary = await page.evaluate(() => navigator.clipboard.readText());
  expect(summary).toMatch(/4C, low porosity.*Silicones.*Moisture reset.*Curling Jelly.*Washes with protein/s);
  expect(summary).not.toContain('My growth');
  await back(page);

  await row(page, 'Do this one again').first().click();
  await expect(seen(page, /washes with buildup since you clarified/)).toBeVisible();
  await expect(seen(page, 'Your Coconut Oil Formula Shampoo would lift it.')).toBeVisible();
  await expect(seen(page, /^Protein in your last \d washes/)).toBeVisible();
  await button(page, 'Start').click();
  await expect(seen(page, /Step 1 of/)).toBeVisible();

  await page.goto('/scans/scan-0');
  await expect(row(page, 'Closest on your shelf')).toContainText('Both have');
  await expect(row(page, 'This has protein.')).toContainText('Goes with worse results');
  await expect(row(page, /Cream.* Good$/)).toHaveCount(3);
  await row(page, /Holy grail Good$/).click();
  await expect(seen(page, 'Good for your hair', { exact: true })).toBeVisible();
  await back(page);
  await expect(seen(page, 'Open Beauty Facts')).toHaveCount(1);
  await row(page, /^Hydrating Curl Cream/).click();
  await expect(heading(page, 'Hydrating Curl Cream')).toBeVisible();
  await button(page, 'Add to shelf').click();
  await expect(seen(page, 'Added to your shelf')).toBeVisible();
});
