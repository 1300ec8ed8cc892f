import { parseBarcode } from '@hair/core/barcodes';
import type { EditorsProduct, ProductFilter, QueueGroup } from '@hair/core/catalogue/editing';
import { searchable } from '@hair/core/text';
import { sql } from 'kysely';
import type { Db } from '../../database';
import { PRODUCT_COLUMNS } from './tables';

const PAGE_SIZE = 20;
/** More versions of one product than anyone would compare. Deciding on one settles those not shown too. */
const MOST_DUPLICATES = 12;

interface Page<Item> {
  items: Item[];
  total: number;
}

const TOTAL = sql<number>`(count(*) over ())::int`.as('total');
/** A product with no barcode is a group of its own. */
const GROUP = sql<string>`coalesce(barcode, id)`;

const products = (db: Db) =>
  db.selectFrom('catalogProducts').select([...PRODUCT_COLUMNS, 'status', 'createdAt']);

const forEditors = (row: Omit<EditorsProduct, 'createdAt'> & { createdAt: Date }): EditorsProduct => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
});

export async function readProduct(db: Db, id: string): Promise<EditorsProduct | null> {
  const row = await products(db).where('id', '=', id).executeTakeFirst();
  return row ? forEditors(row) : null;
}

export async function approvedWithBarcode(db: Db, barcode: string | null): Promise<EditorsProduct | null> {
  const row = await products(db)
    .where('barcode', '=', barcode)
    .where('status', '=', 'approved')
    .executeTakeFirst();
  return row ? forEditors(row) : null;
}

export async function searchProducts(
  db: Db,
  { search, show, offset }: { search: string; show: ProductFilter; offset: number },
): Promise<Page<EditorsProduct>> {
  const barcode = parseBarcode(search);
  // `searchable` leaves none of the characters that are special to LIKE.
  const patterns = searchable(search)
    .split(' ')
    .map((word) => `%${word}%`);
  const rows = await products(db)
    .select(TOTAL)
    .where('status', '=', show === 'rejected' ? 'rejected' : 'approved')
    .where(
      barcode.ok ? sql<boolean>`barcode = ${barcode.code}` : sql<boolean>`search_text like all(${patterns})`,
    )
    .$if(show === 'no_list', (query) => query.where('ingredientText', '=', ''))
    .orderBy('seq', 'desc')
    .orderBy('createdAt', 'desc')
    .offset(offset)
    .limit(PAGE_SIZE)
    .execute();
  return { items: rows.map(forEditors), total: rows[0]?.total ?? 0 };
}

export async function readQueue(db: Db, offset: number): Promise<Page<QueueGroup>> {
  const groups = await db
    .selectFrom('catalogProducts')
    .select([GROUP.as('key'), 'barcode', sql<number>`count(*)::int`.as('waiting'), TOTAL])
    .where('status', '=', 'pending')
    .groupBy(['key', 'barcode'])
    .orderBy(sql`min(created_at)`)
    .orderBy('key')
    .offset(offset)
    .limit(PAGE_SIZE)
    .execute();

  const items: QueueGroup[] = [];
  for (const { key, barcode, waiting } of groups) {
    const submissions = await products(db)
      .where('status', '=', 'pending')
      .where(GROUP, '=', key)
      .orderBy(sql`ingredient_text = ''`)
      .orderBy('createdAt')
      .limit(MOST_DUPLICATES)
      .execute();
    const current = await approvedWithBarcode(db, barcode);
    items.push({ id: key, barcode, waiting, current, submissions: submissions.map(forEditors) });
  }
  return { items, total: groups[0]?.total ?? 0 };
}
