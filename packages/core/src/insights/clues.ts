import { itemName } from '../fit';
import { watchFor, type Dislikes } from '../fit/dislikes';
import { FAMILIES, type Ingredient, type Role } from '../ingredients';
import type { LabelItem, Reader } from '../labels';
import { overallRating, type Product } from '../shelf';
import { fileUnder, productKey, type LabelOf, type Shelf } from './diary';
import { GROUP_NAMES, groupsOfItem, type Group } from './groups';
import { nameAFew } from './words';

/** An ingredient or a family that one end of her shelf shares and the other end mostly lacks. */
export interface Clue {
  id: string;
  name: string;
  group?: Group;
  /** Where it stands on the labels that share it. */
  items: LabelItem[];
  inGrails: Shelf;
  inLetdowns: Shelf;
}

export interface ShelfClues {
  /** How many of each have a label to compare. */
  grails: number;
  letdowns: number;
  favorites: Clue[];
  suspects: Clue[];
}

/** Below this, a product shows two stars or fewer. */
const LOW_RATING = 2.5;

/** Shares of all hair labels, and of her own, from which something counts as being in nearly everything. */
const COMMON_ANYWHERE = 0.5;
const COMMON_ON_HER_SHELF = 0.8;

/** Nearly every product has something for each of these jobs, and which one says little about her hair. */
const BACKGROUND: readonly (Role | undefined)[] = [
  'preservative',
  'antioxidant',
  'chelator',
  'ph_adjuster',
  'alkali',
  'colorant',
  'fragrance',
];

export const isCommonplace = ({ id, role }: Ingredient, share: Reader['share']): boolean =>
  BACKGROUND.includes(role) || share(id) >= COMMON_ANYWHERE;

const FEWEST_SHARING = 2;
const SMALLEST_LEAD = 0.5;
const MOST_AT_OTHER_END = 0.25;
const MOST_CLUES = 5;

/** A holy grail is never one, even retired: it may only have been discontinued. */
export const isLetdown = (product: Product): boolean =>
  !product.holyGrail && (product.status === 'retired' || (overallRating(product) ?? Infinity) < LOW_RATING);

const distinct = (shelf: Shelf) => new Map(shelf.map((product) => [productKey(product), product]));

export function shelfClues(shelf: Shelf, labelOf: LabelOf, share: Reader['share']): ShelfClues {
  const labeled = shelf.filter((product) => labelOf(product).items.some((item) => item.ingredient));
  const loved = distinct(labeled.filter(({ holyGrail }) => holyGrail));
  const letDown = distinct(labeled.filter((each) => isLetdown(each) && !loved.has(productKey(each))));
  const sizes = { grails: loved.size, letdowns: letDown.size };
  if (loved.size === 0 || letDown.size === 0) return { ...sizes, favorites: [], suspects: [] };

  const sightings = [...loved.values(), ...letDown.values()].flatMap((product) =>
    labelOf(product).items.flatMap((item) => (item.ingredient ? { product, item } : [])),
  );
  function clueOf(id: string, seen: typeof sightings, group?: Group): Clue {
    const products = [...new Set(seen.map(({ product }) => product))];
    const items = seen.map(({ item }) => item);
    return {
      id,
      name: group ? GROUP_NAMES[group] : items.slice(0, 1).map(itemName).join(),
      group,
      items,
      inGrails: products.filter(({ holyGrail }) => holyGrail),
      inLetdowns: products.filter(({ holyGrail }) => !holyGrail),
    };
  }
  const byGroup = fileUnder(sightings, ({ item, product }) => groupsOfItem(item, product));
  byGroup.delete('fragrance');
  const byIngredient = fileUnder(sightings, ({ item: { ingredient } }) =>
    ingredient && !isCommonplace(ingredient, share) ? [ingredient.id] : [],
  );
  const clues = [
    ...[...byGroup].map(([group, seen]) => clueOf(`family-${group}`, seen, group)),
    ...[...byIngredient].map(([id, seen]) => clueOf(id, seen)),
  ];

  const isEverywhere = ({ id, group }: Clue) =>
    labeled.filter((product) =>
      labelOf(product).items.some((item) =>
        group ? groupsOfItem(item, product).includes(group) : item.ingredient?.id === id,
      ),
    ).length >=
    labeled.length * COMMON_ON_HER_SHELF;

  const totals = { inGrails: loved.size, inLetdowns: letDown.size };
  function sharedBy(end: keyof typeof totals, other: keyof typeof totals): Clue[] {
    const lead = (clue: Clue) => clue[end].length / totals[end] - clue[other].length / totals[other];
    const telling = clues.filter(
      (clue) =>
        clue[end].length >= FEWEST_SHARING &&
        clue[other].length <= totals[other] * MOST_AT_OTHER_END &&
        lead(clue) >= SMALLEST_LEAD &&
        // On a shelf of little else, what one end shares is bound to be in most of it.
        (labeled.length * COMMON_ON_HER_SHELF <= totals[end] || !isEverywhere(clue)),
    );
    return withoutEchoes(telling)
      .sort((a, b) => lead(b) - lead(a) || averagePosition(a) - averagePosition(b))
      .slice(0, MOST_CLUES);
  }
  return {
    ...sizes,
    favorites: sharedBy('inGrails', 'inLetdowns'),
    suspects: sharedBy('inLetdowns', 'inGrails'),
  };
}

const averagePosition = ({ items }: Clue) =>
  items.reduce((sum, { position }) => sum + position, 0) / items.length;

/** A family speaks for its members, unless it is there as one ingredient alone. */
function withoutEchoes(clues: Clue[]): Clue[] {
  const ingredients = clues.filter(({ group }) => !group);
  const families = clues.filter(
    ({ group, items }) =>
      group && !ingredients.some(({ id }) => items.every((item) => item.ingredient?.id === id)),
  );
  const told = new Set(families.flatMap(({ items }) => items));
  return [...families, ...ingredients.filter(({ items }) => !items.every((item) => told.has(item)))];
}

export const isDisliked = ({ items }: Clue, dislikes: Dislikes): boolean => items.every(watchFor(dislikes));

const without = <T>(list: readonly T[], unwanted: readonly T[]) =>
  list.filter((each) => !unwanted.includes(each));

interface NewDislike {
  name: string;
  change: Partial<Dislikes>;
  /** Takes back only what was added, whatever else has changed since. */
  undo: (present: Dislikes) => Partial<Dislikes>;
}

/** How a suspect joins her dislikes. Where she cannot dislike a whole family, it is the members that were seen. */
export function dislikeOf({ name, group, items }: Clue, dislikes: Dislikes): NewDislike {
  const family = FAMILIES.find((each) => each === group);
  if (family) {
    return {
      name,
      change: { dislikedFamilies: [...without(dislikes.dislikedFamilies, [family]), family] },
      undo: (present) => ({ dislikedFamilies: without(present.dislikedFamilies, [family]) }),
    };
  }
  const added = without(
    [...new Set(items.flatMap(({ ingredient }) => ingredient?.id ?? []))],
    dislikes.dislikedIngredientIds,
  );
  return {
    name: nameAFew(
      items.map((item) => ({ name: itemName(item) })),
      2,
    ),
    change: { dislikedIngredientIds: [...dislikes.dislikedIngredientIds, ...added] },
    undo: (present) => ({ dislikedIngredientIds: without(present.dislikedIngredientIds, added) }),
  };
}
