/** Smallest first, the order in which they are written and fetched: a full file implies its thumbnail. */
export const PHOTO_SIZES = ['thumb', 'full'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** The longest side of each size, in pixels. */
export const PHOTO_SIDES = { thumb: 640, full: 2048 } satisfies Record<PhotoSize, number>;

export const PHOTO_TYPE = 'image/jpeg';

export const photoFileName = (id: string, size: PhotoSize): string =>
  size === 'full' ? `${id}.jpg` : `${id}.thumb.jpg`;

export const photoIdOfFile = (name: string): string => name.replace(/\..*/, '');
