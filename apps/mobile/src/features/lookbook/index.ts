import type { Feature } from '../../services/feature';

declare module '../../services/navigation' {
  interface Routes {
    Lookbook: undefined;
    NewStyle: undefined;
    Style: { id: string };
    EditStyle: { id: string };
    StyleInsights: undefined;
  }
}

const form = () => import('./StyleFormScreen');

export const lookbook: Feature = {
  screens: {
    Lookbook: { path: 'lookbook', title: 'Lookbook', load: () => import('./LookbookScreen') },
    NewStyle: { path: 'lookbook/new', title: 'Log a style', load: form },
    Style: { path: 'lookbook/styles/:id', title: 'Style', load: () => import('./StyleScreen') },
    EditStyle: { path: 'lookbook/styles/:id/edit', title: 'Edit style', load: form },
    StyleInsights: {
      path: 'lookbook/insights',
      title: 'Style insights',
      load: () => import('./StyleInsightsScreen'),
    },
  },
};
