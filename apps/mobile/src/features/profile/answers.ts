import type { Profile } from '@hair/core/profile';

type Unanswered = 'curlPattern' | 'porosity' | 'proteinSensitive' | 'journey';

/** A profile on its way to being complete. */
export type Answers = Omit<Profile, Unanswered> & Partial<Pick<Profile, Unanswered>>;

/** A function, because the first use of Intl is slow, and only onboarding should pay for it. */
export const noAnswers = (): Answers => ({
  journeyDate: null,
  goals: [],
  dislikedIngredientIds: [],
  dislikedFamilies: [],
  dislikedWords: [],
  units: new Intl.DateTimeFormat().resolvedOptions().locale.includes('-US') ? 'in' : 'cm',
  goalLengthCm: null,
});

export interface AnswerProps {
  answers: Answers;
  onChange: (changes: Partial<Answers>) => unknown;
}
