import { addDays, addMonths, type Day } from '@hair/core/calendar';
import { newProduct } from '@hair/core/shelf';
import { templatesFor, type StepKind } from '@hair/core/wash';
import { seededRandom } from '../random';
import { habits } from './habits';
import { lengthCheck } from './looks';
import type { Sitter } from './portrait';
import { combined, eveningBefore, profile, record, type DemoRecord, type History } from './record';
import { catalogued } from './shelf';
import { washOf } from './washes';

interface Beginner {
  hair: DemoRecord<'profile'>;
  /** The barcode of what she uses at each step. */
  products: Partial<Record<StepKind, string>>;
  /** Latest first. */
  results: (number | null)[];
  lastWashDaysAgo: number;
  look: Pick<Sitter, 'hairdo' | 'skin'>;
  lengths: [monthsAgo: number, cm: number][];
}

/** A few weeks with the routine that the app suggests for her hair. */
function firstWeeks(
  name: string,
  today: Day,
  { hair, products, results, lastWashDaysAgo, look, lengths }: Beginner,
): History {
  const random = seededRandom(name);
  const shelf = Object.entries(products).map(([kind, barcode], index) =>
    record('product', kind, {
      ...newProduct(catalogued(barcode), eveningBefore(today, 40 + index)),
      moisture: random.rating(4, 0.8),
      slip: random.rating(4, 0.8),
    }),
  );
  const washDays = templatesFor(hair.data)
    .slice(0, 1)
    .flatMap(({ id, routine: template }) => {
      const steps = template.steps.map((step) => ({
        ...step,
        productIds: step.kind in products ? [step.kind] : [],
      }));
      const routine = record('routine', id, { ...template, steps });
      const washes = results.map((result, back) => {
        const daysAgo = lastWashDaysAgo + back * template.intervalDays;
        const durationMin = Math.round(50 + 40 * random.next());
        return record(
          'wash',
          `wash-${back}`,
          washOf(routine, shelf, { today, daysAgo, result, durationMin, note: '' }),
        );
      });
      return [routine, ...washes];
    });
  return combined(
    [hair, ...shelf, ...washDays, ...habits(32, 20, today, random)],
    lengths.map(([monthsAgo, lengthCm], outfit) =>
      lengthCheck(`${name}-${monthsAgo}`, addMonths(addDays(today, -2), -monthsAgo), {
        ...look,
        lengthCm,
        outfit,
      }),
    ),
  );
}

/** The free members and the staff, in keeping with what each says in the demo community. */
export const otherHistories = (today: Day) => ({
  nia: firstWeeks('nia', today, {
    hair: profile({
      curlPattern: '4A',
      porosity: 'high',
      journey: 'transitioning',
      journeyDate: addMonths(today, -9),
      goals: ['length', 'moisture', 'retention'],
    }),
    products: {
      pre_poo: '3537090017078',
      shampoo: '0764302021490',
      deep_condition: '0022796170156',
      leave_in: '0856017000126',
      style: '0854102006381',
    },
    results: [4, 3, 4, 2, 3],
    lastWashDaysAgo: 7,
    look: { hairdo: 'twists', skin: '#96603B' },
    lengths: [
      [2, 7.62],
      [0, 10.16],
    ],
  }),
  zuri: firstWeeks('zuri', today, {
    hair: profile({
      curlPattern: '4C',
      porosity: 'low',
      proteinSensitive: 'unsure',
      journey: 'big_chop',
      journeyDate: addMonths(addDays(today, -2), -12),
      goals: ['length', 'fullness', 'moisture'],
    }),
    products: { cowash: '0858380002141', leave_in: '0858380002196', style: '0034285696153' },
    results: [null, 4, 5],
    lastWashDaysAgo: 1,
    look: { hairdo: 'afro', skin: '#5F3823' },
    // One more than a free member can view.
    lengths: [
      [12, 1.27],
      [8, 5.08],
      [4, 8.89],
      [0, 12.7],
    ],
  }),
  maya: firstWeeks('maya', today, {
    hair: profile({
      curlPattern: '3B',
      proteinSensitive: 'yes',
      goals: ['length', 'moisture', 'fewer_split_ends'],
      dislikedFamilies: ['sulfates', 'coconut'],
    }),
    products: {
      shampoo: '0022400006741',
      custom: '3760378510453',
      leave_in: '3760378510408',
      style: '0748378003154',
    },
    results: [4, 2, 4, 5],
    lastWashDaysAgo: 2,
    look: { hairdo: 'puff', skin: '#B27B52' },
    lengths: [[0, 30.48]],
  }),
  moderator: combined([profile({ curlPattern: '4B' })], []),
  editor: combined([profile({ curlPattern: '3C' })], []),
});
