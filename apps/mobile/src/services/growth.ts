import { inDateOrder } from '@hair/core/growth';
import { FREE_GROWTH_ENTRIES } from '@hair/core/premium';
import { useMemo } from 'react';
import { useRecords } from './records';
import { usePremium } from './time';

/** Her growth entries in date order: those that she may view, and the older ones that need Premium. */
export function useGrowthEntries() {
  const entries = useRecords('growthEntry');
  const premium = usePremium();
  return useMemo(() => {
    const ordered = inDateOrder(entries);
    const cut = premium ? 0 : -FREE_GROWTH_ENTRIES;
    return { open: ordered.slice(cut), locked: ordered.slice(0, cut) };
  }, [entries, premium]);
}
