import type { Feature } from '../../services/feature';

declare module '../../services/navigation' {
  interface Routes {
    Product: { id: string };
    ShelfReport: undefined;
  }
}

export const shelf: Feature = {
  screens: { Shelf: { path: 'shelf', title: 'Shelf', load: () => import('./ShelfScreen') } },
};
