/** A partner further off than this is taken for another bracket's, whose own was lost. */
const LONGEST_ASIDE = 1200;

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
      if (open === undefined || mark.index - open > LONGEST_ASIDE) continue;
      while ((pairs[pairs.length - 1]?.open ?? -1) > open) pairs.pop();
      pairs.push({ open, close: mark.index });
    }
  }
  return pairs;
}

/** The text with all that is in brackets blotted out, so that a search finds only what is outside them. */
export function maskBrackets(text: string): string {
  let masked = '';
  for (const { open, close } of bracketPairs(text)) {
    masked += text.slice(masked.length, open + 1) + '_'.repeat(close - open - 1);
  }
  return masked + text.slice(masked.length);
}

/** Splits at a global pattern, but not inside brackets. */
export function splitOutsideBrackets(text: string, separator: RegExp): string[] {
  const parts: string[] = [];
  let start = 0;
  for (const found of maskBrackets(text).matchAll(separator)) {
    parts.push(text.slice(start, found.index));
    start = found.index + found[0].length;
  }
  return [...parts, text.slice(start)].filter((part) => /\w/.test(part));
}
