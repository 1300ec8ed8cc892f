import type { Feature } from '../../services/feature';

declare module '../../services/navigation' {
  interface Routes {
    /** `id` is a scan record's. */
    Result: { id: string };
    RecentScans: undefined;
  }
}

export const result: Feature = { screens: {} };
