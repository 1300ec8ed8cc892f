import { communityRoutes, TOPICS } from '@hair/core/community';
import { afterAll, expect, test } from 'vitest';
import { startTestApi } from '../support/api';
import { join } from './helpers';

const api = await startTestApi();
afterAll(api.close);
const reader = await join(api);

const writer = await join(api);
await writer.post({ title: 'Pre-poo with Aunt Jackie’s', body: 'My twists stayed “moisturized”…' });
await writer.post({ title: 'Prepoo or crème?', body: 'For 4C hair & 100% shrinkage', topic: 'length_check' });

const written = [];
for (let member = 0; member < 5; member++) {
  const author = await join(api);
  for (let count = 0; count < 9; count++) {
    const post = { topic: TOPICS[written.length % 2], curlPattern: ['3A', '4B', '4B'][written.length % 3] };
    written.unshift({ ...post, ...(await author.post({ ...post, title: 'Bonnet' })) });
  }
}

async function everyId(query, betweenPages?) {
  const ids = [];
  for (let cursor; cursor !== null; await betweenPages?.()) {
    const { items, next } = await reader.call(communityRoutes.feed, { query: { ...query, cursor } });
    ids.push(...items.filter(({ title }) => title === 'Bonnet').map(({ id }) => id));
    cursor = next;
  }
  return ids;
}

test.each([
  { topic: 'question' },
  { curlPattern: '4B' },
  { topic: 'wash_day_win', curlPattern: '3A' },
  { search: 'bonnets' },
  { search: 'bonnet', curlPattern: '4B' },
])('pages through %o, newest first', async (query) => {
  const { topic, curlPattern } = query;
  const wanted = written.filter(
    (post) => post.topic === (topic ?? post.topic) && post.curlPattern === (curlPattern ?? post.curlPattern),
  );
  expect(await everyId(query)).toEqual(wanted.map(({ id }) => id));
});

test.each([
  ['AUNT JACKIES', 1],
  ["jackie's aunt", 1],
  ['twist moisturizing', 1],
  ['moist', 1],
  ['pre-poo', 2],
  ['prepoo', 2],
  ['creme', 1],
  ['the 4c shrinkage', 1],
  ['100% & !(hair:*', 1],
  ['twists shrinkage', 0],
  ['%', 0],
])('searching for %s finds %i', async (search, found) => {
  expect(await reader.feed({ search })).toHaveLength(found);
});

test('posts that arrive between pages neither repeat nor displace any', async () => {
  expect(await everyId({}, () => writer.post({ title: 'Bonnet' }))).toEqual(written.map(({ id }) => id));
});
