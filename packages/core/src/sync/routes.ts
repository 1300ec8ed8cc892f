import * as z from 'zod';
import { memberSchema } from '../accounts';
import { route } from '../api';

export const MAX_PUSH_RECORDS = 500;

/** Loose on purpose: the server checks each record by itself, so that a bad one blocks no other. */
const syncRecordSchema = z.object({
  kind: z.string(),
  id: z.string(),
  stamp: z.string(),
  /** Null marks a deleted record, for good. */
  data: z.record(z.string(), z.unknown()).nullable(),
});
export type SyncRecord = z.infer<typeof syncRecordSchema>;

/** Accepted means that the server holds this version or one that beats it. */
const pushResultSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('accepted') }),
  z.object({ status: z.literal('refused'), reason: z.string() }),
]);
export type PushResult = z.infer<typeof pushResultSchema>;

const cursor = z.int().min(0);

export const syncRoute = route({
  method: 'POST',
  path: '/sync',
  access: 'member',
  summary: 'Push changed records, and pull one page of those after the cursor',
  body: z.object({ cursor, changes: z.array(syncRecordSchema).max(MAX_PUSH_RECORDS) }),
  response: z.object({
    /** One for each change, in order. */
    results: z.array(pushResultSchema),
    records: z.array(syncRecordSchema),
    cursor,
    /** How many records follow the page. */
    remaining: z.int().min(0),
    member: memberSchema,
  }),
});
