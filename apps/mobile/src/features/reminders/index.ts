import type { Feature } from '../../services/feature';

declare module '../../services/navigation' {
  interface Routes {
    Reminders: undefined;
  }
}

export const reminders: Feature = { screens: {} };
