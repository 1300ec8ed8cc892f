import { MAX_INGREDIENT_NAME, type UnrecognizedName } from '@hair/core/catalogue/editing';
import { searchable } from '@hair/core/text';
import type { Db } from '../../database';
import { currentReader } from './ingredients';

const MOST_NAMES = 200;
/** Other requests get their turn between batches. */
const BATCH_SIZE = 50;

const couldBeAName = (text: string) => text.length <= MAX_INGREDIENT_NAME && /[a-z]{3}/i.test(text);

/** What members keep on their shelves is private, so only what they offered to the catalogue is here. */
async function* sharedLabels(db: Db) {
  for (let after: string | undefined = ''; after !== undefined;) {
    const batch: { id: string; name: string; brand: string; ingredientText: string }[] = await db
      .selectFrom('catalogProducts')
      .select(['id', 'name', 'brand', 'ingredientText'])
      .where('status', '<>', 'rejected')
      .where('ingredientText', '<>', '')
      .where('id', '>', after)
      .orderBy('id')
      .limit(BATCH_SIZE)
      .execute();
    yield* batch;
    after = batch.at(-1)?.id;
  }
}

export async function unrecognizedNames(db: Db): Promise<UnrecognizedName[]> {
  const reader = await currentReader(db);
  const tally = new Map<string, UnrecognizedName>();
  for await (const { ingredientText, ...example } of sharedLabels(db)) {
    const unknown = reader
      .read(ingredientText)
      .items.filter(({ ingredient, text }) => !ingredient && couldBeAName(text));
    // A label counts once for a name, however often it prints it.
    for (const [key, name] of new Map(unknown.map(({ text }) => [searchable(text), text]))) {
      const entry = tally.get(key) ?? { name, labels: 0, example };
      tally.set(key, { ...entry, labels: entry.labels + 1 });
    }
  }
  return [...tally.values()].sort((a, b) => b.labels - a.labels).slice(0, MOST_NAMES);
}
