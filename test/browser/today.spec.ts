import { daysAgo, sample } from '../support/samples';
import { button, expect, field, seen, signIn, test } from './support/fixtures';

const checkbox = (page, name) => page.getByRole('checkbox', { name });
const group = (page, name) => page.getByRole('group', { name, exact: true });

test('acceptance 7: a habit made today is back-filled, and unchecking today leaves a streak of 2', async ({
  page,
  newMember,
}) => {
  await signIn(page, await newMember());
  await expect(seen(page, 'No wash yet')).toBeVisible();
  await expect(seen(page, 'Build your routine')).toBeVisible();

  await button(page, 'Add habit').click();
  await page.getByRole('button', { name: /^Water/ }).click();
  await button(page, 'Done').click();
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
});

test('her own habit is added, renamed, paused and deleted', async ({ page, newMember }) => {
  await signIn(page, await newMember());
  await button(page, 'Add habit').click();
  await button(page, 'Save habit').click();
  await expect(seen(page, 'Give the habit a name.')).toBeVisible();
  await field(page, 'Habit name').fill('Oil ends');
  await page.getByRole('radio', { name: 'Length' }).click();
  for (const day of ['Sun', 'Tue', 'Wed', 'Fri', 'Sat']) await checkbox(page, day).click();
  await button(page, 'Save habit').click();

  await button(page, 'Oil ends streak: 0 days').click();
  await expect(seen(page, 'Mondays and Thursdays · Length goal')).toBeVisible();
  await button(page, 'Edit').click();
  await field(page, 'Habit name').fill('Seal ends');
  await button(page, 'Save habit').click();
  await page.getByRole('switch', { name: 'Pause' }).click();
  await button(page, 'Back').click();
  await button(page, 'Show 1 paused habit').click();
  await expect(checkbox(page, 'Seal ends')).toHaveCount(0);

  await page.getByRole('button', { name: 'Seal ends' }).click();
  await button(page, 'Delete habit').click();
  await button(page, 'Delete').click();
  await expect(seen(page, 'Start a streak')).toBeVisible();
});

test('Today turns over at midnight, and asks about yesterday’s wash', async ({ page, newMember }) => {
  const today = daysAgo(0);
  const evening = new Date(`${today}T23:50`);
  const records = [
    sample('habit', { id: 'sample' }),
    sample('habitCheck', { date: today }),
    sample('wash', { date: today, logged: 'live', result: null, createdAt: evening.getTime() }),
  ];
  await page.clock.install({ time: evening });
  await signIn(page, await newMember({ records }));
  await expect(seen(page, 'In 7 days')).toBeVisible();
  await expect(checkbox(page, 'Moisturize')).toBeChecked();
  await expect(page.getByRole('radiogroup')).toHaveCount(0);

  await page.clock.fastForward('11:00');
  await expect(seen(page, 'In 6 days')).toBeVisible();
  await expect(checkbox(page, 'Moisturize')).not.toBeChecked();
  await expect(button(page, 'Moisturize streak: 1 day')).toBeVisible();

  await page.getByRole('radio', { name: '5 stars' }).click();
  await expect(page.getByRole('radiogroup')).toHaveCount(0);
  await button(page, 'Add a note').click();
  await expect(page.getByRole('radio', { name: '5 stars' })).toBeChecked();
});

test('weeks in a style count down to its takedown', async ({ page, newMember }) => {
  const records = [
    sample('wash', { date: daysAgo(21) }),
    sample('style', { installDate: daysAgo(20), plannedTakedownDate: daysAgo(-10), pausesWashDay: true }),
  ];
  await signIn(page, await newMember({ records }));
  await expect(seen(page, 'In 10 days')).toBeVisible();
  await expect(seen(page, 'Day 21 in mini twists')).toBeVisible();
});
