import type { Feature } from '../../services/feature';

export const today: Feature = {
  screens: { Today: { path: 'today', title: 'Today', load: () => import('./TodayScreen') } },
};
