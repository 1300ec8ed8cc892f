import { formatBarcode } from '@hair/core/barcodes';
import { add, LIST, lookUp, newBarcode, submit } from '../catalogue/helpers';
import { button, expect, field, seen, signIn, test } from './support/fixtures';

test('an editor compares duplicates, corrects one and approves it', async ({ page, api, newMember }) => {
  const [first, second] = [await api.signUp(), await api.signUp()];
  const { barcode } = await submit(first, { name: 'mango twist buter' });
  await submit(second, { barcode, name: 'Twist Butter', ingredientText: `${LIST}, Dimethicone` });
  await submit(second, { name: 'asdf' });
  await signIn(page, await newMember({ role: 'editor' }));
  await page.goto('/catalogue');

  const duplicates = page.getByRole('group', { name: formatBarcode(barcode) });
  await expect(duplicates).toContainText('2 versions');
  await expect(duplicates).toContainText('Not in every version: Dimethicone');

  await button(page, 'Reject asdf').click();
  await expect(button(page, 'Reject asdf')).toBeHidden();
  await button(page, 'Undo').click();
  await expect(button(page, 'Reject asdf')).toBeVisible();

  await button(page, 'Edit mango twist buter').click();
  await field(page, 'Name').fill('Mango Twist Butter');
  await button(page, 'Save').click();
  await button(page, 'Approve Mango Twist Butter').click();
  await expect(duplicates).toBeHidden();
  expect(await lookUp(second, barcode)).toMatchObject({ name: 'Mango Twist Butter', ingredientText: LIST });
});

test('an editor adds a product, finds it and removes it', async ({ page, newMember, watch }) => {
  watch.expectFailedRequests();
  const editor = await newMember({ role: 'editor' });
  const taken = await add(editor, { name: 'First Comer' });
  const barcode = newBarcode();
  await signIn(page, editor);
  await page.goto('/catalogue/products');

  await button(page, 'Add product').click();
  await field(page, 'Name').fill('Okra Slip Gel');
  await field(page, 'Barcode').fill(taken.barcode);
  await page.getByRole('radio', { name: 'Gel' }).click();
  await field(page, 'Ingredients').fill(LIST);
  await expect(seen(page, 'Recognized 5 of 5')).toBeVisible();
  await button(page, 'Add to the catalogue').click();
  await expect(page.getByRole('alert')).toHaveText('“First Comer” already has this barcode.');
  await field(page, 'Barcode').fill(barcode);
  await button(page, 'Add to the catalogue').click();

  await page.getByRole('searchbox').fill('slip okra');
  await expect(seen(page, '1 product,')).toBeVisible();
  expect(await lookUp(editor, barcode)).toMatchObject({ name: 'Okra Slip Gel', category: 'gel' });
  await page.getByRole('button', { name: /^Okra Slip Gel/ }).click();
  await button(page, 'Remove from the catalogue').click();
  await expect(seen(page, 'Not in the catalogue')).toBeVisible();
  expect(await lookUp(editor, barcode)).toBeNull();
});

test('an unrecognized name becomes an alias, which reaches a member’s device', async ({
  page,
  newMember,
  newDevice,
  watch,
}) => {
  watch.expectFailedRequests();
  const member = await newMember();
  for (const name of ['One', 'Two', 'Three'])
    await submit(member, { name, ingredientText: `Water, Slickium, ${LIST}` });
  await signIn(page, await newMember({ role: 'editor' }));

  await page.goto('/catalogue/unrecognized');
  const row = page.getByRole('button', { name: /^Slickium.*3 labels/ });
  await row.click();
  await field(page, 'Search ingredients').fill('amodimethicone');
  await page.getByRole('radio', { name: 'Amodimethicone', exact: true }).click();
  await button(page, 'Save as an alias').click();
  await expect(seen(page, '“Slickium” now reads as Amodimethicone')).toBeVisible();
  await expect(row).toBeHidden();

  await page.goto('/catalogue/ingredient/glycerin');
  await field(page, 'Aliases').fill('Glisserine, slickium');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('“slickium” already belongs to Amodimethicone.');

  const phone = await newDevice();
  await signIn(phone, member);
  await phone.goto('/me/hair/dislikes');
  await field(phone, 'Search ingredients').fill('slickium');
  await expect(phone.getByRole('button', { name: 'Amodimethicone' })).toBeVisible();
});
