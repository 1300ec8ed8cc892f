import { sample } from '../support/samples';
import { button, expect, field, openTab, seen, signIn, test } from './support/fixtures';
import { unlockAtGate } from './support/premium';
import { addToShelf, checkList, choice, flagCards, heading, openScan, row } from './support/products';

const finding = (page, name) => page.getByRole('group', { name });

const rate = (page, rating, stars) =>
  page
    .getByRole('radiogroup', { name: rating })
    .getByRole('radio', { name: `${stars} stars` })
    .click();

test('three products with protein are protein creep @acceptance-4', async ({ page, newMember }) => {
  const proteins = {
    'Repair Milk': 'Hydrolyzed Wheat Protein',
    'Silk Mask': 'Hydrolyzed Silk',
    'Strong Cream': 'Hydrolyzed Keratin',
  };
  await signIn(page, await newMember());
  await openTab(page, 'Shelf');
  await button(page, 'Analyze shelf').click();
  await unlockAtGate(page, 'Annual');
  await expect(heading(page, 'Add more products')).toBeVisible();
  await button(page, 'Back').click();
  for (const [name, protein] of Object.entries(proteins)) {
    await openScan(page, 'Paste');
    await checkList(page, `Water, ${protein}, Glycerin`);
    await addToShelf(page, name);
  }

  await button(page, 'Analyze shelf').click();
  const creep = finding(page, 'Protein creep');
  await expect(creep).toContainText('3 of 3 products');
  await expect(creep.getByRole('button')).toHaveText(Object.keys(proteins).reverse());

  await row(finding(page, 'No hold'), 'Strong Cream').click();
  await rate(page, 'Hold', 4);
  await button(page, 'Back').click();
  await expect(heading(page, '1 thing to look at')).toBeVisible();
});

test('she adds a product by name, then rates, edits, compares and deletes it', async ({
  page,
  newMember,
}) => {
  await signIn(page, await newMember({ records: [sample('product')] }));
  await openTab(page, 'Shelf');
  await button(page, 'Add by name').click();
  await button(page, 'Save to shelf').click();
  await expect(page.getByRole('alert')).toHaveText('Give the product a name.');
  await field(page, 'Product name').fill('Mama’s Flax Gel');
  await button(page, 'Save to shelf').click();
  const hers = row(page, 'Mama’s Flax Gel');
  await expect(hers).toContainText('No label');

  await hers.click();
  await rate(page, 'Moisture', 5);
  await rate(page, 'Slip', 3);
  await page.getByRole('switch', { name: 'Holy grail' }).check();
  await choice(page, 'Finished').click();
  await row(page, 'Add the ingredients').click();
  await field(page, 'Ingredients').fill('Water, Flaxseed Extract, Glycerin');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(heading(page, 'Good for your hair')).toBeVisible();

  await button(page, 'Compare with another').click();
  await button(page, 'Pick the second product').click();
  await row(page, 'Whipped Curl Cream').click();
  await expect(page).toHaveURL(/second=/);
  await page.reload();
  await expect(seen(page, 'Mama’s Flax Gel is the closer fit')).toBeVisible();
  await expect(seen(page, 'Dimethicone (5th)')).toBeVisible();
  await expect(heading(page, 'In both (2)')).toBeVisible();

  await page.goto('/shelf');
  await expect(row(page, 'Whipped Curl Cream')).toContainText('Caution');
  await expect(hers).toBeHidden();
  await field(page, 'Search your products').fill('mamas');
  await button(page, 'Show 1 match elsewhere').click();
  await expect(hers.getByRole('img', { name: '4 of 5 stars' })).toBeVisible();
  await button(page, 'Clear').click();
  await choice(page, 'Holy grails').click();
  await expect(row(page, 'Whipped Curl Cream')).toBeHidden();

  await hers.click();
  await button(page, 'Delete product').click();
  await button(page, 'Delete').click();
  await expect(heading(page, 'No holy grails yet')).toBeVisible();
});

test('a free shelf stops at ten, keeps her scan, and still checks @account', async ({ page, newMember }) => {
  const finished = Array.from({ length: 9 }, () => sample('product', { status: 'finished' }));
  await signIn(page, await newMember({ records: finished }));
  await openScan(page, 'Paste');
  await checkList(page, 'Water, Glycerin');
  await addToShelf(page, 'Tenth');

  await button(page, 'Add by name').click();
  await expect(heading(page, 'Your shelf is full')).toBeVisible();
  await expect(button(page, 'Save to shelf')).toBeHidden();
  await button(page, 'Back').click();

  await button(page, 'Check a product').click();
  await checkList(page, 'Water, Hydrolyzed Silk');
  await expect(flagCards(page)).toHaveCount(1);
  await button(page, 'Add to shelf').click();
  await expect(heading(page, 'Your shelf is full')).toBeVisible();
  await expect(button(page, 'See Premium plans')).toBeVisible();

  await page.goto('/shelf');
  await row(page, 'Tenth').click();
  await button(page, 'Delete product').click();
  await button(page, 'Delete').click();
  await button(page, 'Recent scans').click();
  await row(page, 'Hydrolyzed Silk').click();
  await addToShelf(page, 'Silk Mask');
  await expect(row(page, 'Silk Mask')).toContainText('Avoid');
});

test('without Premium the report is locked, and a shelf past ten loses nothing @account', async ({
  page,
  newMember,
}) => {
  await signIn(page, await newMember({ records: Array.from({ length: 12 }, () => sample('product')) }));
  await openTab(page, 'Shelf');
  await expect(seen(page, '12 products in all')).toBeVisible();
  await button(page, 'Analyze shelf').click();
  await expect(button(page, 'See Premium plans')).toBeVisible();
  await expect(finding(page, 'No clarifier')).toBeHidden();
});
