import type { Account } from '@hair/client';
import {
  notingRemovedPhotos,
  reunitePhotos,
  type DataOf,
  type PHOTO_KINDS,
  type Saved,
} from '@hair/core/records';
import { changedFields } from '../forms';

/** Saves what she changed in a form, without undoing what another device did to photos while it was open. */
export async function saveEdit<K extends (typeof PHOTO_KINDS)[number]>(
  records: Account['records'],
  kind: K,
  { id, ...opened }: Saved<DataOf<K>>,
  saved: DataOf<K>,
): Promise<void> {
  const changes = changedFields<object>(opened, saved);
  const current = records.get(kind, id);
  if (!current || !('photoId' in changes || 'photoIds' in changes)) return records.update(kind, id, changes);

  // An entry's `blurred` describes its photo, so the two change together.
  const blurred = 'blurred' in saved && { blurred: saved.blurred };
  const edit = notingRemovedPhotos(kind, opened, { ...current, removedPhotoIds: [], ...changes, ...blurred });
  const { data = edit, overflow } = reunitePhotos(kind, edit, current) ?? {};
  if (overflow) await records.create(kind, overflow as DataOf<K>);
  await records.put(kind, id, data as DataOf<K>);
}
