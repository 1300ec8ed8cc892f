/** "1 day", "2 days", "3 washes". */
export const count = (amount: number, one: string, many = `${one}s`): string =>
  `${amount} ${amount === 1 ? one : many}`;

/** "1st", "2nd", "11th". */
export function ordinal(position: number): string {
  const teen = Math.floor(position / 10) % 10 === 1;
  return `${position}${(teen ? undefined : ['th', 'st', 'nd', 'rd'][position % 10]) ?? 'th'}`;
}

/** "water, glycerin and aloe". Hermes has no Intl.ListFormat. */
export const listOf = (words: readonly string[]): string =>
  [words.slice(0, -1).join(', '), ...words.slice(-1)].filter(Boolean).join(' and ');

/** Text as a search compares it: no case, accents or punctuation, so "aunt jackies" finds "Aunt Jackie’s". */
export const searchable = (value: string): string =>
  value
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['‘’]/g, '')
    .replace(/[\s!-/:-@[-`{-~–—]+/g, ' ')
    .trim();

/** A test for `searchable` text: it passes when every word of the query is there, in any order. */
export function matcher(query: string): (haystack: string) => boolean {
  const words = searchable(query).split(' ');
  return (haystack) => words.every((word) => haystack.includes(word));
}
