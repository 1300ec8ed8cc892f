import type { Saved } from '@hair/core/records';
import { awaitsList, type Product } from '@hair/core/shelf';
import { useAccount, useService } from '../../services/account';
import { catalogueService } from '../../services/catalogue';

/** Changes a shelf product. A list that it awaited follows its barcode to the editors, unless it came from them. */
export function useProductUpdate() {
  const { records } = useAccount();
  const catalogue = useService(catalogueService);

  return async (product: Saved<Product>, changes: Partial<Product>, { share = true } = {}) => {
    await records.update('product', product.id, changes);
    if (share && awaitsList(product) && changes.ingredientText)
      await catalogue.submit({ ...product, ...changes });
  };
}
