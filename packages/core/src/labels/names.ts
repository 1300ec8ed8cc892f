import type { Ingredient } from '../ingredients';
import { bracketPairs, maskBrackets, splitOutsideBrackets } from './brackets';
import { classify } from './classes';
import type { Guesser } from './guess';
import { keyOf, wordsOf } from './key';
import { byPlant, withoutPlantParts } from './plantNames';
import type { Reference } from './reference';
import { remembering } from './remembering';
import { withoutQualifiers } from './words';

export interface Named {
  ingredient: Ingredient;
  isGuess: boolean;
  /** Only the plant was named, as prose does too. */
  isPlantAlone?: boolean;
}

/** Reads a piece of text as the name of one ingredient. */
export interface Names {
  isListed: (words: readonly string[]) => boolean;
  /** Whether two names are more likely the halves of a third, as "PEG-12" and "Dimethicone" are. */
  isLikelierJoined: (first: string, second: string) => boolean;
  /** A name with every letter right, however it is decorated. */
  exact: (text: string) => Named | undefined;
  /** A plant, correctly spelled but loosely named. */
  plant: (text: string) => Named | undefined;
  guess: (text: string, reach: keyof Guesser) => Named | undefined;
}

type LookUp = (words: readonly string[]) => Named | undefined;

const DECORATION =
  /(?:less than )?\d[\d.,-]{0,8}\s?%|^\W{0,4}(?:dl?|l)-(?=[a-z]{4})|\b[wv]\/[wv]\b|\b(?:f\s?)?d\s?&\s?c\b|\bno\b\.?(?=\s?\d)|^\W{0,4}\w{1,20}[-\s]free\s(?=\w)/gi;
/** In these a slash joins the parts of one name. Elsewhere it stands between translations. */
export const COMPOUND = /polymer|ferment|filtrate|esters?\b|glycerides?\b|\bp[ep]g\W{0,2}\d*\/p[ep]g/i;
const FOREIGN_FORM = /^(?:huile|aceite|extrait|extracto|beurre|manteca|cire)$/;
const LONGEST_ENTRY = 400;

export function createNames(reference: Reference, guesser: Guesser): Names {
  const { byKey, looseKeys, share, words: vocabulary } = reference;
  function byName(key: string): Named | undefined {
    const ingredient = byKey.get(key);
    return ingredient && { ingredient, isGuess: looseKeys.has(key) };
  }
  const asGuess = (ingredient?: Ingredient) => ingredient && { ingredient, isGuess: true };

  const listed: LookUp = (words) => {
    const plain = withoutQualifiers(words);
    const found =
      byName(words.join('')) ?? (plain.length < words.length ? byName(plain.join('')) : undefined);
    if (found || !/^(?:oil|butter)$/.test(plain[plain.length - 1] ?? '')) return found;
    const fat = byKey.get(keyOf(withoutPlantParts(plain.join(' '))));
    return fat?.tags.includes('emollient') && /seed|fruit|nut|kernel/.test(plain.join())
      ? asGuess(fat)
      : undefined;
  };

  function guessed(words: readonly string[], reach: keyof Guesser): Named | undefined {
    const plain = withoutQualifiers(words);
    return asGuess(
      guesser[reach](words) ?? (plain.length < words.length ? guesser[reach](plain) : undefined),
    );
  }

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

  /** Whether an unknown part next to a slash could be `name` in another language, and nothing more. */
  function mayTranslate(part: string, name: string, { tags }: Ingredient): boolean {
    const words = wordsOf(maskBrackets(part));
    const own = wordsOf(name);
    if (words.length > own.length + 3 || part.length > name.length + 18) return false;
    if (classify(part).tags.some((tag) => !tags.includes(tag))) return false;
    // A known name at its end means a lost comma: "Aqua/Water Glycerin".
    if (words.some((_, at) => at > 0 && byKey.has(words.slice(at).join('')))) return false;
    return (
      words[0] === own[0] ||
      FOREIGN_FORM.test(words[0] ?? '') ||
      !(words.every((word) => vocabulary.has(word)) || /(?:ate|extract)$/.test(words.join('')))
    );
  }

  /** "Aqua/Water/Eau": every part is the same ingredient, or no ingredient that we know. */
  function byTranslations(text: string, lookUp: LookUp): Named | undefined {
    const parts = splitOutsideBrackets(text, /[/\\]/g);
    if (parts.length < 2 || parts.length > 6) return undefined;
    const found = parts.map((part) => oneName(part, lookUp));
    const named = found.find((each) => each && !each.isGuess) ?? found.find(Boolean);
    if (!named) return undefined;
    const { ingredient } = named;
    const agree = parts.every((part, index) => {
      const other = found[index];
      if (other)
        return (
          other.ingredient === ingredient || (other.isGuess && other.ingredient.role === ingredient.role)
        );
      return !COMPOUND.test(text) && mayTranslate(part, parts[found.indexOf(named)] ?? '', ingredient);
    });
    return agree ? { ingredient, isGuess: named.isGuess || !found[0] } : undefined;
  }

  function oneName(text: string, lookUp: LookUp): Named | undefined {
    const outside = maskBrackets(text);
    if (outside === text) return lookUp(wordsOf(text));
    const all = wordsOf(text);
    const outer = wordsOf(outside);
    const whole = listed(all);
    if (whole) return byKey.get(outer.join('')) === whole.ingredient ? byName(outer.join('')) : whole;
    // The first try is for "Alcohol (Cetearyl)".
    return byName([...all.slice(outer.length), ...outer].join('')) ?? lookUp(outer) ?? lookUp(all);
  }

  function read(decorated: string, lookUp: LookUp): Named | undefined {
    const text = decorated.replace(DECORATION, ' ');
    return oneName(text, lookUp) ?? byTranslations(text, lookUp);
  }

  const inLowerCase = remembering((text) => {
    const words = wordsOf(text);
    // Most entries are plain words, with no bracket, slash or decoration to look into.
    return /[^a-z ]|free/.test(text) ? (byName(words.join('')) ?? read(text, listed)) : listed(words);
  });
  const exact = (text: string) =>
    text.length > LONGEST_ENTRY ? undefined : inLowerCase(text.trim().toLowerCase());

  return {
    isListed: (words) => byKey.has(words.join('')),
    isLikelierJoined(first, second) {
      const joined = byKey.get(keyOf(first) + keyOf(second));
      const alone = exact(first)?.ingredient;
      if (!joined || !alone) return false;
      return share(joined.id) >= share(alone.id) || exact(second)?.ingredient.role === 'oil';
    },
    exact,
    plant: (text) => byPlant(withoutQualifiers(wordsOf(text)), reference),
    guess(text, reach) {
      if (text.length > LONGEST_ENTRY) return undefined;
      const found = read(text, (words) => listed(words) ?? guessed(words, reach)) ?? byCommonName(text);
      // What is plainly a protein or a silicone is never guessed to be something else.
      const agrees =
        found && classify(maskBrackets(text)).tags.every((tag) => found.ingredient.tags.includes(tag));
      return agrees ? asGuess(found.ingredient) : undefined;
    },
  };
}
