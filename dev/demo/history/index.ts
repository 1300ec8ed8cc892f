import type { Day } from '@hair/core/calendar';
import { seededRandom } from '../random';
import { habits } from './habits';
import { lengthChecks, styles } from './looks';
import { combined, profile, type History } from './record';
import { bygones, scans, STAPLE_COUNT, staples } from './shelf';
import { ROUTINES, washes } from './washes';

export { sendHistory } from './send';

export interface Sizes {
  years: number;
  /** At least her staples. */
  products: number;
  washes: number;
  checks: number;
  /** One for each month's growth entry, and any more for styles. */
  photos: number;
}

export const ONE_YEAR: Sizes = { years: 1, products: STAPLE_COUNT, washes: 52, checks: 1000, photos: 27 };
export const TEN_YEARS: Sizes = { years: 10, products: 300, washes: 520, checks: 15_000, photos: 120 };

/** One member's records up to `today`. On any other day it is the same story, with the dates moved. */
export function createHistory(today: Day, sizes: Sizes): History {
  const days = Math.round(sizes.years * 365);
  const months = Math.min(sizes.photos, Math.round(sizes.years * 12));
  const shelf = {
    staples: staples(today),
    bygones: bygones(Math.max(0, sizes.products - STAPLE_COUNT), days, today, seededRandom('shelf')),
  };
  // Not every seed gives a year with all three kinds of pattern. history.test.ts checks that this one does.
  const washDays = washes({ amount: sizes.washes, days, today, ...shelf }, seededRandom('washes 62'));

  return combined(
    [
      profile({
        curlPattern: '4C',
        porosity: 'low',
        proteinSensitive: 'unsure',
        goals: ['length', 'moisture', 'scalp_health'],
        dislikedFamilies: ['mineral_oil'],
        units: 'cm',
        goalLengthCm: 32,
      }),
      ...shelf.staples,
      ...shelf.bygones,
      ...scans(today),
      ...ROUTINES,
      ...washDays,
      ...habits(sizes.checks, days, today, seededRandom('habits')),
    ],
    [...lengthChecks(months, today), ...styles(washDays, sizes.photos - months)],
  );
}
