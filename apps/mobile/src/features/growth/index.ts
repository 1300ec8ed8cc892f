import type { Feature } from '../../services/feature';
import { photoService } from '../../services/photos';

declare module '../../services/navigation' {
  interface Routes {
    NewGrowthEntry: undefined;
    GrowthEntry: { id: string };
    GrowthTimeline: undefined;
    CompareGrowth: { one?: string; other?: string } | undefined;
  }
}

const form = () => import('./EntryScreen');

export const growth: Feature = {
  services: [photoService],
  screens: {
    Growth: { path: 'growth', title: 'Growth', load: () => import('./GrowthScreen') },
    NewGrowthEntry: { path: 'growth/new', title: 'New entry', load: form },
    GrowthEntry: { path: 'growth/entries/:id', title: 'Growth entry', load: form },
    GrowthTimeline: { path: 'growth/entries', title: 'Timeline', load: () => import('./TimelineScreen') },
    CompareGrowth: { path: 'growth/compare', title: 'Compare', load: () => import('./CompareScreen') },
  },
};
