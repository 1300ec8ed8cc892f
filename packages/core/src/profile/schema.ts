import * as z from 'zod';
import { daySchema } from '../calendar';
import { lengthCmSchema, UNITS } from '../growth/schema';
import { FAMILIES } from '../ingredients/ingredient';
import { idSchema, requiredText } from '../text';

export const CURL_PATTERNS = ['3A', '3B', '3C', '4A', '4B', '4C'] as const;
export const POROSITIES = ['low', 'normal', 'high', 'unknown'] as const;
export const PROTEIN_ANSWERS = ['yes', 'no', 'unsure'] as const;
export const JOURNEYS = ['transitioning', 'big_chop', 'maintaining'] as const;
export const GOALS = [
  'length',
  'fullness',
  'moisture',
  'fewer_split_ends',
  'retention',
  'scalp_health',
] as const;

export type CurlPattern = (typeof CURL_PATTERNS)[number];
export type Porosity = (typeof POROSITIES)[number];
export type ProteinAnswer = (typeof PROTEIN_ANSWERS)[number];
export type Journey = (typeof JOURNEYS)[number];
export type Goal = (typeof GOALS)[number];

/** She has one profile, so every device writes it under the same id. */
export const PROFILE_ID = 'me';

const TOO_MANY_DISLIKES = 'You can list up to 500 dislikes.';

export const profileSchema = z.object({
  curlPattern: z.enum(CURL_PATTERNS, 'Pick the one that looks closest.'),
  porosity: z.enum(POROSITIES, 'Pick one. “Not sure” is fine.'),
  proteinSensitive: z.enum(PROTEIN_ANSWERS, 'Pick one. “Not sure” is fine.'),
  journey: z.enum(JOURNEYS, 'Pick the one that fits best.'),
  /** Her big chop, or her last relaxer. */
  journeyDate: daySchema.nullable(),
  goals: z.array(z.enum(GOALS)).max(GOALS.length),
  dislikedIngredientIds: z.array(idSchema).max(500, TOO_MANY_DISLIKES),
  dislikedFamilies: z.array(z.enum(FAMILIES)).max(FAMILIES.length),
  dislikedWords: z.array(requiredText(60, 'Type a word to watch for.')).max(500, TOO_MANY_DISLIKES),
  units: z.enum(UNITS),
  goalLengthCm: lengthCmSchema.nullable(),
});
export type Profile = z.infer<typeof profileSchema>;
