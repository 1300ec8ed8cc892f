import type { Scheme } from '../ui';
import { useClient, useObserved } from './app';

/** The theme that she chose for this device. Undefined follows the system. */
export function useChosenScheme() {
  const value = useClient().value<Scheme>('scheme');
  return [useObserved(value), value.set] as const;
}
