import { bracketPairs, maskBrackets, splitOutsideBrackets } from './brackets';
import { classify, hasClass } from './classes';
import { cover } from './cover';
import type { Entry } from './entries';
import { fold, wordsOf } from './key';
import { COMPOUND, type Named, type Names } from './names';
import type { Reference } from './reference';
import { remembering } from './remembering';
import { splitRunOn } from './runOn';
import { isProse, NOT_CONTENTS } from './words';

export interface Member {
  text: string;
  named?: Named;
}

const hasName = ({ named }: Member) => named !== undefined;
const hasSureName = ({ named }: Member) => named !== undefined && !named.isPlantAlone;

export const isNamed = ({ members }: { members: Member[] }): boolean => members.some(hasName);

/** Named, and by more than a plant's name alone. */
export const isSurelyNamed = ({ members }: { members: Member[] }): boolean => members.some(hasSureName);

const AND = /[([]\s?(?:and|et|und|y|&)\s?[)\]]/gi;
export const BETWEEN_MEMBERS = /\s(?:and\/or|and|&|\+|et|und)\s/gi;
const BETWEEN_ASIDES =
  /,(?!\d-)|[;:•·]|\s(?:and|&|\+|-)\s|^\s?(?:with|contains|containing|may contain|\+\/-)/gi;
const ENDS_IN_ASIDE = /[)\]}]\W{0,4}$/;
const DEEPEST = 3;

/** Returns a function that reads an entry as one name, or as the members of a blend. */
export function createMemberReader(
  reference: Reference,
  names: Names,
): (entry: Entry) => Member[] | undefined {
  /** The names in an entry's brackets, if those hold a blend or the real name behind a trade name. */
  function inBrackets(text: string, outer: Named | undefined, depth: number): Member[] | undefined {
    const pairs = bracketPairs(text);
    const last = pairs[pairs.length - 1];
    if (!last || /[a-z]{3}/i.test(text.slice(last.close).replace(/blend|complex|extracts/i, '')))
      return undefined;
    const aside = text.slice(last.open + 1, last.close);
    if (NOT_CONTENTS.test(fold(maskBrackets(aside)))) return undefined;

    const inner = splitOutsideBrackets(aside, BETWEEN_ASIDES).flatMap(
      (piece): Member | Member[] => membersOf(piece, depth + 1, !outer) ?? { text: piece },
    );
    const others = inner.filter(({ named, text: piece }) =>
      named ? named.ingredient !== outer?.ingredient : hasClass(piece),
    );
    const before = text.slice(0, last.open);
    if (outer) {
      // One other name in brackets is a gloss, as in "Cetyl Alcohol (Coconut Oil)", unless it could raise a flag.
      const addsClass = ({ text: piece }: Member) =>
        classify(piece).tags.some(
          (tag) =>
            !outer.ingredient.tags.includes(tag) &&
            !outer.ingredient.families.includes('silicones') &&
            outer.ingredient.role !== 'amino_acid',
        );
      return others.length > 1 || others.some((other) => other.named && addsClass(other))
        ? [{ text: before, named: outer }, ...others]
        : undefined;
    }
    if (others.length === 0) return undefined;
    if (new Set(others.map(({ named }) => named?.ingredient)).size > 1) return inner;
    // "Glycerin Parfum (Fragrance)" is no trade name, but a lost comma.
    if (splitRunOn(before, cover(before, reference), false).some(({ name }) => name)) return undefined;
    const members = inner.length > others.length ? inner : others.slice(0, 1);
    return hasClass(before) && !hasClass(aside) && !/blend|complex|vegan|phyto/i.test(before)
      ? [{ text: before }, ...members]
      : members;
  }

  function inBlend(text: string, depth: number): Member[] | undefined {
    const pieces = splitOutsideBrackets(text.replace(AND, ' and '), BETWEEN_MEMBERS);
    if (pieces.length < 2) return undefined;
    const members = pieces.flatMap(
      (piece): Member | Member[] => membersOf(piece, depth + 1) ?? { text: piece, named: names.plant(piece) },
    );
    const isSentence = members.some(({ named, text: piece }) => !named && isProse(wordsOf(piece)));
    return isNamed({ members }) && !isSentence ? members : undefined;
  }

  /** "Sodium C12-13 Pareth Sulfate/Sodium Laureth Sulfate": two names for one place on the label. */
  function inAlternatives(text: string): Member[] | undefined {
    const pieces = COMPOUND.test(text) ? [] : splitOutsideBrackets(text, /[/\\]/g);
    const members =
      pieces.length === 2 ? pieces.map((piece) => ({ text: piece, named: names.exact(piece) })) : [];
    return members.length > 0 && members.every(({ named }) => named) ? members : undefined;
  }

  function membersOf(text: string, depth = 0, mayGuess = true): Member[] | undefined {
    const exact = names.exact(text);
    if (depth >= DEEPEST || (exact && !ENDS_IN_ASIDE.test(text))) return exact && [{ text, named: exact }];
    // Within an entry, a plant may only be where something comes from: "Hydrolyzed Protein (Wheat)".
    const plant = exact || depth > 0 ? undefined : names.plant(text);
    if (plant) return [{ text, named: plant }];
    const blend = exact ? undefined : (inBlend(text, depth) ?? inAlternatives(text));
    if (blend) return blend;
    const named =
      exact ?? (mayGuess && !isProse(wordsOf(maskBrackets(text))) ? names.guess(text, 'near') : undefined);
    return inBrackets(text, named, depth) ?? (named && [{ text, named }]);
  }

  const remembered = remembering(membersOf);
  return ({ text, exact }) =>
    exact && !ENDS_IN_ASIDE.test(text) ? [{ text, named: exact }] : remembered(text);
}
