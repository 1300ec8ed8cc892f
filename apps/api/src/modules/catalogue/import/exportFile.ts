import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { PassThrough, pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { CsvError, parse } from 'csv-parse';
import { decodeHTMLStrict } from 'entities';
import { errorCode } from '../../../errorCode';
import { OperatorError } from '../../../settings';

const COLUMNS = ['code', 'product_name', 'brands', 'categories_tags', 'ingredients_text'] as const;
export type ExportRow = Record<(typeof COLUMNS)[number], string>;

const WANTED = 'Give the tab-separated export as Open Beauty Facts publishes it, plain or as a .gz file.';

// The export has no quoting: a tab never occurs in a cell, and a quotation mark may stand alone.
const FORMAT = {
  delimiter: '\t',
  quote: false,
  bom: true,
  relax_column_count: true,
  skip_records_with_empty_values: true,
  max_record_size: 1_000_000,
};

/** Undoes the export's HTML escapes, and the quoting of a spreadsheet that saved it again. */
const cellText = (cell = '') =>
  decodeHTMLStrict(cell.replace(/^"(.*)"$/, (_, inner: string) => inner.replaceAll('""', '"')))
    .replace(/\s+/g, ' ')
    .trim();

function rowReader(header: string[]): (cells: string[]) => ExportRow | null {
  const names = header.map((name) => cellText(name).toLowerCase());
  const missing = COLUMNS.filter((column) => !names.includes(column));
  if (missing.length > 0) {
    throw new OperatorError(`The file’s first line lacks these columns: ${missing.join(', ')}. ${WANTED}`);
  }
  const places = COLUMNS.map((column) => [column, names.indexOf(column)] as const);
  return (cells) =>
    cells.length === header.length
      ? (Object.fromEntries(places.map(([column, place]) => [column, cellText(cells[place])])) as ExportRow)
      : null;
}

function explain(path: string, error: unknown): unknown {
  if (error instanceof CsvError) return new OperatorError(`${path} has a line of over 1 MB. ${WANTED}`);
  if (errorCode(error).startsWith('Z_')) {
    return new OperatorError(`${path} is cut short or is not a gzip file. Download it again.`);
  }
  if (errorCode(error)) return new OperatorError(`${path} can’t be read: ${(error as Error).message}`);
  return error;
}

/** Streams the rows, each with the share of the file read so far. A row with the wrong number of cells is null. */
export async function* readExport(path: string): AsyncGenerator<{ row: ExportRow | null; share: number }> {
  let toRow: ReturnType<typeof rowReader> | undefined;
  try {
    const { size } = await stat(path);
    const file = createReadStream(path);
    const unpack = /\.gz$/i.test(path) ? createGunzip() : new PassThrough();
    // A failure at any stage is thrown by the loop, so the callback has nothing to do.
    const lines: AsyncIterable<string[]> = pipeline(file, unpack, parse(FORMAT), () => undefined);
    for await (const cells of lines) {
      if (toRow) yield { row: toRow(cells), share: Math.min(file.bytesRead / size, 1) };
      else toRow = rowReader(cells);
    }
  } catch (error) {
    throw explain(path, error);
  }
  if (!toRow) throw new OperatorError(`${path} is empty. ${WANTED}`);
}
