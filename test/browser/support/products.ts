import { button, expect, field, openTab, seen } from './fixtures';

export const heading = (page, name) => page.getByRole('heading', { name, exact: true });

export const choice = (page, name) => page.getByRole('radio', { name, exact: true });

/** A product in a list, or an item on a label. */
export const row = (page, words) => page.getByRole('button', { name: words });

export const flagCards = (page) => page.getByRole('list', { name: 'Flags' }).getByRole('listitem');

export async function openScan(page, mode) {
  await openTab(page, 'Shelf');
  await button(page, 'Check a product').click();
  await choice(page, mode).click();
}

export async function checkList(page, text) {
  await field(page, 'Ingredients').fill(text);
  await button(page, 'Check ingredients').click();
}

/** From the result of an unnamed label to the shelf. */
export async function addToShelf(page, name) {
  await button(page, 'Add to shelf').click();
  await field(page, 'Product name').fill(name);
  await button(page, 'Save to shelf').click();
  await expect(heading(page, 'Your shelf')).toBeVisible();
  await expect(seen(page, 'Added to your shelf')).toBeVisible();
  await expect(page).toHaveURL('/shelf');
}
