import { newId, ReadableError } from '@hair/client';
import { canAddProduct, FREE_SHELF_SIZE } from '@hair/core/premium';
import { newProduct, type Bottle } from '@hair/core/shelf';
import { useState } from 'react';
import { useAccount, useService } from '../../services/account';
import { catalogueService } from '../../services/catalogue';
import { useRecords } from '../../services/records';
import { useClock, usePremium } from '../../services/time';

export const SHELF_LIMIT = `A free shelf holds ${FREE_SHELF_SIZE} products.`;

/** Puts one bottle on her shelf, if there is room. Trying again after a failure never makes a second. */
export function useShelving() {
  const { records } = useAccount();
  const catalogue = useService(catalogueService);
  const clock = useClock();
  const [id] = useState(() => newId());
  const others = useRecords('product').filter((product) => product.id !== id);
  const full = !canAddProduct(others.length, usePremium());

  /** `share` is for a barcode that the catalogue could not answer. Resolves to the product's id. */
  async function shelve(bottle: Partial<Bottle>, { share = false } = {}) {
    if (full) throw new ReadableError(SHELF_LIMIT);
    const product = newProduct(bottle, clock.now());
    await records.put('product', id, product);
    if (share && product.barcode !== null) {
      await Promise.all([catalogue.submit(product), catalogue.lookUpLater(product.barcode, id)]);
    }
    return id;
  }

  return { full, shelve };
}
