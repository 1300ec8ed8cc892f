import { formatBarcode } from '@hair/core/barcodes';
import type { CatalogProduct } from '@hair/core/catalogue';
import { ownBottle } from '@hair/core/shelf';
import { useRef, useState } from 'react';
import { useAccount, useService } from '../../services/account';
import { catalogueService } from '../../services/catalogue';
import { useNav } from '../../services/navigation';
import { useSaveScan } from '../../widgets/products/useSaveScan';

/** Opens a catalogue product's result or, if only its name is known, the form that asks for its list. */
export function useOpenCatalogProduct(source: 'barcode' | 'search') {
  const nav = useNav();
  const saveScan = useSaveScan();
  return async (product: CatalogProduct) => {
    const { id, barcode, name, brand, category } = product;
    if (product.ingredientText === '') {
      nav.navigate('NewProduct', {
        barcode: barcode === null ? undefined : formatBarcode(barcode),
        name,
        brand,
        category,
        catalogId: id,
      });
    } else {
      nav.navigate('Result', { id: await saveScan({ ...product, catalogId: id }, source) });
    }
  };
}

export interface BarcodeLookup {
  busy: boolean;
  /** Takes a code from `parseBarcode`, and ends on its result or on the form for a new product. */
  open: (code: string) => Promise<void>;
}

export function useBarcodeLookup(): BarcodeLookup {
  const nav = useNav();
  const { records } = useAccount();
  const { lookup } = useService(catalogueService);
  const saveScan = useSaveScan();
  const openProduct = useOpenCatalogProduct('barcode');
  const [busy, setBusy] = useState(false);
  // The camera goes on reporting the code until the screen has changed.
  const running = useRef(false);

  async function follow(code: string) {
    // What she read off her own bottle answers at once, and is in no catalogue until an editor approves it.
    const hers = ownBottle(code, records.observe('product').get(), records.observe('scan').get());
    if (hers) {
      nav.navigate('Result', { id: await saveScan(hers, 'barcode') });
      return;
    }

    const found = await lookup(code);
    if (!nav.isFocused()) return;
    if (found) await openProduct(found);
    else nav.navigate('NewProduct', { barcode: formatBarcode(code) });
  }

  async function open(code: string) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    await follow(code).finally(() => {
      running.current = false;
      setBusy(false);
    });
  }

  return { busy, open };
}
