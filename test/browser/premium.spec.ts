import { addDays, dayOf, formatDay } from '@hair/core/calendar';
import { DAY, redeem, transaction } from '../account/helpers';
import { daysAgo, sample } from '../support/samples';
import { button, expect, field, openTab, seen, signIn, test } from './support/fixtures';
import { checkOut, planCard, unlockAtGate } from './support/premium';
import { checkList, heading, openScan, row } from './support/products';

const yourPlan = (page) => seen(page, /^Your plan: /);

async function openPremium(page) {
  await openTab(page, 'Me');
  await row(page, /^Premium/).click();
}

async function daysLater(page, days) {
  await page.clock.setFixedTime(Date.now() + days * DAY);
  await page.reload();
}

test('a refusal unlocks nothing, a monthly trial renews, and lifetime follows @account', async ({
  page,
  newMember,
}) => {
  await signIn(page, await newMember());
  await openPremium(page);
  await expect(page.getByRole('radio')).toHaveText([
    /Annual\$34.99 a year7 days free/,
    /Monthly\$4.99 a month7 days free/,
    /Lifetime\$79.99 once$/,
  ]);

  await checkOut(page, 'Monthly', { answer: 'Decline' });
  await expect(page.getByRole('alert')).toContainText('Your payment was declined');
  await checkOut(page, 'Monthly', { answer: 'Cancel' });
  await expect(page.getByRole('alert')).toBeHidden();
  await expect(yourPlan(page)).toHaveText('Your plan: Free');

  const today = dayOf(Date.now());
  const trialEnd = formatDay(addDays(today, 7), today);
  await expect(seen(page, `Free until ${trialEnd}, then $4.99 a month`)).toBeVisible();
  await checkOut(page, 'Monthly');
  await expect(seen(page, `Your trial ends on ${trialEnd}.`)).toBeVisible();

  await daysLater(page, 8);
  await expect(seen(page, 'Paid through')).toBeVisible();
  await expect(yourPlan(page)).toHaveText('Your plan: Monthly');

  await button(page, 'See other plans').click();
  await checkOut(page, 'Lifetime');
  await expect(yourPlan(page)).toHaveText('Your plan: Lifetime');
  await expect(seen(page, 'Cancel that in the store')).toBeVisible();
});

test('Premium opens each gate, and a lapse closes them and removes nothing @account', async ({
  watch,
  page,
  newMember,
}) => {
  const products = Array.from({ length: 10 }, () => sample('product'));
  const entries = [19, 20, 21, 22].map((lengthCm) =>
    sample('growthEntry', { lengthCm, date: daysAgo(700 - lengthCm * 30) }),
  );
  await signIn(page, await newMember({ records: [...products, ...entries] }));
  await openScan(page, 'Paste');
  await checkList(page, 'Water, Hydrolyzed Silk');
  await button(page, 'Add to shelf').click();
  await unlockAtGate(page, 'Annual', { renews: false });
  await field(page, 'Product name').fill('Eleventh');
  await button(page, 'Save to shelf').click();
  await expect(row(page, /^Eleventh/)).toContainText('Avoid');
  await button(page, 'Analyze shelf').click();
  await expect(heading(page, 'No clarifier')).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Growth');
  await row(page, /^Timeline/).click();
  await expect(seen(page, /cm stretched/)).toHaveCount(4);

  // The gates need no word from the API.
  watch.expectFailedRequests();
  await page.route('**/api/**', (route) => route.abort());
  await daysLater(page, 8);
  await expect(seen(page, /cm stretched/)).toHaveCount(3);
  await button(page, 'Back').click();
  await openTab(page, 'Shelf');
  await expect(seen(page, '11 products in all')).toBeVisible();
  await button(page, 'Analyze shelf').click();
  await button(page, 'See Premium plans').click();
  await expect(seen(page, 'Premium ended on')).toBeVisible();
  await expect(heading(page, 'Choosing a plan needs a connection')).toBeVisible();
  await page.unroute('**/api/**');
  await button(page, 'Try again').click();
  await expect(planCard(page, 'Annual')).toHaveText('Annual$34.99 a year');
  await checkOut(page, 'Annual');
  await expect(seen(page, 'Paid through')).toBeVisible();
});

test('a second trial is refused, and Restore finds a purchase that was never recorded @account', async ({
  page,
  newMember,
  watch,
}) => {
  watch.expectFailedRequests();
  const member = await newMember();
  await signIn(page, member);
  await openPremium(page);
  await expect(button(page, 'Start free trial')).toBeVisible();
  await redeem(member, transaction({ trial: true, expiresAt: new Date(Date.now() - DAY) }));

  await button(page, 'Start free trial').click();
  await expect(page.getByRole('alert')).toHaveText('This account has already had its free trial.');
  await expect(button(page, 'Subscribe')).toBeVisible();
  await expect(yourPlan(page)).toHaveText('Your plan: Free');

  await button(page, 'Restore purchases').click();
  await expect(seen(page, 'no active purchase to restore')).toBeVisible();

  await page.route('**/billing/receipts', (route) => route.abort());
  await checkOut(page, 'Lifetime');
  await expect(seen(page, 'no need to buy again')).toBeVisible();

  // Signing out makes the device forget the purchase, as reinstalling the app would.
  await button(page, 'Back').click();
  await row(page, /^Account/).click();
  await row(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page).not.toHaveURL(/account/);

  await signIn(page, member);
  await openPremium(page);
  await expect(yourPlan(page)).toHaveText('Your plan: Free');
  await page.unroute('**/billing/receipts');
  await button(page, 'Restore purchases').click();
  await expect(seen(page, 'Your purchase is restored.')).toBeVisible();
  await expect(yourPlan(page)).toHaveText('Your plan: Lifetime');
});
