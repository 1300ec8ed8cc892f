import { communityRoutes, moderationRoutes } from '@hair/core/community';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { sample } from '../support/samples';
import { openApp } from './support/openApp';

const writing = {
  id: '0b0c2a52-7f0e-4c3b-9a55-2d1d6c1f4b7a',
  author: { displayName: 'Zuri', curlPattern: '4C' },
  mine: false,
  body: 'Twelve months in.',
  status: 'visible',
  createdAt: 0,
  editedAt: null,
};
const post = {
  ...writing,
  topic: 'length_check',
  title: 'One year',
  images: [{ id: 'image', width: 3, height: 4, thumb: '/thumb', full: '/full' }],
  replyCount: 0,
  answered: false,
};
const thread = { post, replies: [], gone: [], cursor: 0, more: false };

const open = (path, role, replies) =>
  openApp({ path, member: { role }, records: [sample('profile')], replies });

test('she opens a post from the feed, and a reply arrives over the socket', async () => {
  const socket = { send: jest.fn(), close: jest.fn() };
  globalThis.WebSocket = jest.fn(() => socket);
  const replies = [
    [communityRoutes.feed, () => ({ items: [post], next: null })],
    [communityRoutes.thread, () => thread],
  ];
  await open('community', 'member', replies);
  await userEvent.press(await screen.findByRole('button', { name: /One year/ }));
  await waitFor(() => expect(WebSocket).toHaveBeenCalledWith('ws://localhost/api/community/live'));

  socket.onopen();
  expect(JSON.parse(socket.send.mock.lastCall[0])).toMatchObject({
    channel: `post:${post.id}`,
    token: 'access',
  });
  const reply = { ...writing, author: null, body: 'Beautiful!', position: 1, helpful: true };
  socket.onmessage({ data: JSON.stringify({ ...thread, type: 'update', replies: [reply], cursor: 1 }) });
  expect(await screen.findByText('Beautiful!')).toBeVisible();
  expect(screen.getByText('deleted member')).toBeVisible();
});

test('a moderator sees why a post is in the queue', async () => {
  const reported = {
    ...post,
    kind: 'posts',
    postId: post.id,
    status: 'reported',
    reports: [{ reason: 'spam', note: '' }],
    reportedAs: ['Buy my oil'],
    blockedWord: null,
    cleared: false,
    authorSuspended: false,
  };
  const replies = [[moderationRoutes.queue, () => ({ items: [reported], next: null })]];
  await open('moderation', 'moderator', replies);
  expect(await screen.findByText('Spam or selling (1)')).toBeVisible();
  expect(screen.getByText('Buy my oil')).toBeVisible();
});

test('a feed that failed loads by itself when the phone is back in touch', async () => {
  const feed = jest.fn(() => {
    throw new TypeError('Network request failed');
  });
  const { platform } = await open('community', 'member', [[communityRoutes.feed, feed]]);
  await screen.findByRole('button', { name: 'Try again' });

  feed.mockReturnValue({ items: [post], next: null });
  platform.client.wake();
  expect(await screen.findByRole('button', { name: /One year/ })).toBeVisible();
});
