import { createHash } from 'node:crypto';
import { addDays, instantOf, type Day } from '@hair/core/calendar';
import { PROFILE_ID, type Profile } from '@hair/core/profile';
import type { DataOf, Kind } from '@hair/core/records';

export interface DemoRecord<K extends Kind = Kind> {
  kind: K;
  id: string;
  data: DataOf<K>;
}

export interface DemoPhoto {
  id: string;
  /** Draws it as a JPEG. */
  draw: () => Promise<Buffer>;
}

export interface History {
  records: DemoRecord[];
  photos: DemoPhoto[];
}

export const record = <K extends Kind>(kind: K, id: string, data: DataOf<K>): DemoRecord<K> => ({
  kind,
  id,
  data,
});

export const eveningBefore = (today: Day, days: number): number => instantOf(addDays(today, -days), '18:00');

/** A UUID that follows from a name, so that a second run makes no second photo. */
export const photoId = (name: string): string =>
  createHash('md5')
    .update(name)
    .digest('hex')
    .replace(/(.{8})(.{4}).(.{3}).(.{3})(.{12})/, '$1-$2-4$3-8$4-$5');

export const combined = (records: DemoRecord[], pictured: History[]): History => ({
  records: [...records, ...pictured.flatMap((each) => each.records)],
  photos: pictured.flatMap(({ photos }) => photos),
});

export const profile = (answers: Pick<Profile, 'curlPattern'> & Partial<Profile>) =>
  record('profile', PROFILE_ID, {
    porosity: 'normal',
    proteinSensitive: 'no',
    journey: 'maintaining',
    journeyDate: null,
    goals: ['length', 'moisture'],
    dislikedIngredientIds: [],
    dislikedFamilies: [],
    dislikedWords: [],
    units: 'in',
    goalLengthCm: null,
    ...answers,
  });
