import { PremiumGate } from '../PremiumGate';
import { SHELF_LIMIT } from './useShelving';

export const ShelfFull = () => (
  <PremiumGate
    title="Your shelf is full"
    message={`${SHELF_LIMIT} Delete one to make room, or keep as many as you like with Premium. Checking a product is always free.`}
  />
);
