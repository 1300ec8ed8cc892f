import { randomUUID } from 'node:crypto';
import { communityRoutes } from '@hair/core/community';
import { afterAll, expect, test } from 'vitest';
import { sweep } from '../../apps/api/src/background';
import { startTestApi } from '../support/api';
import { bodies, inCommunity, join, picture } from './helpers';

const api = await startTestApi({ settings: { blockedWords: ['miracle pills'] } });
afterAll(api.close);

const HOUR = 3_600_000;
const filesOf = async ({ id }) => api.settle().then(() => api.context.files.list(`posts/${id}`));
const times = (count, make) => Promise.all(Array.from({ length: count }, (_, index) => make(index)));

test('writing needs a confirmed email and the rules, and reporting needs the email', async () => {
  const post = await (await join(api)).post();
  const unconfirmed = await join(api, { confirmed: false });
  const newcomer = inCommunity(await api.signUp());
  for (const act of ['post', 'reply', 'report']) {
    await expect(unconfirmed[act](act === 'post' ? {} : post)).rejects.toMatchObject({
      code: 'email_unconfirmed',
    });
  }
  await expect(newcomer.post()).rejects.toMatchObject({ code: 'rules_unaccepted' });
  await expect(newcomer.reply(post)).rejects.toMatchObject({ code: 'rules_unaccepted' });
  await newcomer.report(post);
});

test('a body is 1 to 5,000 characters, and a post has up to 4 images', async () => {
  const nia = await join(api);
  for (const body of [' \n ', 'x'.repeat(5001)]) {
    await expect(nia.post({ body })).rejects.toMatchObject({ status: 400, field: 'body' });
  }
  const imageIds = await times(5, () => randomUUID());
  await expect(nia.post({ imageIds })).rejects.toMatchObject({ field: 'imageIds' });
  await expect(nia.post({ imageIds: imageIds.slice(1) })).rejects.toMatchObject({ code: 'image_missing' });

  const post = await nia.post({ body: 'x'.repeat(5000), pictures: await times(4, () => picture()) });
  expect((await nia.thread(post)).post).toMatchObject({ body: 'x'.repeat(5000), images: { length: 4 } });
});

test('a retry never posts twice, even beside the first attempt or after a deletion', async () => {
  const nia = await join(api);
  const [id, replyId] = [randomUUID(), randomUUID()];
  const [post] = await times(3, () => nia.post({ id }));
  const [reply] = await times(3, () => nia.reply(post, 'Thanks', replyId));
  expect(await nia.myPosts()).toMatchObject([{ id, editedAt: null, replyCount: 1 }]);

  await nia.remove(reply);
  await expect(nia.reply(post, 'Thanks', replyId)).rejects.toMatchObject({ status: 404 });
  await nia.remove(post);
  await expect(nia.post({ id })).rejects.toMatchObject({ status: 404 });
});

test('only its author edits or deletes, and only the post’s author marks a reply helpful', async () => {
  const [nia, zuri] = [await join(api), await join(api, { role: 'moderator' })];
  const post = await nia.post();
  const reply = await zuri.reply(post);
  const mark = (member, helpful) =>
    member.call(communityRoutes.markHelpful, { params: reply, body: { helpful } });
  for (const attempt of [
    () => zuri.post({ id: post.id }),
    () => zuri.upload(post.id),
    () => zuri.remove(post),
    () => nia.reply(post, 'Changed', reply.id),
    () => nia.remove(reply),
    () => mark(zuri, true),
    () => zuri.call(communityRoutes.markRead, { params: post, body: { cursor: 1e9 } }),
  ]) {
    await expect(attempt()).rejects.toMatchObject({ status: 403 });
  }
  for (const helpful of [true, false]) {
    await mark(nia, helpful);
    expect(await zuri.thread(post)).toMatchObject({ post: { answered: helpful }, replies: [{ helpful }] });
  }
});

test('images go when they are edited out, their post is deleted, or it is never saved', async () => {
  const nia = await join(api);
  const post = await nia.post({ pictures: await times(2, () => picture()) });
  const [kept, dropped] = (await nia.thread(post)).post.images;
  await nia.post({ id: post.id, imageIds: [kept.id] });
  expect((await fetch(`${api.url}/api${dropped.full}`)).status).toBe(404);

  const unsaved = { id: randomUUID() };
  await nia.upload(unsaved.id);
  await nia.upload(post.id);
  await sweep(api.context);
  expect(await filesOf(unsaved)).toHaveLength(2);
  api.clock.advance(25 * HOUR);
  await sweep(api.context);
  expect(await filesOf(unsaved)).toEqual([]);
  expect((await filesOf(post)).sort()).toEqual([`${kept.id}.jpg`, `${kept.id}.thumb.jpg`]);

  await nia.remove(post);
  expect(await filesOf(post)).toEqual([]);
});

test('nobody else can use, add to or clear the images of a post that she has not sent yet', async () => {
  const [nia, zuri] = [await join(api), await join(api)];
  const id = randomUUID();
  const imageIds = [await nia.upload(id)];
  await expect(zuri.post({ id })).rejects.toMatchObject({ status: 404 });
  await expect(zuri.post({ id, imageIds })).rejects.toMatchObject({ status: 404 });
  await expect(zuri.upload(id)).rejects.toMatchObject({ status: 404 });
  expect((await nia.thread(await nia.post({ id, imageIds }))).post.images).toMatchObject([
    { id: imageIds[0] },
  ]);
});

test('My posts puts those with new replies first, until she has read them', async () => {
  const [nia, zuri] = [await join(api), await join(api, { role: 'moderator' })];
  const older = await nia.post({ title: 'Older' });
  await nia.reply(await nia.post({ title: 'Newer' }));
  const news = async () => (await nia.myPosts()).map(({ title, newReplies }) => `${title} ${newReplies}`);
  const read = ({ cursor }) => nia.call(communityRoutes.markRead, { params: older, body: { cursor } });

  const held = await zuri.reply(older, 'Skip the miracle pills');
  await zuri.reply(older);
  const seen = await nia.thread(older);
  await zuri.reply(older);
  expect(await news()).toEqual(['Older 2', 'Newer 0']);
  await read(seen);
  expect(await nia.call(communityRoutes.standing)).toMatchObject({ newReplies: 1 });
  await read(await nia.thread(older));
  expect(await news()).toEqual(['Newer 0', 'Older 0']);
  await zuri.decide(held, 'restore');
  expect(await news()).toEqual(['Older 1', 'Newer 0']);
});

test('posts, replies and reports are each limited by the hour', async () => {
  const [nia, zuri] = [await join(api), await join(api)];
  const post = await zuri.post();
  for (const [limit, act] of [
    [10, () => nia.post()],
    [60, () => nia.reply(post)],
    [20, () => nia.report(post)],
  ]) {
    await times(limit, act);
    await expect(act()).rejects.toMatchObject({ status: 429 });
  }
  expect(bodies(await zuri.thread(post))).toHaveLength(60);
  api.clock.advance(HOUR);
  await nia.post();
});
