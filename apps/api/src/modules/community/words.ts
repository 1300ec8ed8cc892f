import { searchable } from '@hair/core/text';

const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
const WORD = /[\p{L}\p{N}]+|\p{Extended_Pictographic}/gu;
const SHORTEST_PREFIX = 3;

const wordsOf = (text: string): string[] =>
  searchable(text.normalize('NFKC').replace(INVISIBLE, '')).match(WORD) ?? [];

/** The words of each stretch between spaces: "pre-poo" is one stretch of two. */
const compoundsOf = (text: string) =>
  text
    .split(/\s+/)
    .map(wordsOf)
    .filter((parts) => parts.length > 0);

/** The text to index. "Pre-poo" goes in both apart and joined, since members write it both ways. */
export const indexedText = (text: string): string =>
  compoundsOf(text)
    .flatMap((parts) => (parts.length > 1 ? [...parts, parts.join('')] : parts))
    .join(' ');

/** A `tsquery` for every word typed. The last may be unfinished. Nothing that she types acts as an operator. */
export const searchQuery = (typed: string): string =>
  compoundsOf(typed)
    .map((parts, index, all) => {
      const end = index === all.length - 1 && (parts.at(-1) ?? '').length >= SHORTEST_PREFIX ? ':*' : '';
      const spellings = new Set([parts.join(' & '), parts.join('')]);
      return `(${[...spellings].map((spelling) => spelling + end).join(' | ')})`;
    })
    .join(' & ');

const phraseOf = (text: string) => wordsOf(text).join(' ');

function createFinder(blockedWords: readonly string[]) {
  const byPhrase = new Map(blockedWords.map((word) => [phraseOf(word), word]));
  byPhrase.delete('');
  // A phrase has no punctuation, and so nothing to escape.
  const pattern = new RegExp(`(?<=^| )(?:${[...byPhrase.keys()].join('|')})(?= |$)`);
  return (text: string) => byPhrase.get(pattern.exec(phraseOf(text))?.[0] ?? '');
}

const finders = new WeakMap<readonly string[], ReturnType<typeof createFinder>>();

/** One of the operator's words or phrases that the text holds whole, so "ass" spares "glass". */
export function findBlockedWord(blockedWords: readonly string[], text: string): string | null {
  if (blockedWords.length === 0) return null;
  const find = finders.get(blockedWords) ?? createFinder(blockedWords);
  finders.set(blockedWords, find);
  // An apostrophe may be inside a word, or begin the ending of one.
  const parted = text.replace(/['‘’]/g, ' ');
  return find(text) ?? (parted === text ? null : (find(parted) ?? null));
}
