import { PHOTO_KINDS, photoIdsOf } from '@hair/core/records';
import type { Context } from '../../context';
import type { Db } from '../../database';
import type { Module } from '../../module';
import { readRecords } from './queries';

interface PhotoUse {
  userId: string;
  /** Every photo that her live records now show. */
  inUse: ReadonlySet<string>;
  /** The photos that they showed before this push, and no longer do. */
  released: string[];
}

/** A module of this type hears of each push that changes which photos her records show. */
export interface PhotoKeeper extends Module {
  /** Runs in the push's transaction, which holds the lock on her row in `users` and may be retried. */
  photosChanged: (context: Context, tx: Db, use: PhotoUse) => Promise<void>;
}

const keepsPhotos = (module: Module): module is PhotoKeeper => 'photosChanged' in module;

export async function photoIdsInUse(db: Db, userId: string): Promise<Set<string>> {
  const records = await readRecords(db, userId, PHOTO_KINDS);
  return new Set(records.flatMap(({ kind, data }) => photoIdsOf(kind, data)));
}

/** `moved` holds the photos that the push added to a record or took from one. */
export async function announcePhotos(
  context: Context,
  tx: Db,
  userId: string,
  moved: Set<string>,
): Promise<void> {
  if (moved.size === 0) return;
  const inUse = await photoIdsInUse(tx, userId);
  const released = [...moved].filter((id) => !inUse.has(id));
  for (const module of context.modules.filter(keepsPhotos)) {
    await module.photosChanged(context, tx, { userId, inUse, released });
  }
}
