import { searchTextOf, type ProductFacts } from '@hair/core/catalogue';
import type { Context } from '../../context';
import type { Db } from '../../database';
import { DAY } from '../../durations';
import type { Erasure } from '../../module';
import type { RateLimit } from '../../rateLimiter';
import { FACT_COLUMNS } from './tables';

const SUBMISSIONS: RateLimit = {
  name: 'catalog-submissions',
  max: 100,
  window: DAY,
  message: 'You’ve shared a lot of products today.',
};

export async function submit(
  { db, limits, clock }: Context,
  userId: string,
  id: string,
  facts: ProductFacts,
) {
  const repeated = await db
    .selectFrom('catalogProducts')
    .select('id')
    .where('submittedBy', '=', userId)
    .where((eb) =>
      eb('id', '=', id).or(eb.and(FACT_COLUMNS.map((fact) => eb(fact, 'is not distinct from', facts[fact])))),
    )
    .executeTakeFirst();
  if (repeated) return;

  await limits.take(SUBMISSIONS, userId);
  await db
    .insertInto('catalogProducts')
    .values({
      ...facts,
      id,
      searchText: searchTextOf(facts),
      source: 'member',
      status: 'pending',
      submittedBy: userId,
      createdAt: new Date(clock.now()),
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
}

/** The products that she has offered to the editors, oldest first, for her export. */
export const readSubmissions = (db: Db, userId: string) =>
  db
    .selectFrom('catalogProducts')
    .select(['id', ...FACT_COLUMNS, 'status', 'createdAt'])
    .where('submittedBy', '=', userId)
    .orderBy('createdAt')
    .execute();

/** Removes those that were never approved. The rest belong to the catalogue, and lose their link to her. */
export async function eraseSubmissions(_context: Context, tx: Db, { userId }: Erasure): Promise<void> {
  await tx.deleteFrom('catalogProducts').where('submittedBy', '=', userId).where('seq', 'is', null).execute();
}
