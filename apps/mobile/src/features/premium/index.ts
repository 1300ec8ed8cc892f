import type { Feature } from '../../services/feature';

declare module '../../services/navigation' {
  interface Routes {
    Premium: undefined;
  }
}

export const premium: Feature = { screens: {} };
