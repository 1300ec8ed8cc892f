import type { Member } from '../accounts';

export const FREE_SHELF_SIZE = 10;
export const FREE_GROWTH_ENTRIES = 3;

export const hasPremium = (
  { lifetime, premiumUntil }: Pick<Member, 'lifetime' | 'premiumUntil'>,
  now: number,
): boolean => lifetime || (premiumUntil !== null && Date.parse(premiumUntil) > now);

/** Products of every status count. */
export const canAddProduct = (shelfSize: number, premium: boolean): boolean =>
  premium || shelfSize < FREE_SHELF_SIZE;
