import type { Feature } from '../../services/feature';
import { billingService } from './service';

declare module '../../services/navigation' {
  interface Routes {
    Premium: undefined;
  }
}

export const premium: Feature = {
  screens: { Premium: { path: 'premium', title: 'Premium', load: () => import('./PremiumScreen') } },
  services: [billingService],
};
