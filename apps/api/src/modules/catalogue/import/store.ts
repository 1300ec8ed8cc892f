import { searchTextOf, type CatalogProduct } from '@hair/core/catalogue';
import type { Db } from '../../../database';
import { NEXT_SEQ } from '../revisions';
import { FACT_COLUMNS } from '../tables';

export type Stored = 'added' | 'updated' | 'unchanged' | 'curated';

/** Call it inside `revise`, so that no editor can correct a product between the check and the write. */
export async function storeBatch(tx: Db, batch: CatalogProduct[]): Promise<Stored[]> {
  const ids = batch.map(({ id }) => id);
  const barcodes = batch.map(({ barcode }) => barcode);
  const rows = await tx
    .selectFrom('catalogProducts')
    .select(['id', 'status', 'curated', ...FACT_COLUMNS])
    .where((eb) => eb('id', 'in', ids).or(eb('barcode', 'in', barcodes).and('status', '=', 'approved')))
    .execute();
  const byId = new Map(rows.map((row) => [row.id, row]));
  const taken = new Set(rows.filter(({ status }) => status === 'approved').map(({ barcode }) => barcode));

  function outcomeOf(product: CatalogProduct): Stored {
    const held = byId.get(product.id);
    if (!held) return taken.has(product.barcode) ? 'curated' : 'added';
    if (held.curated) return 'curated';
    return FACT_COLUMNS.every((fact) => held[fact] === product[fact]) ? 'unchanged' : 'updated';
  }

  const changed = batch.filter((product) => ['added', 'updated'].includes(outcomeOf(product)));
  if (changed.length > 0) {
    await tx
      .insertInto('catalogProducts')
      .values(
        changed.map((product) => ({
          ...product,
          searchText: searchTextOf(product),
          status: 'approved' as const,
          seq: NEXT_SEQ,
        })),
      )
      .onConflict((conflict) =>
        conflict.column('id').doUpdateSet((eb) => {
          const columns = [...FACT_COLUMNS, 'searchText', 'unrecognized', 'seq'] as const;
          return Object.fromEntries(columns.map((column) => [column, eb.ref(`excluded.${column}`)]));
        }),
      )
      .execute();
  }
  return batch.map(outcomeOf);
}
