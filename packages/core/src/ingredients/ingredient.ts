import type { Role } from './roles';

export const TAGS = [
  'protein',
  'drying_alcohol',
  'buildup_silicone',
  'clarifying',
  'humectant',
  'emollient',
  'moisture',
  'hold',
] as const;
export type Tag = (typeof TAGS)[number];

export const TAG_NAMES: Record<Tag, string> = {
  protein: 'Protein',
  drying_alcohol: 'Drying alcohol',
  buildup_silicone: 'Buildup silicone',
  clarifying: 'Clarifying',
  humectant: 'Humectant',
  emollient: 'Emollient',
  moisture: 'Moisture',
  hold: 'Hold',
};

/** Groups that she can dislike as a whole. */
export const FAMILIES = [
  'sulfates',
  'silicones',
  'coconut',
  'shea',
  'mineral_oil',
  'waxes',
  'fragrance',
  'parabens',
  'formaldehyde_releasers',
] as const;
export type Family = (typeof FAMILIES)[number];

export const FAMILY_NAMES: Record<Family, string> = {
  sulfates: 'Sulfates',
  silicones: 'Silicones',
  coconut: 'Coconut oil and extracts',
  shea: 'Shea',
  mineral_oil: 'Mineral oil and petrolatum',
  waxes: 'Waxes',
  fragrance: 'Fragrance',
  parabens: 'Parabens',
  formaldehyde_releasers: 'Formaldehyde releasers',
};

export interface Ingredient {
  /** Permanent: profiles and corrections store it. */
  id: string;
  inciName: string;
  everydayName: string | null;
  aliases: readonly string[];
  tags: readonly Tag[];
  families: readonly Family[];
  /** Its main job in a hair product. An editor's entry may go without. */
  role?: Role;
}

/** What she would call it. */
export const ingredientName = (ingredient: Ingredient): string =>
  ingredient.everydayName ?? ingredient.inciName;
