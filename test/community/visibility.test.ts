import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@hair/core/accounts';
import { communityRoutes, moderationRoutes } from '@hair/core/community';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { startTestApi } from '../support/api';
import { runOperator } from '../support/operator';
import { bodies, inCommunity, join, picture, reportBy, subscribe } from './helpers';

const api = await startTestApi({ settings: { blockedWords: ['miracle pills'] } });
afterAll(api.close);

const EVERYONE = ['author', 'member', 'unconfirmed', 'suspended', 'editor', 'moderator'];

/** How a post or reply comes to each status, and who may see it then. Nobody across a block ever does. */
const STATUSES = {
  visible: { seenBy: EVERYONE, reach: () => undefined },
  reported: { seenBy: EVERYONE, reach: (target) => reportBy(api, 1, target) },
  'held by reports': { seenBy: ['author', 'moderator'], reach: (target) => reportBy(api, 3, target) },
  'held for a word': {
    seenBy: ['author', 'moderator'],
    reach: (_target, _cast, edit) => edit('Miracle pills!'),
  },
  hidden: { seenBy: ['author', 'moderator'], reach: (target, cast) => cast.moderator.decide(target, 'hide') },
  deleted: { seenBy: [], reach: (target, cast) => cast.author.remove(target) },
};

async function newCast() {
  const [author, member, suspended, blocker, blocked, editor, moderator] = await Promise.all(
    ['member', 'member', 'member', 'member', 'member', 'editor', 'moderator'].map((role) =>
      join(api, { role }),
    ),
  );
  const unconfirmed = inCommunity(await api.signUp({ confirmed: false }));
  await moderator.call(moderationRoutes.suspend, { params: await suspended.post() });
  return { author, member, unconfirmed, suspended, editor, moderator, blocker, blocked };
}

async function placeBlocks({ author, blocker, blocked }, target) {
  await blocker.block(target);
  await author.block(await blocked.post());
}

const succeeds = (call) =>
  call.then(
    () => true,
    (error) => (error.status === 404 ? false : Promise.reject(error)),
  );

async function firstUpdate(viewer, post) {
  const socket = await subscribe(api, viewer, post);
  return socket.next().finally(socket.close);
}

/** The names of those for whom `sees` holds. */
async function whoSees(cast, sees) {
  const names = Object.keys(cast);
  const answers = await Promise.all(names.map((name) => sees(cast[name], name)));
  return names.filter((_, index) => answers[index]);
}

const has = (items, { id }) => items.some((item) => item.id === id);
const without = (names, ...left) => names.filter((name) => !left.includes(name));

describe.each(Object.entries(STATUSES))('%s', (_status, { seenBy, reach }) => {
  test('a post shows to the same viewers on every path', async () => {
    const cast = await newCast();
    const title = `word${randomUUID().replaceAll('-', '')}`;
    const post = await cast.author.post({ title, pictures: [await picture()] });
    const images = {};
    for (const [name, viewer] of Object.entries(cast))
      images[name] = (await viewer.thread(post)).post.images[0];
    await placeBlocks(cast, post);
    await reach(post, cast, (body) =>
      cast.author.post({ id: post.id, title, body, imageIds: [images.author.id] }),
    );

    const { unconfirmed: _unconfirmed, suspended: _suspended, ...writers } = cast;
    // A moderator browses as a member.
    const listedFor = seenBy.includes('member') ? seenBy : without(seenBy, 'moderator');
    expect({
      feed: await whoSees(cast, async (viewer) => has(await viewer.feed(), post)),
      search: await whoSees(cast, async (viewer) => has(await viewer.feed({ search: title }), post)),
      link: await whoSees(cast, (viewer) => succeeds(viewer.thread(post))),
      image: await whoSees(cast, async (_, name) => (await fetch(`${api.url}/api${images[name].full}`)).ok),
      socket: await whoSees(cast, (viewer) => firstUpdate(viewer, post)),
      replying: await whoSees(writers, (viewer) => succeeds(viewer.reply(post))),
    }).toEqual({
      feed: listedFor,
      search: listedFor,
      link: seenBy,
      image: seenBy,
      socket: seenBy,
      replying: without(seenBy, 'unconfirmed', 'suspended'),
    });
    expect((await api.send(communityRoutes.thread, { params: post })).status).toBe(401);
  });

  test('a reply shows to the same viewers on every path', async () => {
    const cast = await newCast();
    const host = await join(api);
    const post = await host.post();
    const reply = await cast.author.reply(post);
    await placeBlocks(cast, reply);
    await reach(reply, cast, (body) => cast.author.reply(post, body, reply.id));

    expect({
      link: await whoSees(cast, async (viewer) => has((await viewer.thread(post)).replies, reply)),
      socket: await whoSees(cast, async (viewer) => has((await firstUpdate(viewer, post)).replies, reply)),
    }).toEqual({ link: seenBy, socket: seenBy });
    const counted = Number(seenBy.includes('member'));
    expect(await host.myPosts()).toMatchObject([{ replyCount: counted, newReplies: counted }]);
    expect(await succeeds(cast.member.report(reply))).toBe(seenBy.includes('member'));
  });
});

test('the author learns of a hold, but not of a single report', async () => {
  const author = await join(api);
  const post = await author.post();
  await reportBy(api, 1, post);
  expect((await author.thread(post)).post.status).toBe('visible');
  await reportBy(api, 2, post);
  expect((await author.thread(post)).post.status).toBe('held');
});

test('unblocking brings a member back, and only the blocker can do it', async () => {
  const [nia, zuri] = [await join(api), await join(api, { displayName: 'Zuri' })];
  const post = await zuri.post();
  await nia.block(post);
  // A block must not be a way to learn her new name.
  await zuri.call(accountRoutes.rename, { body: { displayName: 'Fresh start' } });
  const { items } = await nia.call(communityRoutes.blocks);
  expect(items).toMatchObject([{ displayName: 'Zuri' }]);
  expect((await zuri.call(communityRoutes.blocks)).items).toEqual([]);

  await zuri.call(communityRoutes.unblock, { params: items[0] });
  expect(has(await nia.feed(), post)).toBe(false);
  await nia.call(communityRoutes.unblock, { params: items[0] });
  expect(has(await nia.feed(), post)).toBe(true);
});

test('blocking a post’s author does not keep her from reading a reply to it', async () => {
  const [author, heckler] = [await join(api), await join(api)];
  const post = await author.post();
  await heckler.reply(post, 'Something unkind');
  await heckler.block(post);
  expect(bodies(await author.thread(post))).toEqual(['Something unkind']);
});

test('a block takes down the replies that their author can no longer reach, until it ends', async () => {
  const [host, guest, reader] = [await join(api), await join(api), await join(api)];
  const post = await host.post();
  const reply = await guest.reply(post, 'Hello');
  const { cursor } = await reader.thread(post);

  await host.block(reply);
  const blocked = await reader.thread(post, cursor);
  expect(blocked).toMatchObject({ post: { replyCount: 0 }, replies: [], gone: { length: 1 } });

  await host.call(communityRoutes.unblock, { params: (await host.call(communityRoutes.blocks)).items[0] });
  expect(await reader.thread(post, blocked.cursor)).toMatchObject({
    post: { replyCount: 1 },
    replies: [{ body: 'Hello' }],
  });
});

test('a demoted moderator loses the queue, the link, the image and the socket at once', async () => {
  const [author, moderator] = [await join(api), await join(api, { role: 'moderator' })];
  const post = await author.post({ pictures: [await picture()] });
  await moderator.decide(post, 'hide');
  const socket = await subscribe(api, moderator, post);
  const [image] = (await socket.next()).post.images;

  vi.spyOn(console, 'log').mockReturnValueOnce();
  await runOperator(api, 'set-role', moderator.email, 'member');
  expect(await socket.closed).toBe('4404 not_found');
  await expect(moderator.caseOf(post)).rejects.toMatchObject({ status: 403 });
  await expect(moderator.thread(post)).rejects.toMatchObject({ status: 404 });
  expect((await fetch(`${api.url}/api${image.thumb}`)).status).toBe(404);
});

test('nothing that the community sends holds a member’s id or email', async () => {
  const members = [await join(api), await join(api), await join(api, { role: 'moderator' })];
  const [author, reader, moderator] = members;
  const post = await author.post({ pictures: [await picture()] });
  const reply = await reader.reply(post);
  await reader.report(post);
  await moderator.call(moderationRoutes.suspend, { params: post });
  const sent = [
    await reader.feed(),
    await author.myPosts(),
    await reader.thread(post),
    await firstUpdate(author, post),
  ];
  await author.block(reply);
  await moderator.decide(reply, 'hide');
  sent.push(await author.call(communityRoutes.blocks), await moderator.caseOf(post));
  for (const list of ['hidden', 'suspensions', 'log'])
    sent.push(await moderator.call(moderationRoutes[list]));

  expect(sent[2].post.author).toEqual({ displayName: 'Imani', curlPattern: '4C' });
  for (const { id, email } of members) expect(JSON.stringify(sent)).not.toMatch(new RegExp(`${id}|${email}`));
});
