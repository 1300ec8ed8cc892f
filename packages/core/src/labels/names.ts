import type { Ingredient } from '../ingredients';
import { bracketPairs, maskBrackets, splitOutsideBrackets } from './brackets';
import { classify } from './classes';
import type { Guesser } from './guess';
import { keyOf, wordsOf } from './key';
import { type Reference, withoutPlantParts } from './reference';
import { withoutQualifiers } from './words';

export interface Named {
  ingredient: Ingredient;
  isGuess: boolean;
}

/** Reads a piece of text as the name of one ingredient. */
export interface Names {
  isListed: (words: readonly string[]) => boolean;
  /** A name with every letter right, however it is decorated. */
  exact: (text: string) => Named | undefined;
  guess: (text: string, reach: keyof Guesser) => Named | undefined;
}

type LookUp = (words: string[]) => Named | undefined;

const DECORATION =
  /\d[\d.,]{0,6}\s?%|\bw\/[wv]\b|\b(?:f\s?)?d\s?&\s?c\b|\bno\b\.?(?=\s?\d)|^\W{0,4}\w{1,20}[-\s]free\s(?=\w)/gi;
/** In these a slash joins the parts of one name. Elsewhere it stands between translations. */
export const COMPOUND = /polymer|ferment|filtrate|esters?\b|glycerides?\b|\bp[ep]g\W{0,2}\d*\/p[ep]g/i;
const LONGEST_ENTRY = 400;
const MOST_REMEMBERED = 20_000;

export function createNames({ byKey, looseKeys, words: vocabulary }: Reference, guesser: Guesser): Names {
  function byName(key: string): Named | undefined {
    const ingredient = byKey.get(key);
    return ingredient && { ingredient, isGuess: looseKeys.has(key) };
  }
  const asGuess = (ingredient?: Ingredient) => ingredient && { ingredient, isGuess: true };

  const listed: LookUp = (words) => {
    const plain = withoutQualifiers(words);
    const found = byName(words.join('')) ?? byName(plain.join(''));
    if (found || !/^(?:oil|butter)$/.test(plain[plain.length - 1] ?? '')) return found;
    const fat = byKey.get(keyOf(withoutPlantParts(plain.join(' '))));
    return fat?.tags.includes('emollient') && /seed|fruit|nut|kernel/.test(plain.join())
      ? asGuess(fat)
      : undefined;
  };

  /** "Hydrolyzed Triticum Vulgare (Wheat) Protein": the bracket stands in for the Latin name before it. */
  function byCommonName(text: string): Named | undefined {
    const [pair] = bracketPairs(text);
    if (!pair) return undefined;
    const after = wordsOf(text.slice(pair.close));
    const latin = wordsOf(text.slice(0, pair.open));
    if (after.length === 0 || latin.length < 2) return undefined;
    const common = wordsOf(text.slice(pair.open, pair.close));
    const words = [...latin.slice(0, -2), ...common, ...after];
    return listed(after) || listed(latin) ? undefined : asGuess(listed(words)?.ingredient);
  }

  /** "Aqua/Water/Eau": every part is the same ingredient, or no ingredient that we know. */
  function byTranslations(text: string, lookUp: LookUp): Named | undefined {
    const parts = splitOutsideBrackets(text, /[/\\]/g);
    if (parts.length < 2 || parts.length > 6) return undefined;
    const found = parts.map((part) => oneName(part, listed) ?? oneName(part, lookUp));
    const named = found.find((each) => each && !each.isGuess) ?? found.find(Boolean);
    if (!named) return undefined;
    const own = wordsOf(parts[found.indexOf(named)] ?? '');

    const agrees = (part: string, index: number) => {
      const other = found[index];
      if (other)
        return (
          other.ingredient === named.ingredient ||
          (other.isGuess && other.ingredient.role === named.ingredient.role)
        );
      if (COMPOUND.test(text)) return false;
      const words = wordsOf(maskBrackets(part));
      if (words.length > own.length + 3 || words.join('').length > own.join('').length + 15) return false;
      if (classify(part).tags.some((tag) => !named.ingredient.tags.includes(tag))) return false;
      // A known name with more behind it is a lost comma: "Aqua/Water Glycerin".
      if (words.some((_, at) => at > 0 && byKey.has(words.slice(at).join('')))) return false;
      return index > 0 || words[0] === own[0] || !words.some((word) => vocabulary.has(word));
    };
    return parts.every(agrees) ? named : undefined;
  }

  function oneName(text: string, lookUp: LookUp): Named | undefined {
    const outside = maskBrackets(text);
    if (outside === text) return lookUp(wordsOf(text));
    return listed(wordsOf(text)) ?? lookUp(wordsOf(outside)) ?? lookUp(wordsOf(text));
  }

  function read(decorated: string, lookUp: LookUp): Named | undefined {
    if (decorated.length > LONGEST_ENTRY) return undefined;
    const text = decorated.replace(DECORATION, ' ');
    return oneName(text, lookUp) ?? byTranslations(text, lookUp);
  }

  // The same few hundred entries make up most of every label.
  const remembered = new Map<string, Named | undefined>();

  return {
    isListed: (words) => byKey.has(words.join('')),
    exact(text) {
      if (!remembered.has(text)) {
        if (remembered.size >= MOST_REMEMBERED) remembered.clear();
        remembered.set(text, byName(keyOf(text)) ?? read(text, listed));
      }
      return remembered.get(text);
    },
    guess(text, reach) {
      const found =
        read(text, (words) => asGuess(guesser[reach](withoutQualifiers(words)))) ?? byCommonName(text);
      // What is plainly a protein or a silicone is never guessed to be something else.
      const agrees =
        found && classify(maskBrackets(text)).tags.every((tag) => found.ingredient.tags.includes(tag));
      return agrees ? found : undefined;
    },
  };
}
