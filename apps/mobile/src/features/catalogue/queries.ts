import type { InputOf, Route } from '@hair/core/api';
import { editorRoutes, type ProductFilter } from '@hair/core/catalogue/editing';
import { keepPreviousData, useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useAccount, useService } from '../../services/account';
import { catalogueService } from '../../services/catalogue';

const PRODUCTS = 'catalogue-products';

function usePages<Item extends { id: string }>(
  key: string[],
  fetchPage: (offset: number, signal: AbortSignal) => Promise<{ items: Item[]; total: number }>,
) {
  const query = useInfiniteQuery({
    queryKey: [PRODUCTS, ...key],
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam, signal),
    initialPageParam: 0,
    getNextPageParam: ({ items, total }, _pages, offset) =>
      offset + items.length < total ? offset + items.length : undefined,
    placeholderData: keepPreviousData,
  });
  const pages = query.data?.pages ?? [];
  // Another editor's change can push an item onto the next page.
  const items = new Map(pages.flatMap((page) => page.items).map((item) => [item.id, item]));
  return {
    query,
    items: [...items.values()],
    total: pages[0]?.total ?? 0,
    loadMore: () => {
      if (query.hasNextPage && !query.isFetching && !query.isError) void query.fetchNextPage();
    },
  };
}

export function useQueue() {
  const { api } = useAccount();
  return usePages(['queue'], (offset, signal) =>
    api.call(editorRoutes.queue, { query: { offset } }, { signal }),
  );
}

export function useProducts(search: string, show: ProductFilter) {
  const { api } = useAccount();
  return usePages(['search', search, show], (offset, signal) =>
    api.call(editorRoutes.products, { query: { search, show, offset } }, { signal }),
  );
}

export function useProduct(id: string) {
  const { api } = useAccount();
  return useQuery({
    queryKey: [PRODUCTS, 'one', id],
    queryFn: () => api.call(editorRoutes.product, { params: { id } }),
    // A form must not open on what the product said last time.
    gcTime: 0,
  });
}

/** After an import the server has thousands of labels to read for this, so no save waits for it. */
export function useUnrecognizedNames() {
  const { api } = useAccount();
  return useQuery({
    queryKey: ['catalogue-unrecognized'],
    queryFn: () => api.call(editorRoutes.unrecognized, {}, { timeoutMs: 120_000 }),
  });
}

/** Sends a change, then brings the lists and this device's own copy of the catalogue up to date. */
export function useSave() {
  const { api } = useAccount();
  const catalogue = useService(catalogueService);
  const queries = useQueryClient();
  const refetch = () => queries.invalidateQueries({ queryKey: [PRODUCTS] });

  return async <R extends Route>(route: R, input: InputOf<R>) => {
    await api.call(route, input).catch((error: unknown) => {
      // A refusal usually means that what she is looking at has changed.
      void refetch();
      throw error;
    });
    await Promise.all([refetch(), catalogue.refresh({ force: true })]);
  };
}
