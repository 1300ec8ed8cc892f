import { catalogueService } from '../../services/catalogue';
import type { Feature } from '../../services/feature';

declare module '../../services/navigation' {
  interface Routes {
    CatalogueAdmin: undefined;
  }
}

export const catalogue: Feature = {
  screens: {},
  services: [catalogueService],
  warmUp(account, platform) {
    // Not awaited: on a weak signal it would hold up the screens that load next.
    void catalogueService(account, platform).refresh();
    return Promise.resolve();
  },
};
