import { PHOTO_SIDES, PHOTO_TYPE } from '@hair/core/photos';
import sharp from 'sharp';
import { Refusal } from '../../http';

const MAX_MEGAPIXELS = 25;
const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

/** The options of `handleUpload` for a route that takes a photo. */
export const PHOTO_UPLOAD = { bodyLimit: 8_000_000, accepts: [PHOTO_TYPE] };

// No picture is opened twice, so a cache would only keep her photos in memory.
sharp.cache(false);

function refuseUnreadable(): never {
  throw new Refusal(400, 'unreadable_photo', 'We couldn’t read that photo. Try adding it again.');
}

const shrink = (upload: Buffer, side: number) =>
  sharp(upload)
    .autoOrient()
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 88 })
    .toBuffer({ resolveWithObject: true })
    .catch(refuseUnreadable);

/** Encodes an upload afresh in both sizes, so nothing but its pixels is ever stored or served. */
export async function encodePhoto(upload: Buffer) {
  // Checked first, so that no other format's decoder sees the bytes.
  if (!upload.subarray(0, JPEG_START.length).equals(JPEG_START)) refuseUnreadable();
  const header = await sharp(upload, { limitInputPixels: false }).metadata().catch(refuseUnreadable);
  if (header.width * header.height > MAX_MEGAPIXELS * 1e6) {
    throw new Refusal(413, 'too_large', `A photo can be at most ${MAX_MEGAPIXELS} megapixels.`);
  }
  const { data: full, info } = await shrink(upload, PHOTO_SIDES.full);
  const { data: thumb } = await shrink(upload, PHOTO_SIDES.thumb);
  return { full, thumb, width: info.width, height: info.height };
}
