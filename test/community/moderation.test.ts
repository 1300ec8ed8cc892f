import { accountRoutes } from '@hair/core/accounts';
import { communityRoutes, moderationRoutes } from '@hair/core/community';
import { afterAll, describe, expect, test } from 'vitest';
import { startTestApi } from '../support/api';
import { join, picture, reportBy } from './helpers';

const api = await startTestApi({ settings: { blockedWords: ['miracle pills'] } });
afterAll(api.close);
const moderator = await join(api, { role: 'moderator', displayName: 'Simone' });

const statusOf = async ({ kind, id }) =>
  (await api.db.selectFrom(kind).select('status').where('id', '=', id).executeTakeFirstOrThrow()).status;
const outcomesOf = async ({ id }) =>
  (await api.db.selectFrom('reports').select('outcome').where('targetId', '=', id).execute()).map(
    ({ outcome }) => outcome,
  );

describe.each(['posts', 'replies'])('%s', (kind) => {
  async function written(body = 'First words') {
    const author = await join(api, { displayName: 'Zuri' });
    const parent = kind === 'replies' && (await author.post());
    const save = (text, id?) => (parent ? author.reply(parent, text, id) : author.post({ id, body: text }));
    const target = await save(body);
    return { author, target, edit: (text) => save(text, target.id) };
  }

  test('one member counts once, however often and however fast she reports', async () => {
    const { target, author } = await written();
    const reporter = await join(api);
    await Promise.all([1, 2, 3].map(() => reporter.report(target, 'unkind', 'Not nice')));
    await expect(author.report(target)).rejects.toMatchObject({ status: 403 });
    expect(await moderator.caseOf(target)).toMatchObject({
      kind,
      status: 'reported',
      body: 'First words',
      reports: [{ reason: 'unkind', note: 'Not nice' }],
    });
  });

  test('three reports at the same moment hold it, and editing does not free it', async () => {
    const { target, edit } = await written();
    await reportBy(api, 3, target);
    for (const text of ['Kinder words', 'miracle pills', 'Kinder again']) {
      await edit(text);
      expect(await moderator.caseOf(target)).toMatchObject({ status: 'held', reports: { length: 3 } });
    }
  });

  test('once dismissed it is queued but not held again, until it is edited', async () => {
    const { target, edit } = await written();
    await reportBy(api, 3, target);
    await moderator.decide(target, 'dismiss');
    expect(await statusOf(target)).toBe('visible');
    expect(await outcomesOf(target)).toEqual(['unfounded', 'unfounded', 'unfounded']);

    await edit('First words');
    await reportBy(api, 3, target);
    expect(await moderator.caseOf(target)).toMatchObject({
      status: 'reported',
      cleared: true,
      reports: { length: 3 },
    });

    await moderator.decide(target, 'dismiss');
    await edit('Other words');
    await reportBy(api, 2, target);
    expect(await statusOf(target)).toBe('reported');
    await reportBy(api, 1, target);
    expect(await statusOf(target)).toBe('held');
  });

  test('only Restore brings back what a moderator hid', async () => {
    const { target, edit } = await written();
    await reportBy(api, 1, target);
    await moderator.decide(target, 'hide');
    expect(await moderator.caseOf(target)).toBeUndefined();
    expect(await moderator.caseOf(target, moderationRoutes.hidden)).toMatchObject({ reports: { length: 1 } });
    expect(await outcomesOf(target)).toEqual(['upheld']);
    await expect(edit('Other words')).rejects.toMatchObject({ status: 403 });
    await expect(moderator.decide(target, 'dismiss')).rejects.toMatchObject({ code: 'already_decided' });

    await moderator.decide(target, 'restore');
    await reportBy(api, 3, target);
    expect(await statusOf(target)).toBe('reported');
  });

  test('a blocked word holds it until it is edited out or cleared', async () => {
    const { target, edit } = await written('Buy MIRACLE  pills');
    expect(await moderator.caseOf(target)).toMatchObject({ status: 'held', blockedWord: 'miracle pills' });
    await edit('Drink water');
    expect(await statusOf(target)).toBe('visible');

    await edit('Beware of miracle pills');
    await expect(moderator.decide(target, 'dismiss', null)).rejects.toMatchObject({ code: 'edited' });
    await moderator.decide(target, 'dismiss', (await moderator.caseOf(target)).editedAt);
    await edit('Beware of miracle pills');
    expect(await statusOf(target)).toBe('visible');
  });

  test('a blocked word in its author’s name holds it too', async () => {
    const { author, target, edit } = await written();
    await author.call(accountRoutes.rename, { body: { displayName: 'Miracle_Pills 4U' } });
    await edit('Other words');
    expect(await moderator.caseOf(target)).toMatchObject({
      status: 'held',
      blockedWord: 'miracle pills',
      author: { displayName: 'Miracle_Pills 4U' },
    });
  });

  test('an edit does not keep what was reported from the moderator', async () => {
    const { target, edit } = await written('Cruel words');
    await reportBy(api, 2, target);
    expect((await moderator.caseOf(target)).reportedAs).toEqual([]);
    await edit('Sweet words');
    const { reportedAs, editedAt } = await moderator.caseOf(target);
    expect(reportedAs).toEqual([expect.stringMatching(/Cruel words$/)]);

    await moderator.decide(target, 'dismiss', editedAt);
    await reportBy(api, 1, target);
    expect((await moderator.caseOf(target)).reportedAs).toEqual([]);
  });

  test('deleting it takes it and its reports out of the queue', async () => {
    const { target, author } = await written();
    await reportBy(api, 1, target);
    await author.remove(target);
    expect(await moderator.caseOf(target)).toBeUndefined();
    expect(await outcomesOf(target)).toEqual([]);
  });
});

test('the queue shows the images of a held post, even if its author has blocked the moderator', async () => {
  const author = await join(api);
  await author.block(await moderator.post());
  const post = await author.post({ title: 'Miracle pills', pictures: [await picture()] });
  const { images } = await moderator.caseOf(post);
  expect((await fetch(`${api.url}/api${images[0].full}`)).headers.get('content-type')).toBe('image/jpeg');
});

test('reports of a reply that shares a post’s id leave the post alone', async () => {
  const [author, other] = [await join(api), await join(api)];
  const post = await author.post();
  await reportBy(api, 2, await other.reply(post, 'Twin', post.id));
  await reportBy(api, 1, post);
  expect(await statusOf(post)).toBe('reported');
});

test('a name that takes on a blocked word is kept off her earlier writing', async () => {
  const [author, reader] = [await join(api), await join(api)];
  const post = await author.post();
  await author.reply(post);
  await author.call(accountRoutes.rename, { body: { displayName: 'Miracle Pills' } });
  const shown = [await reader.feed(), await reader.thread(post)];
  await reader.block(post);
  shown.push(await reader.call(communityRoutes.blocks));
  expect(JSON.stringify(shown)).not.toContain('Miracle Pills');
  expect(shown[1].post.author.displayName).toBe('A member');
  expect(await statusOf(await author.post())).toBe('held');
});

test('a suspended member reads and deletes but cannot write, and each action is logged', async () => {
  const zuri = await join(api, { displayName: 'Zuri' });
  const [post, spare] = [await zuri.post({ title: 'Selling' }), await zuri.post()];
  const before = api.clock.now();
  await moderator.call(moderationRoutes.suspend, { params: post });
  await moderator.call(moderationRoutes.suspend, { params: post });

  expect(await zuri.call(communityRoutes.standing)).toMatchObject({ suspended: true });
  for (const write of [() => zuri.post(), () => zuri.post({ id: post.id }), () => zuri.reply(post)]) {
    await expect(write()).rejects.toMatchObject({
      code: 'suspended',
      message: expect.stringContaining('care@example.com'),
    });
  }
  await expect(zuri.upload(post.id)).rejects.toMatchObject({ status: 403 });
  await zuri.remove(spare);

  const { items } = await moderator.call(moderationRoutes.suspensions);
  await moderator.call(moderationRoutes.lift, { params: items[0] });
  await zuri.reply(post);
  await reportBy(api, 1, post);
  for (const decision of ['dismiss', 'hide', 'restore']) await moderator.decide(post, decision);

  const log = (await moderator.call(moderationRoutes.log)).items.filter(
    ({ createdAt }) => createdAt >= before,
  );
  expect(log).toMatchObject(
    ['restore', 'hide', 'dismiss', 'lift', 'suspend'].map((action) => ({
      action,
      moderator: 'Simone',
      member: 'Zuri',
    })),
  );
  expect(log[0]).toMatchObject({ kind: 'posts', post: { id: post.id, title: 'Selling' } });
});

test('a moderator cannot lift her own suspension', async () => {
  const colleague = await join(api, { role: 'moderator' });
  await moderator.call(moderationRoutes.suspend, { params: await colleague.post() });
  const [params] = (await colleague.call(moderationRoutes.suspensions)).items;
  await expect(colleague.call(moderationRoutes.lift, { params })).rejects.toMatchObject({ status: 403 });
  expect(await colleague.call(communityRoutes.standing)).toMatchObject({ suspended: true });
});
