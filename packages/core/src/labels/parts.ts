import { maskBrackets } from './brackets';
import { hasClass } from './classes';
import { clean } from './clean';
import { cover, type Stretch } from './cover';
import { entriesOf, type Entry } from './entries';
import type { Guesser } from './guess';
import { wordsOf } from './key';
import { createMemberReader, isNamed, isSurelyNamed, type Member } from './members';
import { createNames, type Names } from './names';
import type { Reference } from './reference';
import { splitRunOn } from './runOn';
import type { Opener } from './separators';
import { isCode, isProse, withoutQualifiers } from './words';

/** What takes one position on a label: a name, a blend of names, or text that we can't name. */
export interface Part {
  text: string;
  opener: Opener;
  members: Member[];
}

interface Reading extends Entry {
  parts: Part[];
  /** Kept for a second, bolder reading. */
  covered: Stretch[] | undefined;
}

const isWhole = ({ parts }: Reading) => parts.every(isNamed);
const isMended = (part: Part) => part.members.length === 1 && isSurelyNamed(part);

const FULL_LINE = 35;

/** Two lines running that each hold something unknown may each hold half of a name. */
function joinBrokenLines(readings: Reading[]): Reading[] {
  const joined: Reading[] = [];
  for (const reading of readings) {
    const last = joined[joined.length - 1];
    if (
      !last ||
      last.text.length < FULL_LINE ||
      reading.opener !== 'line' ||
      isWhole(last) ||
      isWhole(reading)
    )
      joined.push(reading);
    else joined[joined.length - 1] = { ...last, text: `${last.text}\n${reading.text}`, covered: undefined };
  }
  return joined;
}

const GLOSS = /(?<=\S)(?: - |: ).*/;

/** Some brands explain each name on its line: "Glycerin - draws in moisture". */
function withoutGlosses(text: string, names: Names): string {
  const lines = text.split(/\n+/);
  if (lines.length < 3) return text;
  const glossed = lines.filter((line) => {
    const gloss = GLOSS.exec(line);
    return gloss && names.exact(line.slice(0, gloss.index)) && !gloss[0].split(/ - |,/).some(names.exact);
  });
  const others = lines.filter((line) => !GLOSS.test(line));
  if (glossed.length * 2 <= lines.length || others.some((line) => line.includes(', '))) return text;
  return lines.map((line) => (/ngredients/i.test(line) ? line : line.replace(GLOSS, ''))).join('\n');
}

/** Returns a function that reads all of a text, pack prose included, into parts. */
export function createPartReader(reference: Reference, guesser: Guesser): (text: string) => Part[] {
  const names = createNames(reference, guesser);
  const membersOf = createMemberReader(reference, names);
  const guessBoldly = (text: string) => (isProse(wordsOf(text)) ? undefined : names.guess(text, 'far'));

  function inRunOn({ text, opener }: Entry, covered: Stretch[], isDamaged: boolean): Part[] {
    const stretches = covered.some(({ name }) => name) ? splitRunOn(text, covered, isDamaged) : [];
    if (!stretches.some(({ name }) => name)) return [{ text, opener, members: [{ text }] }];
    const masked = maskBrackets(text);
    const parts: Part[] = [];
    for (const { start, end, name } of stretches) {
      const closesBracket = text[end] === ')' && text.slice(start, end).includes('(');
      const piece = text.slice(start, closesBracket ? end + 1 : end);
      const words = withoutQualifiers(wordsOf(masked.slice(start, end)));
      if (!name && (isCode(words) || words.join('').length < 4) && !hasClass(piece)) continue;
      const named = name ?? names.exact(piece) ?? (isDamaged ? guessBoldly(piece) : undefined);
      const within = text[start - 1] === '\n' ? 'line' : 'pause';
      parts.push({
        text: piece,
        opener: parts.length === 0 ? opener : within,
        members: [{ text: piece, named }],
      });
    }
    return parts;
  }

  function readCarefully(entry: Entry): Reading {
    const { text, opener, exact } = entry;
    const members = membersOf(entry);
    if (members) return { text, opener, exact, parts: [{ text, opener, members }], covered: undefined };
    const covered = cover(text, reference);
    // One name alone has had its chance, under stricter rules.
    return { text, opener, exact, parts: inRunOn(entry, covered.length > 1 ? covered : [], false), covered };
  }

  function readBoldly({ text, opener, covered }: Reading): Part[] {
    const parts = inRunOn({ text, opener }, covered ?? cover(text, reference), true);
    const named = parts.filter(isNamed).length < 2 ? guessBoldly(text) : undefined;
    return named ? [{ text, opener, members: [{ text, named }] }] : parts;
  }

  return (text) => {
    const readings = entriesOf(withoutGlosses(clean(text), names), names).map(readCarefully);
    // Where several entries needed mending the text came from a photo, and the rest deserve a bolder try.
    const mended = readings.reduce(
      (sum, { exact, parts }) => sum + (exact ? 0 : parts.filter(isMended).length),
      0,
    );
    const parts: Part[] = [];
    (mended < 2 ? readings : joinBrokenLines(readings)).forEach((reading) => {
      parts.push(...(mended < 2 || isWhole(reading) ? reading.parts : readBoldly(reading)));
    });
    return parts;
  };
}
