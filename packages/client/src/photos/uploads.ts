import { PHOTO_TYPE, PHOTO_UNUSED, photoFileName, photoRoutes } from '@hair/core/photos';
import pRetry from 'p-retry';
import { ReadableError, RefusedError } from '../errors';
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
  let refusal: string | undefined;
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
      refusal = error.message;
      await outbox.write([id], { ...queued, refusal });
      if (!isAboutTheFile(error)) break;
    }
  }
  // Not the refusal itself: the wait that it asks for would hold up her records too.
  if (refusal !== undefined) throw new ReadableError(refusal);
}
