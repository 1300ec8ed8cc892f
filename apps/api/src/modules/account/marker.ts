import { createHash } from 'node:crypto';
import { sql } from 'kysely';

/** All that remains of a deleted account. Only a device that still holds her id can match it. */
export const markerOf = (userId: string): string => createHash('sha256').update(userId).digest('hex');

/** The same value, for a row of `users`. */
export const markerOfRow = sql<string>`encode(sha256(convert_to(users.id::text, 'UTF8')), 'hex')`;
