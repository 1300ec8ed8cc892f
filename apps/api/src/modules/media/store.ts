import { PHOTO_SIZES, PHOTO_UNUSED } from '@hair/core/photos';
import type { Context } from '../../context';
import type { Db } from '../../database';
import { HOUR } from '../../durations';
import { Refusal } from '../../http';
import type { RateLimit } from '../../rateLimiter';
import { lockCaller } from '../account/lock';
import { keyOf, listPhotos, rowOf } from './albums';
import { encodePhoto } from './encode';
import type { PhotoAddress } from './tables';

const MAX_GIGABYTES = 2;
const UPLOADS: RateLimit = {
  name: 'photo-uploads',
  max: 1000,
  window: HOUR,
  message: 'That’s a lot of photos at once.',
};

interface Upload extends PhotoAddress {
  userId: string;
  bytes: Buffer;
  /** Throws unless she may store it. Runs in the transaction that records it, which may be retried. */
  admit: (tx: Db) => Promise<void>;
}

export const unusedPhoto = () =>
  new Refusal(409, PHOTO_UNUSED, 'That photo isn’t part of anything you’ve saved.');

async function checkTotal(tx: Db, userId: string) {
  const { total } = await tx
    .selectFrom('photos')
    .select((eb) => eb.fn.sum('bytes').as('total'))
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  if (Number(total) > MAX_GIGABYTES * 1e9) {
    const message = `Your account holds up to ${MAX_GIGABYTES} GB of photos. Delete some to make room for new ones.`;
    throw new Refusal(409, 'photo_limit', message);
  }
}

/** Checks, re-encodes and stores a photo. Storing it again changes nothing. Call it outside transactions. */
export async function storePhoto(
  context: Context,
  { bytes, admit, ...photo }: Upload,
): Promise<{ id: string; width: number; height: number }> {
  const { album, albumId, id, userId } = photo;
  await context.limits.take(UPLOADS, userId);
  const { width, height, ...encoded } = await encodePhoto(bytes);
  const before = (await listPhotos(context, photo)).find((stored) => stored.id === id);

  // The row commits before any file is written, so a crash can leave no file that nothing would remove.
  await context.transaction(async (tx) => {
    await lockCaller(tx, userId);
    await admit(tx);
    if (before) return;
    const measures = { width, height, bytes: encoded.full.length + encoded.thumb.length };
    await tx
      .insertInto('photos')
      .values({ album, albumId, id, userId, ...measures, createdAt: new Date(context.clock.now()) })
      .onConflict((conflict) => conflict.columns(['album', 'albumId', 'id']).doUpdateSet(measures))
      .execute();
    await checkTotal(tx, userId);
  });
  if (before) return before;

  // Whoever removes the photo deletes this row first, and so waits until the files are there to remove.
  await context.transaction(async (tx) => {
    if (!(await rowOf(tx, photo).forUpdate().executeTakeFirst())) throw unusedPhoto();
    for (const size of PHOTO_SIZES) await context.files.write(keyOf(photo, size), encoded[size]);
  });
  return { id, width, height };
}
