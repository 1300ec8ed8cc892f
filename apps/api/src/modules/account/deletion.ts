import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../database';
import type { Job } from '../../jobs';
import type { Erasure } from '../../module';
import { markerOf, markerOfRow } from './marker';

/** One empty file for each deleted account, beside the media, where a restore of the database leaves it. */
const LIST = 'deleted-accounts';
const ERASE_POSTS = '.erase-posts';

export const eraseAccount: Job<Erasure> = {
  name: 'erase-account',
  async run(context, erasure) {
    const { userId, erasePosts } = erasure;
    await context.transaction(async (tx) => {
      // The lock waits for her writes in flight, and holds back any more.
      const user = await tx
        .selectFrom('users')
        .select('id')
        .where('id', '=', userId)
        .forUpdate()
        .executeTakeFirst();
      if (!user) return;
      for (const module of context.modules.toReversed()) await module.erase?.(context, tx, erasure);
      await tx.deleteFrom('users').where('id', '=', userId).execute();
    });
    // Last, so that a full disk cannot hold up the removal of her photos.
    await context.files.write(
      `${LIST}/${markerOf(userId)}${erasePosts ? ERASE_POSTS : ''}`,
      new Uint8Array(),
    );
  },
};

/** The point of no return: nobody can sign in, her email is free, and a job will do the rest. */
async function closeAccount({ jobs }: Context, tx: Db, erasure: Erasure): Promise<string> {
  const { userId } = erasure;
  const marker = markerOf(userId);
  await tx.updateTable('users').set({ email: marker, passwordHash: '' }).where('id', '=', userId).execute();
  await tx.deleteFrom('signIns').where('userId', '=', userId).execute();
  await tx.deleteFrom('mailedCodes').where('userId', '=', userId).execute();
  await keepMarkers(tx, [marker]);
  return jobs.enqueue(tx, eraseAccount, erasure);
}

const keepMarkers = (db: Db, markers: string[]) =>
  sql`insert into deleted_accounts select unnest(${markers}::text[]) on conflict do nothing`.execute(db);

export async function deleteAccount(context: Context, erasure: Erasure): Promise<void> {
  const job = await context.transaction((tx) => closeAccount(context, tx, erasure));
  await context.jobs.runNow(job);
}

/** Deletes again each listed account that a restore brought back, and counts them. */
export async function repeatDeletions(context: Context): Promise<number> {
  const names = new Set(await context.files.list(LIST));
  const markers = [...names].map((name) => name.replace(ERASE_POSTS, ''));
  await keepMarkers(context.db, markers);

  const returned = await context.db
    .selectFrom('users')
    .innerJoin('deletedAccounts', (join) => join.on('marker', '=', markerOfRow))
    .select(['id', 'marker'])
    // One that the backup caught halfway is finished by its own job, which the backup holds too.
    .where('passwordHash', '<>', '')
    .execute();
  for (const { id, marker } of returned) {
    await deleteAccount(context, { userId: id, erasePosts: names.has(marker + ERASE_POSTS) });
  }
  return returned.length;
}
