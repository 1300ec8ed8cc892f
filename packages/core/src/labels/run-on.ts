import type { Ingredient } from '../ingredients';
import { couldBeMisread } from './guess';
import { fold, WORD, wordsOf } from './key';
import type { Reference } from './reference';
import { isDigit, type Speller } from './spelling';
import { isCode, isProse, withoutQualifiers } from './words';

/** A stretch of run-on text: a known name, or what lies between known names. */
export interface Stretch {
  start: number;
  end: number;
  name?: { ingredient: Ingredient; key: string; isGuess: boolean };
}

interface Letters {
  letters: string;
  /** Where each letter is in the text. */
  offsets: number[];
  /** Whether a word begins at each letter, by a space or a capital. One more than there are letters. */
  isEdge: boolean[];
}

function lettersOf(text: string): Letters {
  const result: Letters = { letters: '', offsets: [], isEdge: [] };
  const humps = new Set(
    Array.from(text.matchAll(/[a-z\d](?=[A-Z][a-z])|\d(?=[A-Za-z]{4})/g), ({ index }) => index + 1),
  );
  for (const { 0: word, index } of fold(text).matchAll(WORD)) {
    result.letters += word;
    for (let at = index; at < index + word.length; at++) {
      result.offsets.push(at);
      result.isEdge.push(at === index || humps.has(at));
    }
  }
  result.isEdge.push(true);
  return result;
}

// A name scores a point for each letter, less these, so that few, long, well-spelled names win.
const PER_NAME = 2.5;
const PER_COST = 1.6;
const PER_CUT_WORD = 1.5;

/** Covers as much of the text as can be with known names. */
function cover(text: string, reference: Reference, spell: Speller): Stretch[] {
  const { letters, offsets, isEdge } = lettersOf(text);
  const startOf = (at: number) => offsets[at] ?? 0;
  const endOf = (at: number) => startOf(at - 1) + 1;
  const best: { score: number; from: number; key?: string; cost?: number }[] = [{ score: 0, from: 0 }];
  let cleanUntil = 0;

  for (let from = 0; from < letters.length; from++) {
    const { score: before = 0, key: previous, cost: previousCost } = best[from] ?? {};
    if (before > (best[from + 1]?.score ?? -1)) best[from + 1] = { score: before, from };
    const followsName = previous !== undefined && previousCost === 0;
    if (!isEdge[from] && !followsName && from < cleanUntil) continue;

    // Looking for misreadings is the costly part, so it is kept for where a name is likely to begin.
    const isLikelyStart = from >= cleanUntil && (isEdge[from] || followsName);
    for (const { key, end, cost } of spell(letters, from, isLikelyStart ? 0 : 5)) {
      const cuts = (isEdge[from] ? 0 : 1) + (isEdge[end] ? 0 : 1);
      if (!isEdge[end] && isDigit(letters.charAt(end)) && isDigit(letters.charAt(end - 1))) continue;
      const score =
        before +
        Math.min(key.length, end - from) -
        PER_NAME -
        cost * PER_COST -
        cuts * PER_CUT_WORD +
        reference.share(reference.byKey.get(key)?.id ?? '');
      if (score <= (best[end]?.score ?? before)) continue;
      if (cost > 0 && !couldBeMisread(wordsOf(text.slice(startOf(from), endOf(end))), key, reference))
        continue;
      best[end] = { score, from, key, cost };
      if (cost === 0 && cuts === 0) cleanUntil = Math.max(cleanUntil, end);
    }
  }

  const stretches: Stretch[] = [];
  for (let end = letters.length; end > 0;) {
    const { from = 0, key = '', cost } = best[end] ?? {};
    const ingredient = reference.byKey.get(key);
    const name = ingredient && { ingredient, key, isGuess: cost !== 0 || reference.looseKeys.has(key) };
    stretches.push({ start: startOf(from), end: endOf(end), name });
    end = from;
  }
  return mergeAlike(stretches.reverse());
}

/** Joins neighbors that are both unknown, or the same ingredient in two languages. */
function mergeAlike(stretches: Stretch[]): Stretch[] {
  const merged: Stretch[] = [];
  for (const stretch of stretches) {
    const last = merged[merged.length - 1];
    if (last && last.name?.ingredient === stretch.name?.ingredient) last.end = stretch.end;
    else merged.push(stretch);
  }
  return merged;
}

/** Endings that lead on to more of the same name, and beginnings that carry one on. */
const LEADS_ON =
  /(?:[yv][li1]|[a-z]{3}(?:ed|ic|[io]um|oxy|ido|ino)|\b(?:zinc|copper|[tmd]ea|mipa|bis|di|tri|poly|iso|of)|(?:p[ep]g|glyceryl) ?\d+(?: \d+)?)$/;
const CARRIES_ON =
  /^(?:acids?|amino|extract|oil|seed|leaf|fruit|flower|root|powder|wax|\w*polymer|ferment|\w*esters?|ether|\w*peptides?|hcl|pca|pg|free|frei|and|or|for|to|is|helps|[a-z]{2,}(?:ate|ide|amine)s?)\b/;
/** Names that are also the last word of many longer names. */
const ENDS_OTHER_NAMES =
  /^(?:alcohol|alcool|alkohol|m?ethanol|n?propanol|butanol|(?:m?ethyl|propyl|butyl)alcohol|glycol|betaine|edta|pca|urea|cellulose|milk|silk|zinc|copper|gold|salt|sugar|clay|egg|lac|lait|mel|lye|shea|aloe)$/;

/**
 * Finds the names in text that has lost its commas, and perhaps its spaces. A name counts only where it can't be
 * part of a longer, unknown one. `isDamaged` says that commas are known to be missing, which lowers that bar.
 */
export function splitRunOn(
  text: string,
  isDamaged: boolean,
  reference: Reference,
  spell: Speller,
): Stretch[] {
  const stretches = cover(text, reference, spell);
  const isList = isDamaged || stretches.filter(({ name }) => name && name.key.length > 4).length >= 4;
  const words = stretches.map(({ start, end }) => wordsOf(text.slice(start, end)));

  function standsApart(index: number, side: -1 | 1): boolean {
    const { name } = stretches[index] ?? {};
    const neighbor = stretches[index + side];
    if (!name || !neighbor) return true;
    const first = Math.min(index, index + side);
    const { end = 0 } = stretches[first] ?? {};
    const seam = text.slice(end - 1, (stretches[first + 1]?.start ?? 0) + 1);
    const isMidWord = seam.length === 2 && !/[a-z\d][A-Z]/.test(seam);
    const theirs = words[index + side] ?? [];
    const { length } = name.key;

    if (neighbor.name) {
      if (isList) return !isMidWord || length > 3;
      if (isMidWord)
        return Math.min(length, neighbor.name.key.length) > 3 && !ENDS_OTHER_NAMES.test(name.key);
      return !/^.[/-].$/.test(seam) && !/^(?:p[ep]g \d+|zinc|copper)$/.test(words[first]?.join(' ') ?? '');
    }
    if ((side < 0 ? LEADS_ON : CARRIES_ON).test(theirs.join(' ')) && withoutQualifiers(theirs).length > 0) {
      return isList && length >= 12 && !isProse(theirs);
    }
    if (ENDS_OTHER_NAMES.test(name.key)) return !isMidWord && withoutQualifiers(theirs).length === 0;
    if (isMidWord) return isList && length >= (name.isGuess ? 10 : 7);
    if (name.isGuess && length < 8) return false;
    return (
      isList ||
      isProse(theirs) ||
      (isCode(theirs) && /^\d{4}|^f ?i ?l/.test(theirs.join(' '))) ||
      withoutQualifiers(theirs).length === 0 ||
      (seam.includes('\n') && side < 0 && name.ingredient.role === 'water')
    );
  }

  // A name that falls back into the unknown is a new unknown neighbor, so one sweep goes each way.
  const sweep = (stretch: Stretch, index: number) => {
    if (!standsApart(index, -1) || !standsApart(index, 1)) stretch.name = undefined;
  };
  stretches.forEach(sweep);
  [...stretches.entries()].reverse().forEach(([index, stretch]) => sweep(stretch, index));
  return mergeAlike(stretches);
}
