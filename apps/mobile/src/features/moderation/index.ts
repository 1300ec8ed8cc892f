import type { Feature } from '../../services/feature';

declare module '../../services/navigation' {
  interface Routes {
    ModerationQueue: undefined;
  }
}

export const moderation: Feature = { screens: {} };
