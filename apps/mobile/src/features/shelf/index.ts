import type { Feature } from '../../services/feature';
import { readerService } from '../../services/reader';

declare module '../../services/navigation' {
  interface Routes {
    Product: { id: string };
    AddProduct: undefined;
    EditProduct: { id: string };
    ShelfReport: undefined;
  }
}

/** Its brackets, misspelling and unknown name make the reader build all it needs before she is waiting on it. */
const PRACTICE_LABEL =
  'Ingredients: Aqua/Water, Butyrospermum Parkii (Shea) Butter*, Glycerinn, Curl Blend (Honey, Aloe), Moonflower Dew Extract. *Organic';

export const shelf: Feature = {
  screens: {
    Shelf: { path: 'shelf', title: 'Shelf', load: () => import('./ShelfScreen') },
    Product: { path: 'products/:id', title: 'Product', load: () => import('./ProductScreen') },
    AddProduct: { path: 'shelf/add', title: 'Add a product', load: () => import('./AddProductScreen') },
    EditProduct: {
      path: 'products/:id/edit',
      title: 'Edit product',
      load: () => import('./EditProductScreen'),
    },
    ShelfReport: { path: 'shelf/report', title: 'Shelf report', load: () => import('./ReportScreen') },
  },
  warmUp: async (account, platform) => (await readerService(account, platform).load()).read(PRACTICE_LABEL),
};
