import type { Feature } from '../../services/feature';

declare module '../../services/navigation' {
  interface Routes {
    Scan: { mode?: 'barcode' | 'label' | 'paste' | 'type' } | undefined;
  }
}

export const scan: Feature = { screens: {} };
