import { createCatalogue } from '@hair/client/catalogue';
import type { ProductIndex } from '@hair/core/catalogue';
import { useEffect } from 'react';
import { accountService, useService } from './account';
import { useObserved } from './app';

export const catalogueService = accountService((account, { client }) => createCatalogue(account, client));

const NOT_LOADED: Omit<ProductIndex, 'withBarcode'> = { search: () => [], products: () => [] };

/**
 * The catalogue for a screen, which also loads it and looks for changes. `search` and `products` answer at
 * once, and find nothing until `ready`. They keep their identity until the products change.
 */
export function useCatalogue() {
  const catalogue = useService(catalogueService);
  const index = useObserved(catalogue.index);

  useEffect(() => {
    // She can check a product without it, so a failure does not take the screen down.
    catalogue.index.load().catch(() => undefined);
    void catalogue.refresh();
  }, [catalogue]);

  const { search, products } = index ?? NOT_LOADED;
  return { search, products, ready: index !== undefined };
}
