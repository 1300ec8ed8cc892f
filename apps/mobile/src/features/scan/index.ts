import type { Feature } from '../../services/feature';

export type ScanMode = 'barcode' | 'label' | 'paste' | 'type';

declare module '../../services/navigation' {
  interface Routes {
    /** Without a mode, it opens on the one that she used last. */
    Scan: { mode?: ScanMode } | undefined;
    FindProduct: undefined;
    /** The form for a product with no known list, filled in with what is known. */
    NewProduct: { barcode?: string; name?: string; brand?: string; category?: string; catalogId?: string };
    /** Edits a scan's list, or replaces the catalogue's with the one on her bottle. */
    EditScan: { id: string };
  }
}

export const scan: Feature = {
  screens: {
    Scan: { path: 'scan', title: 'Check a product', load: () => import('./ScanScreen') },
    FindProduct: { path: 'scan/search', title: 'Find a product', load: () => import('./FindProductScreen') },
    NewProduct: { path: 'scan/new', title: 'New product', load: () => import('./NewProductScreen') },
    EditScan: { path: 'scans/:id/edit', title: 'Edit the list', load: () => import('./EditScanScreen') },
  },
};
