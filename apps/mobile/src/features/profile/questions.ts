import { dayUpTo, formatDay, type Day } from '@hair/core/calendar';
import {
  CURL_NAMES,
  GOAL_NAMES,
  JOURNEY_NAMES,
  POROSITY_NAMES,
  profileSchema,
  PROTEIN_ANSWER_NAMES,
  type Profile,
} from '@hair/core/profile';
import type { ComponentType } from 'react';
import type { Routes } from '../../services/navigation';
import type { AnswerProps, Answers } from './answers';
import { CurlAnswer } from './CurlAnswer';
import { DislikesAnswer } from './DislikesAnswer';
import { PorosityAnswer } from './PorosityAnswer';
import { GoalsAnswer, JourneyAnswer, ProteinAnswer } from './simpleAnswers';

export interface Question {
  part: Routes['EditProfile']['part'];
  name: string;
  title: string;
  hint: string;
  fields: (keyof Profile)[];
  Answer: ComponentType<AnswerProps>;
  summary: (profile: Profile) => string;
}

/** Onboarding asks these in order, and Me edits them one by one. */
export const QUESTIONS: [Question, ...Question[]] = [
  {
    part: 'curl',
    name: 'Curl pattern',
    title: 'Which looks most like your hair?',
    hint: 'Look at a few wet strands with no product. Transitioning? Go by your new growth.',
    fields: ['curlPattern'],
    Answer: CurlAnswer,
    summary: ({ curlPattern }) => `${curlPattern} · ${CURL_NAMES[curlPattern]}`,
  },
  {
    part: 'porosity',
    name: 'Porosity',
    title: 'What’s your porosity?',
    hint: 'It’s how easily your hair takes in water and holds on to it.',
    fields: ['porosity'],
    Answer: PorosityAnswer,
    summary: ({ porosity }) => POROSITY_NAMES[porosity],
  },
  {
    part: 'protein',
    name: 'Protein sensitive',
    title: 'Is your hair sensitive to protein?',
    hint: 'Think of how it feels after rice water, keratin or a strengthening mask.',
    fields: ['proteinSensitive'],
    Answer: ProteinAnswer,
    summary: ({ proteinSensitive }) => PROTEIN_ANSWER_NAMES[proteinSensitive],
  },
  {
    part: 'journey',
    name: 'Journey',
    title: 'Where are you on your hair journey?',
    hint: 'This shapes your routine ideas and product notes.',
    fields: ['journey', 'journeyDate'],
    Answer: JourneyAnswer,
    summary: ({ journey, journeyDate }) =>
      JOURNEY_NAMES[journey] + (journeyDate ? ` · ${formatDay(journeyDate)}` : ''),
  },
  {
    part: 'goals',
    name: 'Goals',
    title: 'What are you working toward?',
    hint: 'Choose as many as you like.',
    fields: ['goals'],
    Answer: GoalsAnswer,
    summary: ({ goals }) => goals.map((goal) => GOAL_NAMES[goal]).join(', ') || 'None chosen',
  },
  {
    part: 'dislikes',
    name: 'Dislikes',
    title: 'Anything your hair dislikes?',
    hint: 'We’ll watch every label for these. It’s fine to leave this empty.',
    fields: ['dislikedIngredientIds', 'dislikedFamilies', 'dislikedWords'],
    Answer: DislikesAnswer,
    summary(profile) {
      const total =
        profile.dislikedIngredientIds.length + profile.dislikedFamilies.length + profile.dislikedWords.length;
      return total > 0 ? `Watching for ${total}` : 'None listed';
    },
  },
];

/** Why she cannot move on from a question yet, if anything. */
export function problemWith({ fields }: Question, answers: Answers, today: Day): string | undefined {
  const shape = { ...profileSchema.shape, journeyDate: dayUpTo(today).nullable() };
  return fields.flatMap((field) => shape[field].safeParse(answers[field]).error?.issues ?? [])[0]?.message;
}
