import { accountRoutes, ROLES } from '@hair/core/accounts';
import { problemSchema } from '@hair/core/api';
import { afterAll, expect, test, vi } from 'vitest';
import { writeReceipt } from '../../dev/simulatedReceipt';
import { DAY, memberWithEverything } from '../account/helpers';
import { facts } from '../catalogue/helpers';
import { join } from '../community/helpers';
import { onDisk } from '../photos/helpers';
import { startTestApi } from '../support/api';
import { stamp } from '../sync/helpers';
import { malformedInputs, validInputs } from './routeInputs';

const api = await startTestApi();
afterAll(api.close);
// No rate limit may answer in a handler's place.
vi.spyOn(api.context.limits, 'take').mockResolvedValue();

// "Folasade" is in her email and all her private words, and in nothing that she made public.
const { her, post, receipts } = await memberWithEverything(api, 'Folasade', 'Tamarillo');
const hers = async (query) => (await api.context.pool.query(`${query} = $1 order by 1`, [her.id])).rows;
const suspensions = await hers('select id from suspensions where user_id');
await api.db.updateTable('users').set({ displayName: 'Nia' }).where('id', '=', her.id).execute();

const PRIVATE = new RegExp(`Folasade|${her.id}|argon2|node_modules`, 'i');
/** What she wrote for staff to read: her submissions and reports. */
const FOR_STAFF = { editor: /Folasade (pending|rejected)/g, moderator: /Folasade (objects|again)/g };

/** All that only she, or staff through their own routes, may change. */
const herThings = async () => ({
  account: await hers('select * from users where id'),
  signIns: await hers('select id, token_hash from sign_ins where user_id'),
  records: await hers('select seq, kind, id, data from records where user_id'),
  photos: await hers('select id, album, album_id, bytes from photos where user_id'),
  files: [await onDisk(api, `users/${her.id}/progress`), await onDisk(api, `posts/${post.id}`)],
  posts: await hers('select id, title, body, images from posts where author_id'),
  replies: await hers('select id, body, helpful from replies where author_id'),
  answers: await hers(
    "select r.id, helpful, unread from replies r join posts p on p.id = post_id and r.body = 'Lovely' where p.author_id",
  ),
  blocks: await hers('select id, blocked_id from blocks where blocker_id'),
  submissions: await hers('select * from catalog_products where submitted_by'),
  purchases: await hers('select * from purchases where user_id'),
});

const things = await herThings();
const known = {
  ...facts(),
  email: her.email,
  password: 'not her password at all',
  today: '2027-01-08',
  expires: Date.now() + 365 * DAY,
  changes: things.records.map(({ kind, id }) => ({ kind, id, stamp: stamp(2 ** 47), data: null })),
  receipt: writeReceipt(receipts[1]),
  signIn: things.signIns[0].id,
  viewer: her.id,
  albumId: her.id,
  postId: post.id,
  imageId: things.posts[0].images[0].id,
};
const targets = [
  ...things.posts.map(({ id }) => ({ kind: 'posts', id })),
  ...things.replies.map(({ id }) => ({ kind: 'replies', id })),
  ...things.photos.map(({ id, album, album_id: albumId }) => ({ id, album, albumId })),
  ...[...things.blocks, ...things.submissions, ...suspensions].map(({ id }) => ({ id })),
  { code: known.barcode },
  { code: '12345678' },
].map((target) => ({ ...known, ...target }));

async function outcomeOf(caller, route, input) {
  const response = await caller.send(route, input);
  const text = await response.text();
  const sent = JSON.stringify(input).slice(0, 300);
  expect(response.status, sent).toBeLessThan(500);
  expect(text.replace(FOR_STAFF[route.access] ?? '', ''), sent).not.toMatch(PRIVATE);
  return response.ok ? 'ok' : problemSchema.strict().parse(JSON.parse(text)).code;
}

async function tryAs(role, route, valid) {
  const isStranger = role === 'public';
  const caller = isStranger ? api : await join(api, { role, premium: true });
  // Whom the route is meant for sends every malformed input about a new object. All send some about hers.
  const inputs = [
    ...valid,
    ...malformedInputs(route, valid[0]).filter((_, index) => index % 8 === 1),
    ...(role === route.access ? malformedInputs(route, valid.at(-1)) : []),
  ];
  const outcomes = new Set();
  for (const input of inputs) outcomes.add(await outcomeOf(caller, route, input));

  if ([role, 'public', !isStranger && 'member'].includes(route.access)) {
    expect(outcomes).not.toContain('token_expired');
    expect(outcomes).not.toEqual(new Set(['invalid']));
  } else {
    expect(outcomes).toEqual(new Set([isStranger ? 'token_expired' : 'forbidden']));
  }
}

async function tryAsEveryone(route) {
  const valid = validInputs(route, targets, route.method === 'PUT' && !route.body);
  expect(valid, 'Give `known` a value that this route accepts.').not.toEqual([]);
  await Promise.all(['public', ...ROLES].map((role) => tryAs(role, route, valid)));
}

const routesFor = (...access) =>
  api.routes
    .filter((route) => access.includes(route.access))
    .map((route) => [`${route.method} ${route.path}`, route]);

test.each(routesFor('public', 'member'))(
  '%s shows and changes nothing of another member’s',
  async (_, route) => {
    const before = await herThings();
    await tryAsEveryone(route);
    expect(await herThings()).toEqual(before);
  },
);

test.each(routesFor('moderator', 'editor'))(
  '%s is for its role alone, and shows nothing private',
  (_, route) => tryAsEveryone(route),
);

test('a refresh token is no access token', async () => {
  expect((await api.as({ accessToken: her.refreshToken }).send(accountRoutes.get)).status).toBe(401);
});

test('OpenAPI describes every route', async () => {
  const { paths } = await (await fetch(`${api.url}/api/openapi.json`)).json();
  for (const { method, path, summary } of api.routes) {
    expect(paths[`/api${path.replace(/:(\w+)/g, '{$1}')}`][method.toLowerCase()].summary).toBe(summary);
  }
});
