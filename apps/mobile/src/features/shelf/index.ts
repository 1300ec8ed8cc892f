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
  // The misspelling makes the reader build what it needs for guesses before she is waiting on it.
  warmUp: async (account, platform) =>
    (await readerService(account, platform).load()).read('Water, Glycerinn'),
};
