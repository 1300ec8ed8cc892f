import { daysBetween } from '../calendar';
import type { Diary } from './diary';
import { strengthBeside, type Column } from './rivals';

const DAYS_A_YEAR = 365.25;

/** The sums of squared t statistics that luck passes one time in twenty, with one column and with two. */
const CLEAR_TREND = 4;
const CLEAR_SEASON = 6;

/**
 * The ways in which her results move with time alone: a steady climb or fall, and a yearly wave.
 * Each is the columns that describe it, or undefined when her washes don't show it.
 */
export function driftIn(diary: Diary): Record<'trend' | 'season', Column[] | undefined> {
  const results = diary.map(({ result }) => result);
  const evidence = (columns: Column[]) =>
    columns.reduce((sum, column, at) => sum + strengthBeside(results, column, columns.slice(0, at)) ** 2, 0);

  const angles = diary.map(({ wash }) => (2 * Math.PI * daysBetween('2000-01-01', wash.date)) / DAYS_A_YEAR);
  const trend = [diary.map((_, index) => index)];
  const season = [angles.map(Math.sin), angles.map(Math.cos)];
  return {
    trend: evidence(trend) >= CLEAR_TREND ? trend : undefined,
    season: evidence(season) >= CLEAR_SEASON ? season : undefined,
  };
}
