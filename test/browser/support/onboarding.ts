import { randomUUID } from 'node:crypto';
import { button, expect, field } from './fixtures';

export async function signUp(page, email = `${randomUUID()}@example.com`) {
  const password = 'deep condition fridays';
  await page.goto('/');
  await button(page, 'Create account').click();
  await field(page, 'Display name').fill('Nia');
  await field(page, 'Email').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Create account').click();
  return { email, password };
}

/** Answers the six questions as a 4C, low-porosity member. `dislike` is searched for, and its first match chosen. */
export async function describeHair(page, { protein = 'Yes', dislike = '' } = {}) {
  for (const answer of ['4C', 'Low', protein, 'Maintaining']) {
    await page.getByRole('radio', { name: new RegExp(`^${answer}\\b`) }).click();
    await button(page, 'Continue').click();
  }
  await page.getByRole('checkbox', { name: /^Moisture/ }).click();
  await button(page, 'Continue').click();
  if (dislike) {
    await field(page, 'Search ingredients').fill(dislike);
    await page.getByRole('button', { name: dislike }).first().click();
  }
  await button(page, 'Finish').click();
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
}
