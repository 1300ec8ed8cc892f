import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { onDisk } from '../../photos/helpers';
import {
  difference,
  FACE,
  fromCamera,
  HAIR,
  metadataIn,
  ORIENTATIONS,
  portrait,
  sharpestEdge,
  sizeOf,
} from '../../photos/pictures';
import { button, expect } from './fixtures';

export const photoEditor = (page) => page.getByRole('dialog', { name: 'Photo editor' });

/** Presses the button that asks for a picture, and answers with these bytes. */
export async function choosePicture(page, buffer, opener = button(page, 'Choose photo')) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), opener.click()]);
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** Takes a picture as far as the editor's last step, and resolves to the bytes that it previews. */
async function preview(page, buffer, blur: boolean) {
  const editor = photoEditor(page);
  await choosePicture(page, buffer);
  await button(editor, 'Next').click();
  await editor.getByRole('switch', { name: 'Blur faces' }).setChecked(blur);
  await expect(button(editor, 'Use photo')).toBeEnabled();
  await expect(editor.getByRole('radiogroup')).not.toHaveAttribute('aria-busy', 'true');
  const uri = await editor.getByAltText('Your photo, as it will be saved').getAttribute('src');
  return Buffer.from(uri.split(',')[1], 'base64');
}

/** Adds a picture to the `PhotosField` on the screen, through the real editor. Resolves to what she was shown. */
export async function addPhoto(page, buffer, { blur = false } = {}) {
  const shown = await preview(page, buffer, blur);
  await button(photoEditor(page), 'Use photo').click();
  await expect(photoEditor(page)).toBeHidden();
  return shown;
}

/** A list that fills with the body of each photo that the page sends. */
export function watchUploads(page): Buffer[] {
  const uploads = [];
  page.on('request', (request) => {
    if (request.headers()['content-type'] === 'image/jpeg') uploads.push(request.postDataBuffer());
  });
  return uploads;
}

/** Every photo file that the browser holds, thumbnails included. */
export async function photosOnDevice(page): Promise<Buffer[]> {
  const files = await page.evaluate(async () => {
    const answer = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    if (!(await indexedDB.databases()).some(({ name }) => name === 'hair-photos')) return [];
    const database = await answer(indexedDB.open('hair-photos'));
    return answer(database.transaction('files').objectStore('files').getAll());
  });
  return files.map((bytes) => Buffer.from(bytes));
}

/** Every photo file of hers that the server holds, thumbnails included. */
export async function photosOnServer(api, member): Promise<Buffer[]> {
  const folder = `users/${member.id}/progress`;
  const names = await onDisk(api, folder);
  return Promise.all(names.map((name) => readFile(path.join(api.mediaDir, folder, name))));
}

/** Checks that a JPEG of any size is `portrait`, upright and untagged, with its hair and without its face. */
export async function expectBlurredPortrait(jpeg: Buffer) {
  const original = await portrait();
  const [width, height] = await sizeOf(original);
  const picture = await sharp(jpeg).resize(width, height).png().toBuffer();
  expect(await metadataIn(jpeg)).toEqual([]);
  expect(await sharpestEdge(original, FACE)).toBeGreaterThan(30);
  expect(await sharpestEdge(picture, FACE)).toBeLessThan(5);
  for (const hair of HAIR) expect(await difference(picture, original, hair)).toBeLessThan(5);
}

/** Blurs `portrait` as a camera held each way would save it, on a screen with an empty `PhotosField`. */
export async function expectBlurInEveryOrientation(page) {
  for (const orientation of ORIENTATIONS) {
    await expectBlurredPortrait(await preview(page, await fromCamera(await portrait(), orientation), true));
    await expect(photoEditor(page)).toContainText('1 face found');
    await button(photoEditor(page), 'Cancel').click();
  }
}
