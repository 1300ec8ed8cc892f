import { parseBarcode } from '@hair/core/barcodes';
import {
  barcodeRoute,
  fillBlanks,
  productFactsSchema,
  submitProductRoute,
  type CatalogProduct,
  type ProductFacts,
  type ProductIndex,
} from '@hair/core/catalogue';
import type { Reader } from '@hair/core/labels';
import { v4 as newId } from 'uuid';
import { ReadableError } from '../errors';
import type { ClientPorts } from '../ports';
import type { Account } from '../types';
import { createCopy } from './copy';
import { createErrands } from './errands';
import type { Derived } from './table';

/** She is standing in an aisle, and can photograph the label in less time than a weak signal takes. */
const LOOKUP_TIMEOUT_MS = 2500;

export interface Catalogue {
  /** The products on this device. */
  index: Derived<ProductIndex>;
  /** The label reader, with the editors' changes to ingredients. */
  reader: Derived<Reader>;
  /** Pulls changes, unless it did lately. It never rejects. */
  refresh: (options?: { force?: boolean }) => Promise<void>;
  /** Asks the device, then the API. A miss, an error and a timeout are all null. */
  lookup: (barcode: string) => Promise<CatalogProduct | null>;
  /** Asks again once there is a signal. An answer fills only what she left empty on her shelf product. */
  lookUpLater: (barcode: string, shelfProductId: string) => Promise<void>;
  /** Queues a product for the editors. Only the fields of `ProductFacts` are sent. */
  submit: (product: ProductFacts) => Promise<void>;
}

export function createCatalogue(
  account: Account,
  { clock, timer, onWake }: Pick<ClientPorts, 'clock' | 'timer' | 'onWake'>,
): Catalogue {
  const { api, records } = account;
  const copy = createCopy(account, { clock, timer });
  account.closed.addEventListener(
    'abort',
    onWake(() => void copy.refresh()),
  );

  const askApi = async (code: string) => (await api.call(barcodeRoute, { params: { code } })).product;

  // Not the call's own timeout, which starts only after an expired token has been renewed.
  const askApiBriefly = (code: string) =>
    new Promise<CatalogProduct | null>((resolve) => {
      const giveUp = () => resolve(null);
      void askApi(code).then(resolve, giveUp).finally(timer(giveUp, LOOKUP_TIMEOUT_MS));
    });

  const queueLookup = createErrands<{ id: string; barcode: string }>(
    account,
    'catalogue.lookups',
    async ({ id, barcode }) => {
      const found = await askApi(barcode);
      const hers = records.get('product', id);
      if (found && hers?.barcode === found.barcode)
        await records.update('product', id, fillBlanks(hers, found));
    },
  );

  const queueSubmission = createErrands<{ id: string; facts: ProductFacts }>(
    account,
    'catalogue.submissions',
    ({ id, facts }) => api.call(submitProductRoute, { params: { id }, body: facts }),
  );

  return {
    ...copy,
    async lookup(barcode) {
      const parsed = parseBarcode(barcode);
      if (!parsed.ok) return null;
      const index = await copy.index.load().catch(() => undefined);
      return index?.withBarcode(parsed.code) ?? askApiBriefly(parsed.code);
    },
    lookUpLater: (barcode, shelfProductId) => queueLookup({ id: shelfProductId, barcode }),
    async submit(product) {
      const { data: facts, error } = productFactsSchema.safeParse(product);
      if (!facts) throw new ReadableError(error.issues[0]?.message);
      await queueSubmission({ id: newId(), facts });
    },
  };
}
