import type { Ingredient } from '@hair/core/ingredients';
import type { CatalogueTables } from './tables';

export const toIngredient = ({ role, seq, ...ingredient }: CatalogueTables['ingredients']): Ingredient => ({
  ...ingredient,
  role: role ?? undefined,
});
