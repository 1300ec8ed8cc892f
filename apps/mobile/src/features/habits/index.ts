import type { Feature } from '../../services/feature';

declare module '../../services/navigation' {
  interface Routes {
    NewHabit: undefined;
  }
}

export const habits: Feature = { screens: {} };
