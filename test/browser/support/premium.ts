import { button, expect, seen } from './fixtures';

export const planCard = (page, name) => page.getByRole('radio', { name: new RegExp(`^${name}`) });

/** On the Premium screen: picks a plan, opens the simulated sheet and answers it. */
export async function checkOut(page, plan, { answer = 'Buy', renews = true } = {}) {
  await planCard(page, plan).click();
  await page.getByRole('button', { name: /^(Start free trial|Subscribe|Buy lifetime)$/ }).click();
  if (!renews) await page.getByRole('switch', { name: 'Keep renewing' }).click();
  await button(page, answer).click();
}

/** From a gate, through the sheet, and back to where she met the gate. */
export async function unlockAtGate(page, plan, options?) {
  await button(page, 'See Premium plans').click();
  await checkOut(page, plan, options);
  await expect(seen(page, `Your plan: ${plan}`)).toBeVisible();
  await button(page, 'Done').click();
}
