import { bracketPairs, maskBrackets, splitOutsideBrackets } from './brackets';
import { classify } from './classes';
import { clean } from './clean';
import { entriesOf, type Entry, type Opener } from './entries';
import { createGuesser } from './guess';
import { fold, wordsOf } from './key';
import { COMPOUND, createNames, type Named } from './names';
import type { Reference } from './reference';
import { splitRunOn } from './run-on';
import { createSpeller } from './spelling';
import { isCode, isProse, NOT_CONTENTS, withoutQualifiers } from './words';

export interface Member {
  text: string;
  named?: Named;
}

/** What takes one position on a label: a name, a blend of names, or text that we can't name. */
export interface Part {
  text: string;
  opener: Opener;
  members: Member[];
}

export const isNamed = ({ members }: Pick<Part, 'members'>): boolean => members.some(({ named }) => named);

const AND = /[([]\s?(?:and|et|und|y|&)\s?[)\]]/gi;
const BETWEEN_MEMBERS = /\s(?:and\/or|and|&|\+|et|und)\s/gi;
const BETWEEN_ASIDES =
  /,(?!\d-)|[;:•·]|\s(?:and|&|\+|-)\s|^\s?(?:with|contains|containing|may contain|\+\/-)/gi;
const DEEPEST = 3;

const hasClass = (text: string) => classify(text).tags.length > 0;

/** Returns a function that reads all of a text, pack prose included, into parts. */
export function createPartReader(reference: Reference): (text: string) => Part[] {
  const spell = createSpeller(reference.byKey.keys());
  const names = createNames(reference, createGuesser(reference, spell));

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
    if (splitRunOn(before, false, reference, spell).some(({ name }) => name)) return undefined;
    const members = inner.length > others.length ? inner : others.slice(0, 1);
    return hasClass(before) && !hasClass(aside) && !/blend|complex|vegan|phyto/i.test(before)
      ? [{ text: before }, ...members]
      : members;
  }

  function inBlend(text: string, depth: number): Member[] | undefined {
    const pieces = splitOutsideBrackets(text.replace(AND, ' and '), BETWEEN_MEMBERS);
    if (pieces.length < 2) return undefined;
    const members = pieces.flatMap(
      (piece): Member | Member[] => membersOf(piece, depth + 1) ?? { text: piece },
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
    const alone = (named?: Named) => named && [{ text, named }];
    const exact = names.exact(text);
    if (depth >= DEEPEST || (exact && !/[)\]}]\W*$/.test(text))) return alone(exact);
    const blend = exact ? undefined : (inBlend(text, depth) ?? inAlternatives(text));
    if (blend) return blend;
    const named = exact ?? (mayGuess ? names.guess(text, 'near') : undefined);
    return inBrackets(text, named, depth) ?? alone(named);
  }

  function inRunOn({ text, opener }: Entry, isDamaged: boolean): Part[] {
    const stretches = splitRunOn(text, isDamaged, reference, spell);
    if (!stretches.some(({ name }) => name)) return [{ text, opener, members: [{ text }] }];
    const masked = maskBrackets(text);
    const parts: Part[] = [];
    for (const { start, end, name } of stretches) {
      const piece = text.slice(start, text[end] === ')' ? end + 1 : end);
      const words = withoutQualifiers(wordsOf(masked.slice(start, end)));
      if (!name && (isCode(words) || words.join('').length < 4) && !hasClass(piece)) continue;
      const named = name ?? names.exact(piece) ?? (isDamaged ? names.guess(piece, 'far') : undefined);
      const within = text[start - 1] === '\n' ? 'line' : 'pause';
      parts.push({
        text: piece,
        opener: parts.length === 0 ? opener : within,
        members: [{ text: piece, named }],
      });
    }
    return parts;
  }

  function partsOf(entry: Entry): Part[] {
    const members = membersOf(entry.text);
    return members ? [{ text: entry.text, opener: entry.opener, members }] : inRunOn(entry, false);
  }

  function partsOfDamaged(entry: Entry): Part[] {
    const { text, opener } = entry;
    const parts = inRunOn(entry, true);
    const named = parts.filter(isNamed).length < 2 ? names.guess(text, 'far') : undefined;
    return named ? [{ text, opener, members: [{ text, named }] }] : parts;
  }

  return (text) => {
    const read = entriesOf(clean(text), names).map((entry) => ({ entry, parts: partsOf(entry) }));
    // Where several entries needed mending the text came from a photo, and the rest deserve a bolder try.
    const mended = read.filter(({ entry, parts }) => !names.exact(entry.text) && parts.some(isNamed));
    const isDamaged = mended.flatMap(({ parts }) => parts).length >= 2;
    return read.flatMap(({ entry, parts }) =>
      isDamaged && !parts.every(isNamed) ? partsOfDamaged(entry) : parts,
    );
  };
}
