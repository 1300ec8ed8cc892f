import { addDays, dayOf } from '@hair/core/calendar';
import { habitCheckId } from '@hair/core/habits';
import { PROFILE_ID } from '@hair/core/profile';
import type { DataOf, Kind } from '@hair/core/records';

export const daysAgo = (count: number) => addDays(dayOf(Date.now()), -count);

const bottle = {
  name: 'Whipped Curl Cream',
  brand: 'Sample Naturals',
  category: 'cream',
  catalogId: null,
  barcode: null,
  ingredientText: 'Water, Butyrospermum Parkii (Shea) Butter, Glycerin, Cetearyl Alcohol, Dimethicone',
  corrections: [],
};

const step = { title: 'Deep condition', kind: 'deep_condition', targetMinutes: 30 };
const createdAt = Date.now() - 30 * 86_400_000;

const DEFAULTS = {
  profile: {
    curlPattern: '4C',
    porosity: 'low',
    proteinSensitive: 'yes',
    journey: 'maintaining',
    journeyDate: null,
    goals: ['length', 'moisture'],
    dislikedIngredientIds: [],
    dislikedFamilies: [],
    dislikedWords: [],
    units: 'cm',
    goalLengthCm: null,
  },
  product: {
    ...bottle,
    moisture: null,
    slip: null,
    hold: null,
    holyGrail: false,
    status: 'in_use',
    addedAt: createdAt,
  },
  scan: { ...bottle, source: 'paste', createdAt },
  routine: { name: 'Moisture reset', intervalDays: 7, steps: [{ ...step, id: 'step', productIds: [] }] },
  wash: {
    routineId: null,
    routineName: 'Moisture reset',
    intervalDays: 7,
    date: daysAgo(5),
    stepsDone: [{ ...step, stepId: 'step', status: 'done', products: [] }],
    durationMin: 75,
    logged: 'past',
    result: 4,
    note: '',
    createdAt,
  },
  habit: { title: 'Moisturize', goal: 'moisture', active: true, weekdays: [0, 1, 2, 3, 4, 5, 6], createdAt },
  habitCheck: { habitId: 'sample', date: daysAgo(1), done: true },
  growthEntry: {
    date: daysAgo(10),
    photoId: null,
    blurred: false,
    lengthCm: 23,
    point: 'shoulder',
    measured: 'stretched',
    trimmed: false,
    note: '',
    createdAt,
  },
  style: {
    styleName: 'Mini twists',
    installDate: daysAgo(4),
    takedownDate: null,
    plannedTakedownDate: null,
    pausesWashDay: false,
    photoIds: [],
    notes: '',
    keepRating: null,
  },
  reminder: { time: '09:00', enabled: false },
};

let made = 0;

/** A valid record of a kind, with whatever a test cares about changed. */
export function sample<K extends Kind>(
  kind: K,
  { id, ...changes }: Partial<DataOf<K>> & { id?: string } = {},
) {
  const data = { ...DEFAULTS[kind], ...changes };
  const fixedId = {
    profile: PROFILE_ID,
    reminder: 'wash_day',
    habitCheck: habitCheckId(data.habitId, data.date),
  }[kind];
  return { kind, id: id ?? fixedId ?? `${kind}-${++made}`, data };
}

/** One record of every kind. Those with an id of their own are all called `sample`. */
export const sampleRecords = Object.keys(DEFAULTS).map((kind) =>
  sample(kind, ['profile', 'reminder', 'habitCheck'].includes(kind) ? {} : { id: 'sample' }),
);

/** A screen's address, pointing at the sample records. */
export const samplePath = (path: string) => path.replace(/\/:\w+\?/g, '').replace(/:\w+/g, 'sample');
