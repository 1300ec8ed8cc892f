import type { Records } from '@hair/client';
import { formatDay } from '@hair/core/calendar';
import { isKind, type DataOf, type Kind, type Saved } from '@hair/core/records';
import type { Routes } from '../../../services/navigation';

interface Description {
  name: string;
  /** Where she can see and fix it. */
  screen?: { [Name in keyof Routes]: [Name, Routes[Name]] }[keyof Routes];
  remove?: () => Promise<void>;
}

type Describers = { [K in Kind]: (record: Saved<DataOf<K>>, records: Records) => Description };

const DESCRIBERS: Describers = {
  profile: () => ({ name: 'Your hair profile', screen: ['HairProfile', undefined] }),
  product: ({ id, name }) => ({ name, screen: ['Product', { id }] }),
  scan: ({ id, name }) => ({
    name: name ? `Scan of ${name}` : 'A scanned label',
    screen: ['Result', { id }],
  }),
  routine: ({ id, name }) => ({ name: `Routine: ${name}`, screen: ['Routine', { id }] }),
  wash: ({ id, date }) => ({ name: `Wash day on ${formatDay(date)}`, screen: ['Wash', { id }] }),
  habit: ({ id, title }) => ({ name: `Habit: ${title}`, screen: ['Habit', { id }] }),
  habitCheck: ({ habitId, date }, records) => ({
    name: `${records.get('habit', habitId)?.title ?? 'A habit'} on ${formatDay(date)}`,
    screen: ['Habit', { id: habitId }],
  }),
  growthEntry: ({ id, date }) => ({
    name: `Growth entry on ${formatDay(date)}`,
    screen: ['GrowthEntry', { id }],
  }),
  style: ({ id, styleName }) => ({ name: styleName, screen: ['Style', { id }] }),
  reminder: () => ({ name: 'A reminder setting', screen: ['Reminders', undefined] }),
};

/** A deleted id never comes back, so deleting one of these would stop her from ever saving it again. */
const FIXED_IDS: readonly Kind[] = ['profile', 'habitCheck', 'reminder'];

const describeAs = <K extends Kind>(kind: K, record: Saved<DataOf<K>>, records: Records) =>
  DESCRIBERS[kind](record, records);

/** A record as she knows it, and what she can do with it. */
export function describeRecord(records: Records, kind: string, id: string): Description {
  if (!isKind(kind)) return { name: 'Something saved in a newer version of the app' };
  const record = records.get(kind, id);
  if (!record) return { name: 'Something you deleted' };
  return {
    ...describeAs(kind, record, records),
    remove: FIXED_IDS.includes(kind) ? undefined : () => records.remove(kind, id),
  };
}
