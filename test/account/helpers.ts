import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@hair/core/accounts';
import { moderationRoutes } from '@hair/core/community';
import { photoRoutes } from '@hair/core/photos';
import { billingRoutes } from '@hair/core/premium';
import { nextStamp, syncRoute } from '@hair/core/sync';
import { writeReceipt } from '../../dev/simulatedReceipt';
import { review, submit } from '../catalogue/helpers';
import { join, picture } from '../community/helpers';
import { sample } from '../support/samples';

export const DAY = 86_400_000;
export const inDays = (days: number) => new Date(Date.now() + days * DAY);

export const transaction = (changes = {}) => ({
  transactionId: randomUUID(),
  plan: 'monthly',
  trial: false,
  expiresAt: inDays(30),
  accountId: null,
  ...changes,
});

export const redeem = (member, bought) =>
  member.call(billingRoutes.redeem, { body: { receipt: writeReceipt(bought) } });

export async function push(member, records) {
  const changes = records.map((record) => ({
    ...record,
    stamp: nextStamp(Date.now(), undefined, randomUUID()),
  }));
  const { results } = await member.call(syncRoute, { body: { cursor: 0, changes } });
  if (results.some(({ status }) => status !== 'accepted')) throw new Error(JSON.stringify(results));
}

export const uploadPhoto = async (member, id) =>
  member.call(photoRoutes.upload, {
    params: { id },
    body: await picture(),
    headers: { 'content-type': 'image/jpeg' },
  });

/** A member who has used every feature. `name` is in all her private words, and `topic` in her posts. */
export async function memberWithEverything(api, name, topic) {
  const email = `${name.toLowerCase()}@example.com`;
  const her = await join(api, { role: 'moderator', displayName: name, email });
  const [other, third, editor] = await Promise.all(
    ['moderator', 'member', 'editor'].map((role) => join(api, { role })),
  );

  const photos = { growth: randomUUID(), style: randomUUID() };
  await push(her, [
    sample('profile', { dislikedWords: [name], dislikedIngredientIds: ['glycerin'] }),
    sample('product', { name: `${name}’s crème` }),
    sample('scan', { name }),
    sample('routine', { name }),
    sample('wash', { note: name }),
    sample('habit', { id: 'sample', title: name }),
    sample('habitCheck'),
    sample('growthEntry', { date: '2026-03-01', note: name, photoId: photos.growth }),
    sample('style', { installDate: '2026-04-01', notes: name, photoIds: [photos.style] }),
    sample('reminder'),
    { kind: 'journal', id: 'from-a-newer-app', data: { text: name } },
    { kind: 'product', id: 'deleted', data: null },
  ]);
  for (const id of Object.values(photos)) await uploadPhoto(her, id);

  await submit(her, { name: `${name} pending` });
  await review(editor, await submit(her, { name: `${name} rejected` }), 'pending', 'rejected');
  await review(editor, await submit(her), 'pending', 'approved');

  const receipts = [
    transaction({ trial: true, accountId: her.id }),
    transaction({ plan: 'lifetime', expiresAt: null, accountId: her.id }),
  ];
  for (const bought of receipts) await redeem(her, bought);
  await her.call(accountRoutes.changeEmail, { body: { email: `new.${email}`, password: her.password } });

  const post = await her.post({
    title: `${topic} rinse`,
    body: `${topic} twice a month`,
    pictures: [await picture()],
  });
  await her.upload(randomUUID());
  const [theirs, aside] = [await other.post(), await third.post()];
  const reply = await her.reply(theirs, `${topic} again`);
  await other.reply(post, 'Lovely');
  await her.report(theirs, 'other', `${name} objects`);
  await other.report(reply, 'other', `${name} again`);
  await her.block(aside);
  await her.decide(aside, 'hide');
  await editor.block(post);
  await other.call(moderationRoutes.suspend, { params: post });
  await api.settle();
  return { her, other, post, photos, receipts };
}
