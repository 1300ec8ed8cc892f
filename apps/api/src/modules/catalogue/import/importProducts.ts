import type { CatalogProduct } from '@hair/core/catalogue';
import type { Context } from '../../../context';
import { currentReader } from '../ingredients';
import { revise } from '../revisions';
import { readNewLabels } from '../unrecognized';
import { convert, type Unusable } from './convert';
import { readExport } from './exportFile';
import { storeBatch, type Stored } from './store';

/** Each batch is a transaction, so an editor waits only a moment and a stopped import keeps what it stored. */
const BATCH_SIZE = 250;

export type Outcome = Stored | Unusable | 'repeated';

export interface ImportReport {
  rows: number;
  /** Every row has exactly one. */
  outcomes: Partial<Record<Outcome, number>>;
  /** Of the products added, updated or unchanged, those with no usable list. */
  nameOnly: number;
}

export async function importProducts(
  context: Context,
  path: string,
  onProgress: (share: number, rows: number) => void,
): Promise<ImportReport> {
  const reader = await currentReader(context.db);
  const report: ImportReport = { rows: 0, outcomes: {}, nameOnly: 0 };
  const waiting: CatalogProduct[] = [];
  const seen = new Set<string>();

  function tally(outcome: Outcome) {
    report.outcomes[outcome] = (report.outcomes[outcome] ?? 0) + 1;
  }

  async function storeWaiting() {
    const batch = waiting.splice(0);
    const outcomes = await revise(context, (tx) => storeBatch(tx, batch));
    outcomes.forEach(tally);
    report.nameOnly += batch.filter(
      (each, index) => !each.ingredientText && outcomes[index] !== 'curated',
    ).length;
  }

  for await (const { row, share } of readExport(path)) {
    const product = convert(reader, row);
    if (typeof product === 'string') {
      tally(product);
    } else if (seen.has(product.id)) {
      tally('repeated');
    } else {
      seen.add(product.id);
      waiting.push(product);
    }
    if (waiting.length === BATCH_SIZE) await storeWaiting();
    onProgress(share, ++report.rows);
  }
  if (waiting.length > 0) await storeWaiting();
  // Here, so that no editor has to wait for it.
  await readNewLabels(context, await currentReader(context.db));
  return report;
}
