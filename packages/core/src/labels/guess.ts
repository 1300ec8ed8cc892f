import { distance } from 'fastest-levenshtein';
import type { Ingredient } from '../ingredients';
import { inSlices, type Steps } from '../slices';
import { withoutPlantParts } from './plantNames';
import type { Reference } from './reference';
import { mostCost, SLIP, spell } from './spelling';

interface Candidate {
  key: string;
  cost: number;
}

/** Syllables that make another chemical when they come or go: Sodium and Disodium, Stearyl and Isostearyl. */
const SYLLABLE = /^(?:di|id|tri|bis?|iso|mono|poly|tetra|oxy|eth|meth|hydro|amo|per|sulfo|ol)$/;
const KIN = [
  /m?ethyl|propyl|butyl|hexyl|octyl|decyl|a?cetyl/g,
  /m?eth(?:an|oxy)/g,
  /tetra|penta|hexa|hepta|octa/g,
  /(?:sulf|chlor|nitr|phosph)(?:ate|ite|ide)/g,
];

/** What is left of two strings without their common beginning and end. */
function difference(one: string, other: string): [string, string] {
  const shorter = Math.min(one.length, other.length);
  let head = 0;
  while (head < shorter && one[head] === other[head]) head++;
  let tail = 0;
  while (head + tail < shorter && one[one.length - 1 - tail] === other[other.length - 1 - tail]) tail++;
  return [one.slice(head, one.length - tail), other.slice(head, other.length - tail)];
}

/** Whether the printed words could be `key` gone wrong, rather than the right name of something else. */
export function couldBeMisread(printed: readonly string[], key: string, { words }: Reference): boolean {
  const letters = printed.join('');
  if (letters === `${key}s` || (key === `${letters}s` && /[ed]s$/.test(key))) return true;
  if (
    printed.every((word) => words.has(word)) &&
    printed.every((word) => word.length > 2 || key.includes(word))
  )
    return false;
  if (printed.some((word) => word.length > 2 && words.has(word) && !key.includes(word))) return false;
  if (printed.some((word) => /^[1-9]\d*$/.test(word) && !key.includes(word)) && /\d|eth/.test(key))
    return false;
  // Ceramide NG is not Ceramide NP, nor Vitamin K Vitamin E.
  if (/^(?:ceramide|vitamin)..?.?$/.test(letters)) return false;

  // A plant's name alone is not its oil, and "leaf extract" is not any one plant's.
  if (key.endsWith('oil') && !/[o0dq][il1].{0,2}$|[il1]{2}$|[o0].?l$/.test(letters)) return false;
  if (withoutPlantParts(letters.replace(/extract$/, '')) === '') return false;

  const [extra, lost] = difference(letters, key);
  if (!(extra && lost) && SYLLABLE.test(extra + lost)) return false;
  return KIN.every((kin) => {
    const seen = letters.match(kin) ?? [];
    const meant = key.match(kin) ?? [];
    return seen.length !== meant.length || seen.join() === meant.join();
  });
}

export interface Guesser {
  /** The name that these words are, but for a few misread letters. */
  near: (printed: readonly string[]) => Ingredient | undefined;
  /** A common name that they resemble, even with a piece missing. Only for text known to be badly read. */
  far: (printed: readonly string[]) => Ingredient | undefined;
}

export const LONGEST_NAME = 100;
const COMMON = 0.0005;
const MOST_DAMAGE = 0.3;
const SCRAP = 4;
/** A scrap like "ract" is in too many keys to tell anything, so only the commonest are kept for it. */
const MOST_KEYS_A_SCRAP = 20;

const numberIn = (text: string) => text.replace(/\D/g, '');

/** Common keys by the scraps that they can be cut into. A damaged name still holds some of them whole. */
function* indexScraps({ byKey, share }: Reference): Steps<Map<string, string[]>> {
  const common: string[] = [];
  byKey.forEach(({ id }, key) => share(id) >= COMMON && common.push(key));
  const index = new Map<string, string[]>();
  yield* inSlices(common, (key) => {
    for (let start = 0; start < key.length; start += SCRAP) {
      const scrap = key.slice(Math.min(start, key.length - SCRAP), start + SCRAP);
      const keys = index.get(scrap);
      if (!keys) index.set(scrap, [key]);
      else if (keys.length < MOST_KEYS_A_SCRAP) keys.push(key);
    }
  });
  return index;
}

export function* buildGuesser(reference: Reference): Steps<Guesser> {
  const { byKey, share, tree, words } = reference;
  const scraps = yield* indexScraps(reference);
  const isKnown = (word: string) => word.length > 2 && words.has(word);
  /** Misreadings can only be in the other words, so a long name with one short odd word allows few. */
  const suspectLetters = (printed: readonly string[]) =>
    printed.filter((word) => !isKnown(word)).join('').length;

  /** The likeliest candidate, if it stands clear of the rest. Being a hundred times commoner is worth one slip. */
  function choose(printed: readonly string[], candidates: Candidate[]): Ingredient | undefined {
    if (candidates.length === 0) return undefined;
    const [best, ...others] = candidates
      .flatMap(({ key, cost }) => {
        const ingredient = byKey.get(key);
        if (!ingredient || !couldBeMisread(printed, key, reference)) return [];
        return { ingredient, doubt: cost - Math.log10(share(ingredient.id)) };
      })
      .sort((a, b) => a.doubt - b.doubt);
    if (!best) return undefined;
    const rival = others.find(({ ingredient }) => ingredient !== best.ingredient);
    const margin = best.ingredient.tags.includes('drying_alcohol') ? 2.5 : 0.7;
    return rival && rival.doubt - best.doubt < margin ? undefined : best.ingredient;
  }

  function resembling(letters: string): string[] {
    const found = new Set<string>();
    const consider = (key: string) =>
      Math.abs(key.length - letters.length) <= key.length * MOST_DAMAGE && found.add(key);
    for (let start = 0; start + SCRAP <= letters.length; start++) {
      scraps.get(letters.slice(start, start + SCRAP))?.forEach(consider);
    }
    return [...found];
  }

  return {
    near(printed) {
      const letters = printed.join('');
      if (letters.length < 4 || letters.length > LONGEST_NAME) return undefined;
      // If every word is known, the last may still be a plural.
      const firstSuspect = printed.findIndex((word) => !isKnown(word));
      const sound = printed.slice(0, firstSuspect).join('').length;
      const most = Math.max(SLIP, mostCost(suspectLetters(printed) + 3));
      const candidates = spell(tree, letters, 0, sound, most).flatMap(({ key, end, cost }) => {
        const extra = letters.length - end;
        if (extra > 1 || (extra === 1 && /\d.?$/.test(letters))) return [];
        const total = cost + extra * SLIP;
        return total <= Math.min(most, mostCost(key.length)) ? { key, cost: total } : [];
      });
      return choose(printed, candidates);
    },

    far(printed) {
      const letters = printed.join('');
      const suspect = suspectLetters(printed);
      if (suspect === 0 || letters.length < 6 || letters.length > LONGEST_NAME) return undefined;
      // Measuring a distance is the costly part, so keys that lack one of the sound words go first.
      const sound = printed.filter(isKnown);
      const possible = resembling(letters).filter((key) => sound.every((word) => key.includes(word)));
      const candidates = possible.flatMap((key) => {
        const slips = distance(letters, key);
        if (slips > key.length * MOST_DAMAGE || !['', numberIn(letters)].includes(numberIn(key))) return [];
        return slips <= 1 + suspect * 0.4 || key.includes(letters) ? { key, cost: slips * SLIP } : [];
      });
      const ingredient = choose(printed, candidates);
      return ingredient?.tags.includes('drying_alcohol') ? undefined : ingredient;
    },
  };
}
