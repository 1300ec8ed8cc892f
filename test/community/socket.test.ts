import { authRoutes } from '@hair/core/accounts';
import { subscribeMessage } from '@hair/core/community';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startTestApi } from '../support/api';
import { startDatabaseProxy } from '../support/databaseProxy';
import { bodies, join, openSocket, reportBy, subscribe } from './helpers';

const api = await startTestApi();
const second = await api.startServer();
afterAll(api.close);

const withReplies = ({ replies }) => replies.length > 0;

/** The author writes to the first server, and the reader listens on another. */
async function watched(server = second) {
  const [author, reader] = [await join(api), await join(api)];
  const post = await author.post();
  const socket = await subscribe(server, reader, post);
  await socket.next();
  return { author, reader, post, socket };
}

test('a reply sent to one server reaches a socket on another, and so do its edit and deletion', async () => {
  const { author, post, socket } = await watched();
  await author.reply(await author.post(), 'Elsewhere');
  const reply = await author.reply(post, 'Hello');
  const first = await socket.next();
  expect(bodies(first)).toEqual(['Hello']);
  await author.reply(post, 'Hello again', reply.id);
  expect(bodies(await socket.next())).toEqual(['Hello again']);
  await author.remove(reply);
  expect(await socket.next()).toMatchObject({ replies: [], gone: [first.replies[0].position] });
});

test('replies that race each other and a reconnect each arrive once', async () => {
  const { author, reader, post, socket } = await watched();
  const sent = Array.from({ length: 20 }, (_, index) => `Reply ${index}`);
  const sending = Promise.all(sent.map((body) => author.reply(post, body)));
  const received = [];
  for (let current = socket, turn = 0; received.length < sent.length; turn++) {
    const update = await current.next(withReplies);
    received.push(...bodies(update));
    current.close();
    current = await subscribe(turn % 2 ? second : api, reader, post, update.cursor);
  }
  await sending;
  expect(received.sort()).toEqual(sent.sort());
});

test.each([
  [
    'she signs out',
    '4401 sign_in_ended',
    ({ reader }) => api.call(authRoutes.signOut, { body: { refreshToken: reader.refreshToken } }),
  ],
  ['the post is held', '4404 not_found', ({ post }) => reportBy(api, 3, post)],
  ['the post is deleted', '4404 not_found', ({ author, post }) => author.remove(post)],
  [
    'its author blocks her',
    '4404 not_found',
    async ({ author, reader }) => author.block(await reader.post()),
  ],
])('a socket ends when %s', async (_, ending, act) => {
  const scene = await watched();
  await act(scene);
  expect(await scene.socket.closed).toBe(ending);
});

test('a socket ends when its token expires', async () => {
  const { reader, post } = await watched();
  const token = reader.freshToken();
  api.clock.set(api.context.accessTokens.read(token).expiresAt - 300);
  const socket = await openSocket(api, subscribeMessage(post.id, token, 0));
  expect(await socket.closed).toBe('4401 token_expired');
});

test('a socket with no good token or channel is told nothing', async () => {
  const { reader, post } = await watched();
  for (const [message, ending] of [
    [subscribeMessage(post.id, reader.refreshToken, 0), '4401 token_expired'],
    [subscribeMessage('everything', reader.freshToken(), 0), '4400 invalid'],
    ['{"cut":', '4400 invalid'],
  ]) {
    const socket = await openSocket(api, message);
    expect([await socket.next(), await socket.closed]).toEqual([undefined, ending]);
  }
});

test('a socket stays open and catches up when PostgreSQL drops the listening connection', async () => {
  const { author, post, socket } = await watched();
  const { rowCount } = await api.context.pool.query(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'community changes'`);
  expect(rowCount).toBeGreaterThan(0);
  for (const body of ['During', 'After']) {
    await author.reply(post, body);
    expect(bodies(await socket.next(withReplies))).toEqual([body]);
  }
});

test('while PostgreSQL is away sockets close, and afterwards they resume where they were', async () => {
  const proxy = await startDatabaseProxy(api.databaseUrl);
  const distant = await api.startServer({ settings: { databaseUrl: proxy.url, logLevel: 'silent' } });
  onTestFinished(() => distant.close().then(proxy.close));
  const { author, reader, post, socket } = await watched(distant);

  proxy.goDown();
  expect(await socket.closed).toBe('1013');
  await author.reply(post, 'During');
  proxy.comeBack();
  const again = await subscribe(distant, reader, post);
  expect(bodies(await again.next())).toEqual(['During']);
  await author.reply(post, 'After');
  expect(bodies(await again.next())).toEqual(['After']);
});

test('one member holds up to 20 sockets, which leaves others theirs', async () => {
  const { author, reader, post } = await watched();
  for (let open = 1; open < 20; open++)
    expect(await (await subscribe(second, reader, post)).next()).toBeDefined();
  expect(await (await subscribe(second, reader, post)).closed).toBe('4429 rate_limited');
  expect(await (await subscribe(second, author, post)).next()).toBeDefined();
});
