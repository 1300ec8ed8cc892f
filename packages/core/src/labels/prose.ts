import { maskBrackets, splitOutsideBrackets } from './brackets';
import { hasClass } from './classes';
import { wordsOf } from './key';
import { BETWEEN_MEMBERS, isNamed, isSurelyNamed } from './members';
import type { Part } from './parts';
import { remembering } from './remembering';
import { isCode, isProse, SHUNNED, withoutDisclaimers, withoutQualifiers } from './words';

/** A run of parts with no full stop, colon or heading among them. */
type Passage = Part[];

const CONJUNCTION = /(?:^|\s)(?:and|or|nor|&|et|ni|ou|und|oder|y)\s/i;
const ONLY_IN_DENIALS = new RegExp(`\\s(?:or|nor|ni)\\s|^\\W{0,3}${SHUNNED.source}`, 'i');
const CLAIM = /(?:\bfree|frei|\bsafe|^\W{0,4}(?:a )?(?:natural )?(?:source|component) of)\b/i;
const LONGEST_DENIAL = 25;

const continues = ({ opener }: Part) => opener === 'comma' || opener === 'line' || opener === 'pause';
const roleOf = (part?: Part) => part?.members[0]?.named?.ingredient.role;
const isWater = (part?: Part) => roleOf(part) === 'water';

const kindOfText = remembering((text) => {
  const stated = withoutDisclaimers(text);
  const outside = maskBrackets(stated !== text && hasClass(stated) ? stated : text);
  if (CLAIM.test(outside)) return 'claim';
  if (isProse(wordsOf(outside))) return 'sentence';
  if (hasClass(stated)) return 'ingredient';
  return isCode(withoutQualifiers(wordsOf(text))) ? 'mark' : 'unknown';
});
const kindOf = (part: Part) => (isSurelyNamed(part) ? 'ingredient' : kindOfText(part.text));
const isClaim = (part: Part) => kindOf(part) === 'claim';
const isSentence = (part: Part) => !isNamed(part) && (isClaim(part) || kindOf(part) === 'sentence');
const isIngredient = (part: Part) => kindOf(part) === 'ingredient';
const ingredientsIn = (parts: Part[]) => parts.filter(isIngredient).length;

/** How many parts a "no" or a "free of" at `start` governs. */
function reachOfDenial(parts: Part[], start: number): number {
  const [first, ...rest] = parts.slice(start, start + LONGEST_DENIAL);
  if (!first || CONJUNCTION.test(first.text)) return 1;
  const isColumn = first.opener === 'freeOf' && rest[0]?.opener === 'line' && rest[1]?.opener !== 'comma';
  const stop = rest.findIndex(
    (part) =>
      !continues(part) || isWater(part) || roleOf(part) === 'aloe' || (part.opener === 'line' && !isColumn),
  );
  const governed = stop < 0 ? rest : rest.slice(0, stop);
  const closing = governed.findIndex((part) => CONJUNCTION.test(part.text));
  // A stray "no parabens" in the middle of a list must not swallow the rest of it.
  const isPlain =
    first.opener === 'freeOf' || governed.some((part) => ONLY_IN_DENIALS.test(maskBrackets(part.text)));
  const most = isPlain ? LONGEST_DENIAL : first.opener === 'no' ? 6 : 0;
  const reach = closing < 0 ? governed.length : closing + 1;
  return reach > most ? 1 : reach + 1;
}

/** Leaves out what the pack says is not in the product. */
function withoutDenials(parts: Part[]): Part[] {
  let resume = 0;
  return parts.filter(({ opener }, index) => {
    if (opener === 'no' || opener === 'freeOf' || opener === 'aside')
      resume = index + reachOfDenial(parts, index);

    return index >= resume;
  });
}

/** A caption is what stands before a colon: "Color cream:", or "Keratin: strengthens hair". */
function isCaption(part: Part, next?: Part): boolean {
  if (next?.opener !== 'colon') return false;
  return isIngredient(part) ? !continues(part) && (!isNamed(part) || !isNamed(next) || isWater(next)) : true;
}

function passagesOf(parts: Part[]): Passage[] {
  const passages: Passage[] = [];
  parts.forEach((part, index) => {
    if (!continues(part) || index === 0) passages.push([]);
    if (!isCaption(part, parts[index + 1])) passages[passages.length - 1]?.push(part);
  });
  return passages.filter((passage) => passage.length > 0 && !isListOfClaims(passage));
}

/** "Keratin, silicone and paraben free". */
function isListOfClaims(passage: Passage): boolean {
  const last = passage[passage.length - 1];
  if (!last || !isClaim(last) || passage.length > 8 || passage.some(isWater)) return false;
  return CONJUNCTION.test(last.text) || !passage.some(isNamed);
}

/** Plainly a list of ingredients, wherever on the pack it stands. */
const isList = (passage: Passage) =>
  ingredientsIn(passage) >= Math.max(passage.slice(0, 1).some(isSentence) ? 6 : 4, passage.length / 2);

const isHeaded = (passage: Passage) =>
  passage[0]?.opener === 'heading' && ingredientsIn(passage) > passage.filter(isSentence).length;

/** Going outward from the main passage, those that belong to the list: its neighbors, until prose intervenes. */
function adjoining(passages: Passage[], isOpen: boolean, keepsUnknown: boolean): Passage[] {
  const kept: Passage[] = [];
  let unknown: Passage[] = [];
  let isAdjoining = isOpen;
  for (const passage of passages) {
    const count = ingredientsIn(passage);
    const startsAsProse = passage[0]?.opener === 'prose' || passage.slice(0, 1).some(isSentence);
    if (startsAsProse || unknown.length > 3) isAdjoining = false;
    if (
      isList(passage) ||
      isHeaded(passage) ||
      (isAdjoining && count > 0 && count >= passage.filter(isSentence).length * 2)
    ) {
      kept.push(...(isAdjoining ? unknown : []), passage);
      unknown = [];
      isAdjoining = isOpen;
    } else if (passage.some(isSentence)) isAdjoining = false;
    else if (isAdjoining) unknown.push(passage);
  }
  return keepsUnknown ? [...kept, ...unknown] : kept;
}

/** A pack for two countries prints its list twice. A kit's second list holds something new. */
function repeats(passage: Passage, main: Passage): boolean {
  if (passage[0]?.opener !== 'heading' || Math.abs(passage.length - main.length) > 1) return false;
  const seen = new Set(main.flatMap(({ members }) => members.map(({ named }) => named?.ingredient)));
  return passage.every(({ members }) =>
    members.every(({ named, text }) => (named ? seen.has(named.ingredient) : !hasClass(text))),
  );
}

/** Leaves out the product's name from the line above "Water, …": "Keratin Smooth Shampoo". */
function withoutTitle(parts: Part[]): Part[] {
  const first = parts.findIndex(({ opener }, index) => index > 0 && opener === 'comma') - 1;
  const startsLine = parts[first]?.opener === 'line' || parts[first]?.opener === 'sentence';
  const isTitled = startsLine && isWater(parts[first]) && parts[0]?.opener !== 'heading';
  return isTitled && !parts.slice(0, first).every(isNamed) ? parts.slice(first) : parts;
}

/** An "and" before the last name is a comma, and so is every "and" in a list without commas. Any other joins a blend. */
function withLastApart(parts: Part[]): Part[] {
  const last = parts[parts.length - 1];
  if (!last || last.members.length < 2 || (last.members.length > 2 && parts.length > 1)) return parts;
  if (splitOutsideBrackets(last.text, BETWEEN_MEMBERS).length !== last.members.length) return parts;
  const apart = last.members.map((member): Part => ({
    text: member.text,
    opener: 'comma',
    members: [member],
  }));
  return [...parts.slice(0, -1), ...apart];
}

/** Cuts prose off both ends of the list. An unknown name keeps its place. */
function trimmed(parts: Part[]): Part[] {
  let start = Math.max(parts.findIndex(isIngredient), 0);
  const fromEnd = [...parts].reverse().findIndex(isIngredient);
  let end = fromEnd < 0 ? 0 : parts.length - fromEnd;
  const isName = (part?: Part) => part !== undefined && !isSentence(part);
  // Water comes first, so whatever runs into it without a comma is the front of the pack.
  while (isName(parts[start - 1]) && !(isWater(parts[start]) && parts[start]?.opener === 'pause')) start--;
  while (isName(parts[end])) end++;
  return parts.slice(start, end);
}

/** Claims and stray codes are not items, though anything that she set between commas is. */
function takesAPlace(part: Part, index: number, parts: Part[]): boolean {
  const kind = kindOf(part);
  if (kind !== 'mark') return kind !== 'claim';
  // A formula number before the list would push everything down a place.
  const isSetOff =
    (index === 0 ? !/\d{6}/.test(part.text) : part.opener === 'comma') &&
    parts[index + 1]?.opener === 'comma';
  return isSetOff && parts.slice(index, index + 10).some(isNamed);
}

/** Picks the ingredient list out of everything that is printed on a pack. */
export function listIn(parts: Part[]): Part[] {
  const passages = passagesOf(withoutDenials(parts));
  const counts = passages.map(ingredientsIn);
  const most = Math.max(0, ...counts);
  const headed = passages.findIndex(isHeaded);
  const main = headed >= 0 ? headed : counts.indexOf(most);
  const [before, after] = [counts.slice(0, main), counts.slice(main)].map((side) =>
    side.reduce((sum, count) => sum + count, 0),
  );
  const startsAtHeading = headed >= 0 && (after ?? 0) >= Math.min(before ?? 0, 3);
  // With a full stop after every name, an unknown sentence is an unknown name.
  const isDotted = passages.every((passage) => passage.length === 1);

  const list = passages[main] ?? [];
  const kept = [
    ...adjoining(passages.slice(0, Math.max(main, 0)).reverse(), !startsAtHeading, isDotted).reverse(),
    list,
    ...adjoining(passages.slice(main + 1), true, isDotted).filter((passage) => !repeats(passage, list)),
  ];
  return withLastApart(trimmed(withoutTitle(([] as Part[]).concat(...kept))).filter(takesAPlace));
}
