import { button, expect } from './fixtures';

export const photoEditor = (page) => page.getByRole('dialog', { name: 'Photo editor' });

/** Presses the button that asks for a picture, and answers with these bytes. */
export async function choosePicture(page, buffer, opener = button(page, 'Choose photo')) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), opener.click()]);
  await chooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** Adds a picture to the `PhotosField` on the screen, through the real editor. */
export async function addPhoto(page, buffer, { blur = false } = {}) {
  const editor = photoEditor(page);
  await choosePicture(page, buffer);
  await button(editor, 'Next').click();
  await editor.getByRole('switch', { name: 'Blur faces' }).setChecked(blur);
  await button(editor, 'Use photo').click();
  await expect(editor).toBeHidden();
}
