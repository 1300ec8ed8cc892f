import { FAMILY_NAMES, TAG_NAMES } from '../ingredients';
import type { LabelItem } from '../labels';
import type { Profile } from '../profile';
import { searchable } from '../text';

export type Dislikes = Pick<Profile, 'dislikedIngredientIds' | 'dislikedFamilies' | 'dislikedWords'>;

/** Words between spaces, in the singular and in American spelling, so "Sulphates" meets "sulfate". */
const comparable = (text: string) =>
  ` ${searchable(text)} `
    .replace(/sulph/g, 'sulf')
    .replace(/lysed/g, 'lyzed')
    .replace(/([a-z]{3})s /g, '$1 ');

/** Ids that are one thing to her, though each has an official name of its own. */
const ONE_THING = [
  /^(?:alcohol-denat|sd-alcohol)/,
  /^aloe-/,
  /^honey(?:-extract)?$/,
  /^adansonia-digitata(?:-seed)?-oil$/,
  /^(?:azadirachta-indica|melia-azadirachta)-seed-oil$/,
  /^glycine-(?:max|soja)-oil$/,
  /^helianthus-annuus-(?:seed|hybrid)-oil$/,
  /^hippophae-rhamnoides.*-oil$/,
  /^lavandula-(?:angustifolia|officinalis).*-oil$/,
  /^macadamia-.*-seed-oil$/,
  /^mentha-piperita.*-oil$/,
  /^rosa-(?:canina|moschata|rubiginosa)-(?:fruit|seed)-oil$/,
  /^rosmarinus-officinalis.*-oil$/,
];

/** Words that hold the name of something else. */
const FALSE_FRIENDS =
  /honeysuckle|honeydew|pineapple|grapefruit|lemongrass|buckwheat|buttermilk|peppermint|meth/g;
/** "Phthalate-Free Fragrance" has no phthalates. */
const DENIED = / \w+ free(?! of| from)(?= )| (?:no(?! \d)|without|free of|free from) .*/g;

/**
 * Chemical names run words together, so "paraben" must find Methylparaben. Short words and numbers count
 * only when whole, or as in Soybean: "oat" is not in Benzoate, nor "PEG-8" in PEG-80. And "ethyl" is not in Methyl.
 */
function mentions(names: string, word: string): boolean {
  const bare = word.trim();
  if (bare === 'cone') return names.includes('cone ');
  if (bare.length < 5 || /\d$/.test(bare))
    return bare !== '' && ['', 'bean', 'seed', 'meal'].some((ending) => names.includes(` ${bare}${ending} `));
  return names.replace(FALSE_FRIENDS, (friend) => (bare.includes(friend) ? friend : ' ')).includes(bare);
}

/** A function that says why an item is one of her dislikes, or nothing when it isn't. */
export function watchFor(dislikes: Dislikes): (item: LabelItem) => string | undefined {
  const { dislikedIngredientIds, dislikedFamilies, dislikedWords } = dislikes;
  if (dislikedIngredientIds.length + dislikedFamilies.length + dislikedWords.length === 0)
    return () => undefined;
  const words = dislikedWords.map((typed) => ({ typed, word: comparable(typed) }));
  const kin = ONE_THING.filter((ids) => dislikedIngredientIds.some((id) => ids.test(id)));

  return ({ ingredient, families, tags, text }) => {
    if (ingredient && dislikedIngredientIds.includes(ingredient.id)) {
      return 'It’s on the list of things your hair dislikes.';
    }
    if (ingredient && kin.some((ids) => ids.test(ingredient.id))) {
      return 'It’s another form of something your hair dislikes.';
    }
    const family = families.find((each) => dislikedFamilies.includes(each));
    if (family) return `You said your hair dislikes ${FAMILY_NAMES[family].toLowerCase()}.`;
    if (words.length === 0) return undefined;

    const names = [
      comparable(text).replace(DENIED, ' '),
      comparable(ingredient?.inciName ?? ''),
      comparable(ingredient?.everydayName ?? ''),
    ].join('|');
    // "Protein" finds keratin, and "silicones" dimethicone.
    const aliases = [
      ...(ingredient?.aliases ?? []),
      ...tags.map((tag) => TAG_NAMES[tag]),
      ...families.map((each) => FAMILY_NAMES[each]),
    ].map(comparable);
    const found = words.find(({ word }) => mentions(names, word) || aliases.includes(word));
    return found && `You asked us to watch for “${found.typed}”.`;
  };
}
