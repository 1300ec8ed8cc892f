import type { Offer } from '@hair/client/billing';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useMember, useService } from '../../services/account';
import { describeError } from '../../services/errors';
import { useFeedback } from '../../ui';
import { billingService } from './service';

const WAITING = {
  pending: 'The store is still approving your purchase. Premium unlocks by itself once it does.',
  unconfirmed:
    'Your purchase went through. Premium unlocks by itself as soon as we can confirm it, so there’s no need to buy again.',
};

/** The plans on offer, buying and restoring, and what she should be told of either. */
export function useCheckout() {
  const billing = useService(billingService);
  const { toast } = useFeedback();
  const { lifetime, premiumUntil } = useMember();
  const offers = useQuery({ queryKey: ['offers'], queryFn: billing.offers });
  const [working, setWorking] = useState(false);
  const [failure, setFailure] = useState<string>();
  const [wait, setWait] = useState<{ message: string; entitlement: string }>();
  // A wait is over once her Premium changes.
  const entitlement = `${String(lifetime)} ${String(premiumUntil)}`;

  async function attempt(work: () => Promise<void>) {
    setFailure(undefined);
    setWorking(true);
    await work().catch((error: unknown) => setFailure(describeError(error)));
    await offers.refetch();
    setWorking(false);
  }

  return {
    offers,
    working,
    failure,
    waiting: wait?.entitlement === entitlement ? wait.message : undefined,
    buy: (offer: Offer) =>
      attempt(async () => {
        const outcome = await billing.buy(offer);
        if (outcome === 'purchased') toast('Premium is unlocked.');
        else if (outcome !== 'cancelled') setWait({ message: WAITING[outcome], entitlement });
      }),
    restore: () =>
      attempt(async () => {
        toast(
          (await billing.restore())
            ? 'Your purchase is restored.'
            : 'The store has no active purchase to restore.',
        );
      }),
  };
}
