import { FAMILY_NAMES } from '../ingredients';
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

/**
 * Chemical names run words together, so "paraben" must find Methylparaben. Short words and numbers count
 * only when whole: "oat" is not in Benzoate, nor "PEG-8" in PEG-80. And "ethyl" is not in Methyl.
 */
function mentions(names: string, word: string): boolean {
  const bare = word.trim();
  if (bare.length < 5 || /\d$/.test(bare))
    return bare !== '' && names.includes(bare === 'cone' ? 'cone ' : word);
  return (bare.startsWith('eth') ? names.replace(/meth/g, '') : names).includes(bare);
}

/** A function that says why an item is one of her dislikes, or nothing when it isn't. */
export function watchFor(dislikes: Dislikes): (item: LabelItem) => string | undefined {
  const words = dislikes.dislikedWords.map((typed) => ({ typed, word: comparable(typed) }));

  return ({ ingredient, families, text }) => {
    if (ingredient && dislikes.dislikedIngredientIds.includes(ingredient.id)) {
      return 'It’s on the list of things your hair dislikes.';
    }
    const family = families.find((each) => dislikes.dislikedFamilies.includes(each));
    if (family) return `You said your hair dislikes ${FAMILY_NAMES[family].toLowerCase()}.`;
    if (words.length === 0) return undefined;

    const names = [text, ingredient?.inciName ?? '', ingredient?.everydayName ?? '']
      .map(comparable)
      .join('|');
    const aliases = ingredient?.aliases.map(comparable) ?? [];
    const found = words.find(({ word }) => mentions(names, word) || aliases.includes(word));
    return found && `You asked us to watch for “${found.typed}”.`;
  };
}
