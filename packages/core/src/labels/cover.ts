import type { Ingredient } from '../ingredients';
import { couldBeMisread, LONGEST_NAME } from './guess';
import { fold, WORD, wordsOf } from './key';
import type { Reference } from './reference';
import { isDigit, mostCost, SLIP, spell } from './spelling';
import { isProseWord } from './words';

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
  /** The word that begins at a letter, after a space or at a capital. An empty one follows the last letter. */
  wordAt: (string | undefined)[];
}

const HUMP = /[a-z\d](?=[A-Z][a-z])|\d(?=[A-Za-z]{4})/g;

function lettersOf(text: string): Letters {
  const result: Letters = { letters: '', offsets: [], wordAt: [] };
  // A NUL marks each hump. It is no part of a word, and offsets leave it out.
  const marked = fold(text.replace(/\0/g, ' ').replace(HUMP, '$&\0'));
  let humps = 0;
  for (let found = WORD.exec(marked); found; found = WORD.exec(marked)) {
    const word = found[0];
    if (marked.charAt(found.index - 1) === '\0') humps++;
    for (let letter = 0; letter < word.length; letter++) {
      result.wordAt.push(letter === 0 ? word : undefined);
      result.offsets.push(found.index - humps + letter);
    }
    result.letters += word;
  }
  result.wordAt.push('');
  return result;
}

// A name scores a point for each letter, less these, so that few, long, well-spelled names win.
const PER_NAME = 2.5;
const PER_COST = 1.6;
const PER_CUT_WORD = 1.5;
/** Misreadings at the start of a name are the costly ones to look for, so unlikely starts must begin cleanly. */
const CLEAN_START = 6;
/** A name may be this much longer than the letters that are left. */
const MOST_LOST = 2;
/** A word this long may be several that lost their spaces. */
const GLUED = 12;

interface Step {
  score: number;
  from: number;
  name: Stretch['name'];
}

/** How many letters from `from` on are in correctly spelled words, where no misreading need be looked for. */
function soundLetters(wordAt: Letters['wordAt'], from: number, words: Set<string>): number {
  let end = from;
  for (let word = wordAt[end]; word && word.length > 2 && words.has(word); word = wordAt[end]) {
    end += word.length;
    if (end - from > LONGEST_NAME) break;
  }
  return end - from;
}

/** For each letter, the last step of the best way to get there. */
function bestSteps(text: string, { letters, offsets, wordAt }: Letters, reference: Reference): Step[] {
  const { byKey, looseKeys, share, tree, words } = reference;
  const best = wordAt.map((_, at): Step => ({ score: 0, from: at - 1, name: undefined }));
  let cleanUntil = 0;
  let gluedUntil = 0;
  let followsProse = false;

  best.forEach(({ score: before, name: previous }, from) => {
    const next = best[from + 1];
    if (!next) return;
    if (before > next.score) {
      next.score = before;
      next.from = from;
      next.name = undefined;
    }
    const word = wordAt[from];
    const sound = word ? soundLetters(wordAt, from, words) : 0;
    if (word && word.length >= GLUED && sound === 0) gluedUntil = from + word.length;
    if (!word && !previous && (from < cleanUntil || from >= gluedUntil)) return;

    const isLikelyStart =
      previous !== undefined ||
      (word !== undefined && /^\D\D/.test(word) && !isProseWord(word) && !followsProse);
    if (word) followsProse = isProseWord(word);
    const exactUpTo = Math.max(sound, from >= cleanUntil && isLikelyStart ? 0 : CLEAN_START);
    spell(tree, letters, from, exactUpTo, mostCost(letters.length - from + MOST_LOST)).forEach(
      ({ key, end, cost }) => {
        const endsWord = wordAt[end] !== undefined;
        const ingredient = byKey.get(key);
        if (!ingredient || (!endsWord && isDigit(letters.charAt(end)) && isDigit(letters.charAt(end - 1))))
          return;
        // Without a space to mark the end, a name that ends badly is more likely the start of another.
        if (!endsWord && cost > SLIP && !letters.endsWith(key.slice(-2), end)) return;
        const cuts = (word ? 0 : 1) + (endsWord ? 0 : 1);
        const points = Math.min(key.length, end - from) + share(ingredient.id);
        const score = before + points - PER_NAME - cost * PER_COST - cuts * PER_CUT_WORD;
        if (score <= Math.max(before, best[end]?.score ?? 0)) return;
        if (
          cost > 0 &&
          !couldBeMisread(wordsOf(text.slice(offsets[from], (offsets[end - 1] ?? 0) + 1)), key, reference)
        )
          return;
        best[end] = { score, from, name: { ingredient, key, isGuess: cost > 0 || looseKeys.has(key) } };
        if (cost === 0 && (cuts === 0 || key.length >= GLUED)) cleanUntil = Math.max(cleanUntil, end);
      },
    );
  });
  return best;
}

/** Covers as much of the text as can be with known names. */
export function cover(text: string, reference: Reference): Stretch[] {
  if (!/[a-z]{2}/i.test(text)) return [];
  const letters = lettersOf(text);
  const best = bestSteps(text, letters, reference);
  const stretches: Stretch[] = [];
  for (let end = best.length - 1, last = best[end]; last && end > 0; end = last.from, last = best[end]) {
    const start = letters.offsets[last.from] ?? 0;
    const after = stretches[stretches.length - 1];
    if (after && !after.name && !last.name) after.start = start;
    else stretches.push({ start, end: (letters.offsets[end - 1] ?? 0) + 1, name: last.name });
  }
  return stretches.reverse();
}
