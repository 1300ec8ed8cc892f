import { formatBarcode, validCodes } from '@hair/core/barcodes';
import { webReaders } from '../../../apps/mobile/src/platform/web/readers';
import type { Picture } from '../../../apps/mobile/src/ports/readers';
import type { Findings, Kind } from '../findings';

const readers: { [K in Kind]: (picture: Picture) => Promise<Findings[K]> } = {
  async labels(picture) {
    const { signal } = new AbortController();
    return { text: await webReaders.readText(picture, { onProgress: () => undefined, signal }) };
  },
  async barcodes(picture) {
    const seen = await webReaders.readBarcodes(picture);
    if (seen[0]?.format === 'upc-e') return { code: seen[0].text };
    const [code] = validCodes(seen);
    return { code: code ? formatBarcode(code) : null };
  },
  async faces(picture) {
    const faces = (await webReaders.findFaces(picture)).map(({ x, y, width, height }) => ({
      x: Math.round(x),
      y: Math.round(y),
      width: Math.round(width),
      height: Math.round(height),
    }));
    return { faces };
  },
};

window.readChosenPhoto = async (kind) => {
  const file = document.querySelector('input')?.files?.[0];
  // Decoding applies the EXIF orientation, here and in the readers.
  const upright = file && (await createImageBitmap(file).catch(() => undefined));
  if (!upright) return { error: 'This is not a picture that Chromium can open. Use JPEG, PNG or WebP.' };
  const picture = { uri: URL.createObjectURL(file), width: upright.width, height: upright.height };
  upright.close();
  try {
    return await readers[kind](picture);
  } catch (error) {
    return { error: String(error) };
  } finally {
    URL.revokeObjectURL(picture.uri);
  }
};
