import { photoAlone, type GrowthEntry } from '../growth/schema';
import type { DataOf, Kind, RecordData } from './kinds';

export const PHOTO_KINDS = ['growthEntry', 'style'] as const satisfies Kind[];

/** The photos that a valid record shows. A deleted record shows none. */
export function photoIdsOf(kind: string, data: object | null): readonly string[] {
  if (data === null) return [];
  if (kind === 'style') return (data as DataOf<'style'>).photoIds;
  const photoId = kind === 'growthEntry' ? (data as GrowthEntry).photoId : null;
  return photoId === null ? [] : [photoId];
}

const removedFrom = (data: RecordData) => (data.removedPhotoIds as string[] | undefined) ?? [];

/** Adds to an edit the photos that it takes away, which tells them from photos that it never saw. */
export function notingRemovedPhotos(kind: string, before: RecordData, after: RecordData): RecordData {
  const kept = photoIdsOf(kind, after);
  const removed = [...removedFrom(before), ...photoIdsOf(kind, before).filter((id) => !kept.includes(id))];
  return removed.length === 0 ? after : { ...after, removedPhotoIds: [...new Set(removed)] };
}

function reuniteEntry(winner: GrowthEntry, loser: GrowthEntry, removed: string[]) {
  const [first, second] = [winner, loser].filter(({ photoId }) => photoId && !removed.includes(photoId));
  // An entry left with no photo needs a length.
  const { lengthCm, point, measured } = first || winner.lengthCm !== null ? winner : loser;
  const { photoId = null, blurred = false } = first ?? {};
  const data = { ...winner, photoId, blurred, lengthCm, point, measured, removedPhotoIds: removed };
  if (!second?.photoId || second.photoId === photoId) return { data };
  return { data: { ...data, removedPhotoIds: [...removed, second.photoId] }, overflow: photoAlone(second) };
}

/**
 * The later edit wins a record whole, but a photo cannot be taken again. This gives the winner with the photos
 * that the loser added and without those that it removed, or undefined if the winner knows of them all.
 * An entry has room for one photo, so a second becomes `overflow`, a new entry.
 */
export function reunitePhotos(
  kind: string,
  winner: RecordData | null,
  loser: RecordData | null,
): { data: RecordData; overflow?: RecordData } | undefined {
  if (!winner || !loser || !PHOTO_KINDS.some((each) => each === kind)) return undefined;
  const removedPhotoIds = [...new Set([...removedFrom(winner), ...removedFrom(loser)])];
  const shown = photoIdsOf(kind, winner);
  const added = photoIdsOf(kind, loser).filter((id) => !shown.includes(id) && !removedPhotoIds.includes(id));
  if (added.length === 0 && removedPhotoIds.length === removedFrom(winner).length) return undefined;

  if (kind === 'growthEntry')
    return reuniteEntry(winner as GrowthEntry, loser as GrowthEntry, removedPhotoIds);
  const photoIds = [...shown.filter((id) => !removedPhotoIds.includes(id)), ...added];
  return { data: { ...winner, photoIds, removedPhotoIds } };
}
