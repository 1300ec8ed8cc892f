import { blankIngredient, type IngredientChanges } from '@hair/core/catalogue/editing';
import { createReader, type Reader } from '@hair/core/labels';
import type { Db } from '../../database';
import { notFound, Refusal } from '../../http';
import { NEXT_SEQ } from './revisions';

/** The reader that an up-to-date device has. */
export const currentReader = async (db: Db): Promise<Reader> =>
  createReader(await db.selectFrom('ingredients').selectAll().execute());

function refuseTakenNames(reader: Reader, id: string, changes: IngredientChanges) {
  const { inciName, everydayName, addAliases: aliases } = changes;
  for (const [field, names] of Object.entries({ inciName, everydayName, aliases })) {
    for (const name of [names ?? []].flat()) {
      const owner = reader.find(name);
      if (!owner || owner.id === id) continue;
      throw new Refusal(409, 'name_taken', `“${name}” already belongs to ${owner.inciName}.`, { field });
    }
  }
}

/** Call it inside `revise`, whose lock keeps two editors from claiming one name at once. */
export async function saveIngredient(tx: Db, id: string, changes: IngredientChanges): Promise<void> {
  const reader = await currentReader(tx);
  refuseTakenNames(reader, id, changes);

  const before = reader.ingredient(id) ?? blankIngredient(id);
  const { addAliases = [], removeAliases = [] } = changes;
  const { inciName, everydayName, tags, families } = { ...before, ...changes };
  if (!inciName) throw notFound('We couldn’t find that ingredient.');

  const aliases = [
    ...new Set([...before.aliases.filter((name) => !removeAliases.includes(name)), ...addAliases]),
  ];
  const row = { id, inciName, everydayName, aliases, tags, families, seq: NEXT_SEQ };
  await tx
    .insertInto('ingredients')
    .values(row)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
    .execute();

  const kept = [inciName, everydayName, ...aliases];
  const lostAName = [before.inciName, before.everydayName, ...before.aliases].some(
    (name) => name && !kept.includes(name),
  );
  if (lostAName) {
    await tx
      .updateTable('catalogProducts')
      .set({ unrecognized: null })
      .where('unrecognized', 'is not', null)
      .execute();
  }
}
