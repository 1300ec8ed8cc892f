import { setImmediate } from 'node:timers/promises';
import { ingredientNameSchema, type UnrecognizedName } from '@hair/core/catalogue/editing';
import type { Reader } from '@hair/core/labels';
import { searchable } from '@hair/core/text';
import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../database';
import { currentReader } from './ingredients';

const MOST_NAMES = 200;
const BATCH_SIZE = 200;

const likelyName = ingredientNameSchema.regex(/[a-z]{3}/i);

/** What members keep on their shelves is private, so only what they offered to the catalogue is here. */
const sharedProducts = (db: Db) => db.selectFrom('catalogProducts').where('status', '<>', 'rejected');

/** Resolves to whether there may be more. It passes over rows that a writer holds, so the two cannot deadlock. */
async function readBatch(tx: Db, reader: Reader): Promise<boolean> {
  const batch = await sharedProducts(tx)
    .select(['id', 'ingredientText'])
    .where('unrecognized', 'is', null)
    .where('ingredientText', '<>', '')
    .limit(BATCH_SIZE)
    .forUpdate()
    .skipLocked()
    .execute();
  const read = [];
  for (const { id, ingredientText } of batch) {
    const unknown = reader.read(ingredientText).items.filter((item) => !item.ingredient);
    read.push({ id, names: unknown.flatMap(({ text }) => likelyName.safeParse(text).data ?? []) });
    // Members' requests are served between labels.
    await setImmediate();
  }
  await sql`
    update catalog_products set unrecognized = read.names
    from json_to_recordset(${JSON.stringify(read)}) as read (id text, names text[])
    where catalog_products.id = read.id`.execute(tx);
  return batch.length === BATCH_SIZE;
}

/** Reading a whole catalogue takes seconds, so what each label gave is kept with its product. */
export async function readNewLabels({ transaction }: Context, reader: Reader): Promise<void> {
  while (await transaction((tx) => readBatch(tx, reader)));
}

export async function unrecognizedNames(context: Context): Promise<UnrecognizedName[]> {
  const { db } = context;
  const reader = await currentReader(db);
  await readNewLabels(context, reader);
  const products = await sharedProducts(db)
    .select(['id', 'name', 'brand', 'unrecognized'])
    .where(sql`cardinality(unrecognized)`, '>', 0)
    .orderBy('id')
    .execute();

  const tally = new Map<string, UnrecognizedName>();
  for (const { unrecognized, ...example } of products) {
    // A label counts once for a name, however often it prints it.
    for (const [key, name] of new Map(unrecognized?.map((text) => [searchable(text), text]))) {
      const entry = tally.get(key) ?? { name, labels: 0, example };
      tally.set(key, { ...entry, labels: entry.labels + 1 });
    }
  }
  return [...tally.values()]
    .filter(({ name }) => !reader.find(name))
    .sort((a, b) => b.labels - a.labels)
    .slice(0, MOST_NAMES);
}
