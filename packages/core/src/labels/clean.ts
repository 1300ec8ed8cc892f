const ENTITIES: Record<string, string> = { amp: '&', quot: '*', apos: "'" };

function entity(_: string, name: string): string {
  if (/^#\d+$/.test(name)) return String.fromCharCode(Number(name.slice(1)));
  return /^.(?:acute|grave|circ|uml|tilde|cedil)$/.test(name)
    ? name.charAt(0)
    : (ENTITIES[name.toLowerCase()] ?? ' ');
}

/** Cyrillic letters that text recognition puts in Latin words, and the letters they look like. */
const CYRILLIC = 'АВЕКМНОРСТХаеорсухі';
const LATIN = 'ABEKMHOPCTXaeopcyxi';

const LINE_NUMBER = /^ {0,8}(?:[#(]?\d{1,3}(?:[.):](?!\d)|[ \t])|\(?[a-z]\))/gm;

/**
 * Turns "1. Water 2. Glycerin" into bullets. Unless they begin most lines, only numbers that count up are taken,
 * so "Polysorbate 20." stays.
 */
function withoutNumbering(text: string): string {
  const numbered = text.match(LINE_NUMBER)?.length ?? 0;
  if (numbered > 2 && numbered * 2 > text.split(/\n\s*/).length) return text.replace(LINE_NUMBER, '•');
  if (!/(?:^|[\n:]) ?\(?1[.)](?!\d)/.test(text)) return text;
  let next = 1;
  return text.replace(/(?<=^|[\s,;:])\(?(\d{1,3})[.)](?!\d)/g, (marker, number: string) => {
    if (Number(number) !== next) return marker;
    next++;
    return '•';
  });
}

/** Undoes what web pages, word processors and line wrapping do to a label. */
export const clean = (text: string): string =>
  withoutNumbering(text)
    .replace(/&(#?\w{2,6});/g, entity)
    .replace(/<\/?(?:br|p|li|div)\b[^<>]{0,200}>|\r\n?|[\u2028\u2029\v\f]/gi, '\n')
    .replace(
      /<\/?(?:a|b|i|em|strong|span|ul|iln ?\d+)\b[^<>]{0,200}>|\(https?:[^\s()]{0,200}\)|\u00ad\n?|[\u200b-\u200f\u2060\ufeff®™©]/gi,
      '',
    )
    .replace(/[¹²³⁴†‡°♥♡^~ψΨ]/g, '*')
    .replace(/[\ud83c-\ud83e][\udc00-\udfff]|[→➤✨]| > (?!\d)/g, '•')
    .normalize('NFKC')
    .replace(/[‐-―−]/g, '-')
    .replace(/[А-і]+/g, (run, at: number, whole: string) =>
      /[a-z]/i.test(whole.charAt(at - 1) + whole.charAt(at + run.length))
        ? run.replace(/./g, (letter) => LATIN[CYRILLIC.indexOf(letter)] ?? letter)
        : run,
    )
    .replace(/ {2,}/g, ' ')
    .replace(/ \n ?|\n /g, '\n')
    .replace(/\n{3,}/g, '\n\n')
    .replace(/([a-z])-\n(?=[a-z])/g, '$1')
    .replace(/(\w-)\n/g, '$1');
