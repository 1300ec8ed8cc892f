import { photoFileName, photoIdOfFile, photoRoutes } from '@hair/core/photos';
import { PHOTO_KINDS, photoIdsOf } from '@hair/core/records';
import { createObservable } from '../observable';
import type { ClientPorts } from '../ports';
import type { Account } from '../types';
import { createDownloads } from './downloads';
import { createDrafts } from './drafts';
import { openOutbox } from './outbox';
import { foldersOf, openPhotoStore, type PhotoData, type PhotoFiles } from './store';
import { uploadPhotos } from './uploads';

/** How long a kept photo waits for the record that will show it. */
const UNCLAIMED_MS = 60 * 60_000;

/** Keeps the photos that her records show both on this device and on the server, and no others. */
export function createPhotos(
  account: Account,
  files: PhotoFiles,
  { clock, fetch, tabs }: Pick<ClientPorts, 'clock' | 'fetch' | 'tabs'>,
) {
  const { records } = account;
  const store = openPhotoStore(account, files, tabs);
  const outbox = openOutbox(account);
  const downloads = createDownloads(account, store, fetch);
  const waiting = createObservable(0);
  /** Nothing has happened since the device and the server last agreed, so a sync need not ask. */
  let settled = false;

  const shownIds = () =>
    new Set(
      PHOTO_KINDS.flatMap((kind) =>
        records
          .observe(kind)
          .get()
          .flatMap((record) => photoIdsOf(kind, record)),
      ),
    );
  const queue = (ids: readonly string[]) => outbox.write(ids, { since: clock.now() });
  const count = () => waiting.set([...shownIds()].filter((id) => outbox.get().has(id)).length);

  function unsettle() {
    settled = false;
  }

  /** A photo goes only when no record shows it, here or on the server, and no save can be about to. */
  const removeUnused = (shownOnServer: readonly string[]) =>
    store.change(async () => {
      const queued = [...(await outbox.read())];
      const recent = queued.filter(([, { since }]) => clock.now() - since < UNCLAIMED_MS).map(([id]) => id);
      const needed = new Set([...shownIds(), ...shownOnServer, ...recent]);
      for (const name of await files.list(store.saved)) {
        if (!needed.has(photoIdOfFile(name))) await files.remove(store.saved, name);
      }
      const abandoned = queued.map(([id]) => id).filter((id) => !needed.has(id));
      await outbox.write(abandoned, undefined);
    });

  /** Goes by what the server says that it has, so whatever it lost, as in a restore, is sent again. */
  async function reconcile() {
    const names = new Set(await files.list(store.saved));
    if (names.size + shownIds().size + outbox.get().size === 0) return;
    const { stored, awaited } = await account.api.call(photoRoutes.inventory, {});
    await removeUnused([...stored, ...awaited]);

    const toSend = awaited.filter((id) => names.has(photoFileName(id, 'full')));
    const arrived = stored.filter((id) => outbox.get().has(id));
    await outbox.write(arrived, undefined);
    await queue(toSend.filter((id) => !outbox.get().has(id)));
    if (toSend.length < awaited.length) unsettle();

    // Years of photos take minutes to fetch, which her records must not wait for.
    downloads.fetchMissing(stored).catch(unsettle);
    await uploadPhotos(account, store, outbox, toSend);
  }

  outbox.subscribe(count);
  account.signInId.subscribe(unsettle);
  for (const kind of PHOTO_KINDS) {
    records.observe(kind).subscribe(unsettle);
    records.observe(kind).subscribe(count);
  }

  account.sync.addJob({
    waiting,
    async run() {
      if (settled && outbox.get().size === 0) return;
      settled = true;
      await reconcile().catch((error: unknown) => {
        unsettle();
        throw error;
      });
    },
  });

  account.onWipe(() => store.wipe(account.id));
  account.onEarlier({
    adopt: (earlierId) =>
      store.change(async () => {
        const { saved: from } = foldersOf(earlierId);
        const names = await files.list(from);
        await queue(names.map(photoIdOfFile).filter((id) => names.includes(photoFileName(id, 'full'))));
        for (const name of names) {
          const bytes = await files.read(from, name);
          if (bytes) await files.write(store.saved, name, bytes);
        }
      }),
    discard: store.wipe,
  });

  return {
    ...createDrafts(account, store),
    /** Where her photos are among `files`. */
    folder: store.saved,
    /** The photos that are waiting to upload, by id. */
    queued: { get: outbox.get, subscribe: outbox.subscribe },
    fetch: downloads.fetchOne,
    /** Stores and queues a photo. Call it just before saving the record that shows it. */
    keep: (photo: PhotoData): Promise<void> =>
      store.change(async () => {
        await queue([photo.id]);
        await store.writePhoto(store.saved, photo);
      }),
  };
}
