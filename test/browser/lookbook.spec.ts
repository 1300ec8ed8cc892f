import { daysAgo, sample } from '../support/samples';
import { button, expect, field, openTab, seen, signIn, test } from './support/fixtures';

test('a takedown before the install is blocked with a date error @acceptance-10', async ({
  page,
  newMember,
}) => {
  await signIn(page, await newMember());
  await openTab(page, 'Growth');
  await button(page, 'Lookbook').click();
  await button(page, 'Log a style').click();
  await page.getByRole('radio', { name: 'Box braids' }).click();
  await field(page, 'Install date').fill(daysAgo(30));
  await field(page, 'Takedown date').fill(daysAgo(31));
  await button(page, 'Save style').click();
  await expect(page.getByRole('alert')).toHaveText('Takedown must be on or after the install date.');

  await field(page, 'Takedown date').fill(daysAgo(2));
  await button(page, 'Save style').click();
  await expect(page.getByRole('button', { name: 'Box braids' })).toHaveText(/28 days worn/);
});

test('she plans a takedown, takes the style down and sees it in her averages', async ({
  page,
  newMember,
}) => {
  const earlier = sample('style', { installDate: daysAgo(60), takedownDate: daysAgo(40), keepRating: 5 });
  await signIn(
    page,
    await newMember({ records: [earlier, sample('style', { id: 'worn', installDate: daysAgo(4) })] }),
  );
  await page.goto('/lookbook/insights');
  await expect(seen(page, '20 days')).toBeVisible();

  await page.goto('/lookbook/styles/worn');
  await page.getByRole('button', { name: 'Plan the takedown' }).click();
  await field(page, 'Planned takedown').fill(daysAgo(-10));
  await page.getByRole('switch', { name: 'Pause wash days' }).click();
  await button(page, 'Save style').click();
  await expect(seen(page, 'In 10 days · wash days paused')).toBeVisible();

  await page.getByRole('radio', { name: '4 stars' }).click();
  await button(page, 'Take down today').click();
  await expect(button(page, 'Undo')).toBeVisible();
  await page.goto('/lookbook/insights');
  for (const fact of ['Worn 2 times', '12 days', '4.5 of 5']) await expect(seen(page, fact)).toBeVisible();
});
