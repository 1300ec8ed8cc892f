import type { DataOf, Kind } from './kinds';

export const PHOTO_KINDS = ['growthEntry', 'style'] as const satisfies Kind[];

/** The photos that a valid record shows. A deleted record shows none. */
export function photoIdsOf(kind: string, data: object | null): readonly string[] {
  if (data === null) return [];
  if (kind === 'style') return (data as DataOf<'style'>).photoIds;
  const photoId = kind === 'growthEntry' ? (data as DataOf<'growthEntry'>).photoId : null;
  return photoId === null ? [] : [photoId];
}
