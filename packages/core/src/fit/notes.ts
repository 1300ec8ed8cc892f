import type { Label, LabelItem } from '../labels';
import type { Profile } from '../profile';
import type { Category } from '../shelf/schema';
import { listOf } from '../text';
import { itemName } from './assess';
import { watchFor } from './dislikes';
import { NOTE_RULES, type NoteRule, type Use } from './noteRules';

export interface FitNote {
  tone: NoteRule['tone'];
  title: string;
  text: string;
}

const USES: Record<Exclude<Category, 'other'>, Use> = {
  shampoo: 'cleanses',
  cowash: 'rinses_out',
  conditioner: 'rinses_out',
  deep_conditioner: 'rinses_out',
  leave_in: 'stays_in',
  oil: 'stays_in',
  gel: 'stays_in',
  cream: 'stays_in',
};

const MOST_NAMES = 3;

/** Without the capitals of a label, but for those of places, PVP or PEG-8. */
const nameInSentence = (item: LabelItem) =>
  itemName(item).replace(/\b(?!Abyssinian|African|Brazil)[A-Z](?=[a-z]{2})/g, (first) => first.toLowerCase());

const isMainCleanser = ({ position, ingredient }: LabelItem) =>
  position <= 4 && ['strong_cleanser', 'mild_cleanser', 'soap'].includes(ingredient?.role ?? '');

/** A pasted label has no category yet, but a shampoo gives itself away. */
function howUsed(label: Label, category: Category): Use {
  if (category !== 'other') return USES[category];
  return label.items.some(isMainCleanser) ? 'cleanses' : 'unsure';
}

/** What helps her and what to watch, in the order of the rules. Notes never change the verdict. */
export function fitNotes(label: Label, profile: Profile, category: Category): FitNote[] {
  const use = howUsed(label, category);
  const whyDisliked = watchFor(profile);
  const settled = new Set<string>();
  const notes: FitNote[] = [];
  for (const { topic, tone, title, text, uses, when, finds, within = Infinity } of NOTE_RULES) {
    if (settled.has(topic) || uses?.includes(use) === false || when?.(profile) === false) continue;
    const found = label.items.filter((item) => item.position <= within && finds(item));
    if (found.length > 0) settled.add(topic);
    // What her hair dislikes is never praised, but it settles the topic: a sulfate shampoo is no gentle wash.
    const named = tone === 'helps' ? found.filter((item) => !whyDisliked(item)) : found;
    const names = [...new Set(named.map(nameInSentence))].slice(0, MOST_NAMES);
    if (names.length > 0)
      notes.push({
        tone,
        title,
        text: text(listOf(names)).replace(/^[a-z]/, (first) => first.toUpperCase()),
      });
  }
  return notes;
}
