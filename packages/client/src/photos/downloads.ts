import { PHOTO_SIZES, PHOTO_TYPE, photoFileName, photoRoutes, type PhotoSize } from '@hair/core/photos';
import { UnreachableError } from '../errors';
import { getOrAdd } from '../getOrAdd';
import type { ClientPorts } from '../ports';
import { createQueue } from '../queue';
import type { Account } from '../types';
import type { PhotoStore } from './store';

const TIMEOUT_MS = 120_000;

/** Brings photos that were taken on her other devices to this one. */
export function createDownloads({ api, closed }: Account, store: PhotoStore, fetch: ClientPorts['fetch']) {
  const underWay = new Map<string, Promise<boolean>>();
  const inTurn = createQueue();

  async function get(link: string): Promise<Uint8Array> {
    const request = new AbortController();
    const abort = () => request.abort();
    const timeout = setTimeout(abort, TIMEOUT_MS);
    closed.addEventListener('abort', abort);
    try {
      const response = await fetch(api.baseUrl + link, { signal: request.signal });
      // A hotel's sign-in page also comes with a 200.
      if (!response.ok || response.headers.get('content-type') !== PHOTO_TYPE)
        throw new Error('Not a photo.');
      return new Uint8Array(await response.arrayBuffer());
    } catch (error) {
      throw new UnreachableError(error);
    } finally {
      clearTimeout(timeout);
      closed.removeEventListener('abort', abort);
    }
  }

  async function download(id: string, size: PhotoSize): Promise<boolean> {
    const { links } = await api.call(photoRoutes.links, { params: { id } });
    if (!links) return false;
    const bytes = await get(links[size]);
    await store.change(() => store.files.write(store.saved, photoFileName(id, size), bytes));
    return true;
  }

  /** Resolves to false if the device that took it has not uploaded it yet. */
  function fetchOne(id: string, size: PhotoSize): Promise<boolean> {
    const name = photoFileName(id, size);
    return getOrAdd(underWay, name, () => download(id, size).finally(() => underWay.delete(name)));
  }

  /** One file at a time, which leaves room for those that a screen is waiting for. */
  const fetchMissing = (ids: readonly string[]) =>
    inTurn(async () => {
      for (const size of PHOTO_SIZES) {
        const names = new Set(await store.files.list(store.saved));
        for (const id of ids) if (!names.has(photoFileName(id, size))) await fetchOne(id, size);
      }
    });

  return { fetchOne, fetchMissing };
}
