import { PHOTO_TYPE, photoRoutes } from '@hair/core/photos';
import { MAX_PUSH_RECORDS, nextStamp, syncRoute } from '@hair/core/sync';
import type { Caller } from '../../caller';
import type { DemoPhoto, History } from './record';

const PHOTOS_AT_ONCE = 4;

/** Older than any edit, so that sending a history again undoes nothing that she has done since. */
const STAMP = nextStamp(1, undefined, '00000000');

const batches = <T>(all: readonly T[], size: number) =>
  Array.from({ length: Math.ceil(all.length / size) }, (_, index) =>
    all.slice(index * size, (index + 1) * size),
  );

/** Sends a history as her device would: the records first, since a photo is refused until one shows it. */
export async function sendHistory({ call, send }: Caller, { records, photos }: History): Promise<void> {
  let cursor = 0;
  for (const batch of batches(records, MAX_PUSH_RECORDS)) {
    const changes = batch.map((record) => ({ ...record, stamp: STAMP }));
    const reply = await call(syncRoute, { body: { cursor, changes } });
    const refused = reply.results.find((result) => result.status === 'refused');
    if (refused) throw new Error(`A demo record was refused: ${refused.reason}`);
    cursor = reply.cursor;
  }

  async function upload({ id, draw }: DemoPhoto) {
    const headers = { 'content-type': PHOTO_TYPE };
    const reply = await send(photoRoutes.upload, { params: { id }, body: await draw(), headers });
    if (!reply.ok) throw new Error(`A demo photo was refused: ${await reply.text()}`);
  }
  for (const batch of batches(photos, PHOTOS_AT_ONCE)) await Promise.all(batch.map(upload));
}
