import { button, expect, field, seen, signIn, test } from './support/fixtures';
import { signUp } from './support/onboarding';

test('a new member describes her hair, and a reload on the way loses nothing', async ({ page }) => {
  await signUp(page);
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toHaveText('Pick the one that looks closest.');
  await page.getByRole('radio', { name: '3C' }).click();
  await button(page, 'Continue').click();

  await button(page, 'Help me work it out').click();
  for (const name of ['Soaks at once', 'About an hour', 'Sink in and last'])
    await page.getByRole('radio', { name }).click();
  await button(page, 'Sounds like high porosity').click();
  await button(page, 'Continue').click();
  await expect(seen(page, '3 of 6')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('radio', { name: /^High/ })).toBeChecked();
  await page.reload();
  await button(page, 'Continue').click();

  await page.getByRole('radio', { name: /^Yes/ }).click();
  await button(page, 'Continue').click();
  await page.getByRole('radio', { name: 'Big chop' }).click();
  await field(page, 'Big chop date (optional)').fill('2025-03-09');
  await button(page, 'Continue').click();
  await page.getByRole('checkbox', { name: 'Scalp health' }).click();
  await button(page, 'Continue').click();
  await field(page, 'Search ingredients').fill('Glycerin, mystery blend');
  await page.keyboard.press('Enter');
  await expect(button(page, 'Remove Glycerin')).toBeVisible();
  await button(page, 'Finish').click();
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();

  await page.goto('/me/hair');
  for (const answer of [
    '3C · Tight corkscrews',
    'High',
    'Big chop · March 9, 2025',
    'Scalp health',
    'Watching for 2',
  ]) {
    await expect(seen(page, answer, { exact: true })).toBeVisible();
  }
});

test('a failed sign-in keeps her input, and a retry takes her to the link she opened', async ({
  page,
  context,
  newMember,
  watch,
}) => {
  watch.expectFailedRequests();
  const { email, password } = await newMember();
  await page.goto('/me/hair');
  await button(page, 'Sign in').click();
  await field(page, 'Email').fill(` ${email.toUpperCase()} `);
  await field(page, 'Password').fill(password);
  await context.setOffline(true);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('couldn’t connect');
  await context.setOffline(false);
  await button(page, 'Try again').click();
  await expect(page.getByRole('heading', { name: 'Your hair profile' })).toBeVisible();
});

test('a forgotten password is replaced with a mailed code', async ({ page, api, newMember }) => {
  const { email } = await newMember();
  await page.goto('/sign-in');
  await button(page, 'Forgot your password?').click();
  await expect(button(page, 'Send code')).toBeVisible();
  await field(page, 'Email').fill(email);
  await button(page, 'Send code').click();
  await field(page, 'New password').fill('flaxseed gel forever');
  await field(page, '8-digit code').fill(await api.mailedCode(email));
  await button(page, 'Save and sign in').click();
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
});

test('leaving a changed answer asks first, also with the browser’s Back', async ({ page, newMember }) => {
  await signIn(page, await newMember());
  await page.goto('/me/hair');
  await page.getByRole('button', { name: 'Curl pattern' }).click();
  await page.getByRole('radio', { name: '4A' }).click();
  await page.goBack();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(seen(page, '4A · Small coils')).toBeVisible();
});
