/** Kinds of word that turn up on packs but in no ingredient's name. All are as `wordsOf` gives them. */

const setOf = (words: string) => new Set(words.trim().split(/\s+/));

const QUALIFIERS = setOf(`
  organic organically certified certifie bio biologique natural naturally naturel pure raw virgin extra unrefined
  refined cold expeller pressed fair trade fairtrade wildcrafted purified deionized deionised distilled filtered
  demineralized decolorized fresh vegetable vegetal vegetale plant based derived essential usp nf bp nano
  non gmo grown premium food grade anhydrous ultra active and or also plus contains
  african haitian ghanaian aqueous infusion ethically sustainably sourced
`);

/** "Certified Organic Shea Butter" is shea butter. */
export const withoutQualifiers = (words: readonly string[]): string[] =>
  words.filter((word) => !QUALIFIERS.has(word));

const PROSE = setOf(`
  the to for with your you our we is are be it its this that these on in at by from of not may can will if when
  please hair scalp curls skin eyes use apply rinse keep avoid contact product products bottle tested animals
  cruelty pairs follow free helps formula enriched infused made list label refer shampoo conditioner ingredient love
  le les des du pour avec vous votre vos est sur dans en au aux une cheveux peau yeux rincer issu issus agriculture origine origin origen questions comments
  der die das und mit fur von auf aus bei nicht ist zu den im sie haar haut augen frei
  el los las con para por del una cabello piel ojos uso com os da dos nao cabelo cabelos olhos
  il per della capelli pelle het een van voor met och og
`);
/** With one of these, a single such word is forgiven: "Protein from Peas", "Grape Skin Extract". */
const IN_NAMES = setOf('from of with in hydrolyzed extract oil wax');
const CONTACT = /\b(?:www|https?|tel|inc|ltd|llc|gmbh|oz|\d* ?ml)\b/;

export const isProseWord = (word: string): boolean => PROSE.has(word) || !/^\w/.test(word);

/** Whether an entry that names no ingredient is a piece of a sentence or an address. */
export function isProse(words: readonly string[]): boolean {
  const count = words.filter((word) => PROSE.has(word)).length;
  if (count >= 2 || CONTACT.test(words.join(' '))) return true;
  const mayBeName = !PROSE.has(words[0] ?? '') && words.some((word) => IN_NAMES.has(word));
  return count * 4 >= words.length && !mayBeName;
}

/** Formula and batch numbers, and stray marks: "F.I.L. C166461/2", "12M". */
export const isCode = (words: readonly string[]): boolean =>
  /^(?:code )?f ?[il1] ?l(?: |$|[a-z]?\d)/.test(words.join(' ')) ||
  !(words.some((word) => /^\D{3}|\D{5}/.test(word)) || /^c[il1]\d{5}$/.test(words.join('')));

const anyOf = (...phrases: string[]) => phrases.join('|').replace(/ /g, '\\s+');

/** These deny a whole list. */
const FREE_OF = anyOf(
  'free[\\s-]+(?:of|from)',
  '(?:(?:made|formulated) )?without',
  '(?:made|formulated) w/o',
  '(?:we )?(?:do(?:es)?(?: not|n.t)|never) (?:contains?|includes?|uses?|adds?|any)',
  '(?:contains|has|with) no',
  '(?:not|never) (?:made|formulated) with',
  'what(?:.s not in(?:side| it| here)?| we leave out)',
  'excludes',
  'frei von',
  'li[bv]re de',
);
/** These often deny one thing only. */
const NO = anyOf('no(?![\\s.:]{0,3}\\d)', 'never', 'zero', 'sans', 'sin', 'sem', 'ohne', 'senza', 'zonder');
/** Here "ingredients" is no heading. */
const SUCH_AS = anyOf(
  '(?: (?:any|of|the|following|these|harsh|harmful|unwanted)){1,4} ingredients(?: like| such as|(?=:))',
);

/** Words that say what is not in the product. Those that need no conjunction to reach past a comma are captured. */
export const DENIAL = new RegExp(
  `\\b(?:(${FREE_OF})|${NO})(?:${SUCH_AS})?(?=[\\s:])|(?<![\\d.,])0\\s?%(?! ?[,)])`,
);

/** Kinds of thing that packs boast of lacking. None is the name of an ingredient. */
export const SHUNNED = /(?:sul(?:f|ph)ate|paraben|phthalate|silicone)s\b/;

/** An aside on where an ingredient comes from, or on what it lacks, names nothing that is in the bottle. */
export const NOT_CONTENTS = new RegExp(
  `\\b(?:from|derived|based|source|free|non|alternative)\\b|${DENIAL.source}`,
);

/** An entry without the "gluten-free" before it or the "(from silk)" in it. */
export const withoutDisclaimers = (text: string): string =>
  text
    .replace(/^\W{0,4}\w{1,20}[-\s]free\s/i, '')
    .replace(/\([^()]*\)/g, (aside) => (NOT_CONTENTS.test(aside.toLowerCase()) ? ' ' : aside));
