import type { Family, Ingredient, Role, Tag } from '../ingredients';
import { type Correction, MAX_LABEL_LENGTH } from '../shelf/schema';
import { matcher, searchable } from '../text';
import type { Label } from './label';
import { LIST } from './list';

export interface Reader {
  /** Throws a RangeError, worded for her, past MAX_LABEL_LENGTH. */
  read: (text: string, corrections?: readonly Correction[]) => Label;
  /** The ingredient list alone, out of all the text in a photo, for her to check and edit. */
  tidy: (text: string) => string;
  ingredient: (id: string) => Ingredient | undefined;
  /** Type-ahead by any name, commonest first. */
  search: (query: string, limit: number) => Ingredient[];
  /** The ingredient that has exactly this name or alias, case and punctuation aside. */
  find: (name: string) => Ingredient | undefined;
  /** The rough share of hair labels that hold it, above 0 and up to 1. */
  share: (id: string) => number;
}

const keyOf = (name: string) => searchable(name.replace(/\([^()]*\)/g, ' '));
const namesOf = (entry: Ingredient) => [
  entry.inciName,
  entry.everydayName ?? entry.inciName,
  ...entry.aliases,
];

/** `edits` are editors' corrections and additions, which override the list by id. */
export function createReader(edits: readonly Ingredient[] = []): Reader {
  const byId = new Map<string, Ingredient>();
  const shares = new Map<string, number>();
  for (const line of LIST.trim().split('\n')) {
    const [id = '', inciName = '', everyday = '', aliases, role, tags, families, share] = line.split('|');
    shares.set(id, Number(share) / 10_000);
    byId.set(id, {
      id,
      inciName,
      everydayName: everyday || null,
      aliases: aliases ? aliases.split(';') : [],
      role: role as Role,
      tags: (tags ? tags.split(' ') : []) as Tag[],
      families: (families ? families.split(' ') : []) as Family[],
    });
  }
  for (const edit of edits) byId.set(edit.id, edit);
  const all = [...byId.values()];
  const byName = new Map(all.flatMap((entry) => namesOf(entry).map((name) => [keyOf(name), entry] as const)));
  const entries = (text: string) =>
    text
      .replace(/^\s*ingredients:/i, '')
      .split(/[,;\n]/)
      .map((entry) => entry.trim())
      .filter(Boolean);

  return {
    read(label, corrections = []) {
      if (label.length > MAX_LABEL_LENGTH) throw new RangeError('Keep this to 20,000 characters or fewer.');
      return {
        items: entries(label).map((text, index) => {
          const correction = corrections.find((each) => each.text === text);
          const ingredient =
            (correction ? byId.get(correction.ingredientId ?? '') : byName.get(keyOf(text))) ?? null;
          const { tags = [], families = [] } = ingredient ?? {};
          const match = ingredient ? (correction ? 'corrected' : 'exact') : 'unknown';
          return { position: index + 1, text, ingredient, tags, families, match };
        }),
      };
    },
    tidy: (text) => entries(text).join(', '),
    ingredient: (id) => byId.get(id),
    search: (query, limit) =>
      all.filter((entry) => namesOf(entry).map(searchable).some(matcher(query))).slice(0, limit),
    find: (name) => byName.get(keyOf(name)),
    share: (id) => shares.get(id) ?? 0.0001,
  };
}
