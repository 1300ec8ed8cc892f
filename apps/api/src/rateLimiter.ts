import type { Clock } from '@hair/core/calendar';
import { sql } from 'kysely';
import type { Db } from './database';
import { MINUTE, SECOND } from './durations';
import { Refusal } from './http/refusal';
import type { Signer } from './signer';

export interface RateLimit {
  name: string;
  max: number;
  /** Milliseconds from the first use until the count starts again. */
  window: number;
  /** The refusal's first sentence. The second says how long to wait. */
  message?: string;
}

/** Counts in PostgreSQL, so a limit holds across processes. Call it outside transactions. */
export interface RateLimiter {
  /** Counts one use by `subject` (a member's id, an address), and refuses with 429 past the limit. */
  take(limit: RateLimit, subject: string): Promise<void>;
  giveBack(limit: RateLimit, subject: string): Promise<void>;
  reset(limit: RateLimit, subject: string): Promise<void>;
  sweep(): Promise<void>;
}

function describeWait(wait: number): string {
  const minutes = Math.ceil(wait / MINUTE);
  if (minutes > 90) return `${Math.ceil(minutes / 60)} hours`;
  return minutes > 1 ? `${minutes} minutes` : 'a minute';
}

export function createRateLimiter(db: Db, signer: Signer, clock: Clock): RateLimiter {
  // Hashed, so that the table holds no email, address or id.
  const keyOf = (limit: RateLimit, subject: string) => signer.sign(`limit:${limit.name}`, subject);

  return {
    async take(limit, subject) {
      const now = clock.now();
      const lapsed = sql`rate_counters.resets_at <= ${new Date(now)}`;
      const { count, resetsAt } = await db
        .insertInto('rateCounters')
        .values({ key: keyOf(limit, subject), count: 1, resetsAt: new Date(now + limit.window) })
        .onConflict((conflict) =>
          conflict
            .column('key')
            .doUpdateSet({
              count: sql`case when ${lapsed} then 1 else rate_counters.count + 1 end`,
              resetsAt: sql`case when ${lapsed} then excluded.resets_at else rate_counters.resets_at end`,
            }),
        )
        .returning(['count', 'resetsAt'])
        .executeTakeFirstOrThrow();
      if (count <= limit.max) return;

      const wait = resetsAt.getTime() - now;
      const message = `${limit.message ?? 'That’s a lot of tries.'} Try again in ${describeWait(wait)}.`;
      throw new Refusal(429, 'rate_limited', message, { retryAfter: Math.ceil(wait / SECOND) });
    },
    async giveBack(limit, subject) {
      await db
        .updateTable('rateCounters')
        .set({ count: sql`greatest(count - 1, 0)` })
        .where('key', '=', keyOf(limit, subject))
        .execute();
    },
    async reset(limit, subject) {
      await db.deleteFrom('rateCounters').where('key', '=', keyOf(limit, subject)).execute();
    },
    async sweep() {
      await db.deleteFrom('rateCounters').where('resetsAt', '<=', new Date(clock.now())).execute();
    },
  };
}
