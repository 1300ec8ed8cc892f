import { FREE_GROWTH_ENTRIES } from '@hair/core/premium';
import { count } from '@hair/core/text';
import { useGrowthEntries } from '../../services/growth';
import { PremiumGate } from '../../widgets/PremiumGate';

/** Shown only when she has entries that she cannot open. */
export function OlderEntriesGate() {
  const { locked } = useGrowthEntries();
  if (locked.length === 0) return null;
  return (
    <PremiumGate
      title="See your whole journey"
      message={`The free plan shows your latest ${FREE_GROWTH_ENTRIES} entries. We’re keeping your ${count(locked.length, 'older entry', 'older entries')} for you, and your export has everything.`}
    />
  );
}
