import type { Feature } from '../../services/feature';

declare module '../../services/navigation' {
  interface Routes {
    WhatWorks: undefined;
  }
}

export const insights: Feature = { screens: {} };
