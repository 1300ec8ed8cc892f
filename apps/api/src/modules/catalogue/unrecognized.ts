import { MAX_INGREDIENT_NAME, type UnrecognizedName } from '@hair/core/catalogue/editing';
import type { Reader } from '@hair/core/labels';
import { searchable } from '@hair/core/text';
import { sql } from 'kysely';
import type { Db } from '../../database';
import { currentReader } from './ingredients';

const MOST_NAMES = 200;
const BATCH_SIZE = 200;

const couldBeAName = (text: string) => text.length <= MAX_INGREDIENT_NAME && /[a-z]{3}/i.test(text);

/** What members keep on their shelves is private, so only what they offered to the catalogue is here. */
const sharedProducts = (db: Db) => db.selectFrom('catalogProducts').where('status', '<>', 'rejected');

/** Reading a whole catalogue takes seconds, so what each label gave is kept with its product. */
async function readNewLabels(db: Db, reader: Reader): Promise<void> {
  const batch = await sharedProducts(db)
    .select(['id', 'ingredientText'])
    .where('unrecognized', 'is', null)
    .where('ingredientText', '<>', '')
    .limit(BATCH_SIZE)
    .execute();
  for (const { id, ingredientText } of batch) {
    const unknown = reader.read(ingredientText).items.filter((item) => !item.ingredient);
    await db
      .updateTable('catalogProducts')
      .set({ unrecognized: unknown.map(({ text }) => text).filter(couldBeAName) })
      .where('id', '=', id)
      .where('ingredientText', '=', ingredientText)
      .execute();
  }
  if (batch.length === BATCH_SIZE) await readNewLabels(db, reader);
}

export async function unrecognizedNames(db: Db): Promise<UnrecognizedName[]> {
  const reader = await currentReader(db);
  await readNewLabels(db, reader);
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
