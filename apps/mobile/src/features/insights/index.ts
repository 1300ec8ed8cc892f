import type { Feature } from '../../services/feature';

declare module '../../services/navigation' {
  interface Routes {
    WhatWorks: undefined;
    Pattern: { id: string };
    ProductAverages: undefined;
    /** `id` is a product's or a routine's. */
    RatedWashes: { id: string };
    StylistSummary: undefined;
  }
}

export const insights: Feature = {
  screens: {
    WhatWorks: { path: 'what-works', title: 'What works', load: () => import('./WhatWorksScreen') },
    Pattern: { path: 'what-works/patterns/:id', title: 'Pattern', load: () => import('./PatternScreen') },
    ProductAverages: {
      path: 'what-works/products',
      title: 'Results by product',
      load: () => import('./ProductAveragesScreen'),
    },
    RatedWashes: {
      path: 'what-works/washes/:id',
      title: 'Rated washes',
      load: () => import('./RatedWashesScreen'),
    },
    StylistSummary: {
      path: 'what-works/stylist',
      title: 'For your stylist',
      load: () => import('./StylistScreen'),
    },
  },
};
