import { daysAgo, sample } from '../support/samples';
import { button, expect, field, seen, signIn, test } from './support/fixtures';

const checkbox = (page, name) => page.getByRole('checkbox', { name });
const group = (page, name) => page.getByRole('group', { name, exact: true });

test('unchecking today leaves a streak of 2; a habit is also renamed, paused and deleted @acceptance-7', async ({
  page,
  newMember,
}) => {
  await page.clock.install();
  await signIn(page, await newMember());
  await expect(seen(page, 'No wash yet')).toBeVisible();
  await expect(seen(page, 'Build your routine')).toBeVisible();

  await button(page, 'Add habit').click();
  await page.getByRole('button', { name: /^Water/ }).click();
  await field(page, 'Habit name').fill('Oil my scalp');
  await button(page, 'Save habit').click();
  await expect(group(page, 'Moisture')).toContainText('Water');

  await checkbox(page, 'Water').click();
  await button(page, 'Water streak: 1 day').click();
  await checkbox(page, 'Yesterday').click();
  await page.getByRole('checkbox').nth(2).click();
  await expect(group(page, 'Best streak')).toContainText('3 days');
  await button(page, 'Back').click();
  await expect(button(page, 'Water streak: 3 days')).toBeVisible();

  await checkbox(page, 'Water').click();
  await expect(checkbox(page, 'Water')).not.toBeChecked();
  await expect(button(page, 'Water streak: 2 days')).toBeVisible();

  await button(page, 'Water streak: 2 days').click();
  await button(page, 'Edit').click();
  await field(page, 'Habit name').fill('Seal ends');
  await page.getByRole('radio', { name: 'Length' }).click();
  await checkbox(page, 'Sat').click();
  await button(page, 'Save habit').click();
  await expect(seen(page, 'Thursdays and Fridays · Length goal')).toBeVisible();
  await page.getByRole('switch', { name: 'Pause' }).click();
  await page.clock.fastForward(3 * 86_400_000);
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
  await expect(group(page, 'Current streak')).toContainText('2 days');
  await button(page, 'Back').click();
  await button(page, 'Show 1 paused habit').click();
  await page.getByRole('button', { name: 'Seal ends' }).click();
  await button(page, 'Delete habit').click();
  await button(page, 'Delete').click();
  await expect(page.getByRole('checkbox')).toHaveText(['Oil my scalp']);
  await expect(seen(page, 'paused habit')).toHaveCount(0);
});

test('Today turns over at midnight, and asks about yesterday’s wash', async ({ page, newMember }) => {
  const today = daysAgo(0);
  const evening = new Date(`${today}T23:50`);
  const records = [
    sample('habit', { id: 'sample' }),
    sample('habitCheck', { date: today }),
    sample('style', { installDate: today }),
    sample('wash', { date: today, logged: 'live', result: null, createdAt: evening.getTime() }),
  ];
  await page.clock.install({ time: evening });
  await signIn(page, await newMember({ records }));
  await expect(seen(page, 'In 7 days')).toBeVisible();
  await expect(checkbox(page, 'Moisturize')).toBeChecked();
  await expect(page.getByRole('radiogroup')).toHaveCount(0);

  await page.clock.fastForward('11:00');
  await expect(seen(page, 'In 6 days')).toBeVisible();
  await expect(seen(page, 'Day 2 in mini twists')).toBeVisible();
  await expect(checkbox(page, 'Moisturize')).not.toBeChecked();
  await expect(button(page, 'Moisturize streak: 1 day')).toBeVisible();

  await page.getByRole('radio', { name: '5 stars' }).click();
  await expect(page.getByRole('radiogroup')).toHaveCount(0);
  await button(page, 'Add a note').click();
  await expect(page.getByRole('radio', { name: '5 stars' })).toBeChecked();
});

test('long overdue in braids, she is offered a pause, and later her takedown', async ({
  page,
  newMember,
}) => {
  await page.clock.install();
  const profile = { journey: 'transitioning', journeyDate: daysAgo(42) };
  const records = [sample('wash', { date: daysAgo(12) }), sample('style', { styleName: 'Box braids' })];
  await signIn(page, await newMember({ profile, records }));
  await expect(seen(page, '6 weeks post-relaxer')).toBeVisible();

  await button(page, 'In a protective style? Pause wash days').click();
  await field(page, 'Planned takedown').fill(daysAgo(-2));
  await page.getByRole('switch', { name: 'Pause wash days' }).check();
  await button(page, 'Save style').click();
  await expect(seen(page, 'In 2 days')).toBeVisible();

  await page.clock.fastForward(2 * 86_400_000);
  await page.getByRole('button', { name: 'Ready for takedown?' }).click();
  await expect(button(page, 'Take down today')).toBeVisible();
});
