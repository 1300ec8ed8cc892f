import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../database';

/** The `seq` of a row that devices should pull. Use it only inside `revise`. */
export const NEXT_SEQ = sql<number>`nextval('catalog_seq')`;

/**
 * Runs a change that devices will pull. Writers take turns, so numbers commit in order and a cursor
 * never passes a row that is still to come. Each change leaves a revision with a random id.
 */
export const revise = <T>({ transaction }: Context, change: (tx: Db) => Promise<T>): Promise<T> =>
  transaction(async (tx) => {
    await sql`lock table catalog_revisions in exclusive mode`.execute(tx);
    const result = await change(tx);
    await tx.insertInto('catalogRevisions').defaultValues().execute();
    return result;
  });

export const latestRevision = (db: Db) =>
  db.selectFrom('catalogRevisions').selectAll().orderBy('seq', 'desc').limit(1).executeTakeFirstOrThrow();
