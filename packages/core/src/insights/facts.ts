import type { Day } from '../calendar';
import type { Saved } from '../records';
import type { Bottle } from '../shelf';
import { washName, type Routine } from '../wash';
import {
  averageResult,
  fileUnder,
  productKey,
  type Diary,
  type RatedWash,
  type Results,
  type UsedProduct,
} from './diary';

export interface Average {
  id: string;
  name: string;
  average: number;
  washes: Diary;
}

export type ProductAverage = Average & UsedProduct;

/** With fewer rated washes, an average says little, and is listed after the others. */
const SETTLED_WASHES = 3;

const isSettled = ({ washes }: Average) => Number(washes.length >= SETTLED_WASHES);

const bestFirst = (a: Average, b: Average) =>
  isSettled(b) - isSettled(a) || b.average - a.average || b.washes.length - a.washes.length;

export const productAverages = (diary: Diary): ProductAverage[] =>
  [...fileUnder(diary, ({ products }) => products)]
    .map(([product, washes]) => ({ ...product, washes, average: averageResult(washes) }))
    .sort(bestFirst);

/** Her rated washes with any bottle of a product. */
export function washesWith(bottle: Bottle, diary: Diary): Diary {
  const key = productKey(bottle);
  return diary.filter(({ products }) => products.some((product) => product.key === key));
}

/** A routine goes by its present name or, once deleted, by the last one that it had. */
export function routineAverages(diary: Diary, routines: readonly Saved<Routine>[]): Average[] {
  const names = new Map<string | null, string>([
    ...diary.map(({ wash }) => [wash.routineId, washName(wash)] as const),
    ...routines.map(({ id, name }) => [id, name] as const),
  ]);
  return [...fileUnder(diary, ({ wash }) => (wash.routineId === null ? [] : [wash.routineId]))]
    .map(([id, washes]) => ({ id, name: names.get(id) ?? '', washes, average: averageResult(washes) }))
    .sort(bestFirst);
}

const GOOD_RESULT = 4;
const BEST_WASHES = 3;

const recipeOf = ({ wash, products }: RatedWash) =>
  JSON.stringify([
    wash.stepsDone.flatMap(({ status, title }) => (status === 'done' ? title : [])),
    products.map(({ id }) => id).sort(),
  ]);

/** Her best and latest washes that are worth repeating, no two with the same steps and products. */
export function bestWashes(diary: Diary): RatedWash[] {
  const good = diary.filter(({ result, wash }) => result >= GOOD_RESULT && wash.stepsDone.length > 0);
  const best = new Map<string, RatedWash>();
  for (const each of good.reverse().sort((a, b) => b.result - a.result)) {
    if (best.size === BEST_WASHES) break;
    const recipe = recipeOf(each);
    if (!best.has(recipe)) best.set(recipe, each);
  }
  return [...best.values()];
}

const MOST_POINTS = 20;

/** Results over time. In a long diary each point is the average of about `washesEach` washes in a row. */
export function resultTrend(diary: Results): {
  washesEach: number;
  points: { date: Day; average: number }[];
} {
  const washesEach = Math.ceil(diary.length / MOST_POINTS);
  const length = Math.ceil(diary.length / washesEach);
  const edge = (point: number) => Math.round((point * diary.length) / length);
  const runs = Array.from({ length }, (_, point) => diary.slice(edge(point), edge(point + 1)));
  const points = runs.flatMap((run) => {
    const middle = run[Math.floor(run.length / 2)];
    return middle ? { date: middle.wash.date, average: averageResult(run) } : [];
  });
  return { washesEach, points };
}
