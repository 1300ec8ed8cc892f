import type { Role, Tag } from '../ingredients';
import type { LabelItem } from '../labels';
import type { Goal, Profile } from '../profile';
import { isWaryOfProtein, LAST_DRYING_POSITION } from './assess';

export type Use = 'cleanses' | 'rinses_out' | 'stays_in' | 'unsure';

export interface NoteRule {
  /** Of the rules on one topic only the first that applies speaks, so notes never contradict each other. */
  topic: string;
  tone: 'helps' | 'watch';
  /** Whose hair it is about. Everyone's if absent. */
  when?: (profile: Profile) => boolean;
  /** Which products it is about. All if absent. */
  uses?: readonly Use[];
  finds: (item: LabelItem) => boolean;
  /** The last position at which there is enough of an ingredient to matter. */
  within?: number;
  title: string;
  text: (names: string) => string;
}

const role =
  (...roles: Role[]) =>
  (item: LabelItem) =>
    roles.some((each) => each === item.ingredient?.role);
const tag = (wanted: Tag) => (item: LabelItem) => item.tags.includes(wanted);
const oneOf =
  (...ids: string[]) =>
  (item: LabelItem) =>
    ids.includes(item.ingredient?.id ?? '');
const goal =
  (...goals: Goal[]) =>
  (profile: Profile) =>
    goals.some((each) => profile.goals.includes(each));

const heavy = role('butter', 'wax', 'petroleum');
const slippery = role('detangler', 'conditioning_film');
const CONDITIONS: Use[] = ['rinses_out', 'stays_in', 'unsure'];
const MAY_STAY_IN: Use[] = ['stays_in', 'unsure'];

export const NOTE_RULES: readonly NoteRule[] = [
  {
    topic: 'processing',
    tone: 'watch',
    uses: CONDITIONS,
    // Sodium hydroxide is left out: a trace of it comes third in many a gel.
    finds: (item) => role('processing')(item) || oneOf('calcium-hydroxide', 'lithium-hydroxide')(item),
    within: 5,
    title: 'A chemical treatment',
    text: (names) => `${names} can change your texture or color for good, and leave the strand more porous.`,
  },

  {
    topic: 'weight',
    tone: 'watch',
    when: ({ porosity }) => porosity === 'low',
    uses: MAY_STAY_IN,
    finds: heavy,
    within: 6,
    title: 'Heavy for low porosity',
    text: (names) => `${names} can sit on top of your hair when left in. Use a little, on warm, damp hair.`,
  },
  {
    topic: 'weight',
    tone: 'watch',
    when: ({ porosity }) => porosity === 'low',
    uses: ['rinses_out'],
    finds: heavy,
    within: 4,
    title: 'Rich for low porosity',
    text: (names) =>
      `${names} can leave a coating on your hair. Add some heat while it sits, and rinse well.`,
  },
  {
    topic: 'weight',
    tone: 'watch',
    when: ({ curlPattern }) => curlPattern === '3A' || curlPattern === '3B',
    uses: MAY_STAY_IN,
    finds: heavy,
    within: 6,
    title: 'May weigh your curls down',
    text: (names) => `${names} can stretch looser curls flat when left in. Start small and skip your roots.`,
  },
  {
    topic: 'weight',
    tone: 'watch',
    when: goal('fullness'),
    uses: MAY_STAY_IN,
    finds: heavy,
    within: 3,
    title: 'May cost you some fullness',
    text: (names) => `${names} can flatten volume this high on the label. Keep it to your ends.`,
  },
  {
    topic: 'weight',
    tone: 'helps',
    when: ({ porosity }) => porosity === 'high',
    uses: CONDITIONS,
    finds: role('butter', 'oil'),
    within: 8,
    title: 'Seals high porosity hair',
    text: (names) => `${names} can slow down how fast your hair loses moisture.`,
  },
  {
    topic: 'weight',
    tone: 'helps',
    when: ({ curlPattern, porosity }) => curlPattern.startsWith('4') && porosity !== 'low',
    uses: CONDITIONS,
    finds: role('butter', 'oil'),
    within: 6,
    title: 'Rich enough for coils',
    text: (names) =>
      `${names} can keep tight coils soft, right down to the ends that scalp oil never reaches.`,
  },

  {
    topic: 'cleansing',
    tone: 'watch',
    when: goal('moisture'),
    uses: ['cleanses', 'rinses_out'],
    finds: tag('clarifying'),
    within: 5,
    title: 'Strong for your moisture goal',
    text: (names) =>
      `${names} can strip your hair’s oils. Save it for clarifying days, and deep condition after.`,
  },
  {
    topic: 'cleansing',
    tone: 'watch',
    when: ({ porosity, journey }) => porosity === 'high' || journey === 'transitioning',
    uses: ['cleanses'],
    finds: tag('clarifying'),
    within: 5,
    title: 'A strong cleanser',
    text: (names) => `${names} can be rough on porous or relaxed lengths. A pre-poo takes the edge off.`,
  },
  {
    topic: 'cleansing',
    tone: 'helps',
    uses: ['cleanses'],
    finds: tag('clarifying'),
    within: 10,
    title: 'Clears buildup',
    text: (names) => `${names} can lift silicones, butters and gel when your hair needs a reset.`,
  },
  {
    topic: 'cleansing',
    tone: 'watch',
    uses: ['cleanses'],
    finds: role('soap'),
    within: 4,
    title: 'Made with true soap',
    text: (names) => `${names} can raise the cuticle and invite tangles. Follow with a conditioner.`,
  },
  {
    topic: 'cleansing',
    tone: 'helps',
    uses: ['cleanses'],
    finds: role('mild_cleanser'),
    within: 5,
    title: 'A gentle wash',
    text: (names) => `${names} can cleanse without stripping your hair.`,
  },

  {
    topic: 'moisture',
    tone: 'helps',
    when: ({ porosity }) => porosity === 'low',
    uses: CONDITIONS,
    finds: role('humectant', 'aloe'),
    within: 6,
    title: 'Light moisture for low porosity',
    text: (names) => `${names} can draw water in without coating your hair.`,
  },
  {
    topic: 'moisture',
    tone: 'helps',
    when: goal('moisture'),
    uses: CONDITIONS,
    finds: role('humectant', 'aloe'),
    within: 8,
    title: 'Good for your moisture goal',
    text: (names) => `${names} can draw water into your hair and help it stay.`,
  },
  {
    topic: 'moisture',
    tone: 'helps',
    when: ({ journey }) => journey === 'big_chop',
    uses: ['stays_in'],
    finds: tag('moisture'),
    within: 3,
    title: 'Moisture for new growth',
    text: (names) => `With ${names} up top, this can refresh a TWA between wash days.`,
  },
  {
    topic: 'moisture',
    tone: 'watch',
    when: goal('moisture'),
    uses: MAY_STAY_IN,
    finds: role('oil', 'butter', 'petroleum', 'silicone', 'light_silicone'),
    within: 1,
    title: 'Seals more than it moisturizes',
    text: (names) => `With ${names} first on the label, this needs water or a leave-in under it.`,
  },
  {
    topic: 'humidity',
    tone: 'watch',
    when: ({ porosity }) => porosity === 'high',
    uses: ['stays_in'],
    finds: tag('humectant'),
    within: 3,
    title: 'Mind the weather',
    text: (names) => `${names} can swell high porosity hair into frizz on humid days. Seal over it.`,
  },

  {
    topic: 'slip',
    tone: 'helps',
    when: ({ journey }) => journey === 'transitioning',
    uses: CONDITIONS,
    finds: slippery,
    within: 8,
    title: 'Slip for two textures',
    text: (names) => `${names} can ease the comb past the fragile line where new growth meets relaxed hair.`,
  },
  {
    topic: 'slip',
    tone: 'helps',
    when: goal('length', 'retention', 'fewer_split_ends'),
    uses: CONDITIONS,
    finds: slippery,
    within: 8,
    title: 'Slip that saves your ends',
    text: (names) => `${names} can make detangling easier, so less hair breaks off.`,
  },
  {
    topic: 'slip',
    tone: 'helps',
    uses: CONDITIONS,
    finds: role('detangler'),
    within: 5,
    title: 'Good slip',
    text: (names) => `${names} can help knots slide apart.`,
  },

  {
    topic: 'protein',
    tone: 'watch',
    when: isWaryOfProtein,
    finds: role('amino_acid'),
    title: 'Protein’s smaller cousins',
    text: (names) => `We don’t count ${names} as protein, but very sensitive hair sometimes notices.`,
  },
  {
    topic: 'protein',
    tone: 'helps',
    when: (profile) => !isWaryOfProtein(profile) && profile.porosity === 'high',
    uses: CONDITIONS,
    finds: tag('protein'),
    title: 'Strength for high porosity',
    text: (names) => `${names} can patch gaps in the cuticle for a few washes.`,
  },
  {
    topic: 'protein',
    tone: 'helps',
    when: (profile) => !isWaryOfProtein(profile) && profile.journey === 'transitioning',
    uses: CONDITIONS,
    finds: tag('protein'),
    title: 'Strength for relaxed ends',
    text: (names) => `${names} can firm up relaxed lengths while you grow them out.`,
  },

  {
    topic: 'wear',
    tone: 'helps',
    when: goal('length', 'retention', 'fewer_split_ends'),
    uses: CONDITIONS,
    finds: oneOf(
      'cocos-nucifera-oil',
      'olea-europaea-fruit-oil',
      'persea-gratissima-oil',
      'orbignya-oleifera-seed-oil',
    ),
    within: 8,
    title: 'Oil that gets inside the strand',
    text: (names) => `${names} can soak in and help your ends stand up to washing and combing.`,
  },

  {
    topic: 'scalp',
    tone: 'watch',
    when: goal('scalp_health'),
    uses: MAY_STAY_IN,
    finds: role('petroleum', 'wax'),
    within: 5,
    title: 'Keep it off your scalp',
    text: (names) => `${names} can trap flakes and sweat between washes.`,
  },
  {
    topic: 'scalp',
    tone: 'helps',
    when: goal('scalp_health'),
    finds: (item) => role('scalp_care', 'soothing')(item) || oneOf('melaleuca-alternifolia-leaf-oil')(item),
    within: 12,
    title: 'Made with your scalp in mind',
    text: (names) => `${names} can help your scalp feel fresh and comfortable.`,
  },

  {
    topic: 'hold',
    tone: 'helps',
    uses: MAY_STAY_IN,
    finds: tag('hold'),
    within: 10,
    title: 'Holds a style',
    text: (names) => `${names} can keep a wash-and-go or a twist-out defined.`,
  },

  {
    topic: 'alcohol',
    tone: 'watch',
    when: (profile) => profile.porosity === 'high' || goal('moisture')(profile),
    uses: ['stays_in'],
    finds: (item) => tag('drying_alcohol')(item) && item.position > LAST_DRYING_POSITION,
    within: 8,
    title: 'A little drying alcohol',
    text: (names) => `There isn’t much ${names} here, but you may feel it with daily use.`,
  },
];
