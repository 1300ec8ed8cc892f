import type { Goal } from '../profile';

const SUGGESTIONS: { title: string; why: string; helps: Goal[] }[] = [
  {
    title: 'Moisturize',
    why: 'A spritz and a little cream, ends first',
    helps: ['moisture', 'fewer_split_ends', 'retention', 'length'],
  },
  {
    title: 'Silk bonnet',
    why: 'Less friction while you sleep',
    helps: ['retention', 'length', 'fewer_split_ends', 'moisture'],
  },
  {
    title: 'Scalp care',
    why: 'A few minutes of gentle massage',
    helps: ['scalp_health', 'fullness', 'length'],
  },
  { title: 'Water', why: 'Keep a glass close through the day', helps: ['moisture', 'scalp_health'] },
];

/** Habits to start with, each linked to whichever of her goals it helps most. */
export const suggestedHabits = (goals: readonly Goal[]) =>
  SUGGESTIONS.map(({ title, why, helps }) => ({
    title,
    why,
    goal: helps.find((goal) => goals.includes(goal)) ?? null,
  }));
