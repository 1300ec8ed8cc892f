import { addDays, addMonths, daysBetween, instantOf, type Day } from '@hair/core/calendar';
import type { GrowthEntry, MeasuringPoint } from '@hair/core/growth';
import { portrait, type Hairdo, type Sitter } from './portrait';
import { photoId, record, type DemoRecord, type History } from './record';

const REACHES: [cm: number, MeasuringPoint][] = [
  [22, 'shoulder'],
  [15, 'chin'],
  [9, 'ear'],
];

/** A growth entry with its photo. `name` is unique among all members. */
export function lengthCheck(
  name: string,
  date: Day,
  sitter: Sitter,
  more: Partial<GrowthEntry> = {},
): History {
  const { lengthCm } = sitter;
  const id = photoId(name);
  const entry = record('growthEntry', name, {
    date,
    photoId: id,
    blurred: true,
    lengthCm,
    point: REACHES.find(([cm]) => lengthCm >= cm)?.[1] ?? 'TWA',
    measured: 'stretched',
    trimmed: false,
    note: '',
    createdAt: instantOf(date, '10:00'),
    ...more,
  });
  return { records: [entry], photos: [{ id, draw: () => portrait(sitter) }] };
}

const LENGTH_NOW_CM = 26;
const MONTHLY_GAINS_CM = [1, 1, 0.5, 1.5, 1];
const TRIM_MONTH = 4;
const NOTES: Record<number, string> = {
  0: 'Past my shoulders when I stretch it.',
  [TRIM_MONTH]: 'Trimmed the see-through ends. It hurt, but detangling is so much easier.',
  8: 'First puff that needed no pins.',
  11: 'Starting here. Same spot at the nape every month.',
};

/** One a month, with a trim each year. */
export function lengthChecks(months: number, today: Day): History[] {
  let lengthCm = LENGTH_NOW_CM;
  return Array.from({ length: months }, (_, back) => {
    const trimmed = back % 12 === TRIM_MONTH;
    const date = addMonths(addDays(today, -5), -back);
    const sitter = { hairdo: 'afro', lengthCm, outfit: back } as const;
    // In earlier years she cut off all that she had grown.
    const cut = back === TRIM_MONTH ? 1.5 : 11;
    lengthCm += trimmed ? cut : -(MONTHLY_GAINS_CM[back % MONTHLY_GAINS_CM.length] ?? 0);
    return lengthCheck(`length-${back}`, date, sitter, { trimmed, note: NOTES[back] ?? '' });
  });
}

type Look = [name: string, hairdo: Hairdo, keepRating: number, notes: string];

const TWISTS: Look = ['Mini twists', 'twists', 5, 'Four hours and two movies. A spritz every other day.'];
const LASTING: Look[] = [
  ['Cornrows', 'cornrows', 4, 'Asked her to go easy on my edges.'],
  TWISTS,
  ['Flat twists', 'cornrows', 3, 'Fuzzy after the first week.'],
];
const BRIEF: Look[] = [
  ['Twist-out', 'afro', 4, 'Let it dry all the way before unraveling.'],
  ['Puff', 'puff', 3, 'Easy, but my ends got dry.'],
  ['Bantu knots', 'knots', 4, 'Two styles in one, with the knot-out.'],
  ['Wash and go', 'afro', 2, 'Lovely for two days, then single-strand knots.'],
];

const LASTING_DAYS = 10;
const EVERY_NTH_WASH = 7;

/** Styles worn from one wash to the next. The latest is still in, and the first `pictured` have a photo. */
export function styles(latestFirst: readonly DemoRecord<'wash'>[], pictured: number): History[] {
  const seen = { lasting: 0, brief: 0 };
  const worn = latestFirst.flatMap(({ data: { date } }, back) => {
    const until = latestFirst[back - 1]?.data.date ?? null;
    let look: Look | undefined;
    if (until === null) look = TWISTS;
    else if (daysBetween(date, until) >= LASTING_DAYS) look = LASTING[seen.lasting++ % LASTING.length];
    else if (back % EVERY_NTH_WASH === 2) look = BRIEF[seen.brief++ % BRIEF.length];
    return look ? { date, until, look, lengthCm: Math.max(17, LENGTH_NOW_CM - back / 6) } : [];
  });

  return worn.map(({ date, until, lengthCm, look: [styleName, hairdo, keepRating, notes] }, index) => {
    const draw = () => portrait({ hairdo, lengthCm, outfit: index + 1 });
    const photos = index < pictured ? [{ id: photoId(`style-${index}`), draw }] : [];
    const style = record('style', `style-${index}`, {
      styleName,
      installDate: date,
      takedownDate: until,
      plannedTakedownDate: until ? null : addDays(date, 7),
      pausesWashDay: false,
      photoIds: photos.map(({ id }) => id),
      notes,
      keepRating: until ? keepRating : null,
    });
    return { records: [style], photos };
  });
}
