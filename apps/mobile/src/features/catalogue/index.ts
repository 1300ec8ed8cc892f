import type { Feature } from '../../services/feature';

declare module '../../services/navigation' {
  interface Routes {
    CatalogueAdmin: undefined;
  }
}

export const catalogue: Feature = { screens: {} };
