import { assess, type Flag, type FlagCode } from '@hair/core/fit';
import { useProfile } from '../../../services/records';
import { Badge } from '../../../ui';
import { VERDICTS } from '../VerdictBadge';
import type { Profile } from '@hair/core/profile';

export const FLAG_NAMES: Record<FlagCode, string> = {
  disliked: 'Disliked',
  protein: 'Protein',
  drying_alcohol: 'Drying alcohol',
  buildup: 'Buildup',
};

/** The verdict that the flagged ingredient would earn by itself. */
export const weightOf = ({ item }: Flag, profile: Profile) => assess({ items: [item] }, profile).verdict;

export function FlagBadge({ flag }: { flag: Flag }) {
  return <Badge label={FLAG_NAMES[flag.code]} tone={VERDICTS[weightOf(flag, useProfile())].tone} />;
}
