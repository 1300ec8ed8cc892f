/** In the order that they are offered. */
export const PLANS = ['annual', 'monthly', 'lifetime'] as const;
export type Plan = (typeof PLANS)[number];

export const PLAN_NAMES: Record<Plan, string> = {
  annual: 'Annual',
  monthly: 'Monthly',
  lifetime: 'Lifetime',
};

/** An account gets one trial, on whichever subscription it starts first. */
export const TRIAL_DAYS = 7;

const PERIODS: Record<Plan, string> = { annual: 'a year', monthly: 'a month', lifetime: 'once' };

/** "$4.99 a month" */
export const priceWithPeriod = (plan: Plan, price: string): string => `${price} ${PERIODS[plan]}`;
