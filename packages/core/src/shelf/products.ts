import type { Product } from './schema';

export const RATING_NAMES = { moisture: 'Moisture', slip: 'Slip', hold: 'Hold' } as const;
export const RATINGS = ['moisture', 'slip', 'hold'] as const;

/** The mean of the ratings that she gave, or null before she gives one. */
export function overallRating(product: Pick<Product, (typeof RATINGS)[number]>): number | null {
  const given = RATINGS.flatMap((rating) => product[rating] ?? []);
  return given.length > 0 ? given.reduce((sum, score) => sum + score) / given.length : null;
}
