import type { Offer } from '@hair/client/billing';
import { addDays, formatDay, type Day } from '@hair/core/calendar';
import { PLAN_NAMES, priceWithPeriod, TRIAL_DAYS, type PremiumStanding } from '@hair/core/premium';

export function describeStanding(standing: PremiumStanding, today: Day) {
  const until = 'until' in standing ? formatDay(standing.until, today) : '';
  switch (standing.kind) {
    case 'free':
      return {
        plan: 'Free',
        headline: 'See your whole journey',
        detail: 'Checking a product is always free.',
      };
    case 'lapsed':
      return {
        plan: 'Free',
        headline: 'Pick up where you left off',
        detail: `Premium ended on ${until}. Everything you saved is still here.`,
      };
    case 'trial':
      return {
        plan: PLAN_NAMES[standing.plan],
        headline: 'Enjoy your free week',
        detail: `Your trial ends on ${until}. Billing starts then, unless you’ve cancelled in the store.`,
      };
    case 'subscribed':
      return {
        plan: PLAN_NAMES[standing.plan],
        headline: 'It’s all yours',
        detail: `Paid through ${until}. It renews then, unless you’ve cancelled in the store.`,
      };
    case 'granted':
      return { plan: 'Premium', headline: 'It’s all yours', detail: `You have Premium until ${until}.` };
    case 'lifetime':
      return {
        plan: PLAN_NAMES.lifetime,
        headline: 'Yours for life',
        detail: 'It never ends and never renews.',
      };
  }
}

/** The button that buys an offer, and exactly what she agrees to by tapping it. */
export function describeOffer({ plan, price, trial }: Offer, today: Day) {
  const cost = priceWithPeriod(plan, price);
  if (plan === 'lifetime') return { action: 'Buy lifetime', terms: `${cost}. No subscription.` };
  if (!trial) return { action: 'Subscribe', terms: `${cost}, renewing until you cancel in the store.` };
  const trialEnd = formatDay(addDays(today, TRIAL_DAYS), today);
  return {
    action: 'Start free trial',
    terms: `Free until ${trialEnd}, then ${cost} until you cancel in the store.`,
  };
}
