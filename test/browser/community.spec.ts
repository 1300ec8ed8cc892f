import { communityRoutes } from '@hair/core/community';
import { inCommunity, join, picture, reportBy } from '../community/helpers';
import { daysAgo, sample } from '../support/samples';
import { button, expect, field, openTab, seen, signIn, test } from './support/fixtures';
import { addPhoto } from './support/photos';

const card = (page, title) => page.getByRole('button', { name: title });
const choose = (page, name) => page.getByRole('radio', { name }).click();
const article = (page, text) => page.getByRole('article').filter({ hasText: text });

/** Signs in a member who has accepted the rules. */
async function arrive(page, newMember, wanted?) {
  const member = inCommunity(await newMember(wanted));
  await member.call(communityRoutes.acceptRules);
  await signIn(page, member);
  return member;
}

test('three reports hide a post and queue it @acceptance-12', async ({
  page,
  api,
  newMember,
  newDevice,
  watch,
}) => {
  watch.expectFailedRequests();
  const zuri = await join(api, { displayName: 'Zuri' });
  const post = await zuri.post({ title: 'Buy my growth oil', pictures: [await picture()] });
  await reportBy(api, 2, post);

  const reporter = await newMember({ confirmed: false });
  await signIn(page, reporter);
  await openTab(page, 'Community');
  await card(page, 'Buy my growth oil').click();
  await button(page, 'Post options').click();
  await button(page, 'Report post').click();
  await button(page, 'Send me a code').click();
  await field(page, '8-digit code').waitFor();
  await field(page, '8-digit code').fill(await api.mailedCode(reporter.email));
  await button(page, 'Confirm email').click();
  await choose(page, 'Harmful advice');
  await field(page, 'Anything to add? (optional)').fill('It burned my scalp');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Send report').click();
  await expect(seen(page, 'This post isn’t available')).toBeVisible();
  await button(page, 'Back').click();
  await expect(field(page, 'Search posts')).toBeVisible();
  await expect(card(page, 'Buy my growth oil')).toBeHidden();

  const desk = await newDevice();
  await signIn(desk, await newMember({ role: 'moderator', displayName: 'Simone' }));
  await openTab(desk, 'Me');
  await card(desk, 'Moderation queue').click();
  const queued = article(desk, 'Buy my growth oil');
  await expect(queued).toContainText(
    /Hidden until reviewed.*3 reportsSpam or selling \(2\) · Harmful advice \(1\)“It burned/,
  );
  await expect(button(queued, 'Photo 1 of 1').locator('img')).toHaveJSProperty('naturalWidth', 60);
  await button(queued, 'Suspend Zuri').click();
  await button(desk, 'Suspend').click();
  await button(queued, 'Hide').click();
  await expect(queued).toBeHidden();

  await button(desk, 'Hidden').click();
  await button(queued, 'Restore').click();
  await expect(queued).toBeHidden();
  await button(desk, 'Back').click();
  await button(desk, 'Suspended').click();
  await button(desk, 'Lift: Zuri').click();
  await expect(seen(desk, 'Nobody is suspended')).toBeVisible();
  await button(desk, 'Back').click();
  await button(desk, 'Log').click();
  await expect(seen(desk, /^Simone (suspended|hid|restored|lifted) Zuri/)).toHaveCount(4);

  await button(page, 'Refresh').click();
  await expect(card(page, 'Buy my growth oil')).toBeVisible();
});

test('her first post outlasts a restart and a lost reply, and her next is a growth comparison', async ({
  page,
  api,
  newMember,
  watch,
}) => {
  watch.expectFailedRequests();
  const records = [sample('growthEntry', { date: daysAgo(90), lengthCm: 20 }), sample('growthEntry')];
  const nia = inCommunity(await newMember({ confirmed: false, records }));
  await signIn(page, nia);
  await openTab(page, 'Community');
  await button(page, 'New post').click();
  await choose(page, 'Wash day win');
  await field(page, 'Title').fill('Best twist-out yet');
  await field(page, 'Your post').fill('Flaxseed gel did it.');
  await addPhoto(page, await picture('#5b2445', 600, 800));

  await page.route(/\/api\/community\/posts\/[\w-]+$/, (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await button(page, 'Post').click();
  await button(page, 'I agree').click();
  await button(page, 'Send me a code').click();
  await field(page, '8-digit code').waitFor();
  await field(page, '8-digit code').fill(await api.mailedCode(nia.email));
  await button(page, 'Confirm email').click();
  await expect(seen(page, 'We couldn’t connect')).toBeVisible();

  await page.goto('/community/new?title=Something%20else');
  await button(page, 'Keep my draft').click();
  await expect(field(page, 'Title')).toHaveValue('Best twist-out yet');
  await expect(button(page, 'View photo 1')).toBeVisible();
  await button(page, 'Update post').click();
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
  expect(await nia.myPosts()).toMatchObject([{ topic: 'wash_day_win', editedAt: null }]);

  await button(page, 'Post options').click();
  await button(page, 'Edit post').click();
  await field(page, 'Your post').fill('Flaxseed gel and patience.');
  await button(page, 'Remove posted photo 1').click();
  await button(page, 'Save').click();
  await expect(seen(page, /· Edited$/)).toBeVisible();
  await expect(seen(page, 'Flaxseed gel and patience.')).toBeVisible();
  await expect(button(page, 'Photo 1 of 1')).toBeHidden();

  await reportBy(api, 3, { kind: 'posts', id: (await nia.myPosts())[0].id });
  await expect(seen(page, 'Under review')).toBeVisible();
  await button(page, 'Post options').click();
  await button(page, 'Delete post').click();
  await button(page, 'Delete').click();
  await expect(seen(page, 'Your post is deleted.')).toBeVisible();
  await openTab(page, 'Community');
  await expect(button(page, 'New post')).toBeVisible();
  expect(await nia.myPosts()).toEqual([]);

  await openTab(page, 'Growth');
  await button(page, 'Compare').click();
  await button(page, 'Post as a length check').click();
  await field(page, 'Your post').fill('Three months of twists.');
  await expect(page).toHaveURL('/community/new');
  await button(page, 'Post').click();
  await expect(button(page, 'Photo 1 of 1')).toBeVisible();
  expect(await nia.myPosts()).toMatchObject([
    { topic: 'length_check', title: expect.stringContaining('3 cm') },
  ]);
});

test('replies arrive live, markup stays text, and a block can be undone', async ({
  page,
  api,
  newMember,
}) => {
  const markup = (name) => `<img src=x onerror=${name}()><b>&amp;`;
  const imani = await arrive(page, newMember);
  const other = await join(api, { displayName: markup('name') });
  const post = await imani.post({ title: markup('title'), body: markup('body') });
  await other.reply(post, markup('reply'));

  await openTab(page, 'Community');
  await button(page, 'You have 1 new reply').click();
  await card(page, /title\(\).*1 new$/).click();
  await expect(field(page, 'Your reply')).toBeVisible();
  for (const name of ['name', 'title', 'body', 'reply']) await expect(seen(page, markup(name))).toBeVisible();
  await button(page, 'Mark helpful').click();
  await expect(seen(page, 'Marked helpful')).toBeVisible();

  await other.reply(post, 'One more thing');
  await expect(article(page, 'One more thing')).toBeVisible();
  await field(page, 'Your reply').fill('Thnak you');
  await button(page, 'Send reply').click();
  await button(page, 'Options for your reply').click();
  await button(page, 'Edit reply').click();
  await field(page, 'Reply').fill('Thank you');
  await button(page, 'Save').click();
  await expect(page.getByRole('article')).toHaveText([/reply\(\)/, /One more thing/, /EditedThank you/]);
  await expect(field(page, 'Your reply')).toHaveValue('');

  await article(page, 'One more thing').getByRole('button', { name: 'Options' }).click();
  await button(page, `Block ${markup('name')}`).click();
  await button(page, 'Block').click();
  await expect(page.getByRole('article')).toHaveText([/Thank you/]);
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await openTab(page, 'Me');
  await button(page, 'Blocked members').click();
  await button(page, `Unblock: ${markup('name')}`).click();
  await expect(seen(page, 'You haven’t blocked anyone')).toBeVisible();
  expect(await imani.myPosts()).toMatchObject([{ replyCount: 3, newReplies: 0 }]);
});

test('her reply to a long thread comes into view, and the feed pages, filters and searches', async ({
  page,
  context,
  api,
  newMember,
  watch,
}) => {
  watch.expectFailedRequests();
  const writers = [await join(api), await join(api), await join(api)];
  await writers[0].post({ title: 'Banding for stretch', curlPattern: '3A', topic: 'length_check' });
  await writers[0].post({ title: 'Crunchy mousse', curlPattern: '3A', topic: 'product_letdown' });
  for (let count = 0; count < 21; count++) await writers[count % 3].post({ title: `Filler ${count}` });
  const busy = await writers[1].post({ title: 'Bonnet or scarf?' });
  for (let count = 0; count < 12; count++) await writers[2].reply(busy, `Vote ${count}\n`.repeat(12));
  await arrive(page, newMember, { profile: { curlPattern: '3A' } });

  await openTab(page, 'Community');
  await card(page, 'Bonnet or scarf?').click();
  await field(page, 'Your reply').fill('Both, always');
  await button(page, 'Send reply').click();
  await expect(article(page, 'Both, always')).toBeInViewport({ ratio: 1 });
  await button(page, 'Show 7 earlier').click();
  await expect(article(page, 'Vote 0')).toBeInViewport();
  await button(page, 'Back').click();

  await card(page, 'Filler 20').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1200);
    await expect(card(page, 'Banding for stretch')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0] });

  await choose(page, 'Hair like mine');
  await expect(card(page, /Just now|min ago/)).toHaveText([/Crunchy mousse/, /Banding for stretch/]);
  await field(page, 'Search posts').fill('MOUSS');
  await expect(card(page, /Just now|min ago/)).toHaveText([/Crunchy mousse/]);

  await context.setOffline(true);
  await choose(page, 'Length checks');
  await expect(seen(page, 'The community needs a connection')).toBeVisible();
  await context.setOffline(false);
  await expect(seen(page, 'No posts match')).toBeVisible();
});
