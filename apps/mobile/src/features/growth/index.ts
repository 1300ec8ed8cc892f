import type { Feature } from '../../services/feature';

declare module '../../services/navigation' {
  interface Routes {
    NewGrowthEntry: undefined;
  }
}

export const growth: Feature = {
  screens: { Growth: { path: 'growth', title: 'Growth', load: () => import('./GrowthScreen') } },
};
