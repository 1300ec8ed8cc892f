import type { Member } from '../accounts';
import { dayOf, type Day } from '../calendar';
import { hasPremium } from './entitlement';
import type { Plan } from './plans';
import type { BillingStatus } from './routes';

/** Where she stands with Premium. `granted` is time that no known subscription accounts for. */
export type PremiumStanding =
  | { kind: 'free' }
  | { kind: 'lifetime'; alsoSubscribed: boolean }
  | { kind: 'trial' | 'subscribed'; plan: Plan; until: Day }
  | { kind: 'granted' | 'lapsed'; until: Day };

export function premiumStanding(
  member: Pick<Member, 'lifetime' | 'premiumUntil'>,
  subscription: BillingStatus['subscription'],
  now: number,
): PremiumStanding {
  const running = subscription && Date.parse(subscription.expiresAt) > now ? subscription : null;
  if (member.lifetime) return { kind: 'lifetime', alsoSubscribed: running !== null };
  if (member.premiumUntil === null) return { kind: 'free' };

  const until = dayOf(Date.parse(member.premiumUntil));
  if (!hasPremium(member, now)) return { kind: 'lapsed', until };
  if (!running) return { kind: 'granted', until };
  // The subscription's own end is when the store charges her, even if a grant outlasts it.
  return {
    kind: running.trial ? 'trial' : 'subscribed',
    plan: running.plan,
    until: dayOf(Date.parse(running.expiresAt)),
  };
}

/** A subscriber may change plan. With lifetime there is nothing left to buy. */
export const canBuy = (plan: Plan, standing: PremiumStanding): boolean =>
  'plan' in standing ? standing.plan !== plan : standing.kind !== 'lifetime';
