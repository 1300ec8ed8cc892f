import type { Family, Ingredient, Role, Tag } from '../ingredients';
import { inSlices, type Steps } from '../slices';
import { keyOf, wordsOf } from './key';
import { type Branch, keyTree } from './keyTree';
import { LIST } from './list';
import PLANTS from './list/plants';
import { addPlantNames, type Plant } from './plantNames';
import { remembering } from './remembering';

export interface Reference {
  /** Commonest first. */
  byId: Map<string, Ingredient>;
  /** Every spelling that stands for an ingredient, by its key. */
  byKey: Map<string, Ingredient>;
  tree: Branch;
  /** Keys that leave the part of the plant open. They stand for its commonest ingredient, as a guess. */
  looseKeys: Set<string>;
  plants: Map<string, Plant>;
  /** Words that are spelled correctly, and so are never taken for a misreading of another. */
  words: Set<string>;
  share: (id: string) => number;
}

const NONE: readonly string[] = [];
const RAREST = 1 / 10_000;

export const namesOf = ({ inciName, everydayName, aliases }: Ingredient): string[] =>
  everydayName ? [inciName, everydayName, ...aliases] : [inciName, ...aliases];

interface Listed {
  ingredient: Ingredient;
  share: number;
}

export function* parseList(): Steps<Listed[]> {
  const rows: Listed[] = [];
  // A few dozen sets of tags and families serve every line.
  const setOf = remembering((cell): readonly string[] => (cell ? cell.split(' ') : []));
  yield* inSlices(LIST.split('\n').filter(Boolean), (line) => {
    // Indexed rather than destructured: iterators are slow on a phone, and this runs 5,000 times at start.
    const row = line.split('|');
    rows.push({
      ingredient: {
        id: row[0] ?? '',
        inciName: row[1] ?? '',
        everydayName: row[2] || null,
        aliases: row[3] ? row[3].split(';') : NONE,
        role: row[4] as Role,
        tags: setOf(row[5] ?? '') as readonly Tag[],
        families: setOf(row[6] ?? '') as readonly Family[],
      },
      share: Number(row[7]) * RAREST,
    });
  });
  return rows;
}

export function* buildReference(edits: readonly Ingredient[]): Steps<Reference> {
  const byId = new Map<string, Ingredient>();
  const shares = new Map<string, number>();
  const rows = yield* parseList();
  yield;
  rows.sort((a, b) => b.share - a.share);
  yield;
  const words = new Set(wordsOf(PLANTS));
  yield* inSlices(rows, ({ ingredient, share }) => {
    byId.set(ingredient.id, ingredient);
    shares.set(ingredient.id, share);
    ingredient.id.split('-').forEach((word) => words.add(word));
  });

  for (const edit of edits) {
    // The role's sentence may no longer be true once an editor has changed the tags.
    const listed = byId.get(edit.id);
    const sameTags =
      listed?.tags.length === edit.tags.length && edit.tags.every((tag) => listed.tags.includes(tag));
    byId.set(edit.id, { ...edit, role: edit.role ?? (sameTags ? listed.role : undefined) });
  }

  const byKey = new Map<string, Ingredient>();
  const register = (ingredient: Ingredient) => {
    for (const name of namesOf(ingredient)) byKey.set(keyOf(name), ingredient);
  };
  yield* inSlices(Array.from(byId.values()), register);
  // Again, so that an editor's names win over the list's.
  for (const edit of edits) register(byId.get(edit.id) ?? edit);
  byKey.delete('');

  const looseKeys = new Set<string>();
  const plants = yield* addPlantNames({ byId, byKey, looseKeys });
  return {
    byId,
    byKey,
    tree: yield* keyTree(Array.from(byKey.keys())),
    looseKeys,
    plants,
    words,
    share: (id) => shares.get(id) ?? RAREST,
  };
}
