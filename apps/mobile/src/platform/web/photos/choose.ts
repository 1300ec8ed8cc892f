import { ReadableError } from '@hair/client';
import type { PhotoSource } from '../../../ports/photos';

const MAX_MEGABYTES = 50;

/** For the camera, a phone opens its own camera app, which needs no permission from the page. */
export async function choose(source: PhotoSource): Promise<Uint8Array | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: 'image/*',
    hidden: true,
  });
  if (source === 'camera') input.setAttribute('capture', 'environment');
  // Safari can discard an input that is not in the page before she has chosen.
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();

  const file = input.files?.[0];
  if (!file) return null;
  if (file.size > MAX_MEGABYTES * 1e6) {
    throw new ReadableError(`That picture is too large. Choose one under ${MAX_MEGABYTES} MB.`);
  }
  return new Uint8Array(await file.arrayBuffer());
}
