import type { Porosity } from './schema';

export type PorositySign = Exclude<Porosity, 'unknown'>;

export const POROSITY_QUIZ: readonly { question: string; answers: Record<PorositySign, string> }[] = [
  {
    question: 'In the shower, your hair…',
    answers: { low: 'Takes a while to get wet', normal: 'Gets wet in a minute', high: 'Soaks at once' },
  },
  {
    question: 'Air-drying loose takes…',
    answers: { low: 'Most of the day', normal: 'A few hours', high: 'About an hour' },
  },
  {
    question: 'Creams and oils tend to…',
    answers: { low: 'Sit on top', normal: 'Sink in and last', high: 'Vanish, and it’s dry again' },
  },
];

const LEAN: Record<PorositySign, number> = { low: -1, normal: 0, high: 1 };

/** Two signs that agree, with none against, are enough. Mixed signs read as normal. */
export function porosityFrom(signs: readonly PorositySign[]): PorositySign {
  const lean = signs.reduce((sum, sign) => sum + LEAN[sign], 0);
  if (lean <= -2) return 'low';
  return lean >= 2 ? 'high' : 'normal';
}
