/** Lower case without accents, letter for letter, so that an offset into it is an offset into `text`. */
export const fold = (text: string): string =>
  text.replace(/[À-ɏ]/g, (letter) => letter.normalize('NFD').charAt(0)).toLowerCase();

// Letters of other scripts count, so that a sentence in Russian with one Latin word in it is not that word.
export const WORD = /[a-z0-9\u0370-\u1fff\u3040-\ud7af]+/g;

const USUAL: Record<string, string> = {
  sulph: 'sulf',
  lysed: 'lyzed',
  aluminium: 'aluminum',
  leaves: 'leaf',
};
const VARIANT = new RegExp(Object.keys(USUAL).join('|'), 'g');
const NEEDS_CARE = new RegExp(`[À-\u036f]|${VARIANT.source}`);

function splitWords(text: string): string[] {
  const lower = text.toLowerCase();
  const plain = NEEDS_CARE.test(lower)
    ? fold(text).replace(VARIANT, (variant) => USUAL[variant] ?? variant)
    : lower;
  return plain.match(WORD) ?? [];
}

let last = { text: '', words: splitWords('') };

/** One step after another asks for the words of the same entry, so the last answer is kept. */
export function wordsOf(text: string): readonly string[] {
  if (text !== last.text) last = { text, words: splitWords(text) };
  return last.words;
}

/** A name as the reader compares it. Spaces and punctuation are the first things that print and photos lose. */
export const keyOf = (text: string): string => splitWords(text).join('');
