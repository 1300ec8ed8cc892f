import { readRecords } from '../../apps/api/src/modules/sync';
import { fromCamera, metadataIn, portrait } from '../photos/pictures';
import { button, expect, openTab, signIn, test } from './support/fixtures';
import {
  addPhoto,
  expectBlurInEveryOrientation,
  expectBlurredPortrait,
  photosOnDevice,
  photosOnServer,
  watchUploads,
} from './support/photos';

test('only the blurred photo is stored and sent, without its location @acceptance-8', async ({
  page,
  api,
  newMember,
}) => {
  const member = await newMember();
  const taken = await fromCamera(await portrait(), 6);
  expect(await metadataIn(taken)).not.toEqual([]);
  const uploads = watchUploads(page);
  await signIn(page, member);
  await openTab(page, 'Growth');
  await button(page, 'New entry').click();
  const previewed = await addPhoto(page, taken, { blur: true });
  await button(page, 'Save entry').click();

  await expect
    .poll(() =>
      photosOnServer(api, member).then(
        (files) => files.length,
        () => 0,
      ),
    )
    .toBe(2);
  expect(uploads.map((sent) => sent.equals(previewed))).toEqual([true]);
  for (const file of [...uploads, ...(await photosOnDevice(page)), ...(await photosOnServer(api, member))])
    await expectBlurredPortrait(file);
  expect(JSON.stringify(await readRecords(api.db, member.id))).toContain('"blurred":true');
});

test('the face is covered however the camera was held', async ({ page, newMember }) => {
  await signIn(page, await newMember());
  await page.goto('/growth/new');
  await expectBlurInEveryOrientation(page);
});
