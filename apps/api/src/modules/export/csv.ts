import { daySchema } from '@hair/core/calendar';
import { stringify } from 'csv-stringify/sync';

type Cell = string | number | boolean | Date | null | undefined;

/** Each column's heading, and how to read its cell from a row. */
export type Columns<Row> = Record<string, (row: Row) => Cell>;

const VALUE = /^(?:[$(.-]?\d[\d\s.,:/%)e+-]*|true|false)$/i;
const DATE_WORDS =
  /\b(?:jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?|[ap]m)\b/gi;

/** Guards text that a spreadsheet would rewrite as a number, date or truth value: 007, 3-4, March 5, true. */
function keepAsText(text: string): string {
  const looksLikeValue = VALUE.test(text.replace(DATE_WORDS, '').trim());
  return looksLikeValue && !daySchema.safeParse(text).success ? `'${text}` : text;
}

export const csv = <Row>(rows: readonly Row[], columns: Columns<Row>): string =>
  stringify([Object.keys(columns), ...rows.map((row) => Object.values(columns).map((cell) => cell(row)))], {
    // Without the mark, Excel reads UTF-8 as a local code page and garbles accents.
    bom: true,
    record_delimiter: 'windows',
    escape_formulas: true,
    // Where semicolons separate cells, one in unquoted text could start a formula.
    quoted_string: true,
    cast: {
      string: keepAsText,
      boolean: (value) => (value ? 'Yes' : 'No'),
      date: (value) =>
        Number.isNaN(value.getTime()) ? '' : value.toISOString().slice(0, 16).replace('T', ' '),
    },
  });
