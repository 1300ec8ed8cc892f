import type { Feature } from '../../services/feature';

declare module '../../services/navigation' {
  interface Routes {
    /** `id` is a scan record's. */
    Result: { id: string };
    RecentScans: undefined;
    /** Each is the id of a shelf product or of a scan. She picks any that is missing. */
    CompareProducts: { first?: string; second?: string } | undefined;
  }
}

export const result: Feature = {
  screens: {
    Result: { path: 'scans/:id', title: 'Product result', load: () => import('./ResultScreen') },
    RecentScans: { path: 'scans', title: 'Recent scans', load: () => import('./RecentScansScreen') },
    CompareProducts: {
      path: 'shelf/compare',
      title: 'Compare products',
      load: () => import('./CompareScreen'),
    },
  },
};
