const LONGEST_ASIDE = 1200;

/** When one name loses its closing bracket and a later one its opening bracket, the two that are left seem a pair. */
function belongTogether(text: string, open: number, close: number): boolean {
  if (close - open > LONGEST_ASIDE) return false;
  if (!text.slice(open, close).includes(',')) return true;
  // Brackets around the whole list don't make it a blend.
  if (open === 0 || /: ?$/.test(text.slice(Math.max(open - 2, 0), open))) return false;
  const isMidName = /^\s?(?:seed|leaf|fruit|flower|root|kernel|peel|oil|butter|extract\b)/i.test(
    text.slice(close + 1, close + 12),
  );
  return !(isMidName && close - open > 30);
}

/** Where each outermost pair of brackets opens and closes. A bracket without a partner is just a mark. */
export function bracketPairs(text: string): { open: number; close: number }[] {
  const pairs: { open: number; close: number }[] = [];
  let waiting: number[] = [];
  const marks = /[()[\]{}]|dients ?:/gi;
  for (let mark = marks.exec(text); mark; mark = marks.exec(text)) {
    if (mark[0].length > 1) waiting = [];
    else if ('([{'.includes(mark[0])) waiting.push(mark.index);
    else {
      const open = waiting.pop();
      if (open === undefined || !belongTogether(text, open, mark.index)) continue;
      while ((pairs[pairs.length - 1]?.open ?? -1) > open) pairs.pop();
      pairs.push({ open, close: mark.index });
    }
  }
  return pairs;
}

/** The text with all that is in brackets blotted out, so that a search finds only what is outside them. */
export function maskBrackets(text: string): string {
  if (!/[([{]/.test(text)) return text;
  let masked = '';
  for (const { open, close } of bracketPairs(text)) {
    masked += text.slice(masked.length, open + 1) + '_'.repeat(close - open - 1);
  }
  return masked + text.slice(masked.length);
}

/** Splits at a global pattern, but not inside brackets. */
export function splitOutsideBrackets(text: string, separator: RegExp): string[] {
  if (text.search(separator) < 0) return [text];
  const masked = maskBrackets(text);
  const parts: string[] = [];
  let start = 0;
  for (let found = separator.exec(masked); found; found = separator.exec(masked)) {
    parts.push(text.slice(start, found.index));
    start = separator.lastIndex;
  }
  return [...parts, text.slice(start)].filter((part) => /\w/.test(part));
}
