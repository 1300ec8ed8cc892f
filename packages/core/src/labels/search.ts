import { distance } from 'fastest-levenshtein';
import type { Ingredient } from '../ingredients';
import { wordsOf } from './key';
import { namesOf, type Reference } from './reference';
import { withoutQualifiers } from './words';

/** Type-ahead over every name of every ingredient. */
export function createSearch({
  byId,
  byKey,
  words,
}: Reference): (query: string, limit: number) => Ingredient[] {
  let rows: { ingredient: Ingredient; names: string }[] | undefined;

  /** The beginnings of known words that she may have meant by one that begins none. */
  function respell(typed: string): string[] {
    const known = [...words].filter((word) => word[0] === typed[0]);
    if (typed.length < 4 || /\d/.test(typed) || known.some((word) => word.startsWith(typed))) return [typed];
    const slips = (word: string) =>
      Math.min(distance(typed, word), distance(typed, word.slice(0, typed.length)));
    const close = known.filter((word) => slips(word) <= 1);
    return close.length > 0 || typed.length < 6 ? close : known.filter((word) => slips(word) <= 2);
  }

  return (query, limit) => {
    const typed = wordsOf(query.slice(0, 100));
    if (typed.length === 0) return [];
    const all = (rows ??= Array.from(byId.values(), (ingredient) => ({
      ingredient,
      names: namesOf(ingredient)
        .map((name) => `| ${wordsOf(name).join(' ')}`)
        .join(''),
    })));

    const exact = byKey.get(typed.join('')) ?? byKey.get(withoutQualifiers(typed).join(''));
    const found = new Set(exact ? [exact] : []);
    const collect = (matches: (names: string) => boolean) =>
      all.some(({ ingredient, names }) => matches(names) && found.add(ingredient).size >= limit);

    const beginnings = typed.map((word) => ` ${word}`);
    const hasAll = (names: string) => beginnings.every((word) => names.includes(word));
    // Names that begin with one of her words come first: castor oil before PEG-40 Hydrogenated Castor Oil.
    collect((names) => hasAll(names) && beginnings.some((word) => names.includes(`|${word}`)));
    if (found.size < limit) collect(hasAll);
    if (found.size < limit)
      collect((names) => typed.every((word) => names.includes(word.length > 3 ? word : ` ${word}`)));
    if (found.size === 0) {
      const choices = withoutQualifiers(typed).map(respell);
      collect(
        (names) =>
          choices.length > 0 && choices.every((each) => each.some((word) => names.includes(` ${word}`))),
      );
    }
    return [...found].slice(0, limit);
  };
}
