import { PHOTO_SIZES, photoFileName } from '@hair/core/photos';
import { ReadableError, StorageError } from '../errors';
import type { Tabs } from '../ports';
import { createQueue } from '../queue';
import type { Account } from '../types';

/** Durable files in flat folders. Removing what is not there succeeds. */
export interface PhotoFiles {
  /** A reader sees the whole file or none of it. */
  write(folder: string, name: string, bytes: Uint8Array): Promise<void>;
  read(folder: string, name: string): Promise<Uint8Array | undefined>;
  list(folder: string): Promise<string[]>;
  remove(folder: string, name: string): Promise<void>;
  clear(folder: string): Promise<void>;
}

/** A finished photo: two JPEGs, and what is known of the larger. */
export interface PhotoData {
  readonly id: string;
  readonly width: number;
  readonly height: number;
  readonly blurred: boolean;
  readonly bytes: Uint8Array;
  readonly thumb: Uint8Array;
}

export const foldersOf = (accountId: string) => ({ saved: accountId, drafts: `${accountId}-drafts` });

export type PhotoStore = ReturnType<typeof openPhotoStore>;

/** One account's photo files, which one tab changes at a time and nothing changes once they are wiped. */
export function openPhotoStore(account: Account, files: PhotoFiles, tabs: Tabs | undefined) {
  const inTurn = createQueue();
  const alone = <T>(work: () => Promise<T>) =>
    tabs ? tabs.lock(`photos/${account.id}`, work) : inTurn(work);

  return {
    files,
    ...foldersOf(account.id),
    change: <T>(work: () => Promise<T>): Promise<T> =>
      alone(async () => {
        if (account.closed.aborted) throw new ReadableError('You’ve been signed out, so this wasn’t saved.');
        return work().catch((error: unknown) => {
          throw error instanceof ReadableError ? error : new StorageError(error);
        });
      }),
    async writePhoto(folder: string, { id, bytes, thumb }: PhotoData) {
      for (const size of PHOTO_SIZES) {
        await files.write(folder, photoFileName(id, size), size === 'full' ? bytes : thumb);
      }
    },
    wipe: (accountId: string) =>
      alone(async () => {
        for (const folder of Object.values(foldersOf(accountId))) await files.clear(folder);
      }),
  };
}
