import { distance } from 'fastest-levenshtein';
import type { Ingredient } from '../ingredients';
import type { Reference } from './reference';
import { mostCost, SLIP, type Speller } from './spelling';

interface Candidate {
  key: string;
  cost: number;
}

/** Syllables that make another chemical when they come or go: Sodium and Disodium, Stearyl and Isostearyl. */
const SYLLABLE = /^(?:di|id|tri|bis?|iso|mono|poly|tetra|oxy|eth|meth|hydro|amo|per|sulfo)$/;
const KIN = [
  /m?ethyl|propyl|butyl|hexyl|octyl|decyl|a?cetyl/g,
  /m?ethan/g,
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
  if (letters === `${key}s` || key === `${letters}s` || letters === key) return true;
  if (
    printed.every((word) => words.has(word)) &&
    printed.every((word) => word.length > 2 || key.includes(word))
  )
    return false;
  if (printed.some((word) => word.length > 2 && words.has(word) && !key.includes(word))) return false;
  // Ceramide NG is not Ceramide NP, nor Vitamin K Vitamin E.
  if (/^(?:ceramide|vitamin)..?.?$/.test(letters)) return false;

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

const LONGEST_NAME = 100;
const COMMON = 0.001;
const MOST_DAMAGE = 0.3;
const SCRAP = 4;

export function createGuesser(reference: Reference, spell: Speller): Guesser {
  const { byKey, share } = reference;
  let commonKeys = '\n';
  byKey.forEach(({ id }, key) => {
    if (share(id) >= COMMON) commonKeys += `${key}\n`;
  });

  /** The likeliest candidate, if it stands clear of the rest. Being a hundred times commoner is worth one slip. */
  function choose(printed: readonly string[], candidates: Candidate[]): Ingredient | undefined {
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

  /** Common keys that share a scrap of letters with the text and are about as long. */
  function resembling(letters: string): Set<string> {
    const keys = new Set<string>();
    for (let start = 0; start + SCRAP <= letters.length; start += SCRAP) {
      const scrap = letters.slice(start, start + SCRAP + 1);
      // The commonest come first, and a scrap like "xtrac" is in too many keys to tell anything.
      for (let at = commonKeys.indexOf(scrap), seen = 0; at >= 0 && seen < 25; seen++) {
        const end = commonKeys.indexOf('\n', at);
        const key = commonKeys.slice(commonKeys.lastIndexOf('\n', at) + 1, end);
        if (Math.abs(key.length - letters.length) <= key.length * MOST_DAMAGE) keys.add(key);
        at = commonKeys.indexOf(scrap, end);
      }
    }
    return keys;
  }

  return {
    near(printed) {
      const letters = printed.join('');
      if (letters.length > LONGEST_NAME) return undefined;
      const mayEndInExtra = /\D\D$/.test(letters);
      const candidates = spell(letters, 0).flatMap(({ key, end, cost }) => {
        if (end === letters.length) return { key, cost };
        const oneExtra = mayEndInExtra && end === letters.length - 1 && cost + SLIP <= mostCost(key.length);
        return oneExtra ? { key, cost: cost + SLIP } : [];
      });
      return choose(printed, candidates);
    },

    far(printed) {
      const letters = printed.join('');
      if (letters.length < 6 || letters.length > LONGEST_NAME) return undefined;
      const numberIn = (text: string) => text.replace(/\D/g, '');
      const number = numberIn(letters);
      const candidates = [...resembling(letters)]
        .map((key) => ({ key, cost: distance(letters, key) * SLIP }))
        .filter(
          ({ key, cost }) => cost <= key.length * MOST_DAMAGE * SLIP && ['', number].includes(numberIn(key)),
        );
      const ingredient = choose(printed, candidates);
      return ingredient?.tags.includes('drying_alcohol') ? undefined : ingredient;
    },
  };
}
