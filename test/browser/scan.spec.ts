import { starterProducts } from '../../packages/core/src/catalogue/starter';
import { sample } from '../support/samples';
import { button, expect, field, openTab, seen, signIn, test } from './support/fixtures';
import { describeHair, signUp } from './support/onboarding';
import { addToShelf, checkList, choice, flagCards, heading, openScan, row } from './support/products';

test('a pasted protein is one to avoid, and stays on her shelf @acceptance-1', async ({ page }) => {
  await signUp(page);
  await describeHair(page, { protein: 'Yes' });
  await openScan(page, 'Paste');
  await checkList(page, 'water, hydrolyzed wheat protein, glycerin');

  await expect(heading(page, 'Avoid for your hair')).toBeVisible();
  await expect(seen(page, 'Recognized 3 of 3')).toBeVisible();
  await expect(flagCards(page)).toHaveText([/wheat protein.*Protein.*2nd on the label/i]);

  await choice(page, 'Leave-in').click();
  await addToShelf(page, 'Repair Milk');
  await page.reload();
  await expect(row(page, 'Repair Milk')).toHaveText(/Leave-in.*Avoid/);
  await button(page, 'Check a product').click();
  await expect(choice(page, 'Paste')).toBeChecked();
});

test('a disliked ingredient is one to avoid, even ninth on the list @acceptance-2', async ({ page }) => {
  await signUp(page);
  await describeHair(page, { protein: 'No', dislike: 'alcohol denat.' });
  await openScan(page, 'Type');
  await field(page, 'Ingredients').pressSequentially('water, glyc');
  await button(page, 'Glycerin').click();
  await page.keyboard.insertText('shea butter, cetyl alcohol, jojoba oil, panthenol, honey, citric acid, ');
  await page.keyboard.type('alcohol denat.');
  await button(page, 'Check ingredients').click();

  await expect(heading(page, 'Avoid for your hair')).toBeVisible();
  await expect(flagCards(page)).toHaveText([/alcohol.*Disliked.*9th on the label/i]);
});

test('an unknown barcode becomes a shelf product and a pending one @acceptance-3', async ({
  page,
  api,
  newMember,
}) => {
  const member = await newMember();
  await signIn(page, member);
  await openScan(page, 'Barcode');
  await field(page, 'Barcode digits').fill('4 12345 67890 4');
  await button(page, 'Look up').click();
  await expect(page.getByRole('alert')).toContainText('check digit');
  await field(page, 'Barcode digits').fill('4 12345 67890 3');
  await button(page, 'Look up').click();

  await expect(field(page, 'Barcode')).toHaveValue('412345678903');
  await expect(button(page, 'Photograph the ingredients')).toBeVisible();
  await expect(seen(page, 'shared with our editors')).toBeVisible();
  await field(page, 'Ingredients').fill('Water, Glycerin, Dimethicone');
  await button(page, 'Just check').click();
  await expect(heading(page, 'Caution for your hair')).toBeVisible();
  await button(page, 'Back').click();
  await field(page, 'Product name').fill('Twist Custard');
  await field(page, 'Brand').fill('Corner Shop');
  await button(page, 'Save to shelf').click();
  await button(page, 'Go to shelf').click();
  await expect(row(page, 'Twist Custard')).toHaveText(/Corner Shop.*Caution/);

  const submitted = api.db.selectFrom('catalogProducts').selectAll().where('submittedBy', '=', member.id);
  await expect
    .poll(() => submitted.execute())
    .toMatchObject([{ status: 'pending', barcode: '0412345678903', name: 'Twist Custard' }]);

  await button(page, 'Check a product').click();
  await field(page, 'Barcode digits').fill('00412345678903');
  await button(page, 'Look up').click();
  await expect(seen(page, 'This is on your shelf')).toBeVisible();
});

test('she corrects a result, and loses nothing by a refusal, Back or Discard', async ({
  page,
  newMember,
}) => {
  const clarifier = {
    name: 'Reset Shampoo',
    category: 'shampoo',
    ingredientText: 'Water, Sodium Laureth Sulfate',
  };
  await signIn(page, await newMember({ records: [sample('product', clarifier)] }));
  await openScan(page, 'Paste');

  const tooLong = 'Water, '.repeat(3000);
  await checkList(page, tooLong);
  await expect(page.getByRole('alert')).toContainText('20,000 characters');
  await expect(field(page, 'Ingredients')).toHaveValue(tooLong);

  const list = 'Water, Glycerinn, Qzx 77, Dimethicone';
  await checkList(page, list);
  await expect(flagCards(page)).toHaveText([/4th on the label.*Your shelf has one: Reset Shampoo/]);
  await expect(row(page, 'Glycerinn')).toContainText('Read as Glycerin');
  await row(page, 'Qzx 77').click();
  await field(page, 'Search ingredients').fill('hydrolyzed keratin');
  await page.getByRole('dialog').getByRole('button', { name: 'Hydrolyzed Keratin' }).first().click();
  await expect(heading(page, 'Avoid for your hair')).toBeVisible();

  await row(page, 'Glycerinn').click();
  await page.getByRole('switch', { name: 'My hair dislikes this' }).check();
  await button(page, 'Close').click();
  await expect(flagCards(page)).toHaveText([/Disliked/, /Protein/, /Buildup/]);

  await page.goBack();
  await expect(field(page, 'Ingredients')).toHaveValue(list);
  await button(page, 'Check ingredients').click();
  await expect(flagCards(page)).toHaveCount(3);
  await button(page, 'Discard').click();
  await expect(field(page, 'Ingredients')).toHaveValue('');
  await button(page, 'Undo').click();
  await expect(flagCards(page)).toHaveCount(3);
});

test('the oldest recent scan makes way for a new one', async ({ page, newMember }) => {
  const records = Array.from({ length: 30 }, (_scan, age) =>
    sample('scan', { id: `old-${age}`, createdAt: 1000 - age }),
  );
  await signIn(page, await newMember({ records }));
  await openScan(page, 'Paste');
  await checkList(page, 'Qwxz, Zzyv, Water');
  await expect(heading(page, 'Can’t tell')).toBeVisible();
  await page.goto('/scans/old-29');
  await expect(heading(page, 'This scan isn’t here')).toBeVisible();
  await page.goto('/scans/old-28');
  await expect(heading(page, 'Whipped Curl Cream')).toBeVisible();
});

test('a catalogue product is found by name, and her own bottle overrules its list', async ({
  page,
  newMember,
}) => {
  const [{ name, brand, barcode }] = starterProducts();
  await signIn(page, await newMember({ records: [sample('product', { barcode, status: 'retired' })] }));
  await openScan(page, 'Paste');
  await button(page, 'Find by name').click();
  await field(page, 'Product name or brand').fill(`${brand} ${name}`);
  await expect(seen(page, 'Open Beauty Facts')).toBeVisible();
  await row(page, name).first().click();
  await expect(seen(page, 'You retired this one')).toBeVisible();
  await expect(seen(page, 'Formulas change')).toBeVisible();
  await expect(seen(page, 'Open Beauty Facts').last()).toBeVisible();

  await button(page, 'Read my bottle instead').click();
  await checkList(page, 'Water, Glycerin');
  await expect(seen(page, 'Recognized 2 of 2')).toBeVisible();
  await expect(seen(page, 'Formulas change')).toBeHidden();
  await button(page, 'Add to shelf').click();
  await expect(heading(page, 'Your shelf')).toBeVisible();
  await expect(row(page, name)).toContainText('Good');
  await button(page, 'Rate it').click();
  await expect(page.getByRole('switch', { name: 'Holy grail' })).toBeVisible();
});

const failToStoreOnce = (page, words) =>
  page.evaluate((words) => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (text, key) {
      if (!text.includes(words)) return put.call(this, text, key);
      IDBObjectStore.prototype.put = put;
      throw new DOMException('No room.', 'QuotaExceededError');
    };
  }, words);

test('her search outlasts a trip to another tab, and her list a scan that cannot be stored', async ({
  page,
  newMember,
}) => {
  await signIn(page, await newMember({ records: [sample('product')] }));
  await openTab(page, 'Shelf');
  await field(page, 'Search your products').fill('curl');
  await openTab(page, 'Today');
  await button(page, 'Routines').click();
  await button(page, 'Back').click();
  await openTab(page, 'Shelf');
  await expect(field(page, 'Search your products')).toHaveValue('curl');

  await openScan(page, 'Paste');
  await failToStoreOnce(page, 'Water, Honey');
  await checkList(page, 'Water, Honey');
  await expect(button(page, 'Try again')).toBeVisible();
  await expect(field(page, 'Ingredients')).toHaveValue('Water, Honey');
  await button(page, 'Try again').click();
  await expect(seen(page, 'Recognized 2 of 2')).toBeVisible();
});

test('a product that cannot be stored is offered again, under the name that she typed', async ({
  page,
  newMember,
}) => {
  await signIn(page, await newMember());
  await openScan(page, 'Paste');
  await checkList(page, 'Water, Honey');
  await failToStoreOnce(page, 'Honey mist');
  await button(page, 'Add to shelf').click();
  await field(page, 'Product name').fill('Honey mist');
  await button(page, 'Save to shelf').click();

  await expect(heading(page, 'We couldn’t save Honey mist')).toBeVisible();
  await expect(row(page, /^Honey mist/)).toBeHidden();
  await button(page, 'Try again').click();
  await expect(seen(page, 'Added to your shelf')).toBeVisible();
  await page.reload();
  await expect(row(page, /^Honey mist/)).toHaveCount(1);
});
