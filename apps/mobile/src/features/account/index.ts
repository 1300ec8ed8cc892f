import type { Feature } from '../../services/feature';

declare module '../../services/navigation' {
  interface Routes {
    Account: undefined;
  }
}

export const account: Feature = { screens: {} };
