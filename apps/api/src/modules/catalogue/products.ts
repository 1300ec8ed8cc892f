// An editor's changes to products. Each runs inside `revise`.
import type { ParsedOf } from '@hair/core/api';
import { searchTextOf, type ProductFacts } from '@hair/core/catalogue';
import type { editorRoutes } from '@hair/core/catalogue/editing';
import type { Db } from '../../database';
import { notFound, Refusal } from '../../http';
import { approvedWithBarcode, readProduct } from './browsing';
import { NEXT_SEQ } from './revisions';

async function requireProduct(tx: Db, id: string) {
  const product = await readProduct(tx, id);
  if (!product) throw notFound('That product is no longer here.');
  return product;
}

/** The other approved product that has this one's barcode. */
async function rivalOf(tx: Db, { id, barcode }: { id: string; barcode: string | null }) {
  const holder = await approvedWithBarcode(tx, barcode);
  return holder?.id === id ? null : holder;
}

const barcodeTaken = ({ name }: ProductFacts) =>
  new Refusal(409, 'barcode_taken', `“${name}” already has this barcode.`, { field: 'barcode' });

export async function addProduct(tx: Db, id: string, facts: ProductFacts): Promise<void> {
  if (await readProduct(tx, id)) return correctProduct(tx, id, facts);
  const rival = await rivalOf(tx, { ...facts, id });
  if (rival) throw barcodeTaken(rival);
  await tx
    .insertInto('catalogProducts')
    .values({
      ...facts,
      id,
      searchText: searchTextOf(facts),
      source: 'editor',
      status: 'approved',
      curated: true,
      seq: NEXT_SEQ,
    })
    .execute();
}

export async function correctProduct(tx: Db, id: string, changes: Partial<ProductFacts>): Promise<void> {
  const product = { ...(await requireProduct(tx, id)), ...changes };
  const published = product.status === 'approved';
  const rival = published && (await rivalOf(tx, product));
  if (rival) throw barcodeTaken(rival);
  await tx
    .updateTable('catalogProducts')
    .set({
      ...changes,
      searchText: searchTextOf(product),
      unrecognized: null,
      curated: true,
      ...(published && { seq: NEXT_SEQ }),
    })
    .where('id', '=', id)
    .execute();
}

export async function reviewProduct(
  tx: Db,
  id: string,
  { from, to, replaces }: ParsedOf<typeof editorRoutes.review>['body'],
): Promise<void> {
  const product = await requireProduct(tx, id);
  if (product.status !== from) {
    if (product.status === to) return;
    throw new Refusal(409, 'already_reviewed', `Another editor got there first: it’s now ${product.status}.`);
  }
  const settle = tx.updateTable('catalogProducts').set({ curated: true });

  if (to === 'approved') {
    const rival = await rivalOf(tx, product);
    if (rival && rival.id !== replaces) throw barcodeTaken(rival);
    if (rival) await settle.set({ status: 'rejected', seq: NEXT_SEQ }).where('id', '=', rival.id).execute();
    await settle
      .set({ status: 'rejected' })
      .where('status', '=', 'pending')
      .where('barcode', '=', product.barcode)
      .execute();
  }

  const devicesMustHear = from === 'approved' || to === 'approved';
  await settle
    .set({ status: to, ...(devicesMustHear && { seq: NEXT_SEQ }) })
    .where('id', '=', id)
    .execute();
}
