import type { ResponseOf } from '@hair/core/api';
import type { catalogChangesRoute } from '@hair/core/catalogue';
import type { Db } from '../../database';
import { latestRevision } from './revisions';
import { PRODUCT_COLUMNS } from './tables';

const PAGE_SIZE = 500;

/**
 * A cursor is how far a device has read, and the newest revision at that time. A restored database
 * gives out the same numbers again but never the same revision, so it can tell a cursor from its lost past.
 */
async function positionOf(db: Db, cursor: string): Promise<number | undefined> {
  const [, position, id = ''] = /^(\d{1,9})\.([\w-]+)$/.exec(cursor) ?? [];
  const known = await db.selectFrom('catalogRevisions').select('id').where('id', '=', id).executeTakeFirst();
  return known && Number(position);
}

export async function readChanges(db: Db, cursor = ''): Promise<ResponseOf<typeof catalogChangesRoute>> {
  const position = await positionOf(db, cursor);
  const from = position ?? 0;
  const latest = await latestRevision(db);

  const rows = await db
    .selectFrom('catalogProducts')
    .select([...PRODUCT_COLUMNS, 'status', 'seq'])
    .where('seq', '>', from)
    .where('seq', '<=', latest.seq)
    .orderBy('seq')
    .limit(PAGE_SIZE)
    .execute();
  const to = rows[PAGE_SIZE - 1]?.seq ?? latest.seq;
  const ingredients = await db
    .selectFrom('ingredients')
    .selectAll()
    .where('seq', '>', from)
    .where('seq', '<=', to)
    .execute();

  return {
    startOver: position === undefined,
    products: rows.filter(({ status }) => status === 'approved'),
    removedIds: rows.filter(({ status }) => status !== 'approved').map(({ id }) => id),
    ingredients,
    cursor: `${to}.${latest.id}`,
    more: to < latest.seq,
  };
}
