import type { Feature } from '../../services/feature';

declare module '../../services/navigation' {
  interface Routes {
    Routines: undefined;
    /** With `washId`, the run takes that wash's steps and products. */
    StartWash: { washId?: string } | undefined;
    WashRun: undefined;
    LogWash: undefined;
    WashHistory: undefined;
    Wash: { id: string };
  }
}

export const wash: Feature = { screens: {} };
