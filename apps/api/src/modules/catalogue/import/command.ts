import type { Command } from 'commander';
import type { WithContext } from '../../../module';
import { importProducts, type ImportReport, type Outcome } from './importProducts';

const OUTCOMES: Record<Outcome, string> = {
  added: 'added',
  updated: 'updated',
  unchanged: 'unchanged',
  curated: 'skipped: an editor or the starter file has settled this barcode',
  notHair: 'skipped: not a hair product',
  badBarcode: 'skipped: the barcode is not valid, or is for use inside one shop',
  repeated: 'skipped: an earlier row has the same barcode',
  noName: 'skipped: no name, or one of over 200 characters',
  malformed: 'skipped: the wrong number of columns, or text that is not UTF-8',
};

const figure = (amount = 0) => amount.toLocaleString('en-US');

const describe = ({ rows, outcomes, nameOnly }: ImportReport) =>
  [
    `Rows read: ${figure(rows)}`,
    ...Object.entries(OUTCOMES).map(
      ([outcome, words]) => `${figure(outcomes[outcome as Outcome]).padStart(9)} ${words}`,
    ),
    `Imported by name only, for want of a usable ingredient list: ${figure(nameOnly)}`,
  ].join('\n');

/** A line for each tenth of the file, which suits a log as well as a terminal. */
function progressPrinter() {
  let printed = 0;
  return (share: number, rows: number) => {
    const percent = Math.floor(share * 10) * 10;
    if (percent > printed && percent < 100) console.error(`${percent}%, ${figure(rows)} rows`);
    printed = percent;
  };
}

export function commands(program: Command, withContext: WithContext): void {
  program
    .command('import-catalogue')
    .description('add and update hair products from Open Beauty Facts, keeping editors’ corrections')
    .argument('<file>', 'en.openbeautyfacts.org.products.csv, plain or as .gz')
    .action((file: string) =>
      withContext(async (context) => {
        console.log(describe(await importProducts(context, file, progressPrinter())));
      }),
    );
}
