import type { Feature } from '../../services/feature';

declare module '../../services/navigation' {
  interface Routes {
    Lookbook: undefined;
    Style: { id: string };
  }
}

export const lookbook: Feature = { screens: {} };
