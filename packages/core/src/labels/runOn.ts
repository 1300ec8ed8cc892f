import { hasClass } from './classes';
import type { Stretch } from './cover';
import { wordsOf } from './key';
import { isCode, isProse, SHUNNED, withoutQualifiers } from './words';

/** Endings that lead on to more of the same name, and beginnings that carry one on. */
const LEADS_ON =
  /(?:[yv][li1]|[a-z]{3}(?:ed|ic|[io]um|oxy|ido|ino)|\b(?:zinc|copper|[tmd]ea|mipa|bis|di|tri|poly|iso|of)|hydrolyzed \w+|(?:p[ep]g|glyceryl) ?\d+(?: \d+)?)$/;
const CARRIES_ON =
  /^(?:acids?|fatty|amino|extract|oil|seed|leaf|fruit|flower|root|powder|wax|\w*polymer|ferment|\w*esters?|ether|\w*peptides?|hcl|pca|pg|(?:\w )?free|frei|and|or|for|to|is|helps|[a-z]{2,}(?:ate|ide|amine)s?(?! free))\b/;
/** Names that are also the last word of many longer names. */
const ENDS_OTHER_NAMES =
  /^(?:alcohol|alcool|alkohol|m?ethanol|n?propanol|butanol|(?:m?ethyl|propyl|butyl)alcohol|glycol|betaine|edta|pca|urea|cellulose|milk|silk|zinc|copper|gold|salt|sugar|clay|egg|lac|lait|mel|lye|shea|aloe|coconut|algae)$/;

/** Two known keys that more likely make one unlisted name. */
const ONE_NAME =
  /(?:^zinc|^copper|leaf|flower|fruit|seed|root|gum) |methicon\w+ (?:p[ep]g1?\d(?!\d)|beeswax)|esters$|(?:wax|tallow|oil|butter|sugar) alcohol$/;

/** PEG-60 is a name, but before a fat or a silicone it is only the start of one. */
const ETHOXYLATE = /^p[ep]g\d+ (?:$|\w*(?:methicon|oil$|butter$|lanolin|sorbitan|glyceryl|glycerides))/;

const SHORTEST_LIST = 4;

/** Joins neighbors that are both unknown, or the same ingredient in two languages. */
function mergeAlike(stretches: readonly Stretch[]): Stretch[] {
  const merged: Stretch[] = [];
  for (const stretch of stretches) {
    const last = merged[merged.length - 1];
    if (last && last.name?.ingredient === stretch.name?.ingredient) last.end = stretch.end;
    else merged.push({ ...stretch });
  }
  return merged;
}

/** What lies between two neighbors, with a letter of each. */
const seamOf = (text: string, one: Stretch, other: Stretch) =>
  text.slice(Math.min(one.end, other.end) - 1, Math.max(one.start, other.start) + 1);

/** Whether a name and its neighbor are two things, and not the halves of one longer name. */
function standsApart(
  text: string,
  stretch: Stretch,
  neighbor: Stretch | undefined,
  isList: boolean,
): boolean {
  if (!stretch.name || !neighbor) return true;
  const { key, isGuess, ingredient } = stretch.name;
  const follows = neighbor.start < stretch.start;
  const seam = seamOf(text, stretch, neighbor);
  const isMidWord = seam.length === 2 && !/[a-z\d][A-Z]/.test(seam);
  const isHyphenated = /^.-.$/.test(seam);
  const isEnding = ENDS_OTHER_NAMES.test(key);
  const pair = follows ? `${neighbor.name?.key ?? ''} ${key}` : `${key} ${neighbor.name?.key ?? ''}`;
  if (key === 'propanol' || ETHOXYLATE.test(pair)) return false;
  if (neighbor.name && isList && !isEnding) return !isMidWord || key.length > 3;

  const theirs = wordsOf(text.slice(neighbor.start, neighbor.end));
  const isBound = follows
    ? LEADS_ON.test(theirs.slice(-3).join(' ').slice(-40))
    : CARRIES_ON.test(theirs.slice(0, 2).join(' '));
  if (neighbor.name) {
    if (isEnding && follows && isBound && neighbor.name.isGuess) return false;
    if (isList) return !isMidWord || key.length > 3;
    if (isMidWord) return Math.min(key.length, neighbor.name.key.length) > 3 && !isEnding;

    return !isHyphenated && !ONE_NAME.test(pair);
  }
  if (withoutQualifiers(theirs).length === 0) return !isMidWord || !isEnding;
  // Proteins and silicones have endless relatives, and the whole keeps its flag through its class.
  if (isBound) return isList && key.length >= 12 && !isProse(theirs) && !hasClass(ingredient.inciName);
  if (isEnding) return false;
  if (isMidWord) return isList && key.length >= (isGuess ? 10 : 7);
  if (isGuess && key.length < 8 && theirs.join('').length > 2) return false;
  if (isList || isProse(theirs)) return true;
  if (follows && seam.includes('\n') && (ingredient.role === 'water' || SHUNNED.test(theirs.join(' '))))
    return true;
  if (isHyphenated) return false;
  return isCode(theirs) && /\d{3}|^f ?i ?l/.test(theirs.join(' ')) && !/\d$/.test(key);
}

/**
 * Keeps those names in a `cover` that can't be part of a longer, unknown name. `isDamaged` says that commas are
 * known to be missing, which lowers that bar.
 */
export function splitRunOn(text: string, covered: readonly Stretch[], isDamaged: boolean): Stretch[] {
  const stretches = mergeAlike(covered);
  // Ferments and copolymers string many known names together with slashes.
  const slashes = stretches.filter((stretch, index) =>
    /\S\/\S/.test(seamOf(text, stretch, stretches[index + 1] ?? stretch)),
  );
  if (slashes.length * 3 >= stretches.length && stretches.some(({ name }) => !name) && !isDamaged) return [];

  const isList =
    isDamaged || stretches.filter(({ name }) => name && name.key.length > 4).length >= SHORTEST_LIST;
  // A name that falls back into the unknown is a new unknown neighbor, so the sweep goes there and back.
  const there = [...stretches.entries()];
  for (const [index, stretch] of [...there, ...there.reverse()]) {
    if (![index - 1, index + 1].every((beside) => standsApart(text, stretch, stretches[beside], isList)))
      stretch.name = undefined;
  }
  return mergeAlike(stretches);
}
