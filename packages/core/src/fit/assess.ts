import { ingredientName } from '../ingredients';
import type { Label, LabelItem } from '../labels';
import type { Profile } from '../profile';
import { type Dislikes, watchFor } from './dislikes';

export type Verdict = 'good' | 'caution' | 'avoid' | 'unknown';
export type FlagCode = 'protein' | 'drying_alcohol' | 'buildup' | 'disliked';

export interface Flag {
  code: FlagCode;
  position: number;
  item: LabelItem;
  name: string;
  reason: string;
  /** The name isn't in the reference list, and was judged by its class. */
  looksLike: boolean;
}

export interface Fit {
  verdict: Verdict;
  /** In label order. */
  flags: Flag[];
  recognized: number;
  total: number;
}

export type FitProfile = Dislikes & Pick<Profile, 'porosity' | 'proteinSensitive'>;

/** Further down than this, there is too little alcohol to dry hair out. */
export const LAST_DRYING_POSITION = 5;

export const itemName = (item: LabelItem): string =>
  item.ingredient ? ingredientName(item.ingredient) : item.text;

export const isWaryOfProtein = ({ proteinSensitive, porosity }: FitProfile): boolean =>
  proteinSensitive === 'yes' || (proteinSensitive === 'unsure' && porosity === 'low');

function flagsOf(label: Label, profile: FitProfile): Flag[] {
  const whyDisliked = watchFor(profile);
  const flags: Flag[] = [];
  const raise = (item: LabelItem, code: FlagCode, reason: string) =>
    flags.push({
      code,
      position: item.position,
      item,
      name: itemName(item),
      reason,
      looksLike: item.match === 'class',
    });

  for (const item of label.items) {
    const { position, tags } = item;
    if (tags.includes('protein') && isWaryOfProtein(profile)) {
      raise(
        item,
        'protein',
        profile.proteinSensitive === 'yes'
          ? 'Your hair is protein sensitive, so this can leave it stiff or brittle.'
          : 'Protein tends to sit on low porosity hair and can leave it stiff. See how yours responds.',
      );
    }
    if (tags.includes('drying_alcohol') && position <= LAST_DRYING_POSITION) {
      raise(
        item,
        'drying_alcohol',
        'This high on the label, a drying alcohol can pull moisture from your hair.',
      );
    }
    if (tags.includes('buildup_silicone')) {
      raise(item, 'buildup', 'This silicone builds up over time, so you’ll need a clarifying wash.');
    }
    const dislike = whyDisliked(item);
    if (dislike) raise(item, 'disliked', dislike);
  }
  return flags;
}

export function assess(label: Label, profile: FitProfile): Fit {
  const flags = flagsOf(label, profile);
  const total = label.items.length;
  const recognized = label.items.filter((item) => item.ingredient).length;
  const rulesOut = ({ code }: Flag) =>
    code === 'disliked' || (code === 'protein' && profile.proteinSensitive === 'yes');

  let verdict: Verdict = 'good';
  if (flags.some(rulesOut)) verdict = 'avoid';
  else if (flags.length > 0) verdict = 'caution';
  else if (total === 0 || recognized < total / 2) verdict = 'unknown';
  return { verdict, flags, recognized, total };
}
