import { catalogChangesRoute, indexProducts, type CatalogProduct } from '@hair/core/catalogue';
import type { Ingredient } from '@hair/core/ingredients';
import { betweenTaps } from '../betweenTaps';
import type { ClientPorts } from '../ports';
import { createQueue } from '../queue';
import type { Account } from '../types';
import { createTable } from './table';

const FRESH_FOR_MS = 15 * 60_000;

/** What the app ships with, overlaid by the changes that it pulls. */
export function createCopy(account: Account, ports: Pick<ClientPorts, 'clock' | 'timer'>) {
  const { clock } = ports;
  // Null marks a removed product, which the starter file may still hold.
  const products = createTable<CatalogProduct | null>(account, 'catalogue.products');
  const ingredients = createTable<Ingredient>(account, 'catalogue.ingredients');
  const cursor = account.value<string>('catalogue.cursor');
  const inTurn = createQueue();
  let pulledAt = -Infinity;

  /** Resolves to whether there is more. The cursor is stored last, since storing a page twice does no harm. */
  async function pullPage(): Promise<boolean> {
    const from = cursor.get();
    const page = await account.api.call(catalogChangesRoute, { query: { cursor: from } });
    const anotherTabIsAhead = cursor.get() !== from;
    if (anotherTabIsAhead) return true;

    const how = { replace: page.startOver };
    await products.write(
      [
        ...page.products.map((product): [string, CatalogProduct] => [product.id, product]),
        ...page.removedIds.map((id): [string, null] => [id, null]),
      ],
      how,
    );
    await ingredients.write(
      page.ingredients.map((ingredient) => [ingredient.id, ingredient]),
      how,
    );
    if (page.cursor !== from) await cursor.set(page.cursor);
    return page.more;
  }

  async function pull() {
    try {
      while (await pullPage());
      pulledAt = clock.now();
    } finally {
      await products.publish();
      await ingredients.publish();
    }
  }

  return {
    index: products.derive(async (pulled) => {
      const { starterProducts } = await import('@hair/core/catalogue/starter');
      const all = new Map([...starterProducts().map((product) => [product.id, product] as const), ...pulled]);
      return betweenTaps(indexProducts([...all.values()].filter((product) => product !== null)), ports);
    }),

    reader: ingredients.derive(async (edits) => {
      const { buildReader } = await import('@hair/core/labels');
      return betweenTaps(buildReader([...edits.values()]), ports);
    }),

    refresh: ({ force = false } = {}) =>
      inTurn(async () => {
        const fresh = Math.abs(clock.now() - pulledAt) < FRESH_FOR_MS;
        if (fresh && !force) return;
        // The copy that she has still serves, and the next call tries again.
        pulledAt = -Infinity;
        await pull().catch(() => undefined);
      }),
  };
}
