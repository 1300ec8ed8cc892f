import { PHOTO_TYPE, PHOTO_UNUSED, photoFileName, photoRoutes } from '@hair/core/photos';
import pRetry from 'p-retry';
import { RefusedError } from '../errors';
import type { Account } from '../types';
import type { Outbox } from './outbox';
import type { PhotoStore } from './store';

const RETRIES = 3;
const FIRST_RETRY_MS = 250;

const mayPassSoon = (error: unknown) =>
  !(error instanceof RefusedError) || (error.status >= 500 && error.retryAfterMs === 0);

/** The fault is in this one file, so the next may fare better. */
const isAboutTheFile = ({ status }: RefusedError) => status === 400 || status === 413;

/** Sends queued photos in turn. Rejects with the reason if any stays queued. */
export async function uploadPhotos(
  { api, closed }: Account,
  store: PhotoStore,
  outbox: Outbox,
  ids: readonly string[],
): Promise<void> {
  let refusal: RefusedError | undefined;
  for (const id of ids) {
    const queued = outbox.get().get(id);
    const bytes = await store.files.read(store.saved, photoFileName(id, 'full'));
    if (!queued || !bytes) continue;
    try {
      await pRetry(() => api.upload(photoRoutes.upload, { params: { id } }, { bytes, type: PHOTO_TYPE }), {
        retries: RETRIES,
        minTimeout: FIRST_RETRY_MS,
        shouldRetry: ({ error }) => mayPassSoon(error),
        signal: closed,
      });
      await outbox.write([id], undefined);
    } catch (error) {
      if (!(error instanceof RefusedError)) throw error;
      if (error.problem.code === PHOTO_UNUSED) continue;
      refusal = error;
      await outbox.write([id], { ...queued, refusal: error.message });
      if (!isAboutTheFile(error)) break;
    }
  }
  if (refusal) throw refusal;
}
