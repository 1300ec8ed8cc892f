import { catalogueService } from '../../services/catalogue';
import type { Feature } from '../../services/feature';

declare module '../../services/navigation' {
  interface Routes {
    CatalogueAdmin: undefined;
    CatalogueProducts: undefined;
    CatalogueProduct: { id?: string } | undefined;
    CatalogueIngredients: undefined;
    /** `name` starts a new ingredient off. */
    CatalogueIngredient: { id?: string; name?: string } | undefined;
    UnrecognizedNames: undefined;
  }
}

const role = 'editor';

export const catalogue: Feature = {
  screens: {
    CatalogueAdmin: {
      path: 'catalogue',
      title: 'Catalogue admin',
      role,
      load: () => import('./QueueScreen'),
    },
    CatalogueProducts: {
      path: 'catalogue/products',
      title: 'Products',
      role,
      load: () => import('./ProductsScreen'),
    },
    CatalogueProduct: {
      path: 'catalogue/product/:id?',
      title: 'Product',
      role,
      load: () => import('./ProductScreen'),
    },
    CatalogueIngredients: {
      path: 'catalogue/ingredients',
      title: 'Ingredients',
      role,
      load: () => import('./IngredientsScreen'),
    },
    CatalogueIngredient: {
      path: 'catalogue/ingredient/:id?',
      title: 'Ingredient',
      role,
      load: () => import('./IngredientScreen'),
    },
    UnrecognizedNames: {
      path: 'catalogue/unrecognized',
      title: 'Unrecognized names',
      role,
      load: () => import('./UnrecognizedScreen'),
    },
  },
  services: [catalogueService],
  warmUp(account, platform) {
    // Not awaited: on a weak signal it would hold up the screens that load next.
    void catalogueService(account, platform).refresh();
    return Promise.resolve();
  },
};
