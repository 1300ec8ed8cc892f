import { expect, test } from 'vitest';
import * as z from 'zod';
import { withUnknownFields } from './unknownFields';

const schema = z.object({
  note: z.string().optional(),
  timer: z.object({ minutes: z.int() }).nullable(),
  steps: z.array(z.object({ title: z.string() })),
});

test('unknown fields are kept at any depth, and a known one that she cleared stays cleared', () => {
  const stored = { note: 'Old', mood: 'calm', timer: { minutes: 5, sound: 'bell' }, steps: [] };
  expect(withUnknownFields(schema, { timer: { minutes: 9 }, steps: [] }, stored)).toEqual({
    mood: 'calm',
    timer: { minutes: 9, sound: 'bell' },
    steps: [],
  });
});

test('list items without ids keep their own unknown fields, and never take a neighbor’s', () => {
  const stored = {
    steps: [
      { title: 'Rinse', n: 1 },
      { title: 'Oil', n: 2 },
      { title: 'Rinse', n: 3 },
    ],
  };
  const edited = { timer: null, steps: [{ title: 'New' }, { title: 'Rinse' }, { title: 'Rinse' }] };
  expect(withUnknownFields(schema, edited, stored).steps).toEqual([
    { title: 'New' },
    { title: 'Rinse', n: 1 },
    { title: 'Rinse', n: 3 },
  ]);
});
