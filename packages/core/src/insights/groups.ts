import { LAST_DRYING_POSITION } from '../fit';
import { FAMILY_NAMES } from '../ingredients';
import type { Label, LabelItem } from '../labels';
import { LEADING_POSITIONS, mayClarify, type Bottle } from '../shelf';

/** The ingredient families that are compared: those that she can dislike, and those that share a job. */
export const GROUP_NAMES = {
  ...FAMILY_NAMES,
  protein: 'Protein',
  drying_alcohol: 'Drying alcohol high on the label',
  humectant: 'Humectants high on the label',
  clarifying: 'Clarifying cleansers',
  hold: 'Styling fixatives',
};
export type Group = keyof typeof GROUP_NAMES;

type Sort = Pick<Bottle, 'category'>;

export function groupsOfItem({ families, tags, position }: LabelItem, bottle: Sort): Group[] {
  const groups: Group[] = [...families];
  for (const tag of tags) {
    if (
      tag === 'protein' ||
      tag === 'hold' ||
      (tag === 'drying_alcohol' && position <= LAST_DRYING_POSITION) ||
      (tag === 'humectant' && position <= LEADING_POSITIONS) ||
      (tag === 'clarifying' && mayClarify(bottle))
    ) {
      groups.push(tag);
    }
  }
  return groups;
}

export const groupsOf = (label: Label, bottle: Sort): Set<Group> =>
  new Set(label.items.flatMap((item) => groupsOfItem(item, bottle)));
