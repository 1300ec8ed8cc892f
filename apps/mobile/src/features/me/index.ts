import type { Feature } from '../../services/feature';

declare module '../../services/navigation' {
  interface Routes {
    Privacy: undefined;
  }
}

export const me: Feature = { screens: { Me: { path: 'me', title: 'Me', load: () => import('./MeScreen') } } };
