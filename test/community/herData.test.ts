import { accountRoutes } from '@hair/core/accounts';
import { moderationRoutes } from '@hair/core/community';
import pg from 'pg';
import { afterAll, expect, test } from 'vitest';
import { readCommunityWriting } from '../../apps/api/src/modules/community';
import { openPhoto } from '../../apps/api/src/modules/media';
import { startTestApi } from '../support/api';
import { join, picture, subscribe } from './helpers';

const api = await startTestApi();
afterAll(api.close);

/** She has written, reported, blocked and moderated, and had each done to her. */
async function busyMember(displayName) {
  const [her, other, third] = await Promise.all(
    [displayName, 'Nia', 'Maya'].map((name) => join(api, { role: 'moderator', displayName: name })),
  );
  const post = await her.post({
    title: 'Tamarillo rinse',
    body: 'Tamarillo twice a month',
    pictures: [await picture()],
  });
  const theirs = await other.post();
  const reply = await her.reply(theirs, 'Tamarillo again');
  await other.reply(post, 'Lovely');
  await her.report(theirs, 'other', `${displayName} objects`);
  await other.report(reply, 'other', `${displayName} again`);
  const aside = await third.post();
  await her.block(aside);
  await her.decide(aside, 'hide');
  await third.block(post);
  await other.call(moderationRoutes.suspend, { params: post });
  const leave = (erasePosts) =>
    her.call(accountRoutes.delete, { body: { password: her.password, erasePosts } });
  return { her, other, post, theirs, leave };
}

async function everyRow() {
  const { rows } = await api.context.pool.query(`
    select query_to_xml(format('select * from %I', tablename), true, false, '')::text as dump
    from pg_tables where schemaname = 'public'`);
  return rows.map(({ dump }) => dump).join();
}

async function waitingForLocks() {
  const { rowCount } = await api.context.pool.query(
    `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
  );
  return rowCount;
}

test('erasing her posts leaves none of their text, and keeps other members’ replies', async () => {
  const { her, other, post, leave } = await busyMember('Folasade');
  await leave(true);
  expect(await everyRow()).not.toMatch(new RegExp(`${her.id}|Folasade|tamarill`, 'i'));
  expect(await other.thread(post)).toMatchObject({
    post: { author: null, title: '', body: '' },
    replies: [{ body: 'Lovely' }],
  });
});

test('an erased post stays in the feed only if it has replies', async () => {
  const [her, other] = [await join(api), await join(api)];
  const [answered] = [await her.post({ topic: 'length_check' }), await her.post({ topic: 'length_check' })];
  await other.reply(answered);
  await her.call(accountRoutes.delete, { body: { password: her.password, erasePosts: true } });
  expect(await other.feed({ topic: 'length_check' })).toMatchObject([{ id: answered.id }]);
});

test('her posts and replies stay under no name, also on a screen that is open', async () => {
  const { her, other, post, theirs, leave } = await busyMember('Oluchi');
  const socket = await subscribe(api, other, theirs);
  await socket.next();
  await leave(false);

  expect(await socket.next(({ replies }) => replies.length > 0)).toMatchObject({
    replies: [{ author: null, body: 'Tamarillo again' }],
  });
  expect((await other.thread(post)).post).toMatchObject({
    author: null,
    title: 'Tamarillo rinse',
    images: [],
  });
  expect(await everyRow()).not.toMatch(new RegExp(`${her.id}|Oluchi`));
  for (const table of ['posts', 'replies']) {
    const left = api.db.selectFrom(table).select('curlPattern').distinct().where('authorId', 'is', null);
    expect(await left.execute()).toEqual([{ curlPattern: null }]);
  }
  expect(await api.context.files.list(`posts/${post.id}`)).toEqual([]);
  expect(await other.caseOf(theirs)).toBeUndefined();
});

test('a report that arrives while she is being deleted keeps nothing of hers', async () => {
  const { other, post, leave } = await busyMember('Yewande');
  // Holding the post's row lines the report up just ahead of the deletion.
  const holder = new pg.Client(api.databaseUrl);
  await holder.connect();
  await holder.query(`begin; select from posts where id = '${post.id}' for update`);
  const reporting = other.report(post, 'other', 'Yewande wrote this');
  await expect.poll(waitingForLocks).toBe(1);
  const leaving = leave(true);
  await expect.poll(waitingForLocks, { timeout: 9000 }).toBe(2);
  await Promise.all([holder.end(), reporting, leaving]);
  expect(await everyRow()).not.toContain('Yewande');
});

test('an export gets all that she wrote, hidden or not, and nobody else’s', async () => {
  const { her, other, post } = await busyMember('Amara');
  await other.decide(post, 'hide');
  const writing = await readCommunityWriting(api.db, her.id);
  expect(writing).toMatchObject({
    posts: [{ title: 'Tamarillo rinse' }],
    replies: [{ body: 'Tamarillo again' }],
    reports: [{ note: 'Amara objects' }],
  });
  const file = await openPhoto(api.context, writing.posts[0].images[0]);
  file.stream.destroy();
  expect(file.size).toBeGreaterThan(0);
});
