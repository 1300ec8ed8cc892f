import { assess, type FitProfile } from '@hair/core/fit';
import { FAMILIES, FAMILY_NAMES } from '@hair/core/ingredients';
import type { Reader } from '@hair/core/labels';
import { POROSITIES, PROTEIN_ANSWERS } from '@hair/core/profile';
import { searchable } from '@hair/core/text';
import * as z from 'zod';

const choice = z.string().trim().toLowerCase();

const lineSchema = z.object({
  ingredientText: z.string(),
  profile: z
    .object({
      porosity: choice.pipe(z.enum(POROSITIES)).nullish(),
      proteinSensitive: choice.pipe(z.enum(PROTEIN_ANSWERS)).nullish(),
      disliked: z.array(z.string()).nullish(),
    })
    .nullish(),
});

/** Each dislike is a family if it names one, else an ingredient if it names one, else a word to watch for. */
function profileOf(given: z.infer<typeof lineSchema>['profile'], reader: Reader): FitProfile {
  const profile: FitProfile = {
    porosity: given?.porosity ?? 'normal',
    proteinSensitive: given?.proteinSensitive ?? 'yes',
    dislikedFamilies: [],
    dislikedIngredientIds: [],
    dislikedWords: [],
  };
  const singular = (name: string) => searchable(name).replace(/e?s?$/, '').replace('sulph', 'sulf');
  for (const dislike of given?.disliked ?? []) {
    const family = FAMILIES.find((each) =>
      [each, FAMILY_NAMES[each]].map(singular).includes(singular(dislike)),
    );
    const ingredient = reader.find(dislike);
    if (family) profile.dislikedFamilies.push(family);
    else if (ingredient) profile.dislikedIngredientIds.push(ingredient.id);
    else profile.dislikedWords.push(dislike);
  }
  return profile;
}

/** The answer for one line of JSON. Throws an Error that says what is wrong with it. */
export function checkLine(line: string, reader: Reader) {
  const parsed = lineSchema.safeParse(JSON.parse(line));
  if (!parsed.success) {
    throw new Error(
      parsed.error.issues
        .map(({ path, message }) => `${path.join('.') || 'the line'}: ${message}`)
        .join('; '),
    );
  }
  const label = reader.read(parsed.data.ingredientText);
  const { verdict, flags } = assess(label, profileOf(parsed.data.profile, reader));
  return {
    verdict,
    items: label.items.map(({ position, text, ingredient, tags }) => ({
      position,
      text,
      name: ingredient?.inciName ?? null,
      tags,
    })),
    flags: flags.map(({ code, position }) => ({ code, position })),
  };
}
