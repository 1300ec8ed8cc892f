import type { Ingredient } from '../ingredients';
import { inSlices, type Steps } from '../slices';
import { keyOf } from './key';
import PLANTS from './list/plants';
import type { Named } from './names';
import type { Reference } from './reference';

export interface Plant {
  /** The keys of its names, the Latin one first. */
  names: string[];
  /** What its name alone most likely means: its commonest oil, butter or extract. */
  usual: Ingredient | undefined;
}

const PLANT_PARTS =
  /\b(?:seed|leaf|leaves|fruit|flower|root|bark|peel|kernel|nut|stem|rhizome|herb|wood)s?\b/g;
const USUAL_ROLES = new Set(['oil', 'butter', 'essential_oil', 'plant_extract', 'aloe']);
/** "Wheat" alone may as well be its protein, so it stays unknown. */
const PROTEIN_CROP = /^(?:triticum|glycine|zea|oryza|avena|pisum|chenopodium)-/;
const MOST_WORDS_A_NAME = 3;
const MOST_WORDS = 10;

export const withoutPlantParts = (words: string): string => words.replace(PLANT_PARTS, '');

/** A plant has one fatty oil or butter, and one oil that goes by its name alone, whatever part they come from. */
const needsNoPart = ({ tags, role, everydayName }: Ingredient) =>
  tags.includes('emollient') || (role === 'essential_oil' && everydayName?.search(PLANT_PARTS) === -1);

/**
 * Adds "Coconut Oil" and "Cocos Nucifera (Coconut) Oil" for Cocos Nucifera Oil, and so on for every plant.
 * Returns the plants by each of their names. A name that two share goes to the commoner.
 */
export function* addPlantNames({
  byId,
  byKey,
  looseKeys,
}: Pick<Reference, 'byId' | 'byKey' | 'looseKeys'>): Steps<Map<string, Plant>> {
  const byLatin = new Map<string, Plant>();
  yield* inSlices(PLANTS.trim().split('\n'), (line) => {
    const names = line.split(/[|;]/);
    byLatin.set(names[0] ?? '', { names: names.map(keyOf), usual: undefined });
  });
  const add = (key: string, ingredient: Ingredient) => !byKey.has(key) && byKey.set(key, ingredient);

  const plants = new Map<string, Plant>();
  const shortened: { key: string; ingredient: Ingredient }[] = [];
  yield* inSlices(Array.from(byId.values()), (ingredient) => {
    const words = ingredient.inciName.split(' ');
    if (words.length < 3) return;
    const length = byLatin.has(words.slice(0, 3).join(' ')) ? 3 : 2;
    const plant = byLatin.get(words.slice(0, length).join(' '));
    if (!plant) return;
    if (USUAL_ROLES.has(ingredient.role ?? '') && !PROTEIN_CROP.test(ingredient.id))
      plant.usual ??= ingredient;
    const rest = words.slice(length).join(' ').toLowerCase();
    const full = keyOf(rest);
    const form = keyOf(withoutPlantParts(rest));
    const addBoth = (name: string) => {
      add(name + full, ingredient);
      if (form && form !== full) shortened.push({ key: name + form, ingredient });
    };
    plant.names.forEach((name, index) => {
      if (!plants.has(name)) plants.set(name, plant);
      addBoth(name);
      if (index > 0) addBoth((plant.names[0] ?? '') + name);
    });
  });
  yield* inSlices(shortened, ({ key, ingredient }) => {
    if (add(key, ingredient) && !needsNoPart(ingredient)) looseKeys.add(key);
  });
  return plants;
}

/** How many words from `start` on make the longest key that passes the test. */
function lengthOfName(words: readonly string[], start: number, isName: (key: string) => boolean): number {
  let length = Math.min(MOST_WORDS_A_NAME, words.length - start);
  while (length > 0 && !isName(words.slice(start, start + length).join(''))) length--;
  return length;
}

/** A plant's name alone ("Jojoba"), or its names in any order ("Mango Butter Mangifera Indica"). */
export function byPlant(words: readonly string[], { byKey, plants }: Reference): Named | undefined {
  if (words.length > MOST_WORDS) return undefined;
  const first = lengthOfName(words, 0, (key) => plants.has(key));
  const plant = plants.get(words.slice(0, first).join(''));
  if (!plant) return undefined;
  let rest = '';
  for (let at = first; at < words.length;) {
    const length = lengthOfName(words, at, (key) => plant.names.includes(key));
    if (length === 0) rest += words[at] ?? '';
    at += length || 1;
  }
  const ingredient = rest ? byKey.get((plant.names[0] ?? '') + rest) : plant.usual;
  return ingredient && { ingredient, isGuess: true, isPlantAlone: !rest };
}
